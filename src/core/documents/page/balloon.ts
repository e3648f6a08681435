import type { Box, Extent } from "@/core/drawing/figures";
import { formatRoundedRect, roundCoordinate } from "@/core/drawing/pathData";
import { estimateTextWidth } from "@/core/drawing/textWidth";
import { drawPath, PAPER_COLOR, type PathGraphic } from "./graphics";

const HEIGHT_EM = 1.7;
const PADDING_EM = 0.4;
/** Text longer than a two-digit number reaches into the rounded ends. */
const LONG_TEXT_PADDING_EM = 1.1;

/** Returns the size of the circle, or the capsule, around a part number. */
export function measureBalloon(text: string, fontSize: number): Extent {
  const height = HEIGHT_EM * fontSize;
  const padding =
    (text.length > 2 ? LONG_TEXT_PADDING_EM : PADDING_EM) * fontSize;
  return {
    width: Math.max(height, estimateTextWidth(text, fontSize) + padding),
    height,
  };
}

export function drawBalloon(box: Box): PathGraphic {
  const radius = roundCoordinate(Math.min(box.width, box.height) / 2);
  return drawPath(formatRoundedRect(box, radius), {
    fill: PAPER_COLOR,
    lineWidth: 0.6,
  });
}
