import {
  createDimension,
  type Dimension,
  listSheetChains,
  mergeShortDimensions,
} from "@/core/drawing/dimensionChains";
import {
  type Box,
  createLine,
  isHorizontalSide,
  type Line,
  type Point,
} from "@/core/drawing/figures";
import { type Projection, projectSheet } from "@/core/drawing/projection";
import { estimateTextWidth } from "@/core/drawing/textWidth";
import { SIDES, type Side } from "@/core/model/part";
import { formatLength } from "@/core/units/formatLength";
import type { Unit } from "@/core/units/unit";
import type { SheetSource } from "../documentSource";
import {
  drawFigures,
  drawText,
  type Graphic,
  MEDIUM_LINE,
  THIN_LINE,
} from "../page/graphics";
import { fitFontSize, MIN_FONT_SIZE } from "../page/textLayout";

/** The space that dimensions take around the sheet. */
export const DIMENSION_MARGINS: Record<Side, number> = {
  top: 43,
  right: 26,
  bottom: 21,
  left: 43,
};

/** `offset` is the distance from the sheet to the dimension line. */
const CHAIN_STYLE = { offset: 11, fontSize: 7.5, isBold: false };
const OVERALL_STYLE = { offset: 26, fontSize: 9.5, isBold: true };
/** Text stands above or left of its line, so on these sides it lies between line and sheet. */
const FAR_CHAIN_STYLE = { ...CHAIN_STYLE, offset: 16 };
const TICK_SIZE = 2.2;
const EXTENSION = { gap: 2, overshoot: 3 };
const TEXT_PADDING = 3;

interface DimensionFrame {
  sheetBox: Box;
  scale: number;
  unit: Unit;
}

/** Formats as "30", or as "30 (12×)" for a repeated item. */
export function formatRepeated(text: string, count: number): string {
  return count === 1 ? text : `${text} (${count}×)`;
}

function measureText(
  { startMm, endMm, lengthMm, count }: Dimension,
  { scale, unit }: DimensionFrame,
) {
  const text = formatRepeated(formatLength(lengthMm, unit), count);
  const maxWidth = (endMm - startMm) * scale - TEXT_PADDING;
  return {
    text,
    maxWidth,
    isFitting: estimateTextWidth(text, MIN_FONT_SIZE) <= maxWidth,
  };
}

function getSidePoint(
  { sheetBox, scale }: DimensionFrame,
  side: Side,
  positionMm: number,
  offset: number,
): Point {
  const { x, y, width, height } = sheetBox;
  return isHorizontalSide(side)
    ? {
        x: x + positionMm * scale,
        y: side === "top" ? y - offset : y + height + offset,
      }
    : {
        x: side === "left" ? x - offset : x + width + offset,
        y: y + positionMm * scale,
      };
}

function drawChain(
  chain: Dimension[],
  side: Side,
  frame: DimensionFrame,
  style: typeof CHAIN_STYLE,
): Graphic[] {
  const getPoint = (positionMm: number, offset = style.offset) =>
    getSidePoint(frame, side, positionMm, offset);
  const isVertical = !isHorizontalSide(side);
  const lines: Line[] = [];
  const ticks: Line[] = [];
  let lastTickMm = -Infinity;

  const texts = chain.map((dimension) => {
    const { startMm, endMm } = dimension;
    lines.push({ kind: "line", from: getPoint(startMm), to: getPoint(endMm) });
    // Neighbours share one tick where the kerf is too narrow to show two.
    const sharesTick = (startMm - lastTickMm) * frame.scale < TICK_SIZE;
    for (const positionMm of sharesTick ? [endMm] : [startMm, endMm]) {
      const { x, y } = getPoint(positionMm);
      ticks.push(
        createLine(x - TICK_SIZE, y + TICK_SIZE, x + TICK_SIZE, y - TICK_SIZE),
      );
      lines.push({
        kind: "line",
        from: getPoint(positionMm, EXTENSION.gap),
        to: getPoint(positionMm, style.offset + EXTENSION.overshoot),
      });
    }
    lastTickMm = endMm;

    const { text, maxWidth } = measureText(dimension, frame);
    const fontSize = fitFontSize(text, maxWidth, style.fontSize);
    const { x, y } = getPoint((startMm + endMm) / 2);
    const textOffset = fontSize / 2 + 2;
    return drawText(
      text,
      isVertical ? x - textOffset : x,
      isVertical ? y : y - textOffset,
      {
        fontSize,
        anchor: "middle",
        isBold: style.isBold,
        isVertical,
      },
    );
  });
  return [
    drawFigures(lines, THIN_LINE),
    drawFigures(ticks, MEDIUM_LINE),
    ...texts,
  ];
}

/** Draws the overall size and up to four chains. A length whose text has no room is left to the table. */
export function drawDimensions(
  { sheet, option, unit }: SheetSource,
  projection: Projection,
): Graphic[] {
  const frame = {
    sheetBox: projectSheet(sheet, projection),
    scale: projection.scale,
    unit,
  };
  const chains = listSheetChains(sheet);
  const isTooShort = (dimension: Dimension) =>
    !measureText(dimension, frame).isFitting;

  return [
    ...drawChain(
      [createDimension(0, sheet.widthMm)],
      "top",
      frame,
      OVERALL_STYLE,
    ),
    ...drawChain(
      [createDimension(0, sheet.heightMm)],
      "left",
      frame,
      OVERALL_STYLE,
    ),
    ...SIDES.flatMap((side) =>
      drawChain(
        mergeShortDimensions(chains[side], option.kerfMm, isTooShort).filter(
          (dimension) => !isTooShort(dimension),
        ),
        side,
        frame,
        side === "top" || side === "left" ? CHAIN_STYLE : FAR_CHAIN_STYLE,
      ),
    ),
  ];
}
