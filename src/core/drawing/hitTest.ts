import type { Rect } from "@/core/model/layout";
import type { Point } from "./figures";
import { computeAxisHitDistance, MIN_HIT_RADIUS } from "./hitDistance";
import { type Projection, projectRect } from "./projection";

/** Finds the piece with the nearest centre among those whose hit area contains `point`. */
export function findPieceAt<Piece extends Rect>(
  pieces: readonly Piece[],
  point: Point,
  projection: Projection,
): Piece | null {
  let nearestPiece: Piece | null = null;
  let minDistance = Infinity;
  for (const piece of pieces) {
    const box = projectRect(piece, projection);
    const distance = Math.hypot(
      computeAxisHitDistance(box.x, box.width, point.x, MIN_HIT_RADIUS),
      computeAxisHitDistance(box.y, box.height, point.y, MIN_HIT_RADIUS),
    );
    if (distance < minDistance) {
      nearestPiece = piece;
      minDistance = distance;
    }
  }
  return nearestPiece;
}
