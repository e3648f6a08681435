"worklet";

import {
  computeGap,
  computeTickArea,
  containsRect,
  type SheetSpace,
  type TickRect,
  type TickSize,
} from "./tickRect";

/** Bounds the work on a sheet with hundreds of scattered pieces. */
const MAX_FREE_RECT_COUNT = 64;

/**
 * Adds each of `candidates` that holds `minSize` and lies in no other free
 * rectangle. The result is sorted by descending area.
 */
export function addFreeRects(
  freeRects: TickRect[],
  candidates: TickRect[],
  minSize: TickSize,
): TickRect[] {
  const compareAreas = (first: TickRect, second: TickRect) =>
    computeTickArea(second) - computeTickArea(first);
  const largeCandidates = candidates.filter(
    (rect) =>
      rect.right - rect.left >= minSize.width &&
      rect.bottom - rect.top >= minSize.height,
  );
  const mergedRects = freeRects.slice();
  for (const candidate of largeCandidates.sort(compareAreas)) {
    if (!mergedRects.some((rect) => containsRect(rect, candidate)))
      mergedRects.push(candidate);
  }
  return mergedRects.sort(compareAreas).slice(0, MAX_FREE_RECT_COUNT);
}

/** Removes `piece`, and one kerf around it, from `freeRects`. */
export function subtractPiece(
  freeRects: TickRect[],
  piece: TickRect,
  kerf: number,
  minSize: TickSize,
): TickRect[] {
  const unaffectedRects: TickRect[] = [];
  const fragments: TickRect[] = [];
  for (const rect of freeRects) {
    if (computeGap(rect, piece) >= kerf) {
      unaffectedRects.push(rect);
      continue;
    }
    fragments.push(
      { ...rect, right: piece.left - kerf },
      { ...rect, left: piece.right + kerf },
      { ...rect, bottom: piece.top - kerf },
      { ...rect, top: piece.bottom + kerf },
    );
  }
  return fragments.length === 0
    ? freeRects
    : addFreeRects(unaffectedRects, fragments, minSize);
}

/** Lists the maximal empty rectangles that hold `minSize`, largest first. They may overlap. */
export function listFreeRects(
  { region, pieces, kerf }: SheetSpace,
  minSize: TickSize,
): TickRect[] {
  return pieces.reduce(
    (freeRects, piece) => subtractPiece(freeRects, piece, kerf, minSize),
    addFreeRects([], [region], minSize),
  );
}
