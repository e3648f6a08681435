import type { Box } from "@/core/drawing/figures";
import { drawPieces } from "@/core/drawing/sheetDrawing";
import { MIN_DIMENSION_MM } from "@/core/model/limits";
import { formatCount } from "@/core/units/formatNumber";
import type { SheetSource } from "../documentSource";
import {
  drawBox,
  drawGrainArrow,
  drawText,
  type Graphic,
} from "../page/graphics";
import type { Paper } from "../page/paper";
import { drawFittedText, drawTextLines, wrapText } from "../page/textLayout";
import { drawCallouts, REMAINDER_LINE } from "./callouts";
import { DIMENSION_MARGINS, drawDimensions } from "./dimensions";
import { drawLabels, listLabelTargets } from "./mapLabels";
import { drawMapShapes, PRINT_MAP_STYLE } from "./mapShapes";
import { createScaledView } from "./mapView";

const FOOTER = { height: 28, padding: 12, fontSize: 7 };
const GRAIN_NOTE = { arrowLength: 48, width: 130 };

function drawGrainNote(left: number, y: number): Graphic[] {
  const { arrowLength } = GRAIN_NOTE;
  return [
    drawGrainArrow({ x: left + arrowLength / 2, y }, arrowLength),
    drawText("Grain direction", left + arrowLength + 7, y, {
      fontSize: 8.5,
      isBold: true,
    }),
  ];
}

function drawFooter(
  { material, details, unit }: SheetSource,
  area: Box,
  remainderCount: number,
): Graphic[] {
  const { padding, fontSize } = FOOTER;
  const left = area.x + padding;
  const width = area.width - 2 * padding;
  const top = area.y + area.height - FOOTER.height;
  const y = top + 16;
  const deduction = details.project.deductBandThickness ? "after" : "without";
  const note = `Sizes in ${unit === "mm" ? "mm" : "inches"}, width × height, ${deduction} edge band deduction. Chain dimensions exclude the kerf.`;
  const noteLines = wrapText(
    note,
    width - (material.hasGrain ? GRAIN_NOTE.width : 0),
    fontSize,
    2,
  );

  const graphics: Graphic[] = drawTextLines(noteLines, left + width, y, {
    fontSize,
    anchor: "end",
  });
  if (material.hasGrain) graphics.push(...drawGrainNote(left, y));
  if (remainderCount > 0) {
    const text = `${formatCount(remainderCount, "small part")} without a number: see the table and the cutting guide`;
    graphics.push(
      drawBox({ x: left, y: top, width: 20, height: 7 }, REMAINDER_LINE),
      drawFittedText(text, left + 26, top + 3.5, width - 26, {
        fontSize,
        isBold: true,
      }),
    );
  }
  return graphics;
}

/** Draws the sheet with its labels, dimensions and notes into `area`. */
export function drawMap(source: SheetSource, area: Box, paper: Paper) {
  const { sheet, partsById, option } = source;
  const { top, right, bottom, left } = DIMENSION_MARGINS;
  const drawingArea = { ...area, height: area.height - FOOTER.height };
  const view = createScaledView(
    sheet,
    {
      x: area.x + left,
      y: area.y + top,
      width: area.width - left - right,
      height: drawingArea.height - top - bottom,
    },
    paper,
  );

  const pieces = drawPieces(sheet.placements, partsById, view, PRINT_MAP_STYLE);
  const targets = listLabelTargets(source, pieces, view);
  const labels = targets.map(drawLabels);
  const annotations = [
    ...drawDimensions(source, view),
    ...labels.flatMap((graphics) => graphics ?? []),
  ];
  const callouts = drawCallouts(
    targets.filter((_, index) => labels[index] === null),
    {
      area: drawingArea,
      annotations,
      pieceBoxes: pieces.map(({ box }) => box),
      // No other piece fits into a gap this narrow.
      maxGap: (2 * option.kerfMm + MIN_DIMENSION_MM / 2) * view.scale,
    },
  );

  return {
    scaleText: view.scaleText,
    graphics: [
      ...drawMapShapes(source, pieces, view),
      ...annotations,
      ...callouts.graphics,
      ...drawFooter(source, area, callouts.remainderCount),
    ],
  };
}
