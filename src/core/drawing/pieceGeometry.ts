import { orientSide } from "@/core/layout/rect";
import type { EdgeBandType } from "@/core/model/catalog";
import type { Placement } from "@/core/model/layout";
import {
  EDGES,
  type Edge,
  type Groove,
  type Shape,
  type Side,
} from "@/core/model/part";
import {
  getBandDeductionMm,
  type ResolvedPart,
} from "@/core/model/resolvedPart";
import {
  type Box,
  createLine,
  type Figure,
  getCenter,
  isHorizontalSide,
  type Line,
  type Outline,
  uniteBoxes,
} from "./figures";
import { type Projection, projectRect } from "./projection";

/**
 * Inscribes `shape` in `box`. A triangle's right angle is at the part's bottom
 * left corner and turns with the piece, so that no piece is mirrored.
 */
export function computeOutline(
  shape: Shape,
  box: Box,
  rotated: boolean,
): Outline {
  if (shape === "circle")
    return { kind: "circle", center: getCenter(box), radius: box.width / 2 };
  if (shape !== "triangle") return { kind: "rect", box };

  const right = box.x + box.width;
  const bottom = box.y + box.height;
  const [cornerX, endX] = rotated ? [box.x, right] : [right, box.x];
  return {
    kind: "triangle",
    points: [
      { x: cornerX, y: bottom },
      { x: endX, y: bottom },
      { x: cornerX, y: box.y },
    ],
  };
}

/** Returns the line across `box` at `inset` from `side`. */
function createSideLine(box: Box, side: Side, inset: number): Line {
  const right = box.x + box.width;
  const bottom = box.y + box.height;
  if (isHorizontalSide(side)) {
    const y = side === "top" ? box.y + inset : bottom - inset;
    return createLine(box.x, y, right, y);
  }
  const x = side === "left" ? box.x + inset : right - inset;
  return createLine(x, box.y, x, bottom);
}

/** Returns the figure that follows `edge` of `box`, outside it for a negative `inset`. */
export function computeEdgeFigure(box: Box, edge: Edge, inset = 0): Figure {
  return edge === "perimeter"
    ? { kind: "circle", center: getCenter(box), radius: box.width / 2 - inset }
    : createSideLine(box, edge, inset);
}

/** Lists one figure on the border of `box` for each banded edge of `part`. */
export function listBandMarks(
  part: ResolvedPart,
  box: Box,
  rotated: boolean,
): { band: EdgeBandType; figure: Figure }[] {
  const marks = [];
  for (const edge of EDGES) {
    const band = part.bands[edge];
    if (!band) continue;
    const mapEdge = edge === "perimeter" ? edge : orientSide(edge, rotated);
    marks.push({ band, figure: computeEdgeFigure(box, mapEdge) });
  }
  return marks;
}

/**
 * Returns the line at `offsetMm` from the finished `side`, which lies outside
 * the cut piece by its band. The line is clamped to the piece.
 */
function computeOffsetLine(
  { side, offsetMm }: Pick<Groove, "side" | "offsetMm">,
  part: ResolvedPart,
  placement: Placement,
  projection: Projection,
): Line {
  const box = projectRect(placement, projection);
  const mapSide = orientSide(side, placement.rotated);
  const inset = (offsetMm - getBandDeductionMm(part, side)) * projection.scale;
  const maxInset = isHorizontalSide(mapSide) ? box.height : box.width;
  return createSideLine(box, mapSide, Math.min(maxInset, Math.max(0, inset)));
}

export function computeGrooveCenterLine(
  { side, offsetMm, widthMm }: Groove,
  part: ResolvedPart,
  placement: Placement,
  projection: Projection,
): Line {
  const center = { side, offsetMm: offsetMm + widthMm / 2 };
  return computeOffsetLine(center, part, placement, projection);
}

/** Returns the area between the groove's two walls, within the cut piece. */
export function computeGrooveOutline(
  groove: Groove,
  part: ResolvedPart,
  placement: Placement,
  projection: Projection,
): Outline {
  const farWall = { ...groove, offsetMm: groove.offsetMm + groove.widthMm };
  const [nearBox, farBox] = [groove, farWall].map((wall) => {
    const { from, to } = computeOffsetLine(wall, part, placement, projection);
    return { ...from, width: to.x - from.x, height: to.y - from.y };
  });
  return { kind: "rect", box: uniteBoxes(nearBox, farBox) };
}
