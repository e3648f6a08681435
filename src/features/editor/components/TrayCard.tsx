import { memo, useMemo } from "react";
import { Pressable, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { PartGlyph } from "@/components/PartGlyph";
import { Text } from "@/components/Text";
import { formatShapeSize } from "@/core/drawing/labelForms";
import { grabTrayPiece } from "@/core/editor/grab";
import {
  computeTrayPieceSize,
  createTrayPiece,
  type TrayEntry,
} from "@/core/editor/tray";
import { formatPartName } from "@/core/model/displayNames";
import { computeCutSize } from "@/core/model/resolvedPart";
import { formatNumber } from "@/core/units/formatNumber";
import { useUnit } from "@/lib/settingsStore";
import { applyMove } from "../editorActions";
import { useEditorSession } from "../hooks/useEditor";
import type { PieceDrag } from "../hooks/usePieceDrag";

export const MAX_TRAY_FONT_SCALE = 1.3;
/** Below the touch slop of the tray's scroll view, so that a diagonal drag lifts the piece. */
const LIFT_DISTANCE = 5;

interface TrayCardProps extends TrayEntry {
  drag: PieceDrag;
  /** The card's y in canvas coordinates. */
  top: number;
}

/** An upward drag lifts a piece; a sideways one starts the scroll view, which cancels it. */
function useLiftGesture({ part, drag, top }: TrayCardProps) {
  const isDragging = useSharedValue(false);
  return useMemo(() => {
    const { scene, startDrag, moveDrag, endDrag } = drag;
    const partId = part.id;
    const size = computeTrayPieceSize(part);
    return Gesture.Pan()
      .withTestId(`editor-tray-pan-${part.number}`)
      .activeOffsetY(-LIFT_DISTANCE)

      .onStart(({ absoluteX, y }) => {
        const grab = grabTrayPiece(scene.get(), size);
        isDragging.set(startDrag(grab, partId, { x: absoluteX, y: top + y }));
      })
      .onUpdate(({ absoluteX, y }) => {
        if (isDragging.get()) moveDrag({ x: absoluteX, y: top + y });
      })
      .onEnd((_event, isCompleted) => {
        if (isDragging.get()) endDrag(isCompleted);
      });
  }, [part, drag, top, isDragging]);
}

export const TrayCard = memo(function TrayCard(props: TrayCardProps) {
  const { part, quantity } = props;
  const session = useEditorSession();
  const gesture = useLiftGesture(props);
  const name = formatPartName(part);
  const size = formatShapeSize(part.shape, computeCutSize(part), useUnit());

  function placeOnVisibleSheet() {
    // The release that ends a drag is no tap.
    if (props.drag.isSceneStale.get()) return;
    const { sheets, sheetIndex } = session.store.getState();
    applyMove(session, createTrayPiece(sheets, part), {
      kind: "tab",
      sheetIndex,
    });
  }

  return (
    <GestureDetector gesture={gesture} touchAction="pan-x">
      <View collapsable={false} className="pr-2">
        <Pressable
          role="button"
          aria-label={`Place ${name}, ${size}, ${formatNumber(quantity)} unplaced`}
          onPress={placeOnVisibleSheet}
          className="flex-1 flex-row items-center gap-2 rounded-field border border-gray-5 bg-gray-1 pr-3 pl-2 active:bg-gray-3"
        >
          <PartGlyph part={part} />
          <View className="max-w-[170px]">
            <Text
              weight="semibold"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_TRAY_FONT_SCALE}
            >
              {name}
            </Text>
            <Text
              variant="caption"
              tone="secondary"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_TRAY_FONT_SCALE}
            >
              {size}
            </Text>
          </View>
          {quantity > 1 && (
            <Text
              weight="semibold"
              tone="secondary"
              maxFontSizeMultiplier={MAX_TRAY_FONT_SCALE}
            >
              ×{formatNumber(quantity)}
            </Text>
          )}
        </Pressable>
      </View>
    </GestureDetector>
  );
});
