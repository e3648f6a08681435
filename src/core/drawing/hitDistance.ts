"worklet";

/** Half of the 44 × 44 hit area that even the smallest piece has. */
export const MIN_HIT_RADIUS = 22;

/**
 * Returns the distance on one axis from `position` to the centre of a piece's
 * interval, or Infinity outside its hit area. It is capped at `radius`, so that
 * a strip competes with its centre line along its whole length.
 */
export function computeAxisHitDistance(
  start: number,
  length: number,
  position: number,
  radius: number,
): number {
  const distance = Math.abs(position - start - length / 2);
  return distance > Math.max(radius, length / 2)
    ? Infinity
    : Math.min(distance, radius);
}
