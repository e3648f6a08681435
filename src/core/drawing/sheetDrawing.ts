import { getRequired, groupBy } from "@/core/collections";
import type { LayoutSheet, Placement, Rect } from "@/core/model/layout";
import type { ResolvedPart } from "@/core/model/resolvedPart";
import {
  type Box,
  type Figure,
  insetBox,
  listHatchLines,
  type Outline,
} from "./figures";
import { getPaletteIndex } from "./partPalette";
import { formatPathData } from "./pathData";
import {
  computeGrooveCenterLine,
  computeOutline,
  listBandMarks,
} from "./pieceGeometry";
import {
  clipToViewport,
  isInViewport,
  type MapView,
  type Projection,
  projectRect,
  projectSheet,
} from "./projection";

export const MAP_STYLE = {
  /** Makes every kerf visible, kerf 0 included. */
  pieceInset: 0.7,
  cornerRadius: 2,
  hatchPitch: 5,
  lineWidth: 1,
  pieceOutlineOpacity: 0.5,
  remnantOutlineOpacity: 1,
};
export type MapStyle = typeof MAP_STYLE;

export const THUMBNAIL_STYLE: MapStyle = {
  pieceInset: 0.45,
  cornerRadius: 1,
  hatchPitch: 3,
  lineWidth: 0.6,
  pieceOutlineOpacity: 0.7,
  remnantOutlineOpacity: 0.4,
};

export const BAND_MARK_WIDTH = 2;
/** Bands and grooves would cover a piece that is shorter than this. */
const MIN_MARKED_PIECE_LENGTH = 4 * BAND_MARK_WIDTH;

/** All that a drawing without labels, bands and grooves needs of a part. */
export type PartAppearance = Pick<ResolvedPart, "number" | "shape">;

export interface DrawnPiece<Part extends PartAppearance = ResolvedPart> {
  part: Part;
  placement: Placement;
  box: Box;
  outline: Outline;
}

/** The merged figures of all parts that share the colours of `partNumber`. */
interface ColorPath {
  partNumber: number;
  pathData: string;
}

/** Returns the outlines of the `placements` that are in `view`. */
export function drawPieces<Part extends PartAppearance>(
  placements: Placement[],
  partsById: ReadonlyMap<string, Part>,
  view: MapView,
  style = MAP_STYLE,
): DrawnPiece<Part>[] {
  const pieces: DrawnPiece<Part>[] = [];
  for (const placement of placements) {
    const box = insetBox(projectRect(placement, view), style.pieceInset);
    if (!isInViewport(box, view)) continue;
    const part = getRequired(partsById, placement.partId);
    const outline = computeOutline(part.shape, box, placement.rotated);
    pieces.push({ part, placement, box, outline });
  }
  return pieces;
}

function mergeByColor<Piece extends DrawnPiece<PartAppearance>>(
  pieces: Piece[],
  getFigures: (piece: Piece) => Figure | Figure[],
  cornerRadius = 0,
): ColorPath[] {
  const groups = groupBy(pieces, ({ part }) => getPaletteIndex(part.number));
  return [...groups.values()]
    .map((group) => ({
      partNumber: group[0].part.number,
      pathData: formatPathData(group.flatMap(getFigures), cornerRadius),
    }))
    .filter(({ pathData }) => pathData !== "");
}

export function drawFills(
  pieces: DrawnPiece<PartAppearance>[],
  style = MAP_STYLE,
): ColorPath[] {
  return mergeByColor(pieces, (piece) => piece.outline, style.cornerRadius);
}

export function drawMarks(pieces: DrawnPiece[], projection: Projection) {
  const markedPieces = pieces.filter(
    ({ box }) => Math.max(box.width, box.height) >= MIN_MARKED_PIECE_LENGTH,
  );
  return {
    bands: mergeByColor(markedPieces, ({ part, placement, box }) =>
      listBandMarks(
        part,
        insetBox(box, BAND_MARK_WIDTH / 2),
        placement.rotated,
      ).map((mark) => mark.figure),
    ),
    grooves: mergeByColor(markedPieces, ({ part, placement }) =>
      part.grooves.map((groove) =>
        computeGrooveCenterLine(groove, part, placement, projection),
      ),
    ),
  };
}

/** The hatching spans the whole sheet; pieces and remnants cover all but the waste. */
export function drawStock(
  sheet: Pick<LayoutSheet, "widthMm" | "heightMm" | "offcuts">,
  view: MapView,
  style = MAP_STYLE,
) {
  const sheetBox = insetBox(projectSheet(sheet, view), style.lineWidth / 2);
  const drawRemnant = (remnant: Rect): Outline => ({
    kind: "rect",
    box: insetBox(
      projectRect(remnant, view),
      style.pieceInset + style.lineWidth / 2,
    ),
  });
  const remnants = sheet.offcuts.filter((offcut) => offcut.reusable);
  return {
    sheetPathData: formatPathData(
      [{ kind: "rect", box: sheetBox }],
      style.cornerRadius,
    ),
    hatchPathData: formatPathData(
      listHatchLines(clipToViewport(sheetBox, view), style.hatchPitch),
    ),
    remnantPathData: formatPathData(
      remnants.map(drawRemnant),
      style.cornerRadius,
    ),
  };
}
