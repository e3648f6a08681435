import { orientSide } from "@/core/layout/rect";
import type { EdgeBandType } from "@/core/model/catalog";
import type { Placement } from "@/core/model/layout";
import { EDGES, type Groove, type Shape, type Side } from "@/core/model/part";
import {
  getBandDeductionMm,
  type ResolvedPart,
} from "@/core/model/resolvedPart";
import {
  type Box,
  createLine,
  type Figure,
  getCenter,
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

/** Returns the line across `box` at `distance` from `side`, clamped to the box. */
function createSideLine(box: Box, side: Side, distance: number): Line {
  const right = box.x + box.width;
  const bottom = box.y + box.height;
  if (side === "top" || side === "bottom") {
    const offset = Math.min(box.height, Math.max(0, distance));
    const y = side === "top" ? box.y + offset : bottom - offset;
    return createLine(box.x, y, right, y);
  }
  const offset = Math.min(box.width, Math.max(0, distance));
  const x = side === "left" ? box.x + offset : right - offset;
  return createLine(x, box.y, x, bottom);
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
    const figure =
      edge === "perimeter"
        ? computeOutline("circle", box, rotated)
        : createSideLine(box, orientSide(edge, rotated), 0);
    marks.push({ band, figure });
  }
  return marks;
}

/** A groove's offset starts at the finished edge, outside the cut piece by the band. */
export function computeGrooveCenterLine(
  groove: Groove,
  part: ResolvedPart,
  placement: Placement,
  projection: Projection,
): Line {
  const distanceMm =
    groove.offsetMm +
    groove.widthMm / 2 -
    getBandDeductionMm(part, groove.side);
  return createSideLine(
    projectRect(placement, projection),
    orientSide(groove.side, placement.rotated),
    distanceMm * projection.scale,
  );
}

/** Returns the area between the groove's two walls, within the cut piece. */
export function computeGrooveOutline(
  groove: Groove,
  part: ResolvedPart,
  placement: Placement,
  projection: Projection,
): Outline {
  const [nearWall, farWall] = [
    groove.offsetMm,
    groove.offsetMm + groove.widthMm,
  ].map((offsetMm) => {
    const { from, to } = computeGrooveCenterLine(
      { ...groove, offsetMm, widthMm: 0 },
      part,
      placement,
      projection,
    );
    return { ...from, width: to.x - from.x, height: to.y - from.y };
  });
  return { kind: "rect", box: uniteBoxes(nearWall, farWall) };
}
