"worklet";

import type { CutDirection, CutNode } from "@/core/model/layout";
import { convertMmToTicks } from "@/core/units/ticks";
import { createSheetSpace, type DraftSheet } from "./draftSheet";
import { flipDirection, getCutSides, splitIntoStrips } from "./guillotine";
import { findLargestRemnants } from "./largestRemnants";
import { convertRectToMm, type TickRect } from "./tickRect";

/** A rectangle that no cut may cross: a piece, or a remnant if `placementIndex` is absent. */
interface Block extends TickRect {
  placementIndex?: number;
}

interface Slice {
  region: TickRect;
  blocks: Block[];
}

/** Returns null if there is no cut to make in `direction`. */
function listSlices(
  { region, blocks }: Slice,
  direction: CutDirection,
  kerf: number,
): Slice[] | null {
  const { startSide, endSide } = getCutSides(direction);
  const slices: Slice[] = [];
  const appendSlice = (start: number, end: number, items: Block[]) => {
    if (end <= start) return;
    slices.push({
      region: { ...region, [startSide]: start, [endSide]: end },
      blocks: items,
    });
  };

  let offcutStart = region[startSide];
  for (const { start, end, items } of splitIntoStrips(
    blocks,
    direction,
    kerf,
  )) {
    if (start === region[startSide] && end === region[endSide]) return null;
    appendSlice(offcutStart, start - kerf, []);
    appendSlice(start, end, items);
    offcutStart = end + kerf;
  }
  appendSlice(offcutStart, region[endSide], []);
  return blocks.length > 0 ? slices : null;
}

function createLeaf({ region, blocks }: Slice): CutNode {
  const rect = convertRectToMm(region);
  const placementIndexes = blocks.flatMap(
    (block) => block.placementIndex ?? [],
  );
  if (placementIndexes.length === 0) return { ...rect, kind: "offcut" };
  return placementIndexes.length === 1
    ? { ...rect, kind: "piece", placementIndex: placementIndexes[0] }
    : { ...rect, kind: "cluster", placementIndexes };
}

function createNode(
  slice: Slice,
  preferredDirection: CutDirection,
  kerf: number,
): CutNode {
  for (const direction of [
    preferredDirection,
    flipDirection(preferredDirection),
  ]) {
    const childSlices = listSlices(slice, direction, kerf);
    if (!childSlices) continue;
    const children: CutNode[] = [];
    for (const childSlice of childSlices)
      children.push(createNode(childSlice, flipDirection(direction), kerf));
    return {
      ...convertRectToMm(slice.region),
      kind: "split",
      direction,
      children,
    };
  }
  return createLeaf(slice);
}

/**
 * Derives the cut tree of a sheet without placement errors. The remnants are
 * chosen first and then cut around like pieces. The first stage runs in
 * `preferredDirection` if they allow it.
 */
export function deriveCutTree(
  sheet: DraftSheet,
  { kerfMm, minRemnantMm }: { kerfMm: number; minRemnantMm: number },
  preferredDirection: CutDirection,
): CutNode {
  const space = createSheetSpace(sheet, kerfMm);
  const blocks = space.pieces
    .map((piece, placementIndex): Block => ({ ...piece, placementIndex }))
    .concat(findLargestRemnants(space, convertMmToTicks(minRemnantMm)));
  return createNode(
    { region: space.region, blocks },
    preferredDirection,
    space.kerf,
  );
}
