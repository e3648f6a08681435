import type { Box } from "@/core/drawing/figures";
import { LINE_HEIGHT_EM } from "@/core/drawing/labelFit";
import { estimateTextWidth } from "@/core/drawing/textWidth";
import { drawText, type TextGraphic, type TextStyle } from "./graphics";

export const MIN_FONT_SIZE = 6;

/** How far glyphs reach above a text's position; the rest of the em lies below. */
const ASCENT_EM = 0.42;
const ANCHOR_RATIOS = { start: 0, middle: 0.5, end: 1 };

export function getTextBox({ text, x, y, style }: TextGraphic): Box {
  const { fontSize, anchor = "start", isVertical } = style;
  const length = estimateTextWidth(text, fontSize);
  const anchorOffset = ANCHOR_RATIOS[anchor] * length;
  const ascent = ASCENT_EM * fontSize;
  return isVertical
    ? {
        x: x - ascent,
        y: y + anchorOffset - length,
        width: fontSize,
        height: length,
      }
    : { x: x - anchorOffset, y: y - ascent, width: length, height: fontSize };
}

function getFittingPrefix(
  text: string,
  maxWidth: number,
  fontSize: number,
): string {
  let prefix = "";
  let width = 0;
  for (const character of text) {
    width += estimateTextWidth(character, fontSize);
    if (width > maxWidth) break;
    prefix += character;
  }
  return prefix;
}

export function truncateText(
  text: string,
  maxWidth: number,
  fontSize: number,
): string {
  if (estimateTextWidth(text, fontSize) <= maxWidth) return text;
  const prefixWidth = maxWidth - estimateTextWidth("…", fontSize);
  return `${getFittingPrefix(text, prefixWidth, fontSize).trimEnd()}…`;
}

/** Breaks at spaces where possible, and truncates the last line. */
export function wrapText(
  text: string,
  maxWidth: number,
  fontSize: number,
  maxLineCount: number,
): string[] {
  if (estimateTextWidth(text, fontSize) <= maxWidth) return [text];
  if (maxLineCount === 1) return [truncateText(text, maxWidth, fontSize)];
  const prefixLength = getFittingPrefix(text, maxWidth, fontSize).length;
  const spaceIndex = text.lastIndexOf(" ", prefixLength);
  const breakIndex = spaceIndex > 0 ? spaceIndex : prefixLength;
  return [
    text.slice(0, breakIndex),
    ...wrapText(
      text.slice(breakIndex).trimStart(),
      maxWidth,
      fontSize,
      maxLineCount - 1,
    ),
  ];
}

/** Returns the largest half-point size up to `maxFontSize` at which `text` fits, or the minimum. */
export function fitFontSize(
  text: string,
  maxWidth: number,
  maxFontSize: number,
): number {
  const fittingSize =
    Math.floor((2 * maxWidth) / estimateTextWidth(text, 1)) / 2;
  return Math.max(MIN_FONT_SIZE, Math.min(maxFontSize, fittingSize));
}

/** Draws one line within `maxWidth`: smaller if necessary, and truncated as a last resort. */
export function drawFittedText(
  text: string,
  x: number,
  y: number,
  maxWidth: number,
  style: TextStyle,
): TextGraphic {
  const fontSize = fitFontSize(text, maxWidth, style.fontSize);
  return drawText(truncateText(text, maxWidth, fontSize), x, y, {
    ...style,
    fontSize,
  });
}

/** Draws `lines` as a block whose vertical centre is `centerY`. */
export function drawTextLines(
  lines: string[],
  x: number,
  centerY: number,
  style: TextStyle,
): TextGraphic[] {
  const lineHeight = LINE_HEIGHT_EM * style.fontSize;
  const firstY = centerY - ((lines.length - 1) * lineHeight) / 2;
  return lines.map((line, index) =>
    drawText(line, x, firstY + index * lineHeight, style),
  );
}
