import { Pressable, View, type ViewStyle } from "react-native";
import Svg, { G, Path, Text as SvgText } from "react-native-svg";
import { DeferredDrawing } from "@/components/FirstFrame";
import { type NumberedPart, PartShape } from "@/components/PartGlyph";
import type { Extent } from "@/core/drawing/figures";
import {
  createBandPath,
  fitFigure,
  getLabelCenter,
} from "@/core/drawing/partFigure";
import { type Edge, listBandableEdges, type Shape } from "@/core/model/part";
import { FONT_FAMILIES } from "@/lib/fonts";
import { useTheme } from "@/lib/theme";

const MARGIN = 9;
const BAND_WIDTH = 4.5;
const MIN_SIZE = { width: 20, height: 20 };
const MAX_ARROW_LENGTH = 46;
const CAPTION_HEIGHT = 20;
const MIN_CAPTIONED_LENGTH = 56;

const TOUCH_AREAS: Record<Edge, ViewStyle> = {
  top: { top: 0, left: "25%", width: "50%", height: "50%" },
  right: { top: 0, right: 0, width: "25%", height: "100%" },
  bottom: { bottom: 0, left: "25%", width: "50%", height: "50%" },
  left: { top: 0, left: 0, width: "25%", height: "100%" },
  perimeter: { top: 0, left: 0, width: "100%", height: "100%" },
};

function GrainArrow({ shape, figure }: { shape: Shape; figure: Extent }) {
  const { partText } = useTheme().colors;
  const center = getLabelCenter(shape, figure);
  const hasCaption =
    shape !== "triangle" &&
    Math.min(figure.width, figure.height) >= MIN_CAPTIONED_LENGTH;
  const captionHeight = hasCaption ? CAPTION_HEIGHT : 0;
  const availableHeight = 2 * (figure.height - center.y) - captionHeight;
  const length = Math.min(MAX_ARROW_LENGTH, availableHeight * 0.65);
  const top = center.y - (length + captionHeight) / 2;

  return (
    <>
      <Path
        d={`M${center.x} ${top}m-4 4 4-4 4 4m-4-4v${length}m-4-4 4 4 4-4`}
        fill="none"
        stroke={partText}
        strokeWidth={1.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {hasCaption && (
        <SvgText
          x={center.x}
          y={top + length + CAPTION_HEIGHT - 2}
          textAnchor="middle"
          fontFamily={FONT_FAMILIES.medium}
          fontSize={13}
          fill={partText}
        >
          Grain
        </SvgText>
      )}
    </>
  );
}

interface PartDrawingProps {
  part: NumberedPart;
  /** The length of the drawing's longer side. */
  size: number;
  onPressEdge(edge: Edge): void;
}

/** Hidden from screen readers, since a `BandChip` repeats each edge's action. */
export function PartDrawing({ part, size, onPressEdge }: PartDrawingProps) {
  const { gray } = useTheme().colors;
  const figure = fitFigure(part, size - 2 * MARGIN, MIN_SIZE);
  const bandPath = createBandPath(part, figure, -BAND_WIDTH);
  const width = figure.width + 2 * MARGIN;
  const height = figure.height + 2 * MARGIN;

  return (
    <DeferredDrawing width={width} height={height}>
      {/* Without a size, Yoga resolves `TOUCH_AREAS` against the available space. */}
      <View aria-hidden style={{ width, height }}>
        <Svg width={width} height={height}>
          <G transform={`translate(${MARGIN} ${MARGIN})`}>
            <PartShape part={part} figure={figure} />
            {bandPath !== "" && (
              <Path
                d={bandPath}
                fill="none"
                stroke={gray[11]}
                strokeWidth={BAND_WIDTH}
                strokeLinecap="round"
              />
            )}
            {part.grainLocked && (
              <GrainArrow shape={part.shape} figure={figure} />
            )}
          </G>
        </Svg>
        {listBandableEdges(part.shape).map((edge) => (
          <Pressable
            key={edge}
            tabIndex={-1}
            onPress={() => onPressEdge(edge)}
            style={{ position: "absolute", ...TOUCH_AREAS[edge] }}
          />
        ))}
      </View>
    </DeferredDrawing>
  );
}
