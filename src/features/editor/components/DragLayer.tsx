import { View } from "react-native";
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from "react-native-reanimated";
import Svg from "react-native-svg";
import { getPartColors } from "@/core/drawing/partPalette";
import { type MapView, projectRect } from "@/core/drawing/projection";
import type { DragFrame } from "@/core/editor/dragFrame";
import type { Grab } from "@/core/editor/grab";
import { isSameMaterial, type Piece } from "@/core/editor/pieceEdits";
import { useTheme } from "@/lib/theme";
import { useEditorState, useVisibleSheet } from "../hooks/useEditor";
import { PieceLayers } from "./PieceLayers";

/** Off the canvas the piece shrinks to this length, so that it hides no tab. */
const THUMBNAIL_LENGTH = 40;
const SHRINK_TIMING = { duration: 140 };

interface DragLayerProps {
  view: MapView;
  canvasY: number;
  frame: SharedValue<DragFrame | null>;
}

interface DraggedPieceProps extends DragLayerProps {
  piece: Piece;
  grab: Grab;
}

/** Returns the interval of at most `maxLength` around `center` within 0 to `length`. */
function cropInterval(length: number, center: number, maxLength: number) {
  const size = Math.min(length, maxLength);
  return {
    size,
    start: Math.max(0, Math.min(center - size / 2, length - size)),
  };
}

/** A zoomed piece can outgrow the screen, so only the area around the finger is an Svg. */
function PieceDetail({ view, piece: { placement }, grab }: DraggedPieceProps) {
  const box = projectRect(placement, view);
  const columns = cropInterval(box.width, grab.offset.x, view.width);
  const rows = cropInterval(box.height, grab.offset.y, view.height);
  const detailView = {
    scale: view.scale,
    originX: view.originX - box.x - columns.start,
    originY: view.originY - box.y - rows.start,
    width: Math.ceil(columns.size),
    height: Math.ceil(rows.size),
  };
  return (
    <Svg
      width={detailView.width}
      height={detailView.height}
      style={{ position: "absolute", left: columns.start, top: rows.start }}
    >
      <PieceLayers placements={[placement]} view={detailView} />
    </Svg>
  );
}

function PieceOutline({ piece }: { piece: Piece }) {
  const { error, selection } = useTheme().colors;
  const sheet = useVisibleSheet();
  const hasError = useEditorState(
    ({ drag }) =>
      drag?.frame.target?.kind === "position" &&
      (drag.frame.hasError || !isSameMaterial(piece, sheet)),
  );
  return (
    <View
      testID="dragged-piece-outline"
      className="absolute -inset-px rounded-[3px] border-[2.5px]"
      style={{ borderColor: hasError ? error : selection }}
    />
  );
}

function DraggedPiece(props: DraggedPieceProps) {
  const { view, canvasY, frame, piece, grab } = props;
  const { colors, scheme } = useTheme();
  const { width, height } = projectRect(piece.placement, view);
  const { shape, number } = piece.part;
  const fillsBox = shape === "rect" || shape === "square";
  const thumbnailScale = Math.min(
    1,
    THUMBNAIL_LENGTH / Math.max(width, height),
  );
  const pivotX = grab.offset.x - width / 2;
  const pivotY = grab.offset.y - height / 2;

  // Two steps, so that the timing starts when the flag changes and not on every frame.
  const isOnCanvas = useDerivedValue(() => frame.get()?.isOnCanvas);
  const scale = useDerivedValue(() =>
    withTiming(isOnCanvas.get() ? 1 : thumbnailScale, SHRINK_TIMING),
  );
  const animatedStyle = useAnimatedStyle(() => {
    const corner = frame.get()?.corner ?? { x: 0, y: 0 };
    const shrinkage = 1 - scale.get();
    return {
      transform: [
        { translateX: corner.x + pivotX * shrinkage },
        { translateY: corner.y + pivotY * shrinkage },
        { scale: scale.get() },
      ],
    };
  });

  return (
    <Animated.View
      aria-hidden
      style={[
        {
          position: "absolute",
          left: 0,
          top: canvasY,
          width,
          height,
          pointerEvents: "none",
          opacity: 0.9,
          backgroundColor: fillsBox
            ? getPartColors(number, scheme).fill
            : colors.gray[2],
        },
        animatedStyle,
      ]}
    >
      <PieceDetail {...props} />
      <PieceOutline piece={piece} />
    </Animated.View>
  );
}

/** Draws the dragged piece above the tabs, the canvas and the tray. */
export function DragLayer(props: DragLayerProps) {
  const piece = useEditorState((state) => state.drag?.piece);
  const grab = useEditorState((state) => state.drag?.grab);
  return piece && grab && <DraggedPiece {...props} piece={piece} grab={grab} />;
}
