import { memo } from "react";
import Svg, { Path, Text as SvgText } from "react-native-svg";
import type { Extent } from "@/core/drawing/figures";
import {
  createBandPath,
  createGroovePath,
  createOutlinePath,
  fitFigure,
  getLabelCenter,
} from "@/core/drawing/partFigure";
import { getPartColors } from "@/core/drawing/partPalette";
import type { PartInput } from "@/core/model/part";
import { FONT_FAMILIES } from "@/lib/fonts";
import { useTheme } from "@/lib/theme";
import { DeferredDrawing } from "./FirstFrame";

const MARGIN = 2;
const BAND_WIDTH = 2;
const NUMBER_FONT_SIZE = 11;
const DIGIT_WIDTH = 7;
const MIN_SIZE = { width: 4, height: 4 };

export type NumberedPart = PartInput & { number: number };

/** Draws the part's shape and grooves from the origin of the enclosing Svg. */
export function PartShape({
  part,
  figure,
}: {
  part: NumberedPart;
  figure: Extent;
}) {
  const { fill, edge } = getPartColors(part.number, useTheme().scheme);
  return (
    <>
      <Path
        d={createOutlinePath(part.shape, figure)}
        fill={fill}
        stroke={edge}
        strokeOpacity={0.55}
        strokeWidth={0.8}
        strokeLinejoin="round"
      />
      {part.grooves.length > 0 && (
        <Path
          d={createGroovePath(part, figure)}
          stroke={edge}
          strokeWidth={1.3}
          strokeDasharray="4 2"
        />
      )}
    </>
  );
}

interface PartGlyphProps {
  part: NumberedPart;
  size?: number;
  isNumberVisible?: boolean;
}

/** A part in its own proportions; a narrow one is widened to hold its number. */
export const PartGlyph = memo(function PartGlyph({
  part,
  size = 44,
  isNumberVisible = true,
}: PartGlyphProps) {
  const { scheme, colors } = useTheme();
  const numberSize = {
    width: String(part.number).length * DIGIT_WIDTH + 7,
    height: NUMBER_FONT_SIZE + 4,
  };
  const figure = fitFigure(
    part,
    size - 2 * MARGIN,
    isNumberVisible ? numberSize : MIN_SIZE,
  );
  const center = getLabelCenter(part.shape, figure);
  const bandPath = createBandPath(part, figure, BAND_WIDTH / 2);

  return (
    <DeferredDrawing width={size} height={size}>
      <Svg
        aria-hidden
        width={size}
        height={size}
        viewBox={`${(figure.width - size) / 2} ${(figure.height - size) / 2} ${size} ${size}`}
        style={{ flexShrink: 0 }}
      >
        <PartShape part={part} figure={figure} />
        {bandPath !== "" && (
          <Path
            d={bandPath}
            fill="none"
            stroke={getPartColors(part.number, scheme).edge}
            strokeWidth={BAND_WIDTH}
          />
        )}
        {isNumberVisible && (
          <SvgText
            x={center.x}
            y={center.y + 4}
            textAnchor="middle"
            fontFamily={FONT_FAMILIES.bold}
            fontSize={NUMBER_FONT_SIZE}
            fill={colors.partText}
          >
            {part.number}
          </SvgText>
        )}
      </Svg>
    </DeferredDrawing>
  );
});
