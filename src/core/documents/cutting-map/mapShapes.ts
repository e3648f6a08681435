import { insetBox } from "@/core/drawing/figures";
import { getPartColors } from "@/core/drawing/partPalette";
import { computeGrooveCenterLine } from "@/core/drawing/pieceGeometry";
import { type MapView, projectRect } from "@/core/drawing/projection";
import {
  type DrawnPiece,
  drawFills,
  drawStock,
  MAP_STYLE,
  type MapStyle,
} from "@/core/drawing/sheetDrawing";
import { drawBandMarks } from "../bandMarks";
import type { SheetSource } from "../documentSource";
import {
  drawBox,
  drawFigures,
  drawPath,
  type Graphic,
  PAPER_COLOR,
  type PathStyle,
} from "../page/graphics";

/** Paper shows true outlines, without the screen's insets and rounded corners. */
export const PRINT_MAP_STYLE: MapStyle = {
  ...MAP_STYLE,
  pieceInset: 0,
  cornerRadius: 0,
  lineWidth: 0,
};

export const HATCH_LINE: PathStyle = { lineWidth: 0.3 };
export const GROOVE_LINE: PathStyle = { lineWidth: 0.6, dashes: [3.5, 2] };
export const REMNANT_LINE: PathStyle = { lineWidth: 0.4, dashes: [7, 2, 1, 2] };
/** The distance from an outline to the band marks or the remnant line inside it. */
export const MARK_INSET = 3;
const OUTLINE_WIDTH = 0.55;
/** Band marks would blacken a piece that is narrower than this. */
const MIN_BANDED_WIDTH = 4;

export function drawMapShapes(
  { sheet, remnants, bandIds }: SheetSource,
  pieces: DrawnPiece[],
  view: MapView,
): Graphic[] {
  const stock = drawStock(sheet, view, PRINT_MAP_STYLE);
  const grooves = pieces.flatMap(({ part, placement }) =>
    part.grooves.map((groove) =>
      computeGrooveCenterLine(groove, part, placement, view),
    ),
  );
  const bandedPieces = pieces
    .filter(({ box }) => Math.min(box.width, box.height) >= MIN_BANDED_WIDTH)
    .map(({ part, box, placement }) => ({
      part,
      box: insetBox(box, MARK_INSET),
      rotated: placement.rotated,
    }));

  return [
    drawPath(stock.hatchPathData, HATCH_LINE),
    drawPath(stock.remnantPathData, {
      fill: PAPER_COLOR,
      lineWidth: OUTLINE_WIDTH,
    }),
    ...remnants.map((remnant) =>
      drawBox(insetBox(projectRect(remnant, view), MARK_INSET), REMNANT_LINE),
    ),
    ...drawFills(pieces, PRINT_MAP_STYLE).map(({ partNumber, pathData }) =>
      drawPath(pathData, {
        fill: getPartColors(partNumber, "print").fill,
        lineWidth: OUTLINE_WIDTH,
      }),
    ),
    drawFigures(grooves, GROOVE_LINE),
    ...drawBandMarks(bandedPieces, bandIds),
    drawPath(stock.sheetPathData, { lineWidth: 1 }),
  ];
}
