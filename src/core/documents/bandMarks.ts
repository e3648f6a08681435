import { groupBy, indexById } from "@/core/collections";
import { type Box, createLine, type Figure } from "@/core/drawing/figures";
import { listBandMarks } from "@/core/drawing/pieceGeometry";
import type { EdgeBandType } from "@/core/model/catalog";
import { EDGES, type Edge } from "@/core/model/part";
import type { ResolvedPart } from "@/core/model/resolvedPart";
import { drawFigures, type Graphic, type PathStyle } from "./page/graphics";

const BAND_LINE_WIDTH = 1.5;
const DASH = [7, 2];
const DOT = [BAND_LINE_WIDTH, 2];
/** Open corners keep four band marks from reading as a second outline. */
const CORNER_GAP = { max: 5, ratio: 0.12 };

const EDGE_CODES: Record<Edge, string> = {
  top: "T",
  right: "R",
  bottom: "B",
  left: "L",
  perimeter: "All",
};

/** Formats as "TRBL", or as "All" for a circle. */
export function formatEdgeCodes(edges: Edge[]): string {
  return edges.map((edge) => EDGE_CODES[edge]).join("");
}

export function listBandTypes(parts: ResolvedPart[]): EdgeBandType[] {
  const bands = parts.flatMap((part) =>
    EDGES.flatMap((edge) => part.bands[edge] ?? []),
  );
  return [...indexById(bands).values()];
}

/** Solid, dotted, dashed, then a dash with ever more dots: distinct without colour. */
export function getBandStyle(bandIndex: number): PathStyle {
  if (bandIndex === 0) return { lineWidth: BAND_LINE_WIDTH };
  const dashes =
    bandIndex === 1
      ? DOT
      : DASH.concat(...Array.from({ length: bandIndex - 2 }, () => DOT));
  return { lineWidth: BAND_LINE_WIDTH, dashes };
}

function openCorners(figure: Figure): Figure {
  if (figure.kind !== "line") return figure;
  const { from, to } = figure;
  const gapX = Math.min(CORNER_GAP.max, CORNER_GAP.ratio * (to.x - from.x));
  const gapY = Math.min(CORNER_GAP.max, CORNER_GAP.ratio * (to.y - from.y));
  return createLine(from.x + gapX, from.y + gapY, to.x - gapX, to.y - gapY);
}

/** Draws the bands of each piece on the border of its `box`, one path for each band type. */
export function drawBandMarks(
  pieces: { part: ResolvedPart; box: Box; rotated: boolean }[],
  bandIds: string[],
): Graphic[] {
  const marks = pieces.flatMap(({ part, box, rotated }) =>
    listBandMarks(part, box, rotated),
  );
  return [...groupBy(marks, ({ band }) => band.id)].map(([bandId, group]) =>
    drawFigures(
      group.map(({ figure }) => openCorners(figure)),
      getBandStyle(bandIds.indexOf(bandId)),
    ),
  );
}
