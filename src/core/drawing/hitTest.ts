import type { Rect } from "@/core/model/layout";
import { getCenter, type Point } from "./figures";
import { type Projection, projectRect } from "./projection";

const MIN_HIT_RADIUS = 22;

/**
 * Finds the piece with the nearest centre among those whose hit area, at least
 * 44 × 44, contains `point`. Distance is capped on each axis, so that a strip
 * competes with its centre line along its whole length.
 */
export function findPieceAt<Piece extends Rect>(
  pieces: readonly Piece[],
  point: Point,
  projection: Projection,
): Piece | null {
  let nearestPiece: Piece | null = null;
  let minDistance = Infinity;
  for (const piece of pieces) {
    const box = projectRect(piece, projection);
    const center = getCenter(box);
    const distanceX = Math.abs(point.x - center.x);
    const distanceY = Math.abs(point.y - center.y);
    if (distanceX > Math.max(MIN_HIT_RADIUS, box.width / 2)) continue;
    if (distanceY > Math.max(MIN_HIT_RADIUS, box.height / 2)) continue;

    const distance = Math.hypot(
      Math.min(distanceX, MIN_HIT_RADIUS),
      Math.min(distanceY, MIN_HIT_RADIUS),
    );
    if (distance < minDistance) {
      nearestPiece = piece;
      minDistance = distance;
    }
  }
  return nearestPiece;
}
