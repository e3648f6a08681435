"worklet";

import type { CutDirection } from "@/core/model/layout";
import { addFreeRects, listFreeRects, subtractPiece } from "./freeRects";
import { getCutSides, listBlockingPieces, splitIntoStrips } from "./guillotine";
import type { SheetSpace, TickRect } from "./tickRect";

/** Bounds the search: testing one candidate visits every piece. */
const MAX_PIECE_VISIT_COUNT = 60_000;

/** Lists what remains of `rect` on either side of each cut that passes between `pieces`. */
function listClippedRects(
  rect: TickRect,
  pieces: TickRect[],
  direction: CutDirection,
  kerf: number,
): TickRect[] {
  const { startSide, endSide } = getCutSides(direction);
  const clippedRects: TickRect[] = [];
  for (const { start, end } of splitIntoStrips(pieces, direction, kerf)) {
    if (start - kerf < rect[endSide])
      clippedRects.push({ ...rect, [endSide]: start - kerf });
    if (end + kerf > rect[startSide])
      clippedRects.push({ ...rect, [startSide]: end + kerf });
  }
  return clippedRects;
}

/**
 * Finds the largest empty rectangle that guillotine cuts can free, then the
 * largest in what remains, and so on. A candidate that would obstruct the cuts
 * between the pieces is clipped at those cuts and competes again.
 */
export function findLargestRemnants(
  space: SheetSpace,
  minSide: number,
): TickRect[] {
  const { pieces, kerf } = space;
  const minSize = { width: minSide, height: minSide };
  const remnants: TickRect[] = [];
  let candidates = listFreeRects(space, minSize);
  let visitCount = 0;
  while (candidates.length > 0 && visitCount < MAX_PIECE_VISIT_COUNT) {
    const candidate = candidates[0];
    const blockingPieces = listBlockingPieces(
      candidate,
      pieces.concat(remnants),
      kerf,
    );
    visitCount += pieces.length + remnants.length;
    if (blockingPieces.length === 0) {
      remnants.push(candidate);
      candidates = subtractPiece(candidates, candidate, kerf, minSize);
    } else {
      const clippedRects = [
        ...listClippedRects(candidate, blockingPieces, "horizontal", kerf),
        ...listClippedRects(candidate, blockingPieces, "vertical", kerf),
      ];
      candidates = addFreeRects(candidates.slice(1), clippedRects, minSize);
    }
  }
  return remnants;
}
