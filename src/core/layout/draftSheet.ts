"worklet";

import type { Placement, SheetStock } from "@/core/model/layout";
import type { Part } from "@/core/model/part";
import { convertMmToTicks } from "@/core/units/ticks";
import { getTrimmedRect } from "./rect";
import { convertRectToTicks, type SheetSpace } from "./tickRect";

/** A sheet whose placements may be invalid, and so has no cut tree. */
export interface DraftSheet extends SheetStock {
  placements: Placement[];
}

/** The result's `pieces` are in the order of `sheet.placements`. */
export function createSheetSpace(
  sheet: DraftSheet,
  kerfMm: number,
): SheetSpace {
  return {
    region: convertRectToTicks(getTrimmedRect(sheet)),
    pieces: sheet.placements.map(convertRectToTicks),
    kerf: convertMmToTicks(kerfMm),
  };
}

/** Returns a function that counts the pieces of a part that are on none of `sheets`. */
export function createUnplacedCounter(
  sheets: DraftSheet[],
): (part: Part) => number {
  const placedCounts = new Map<string, number>();
  for (const { placements } of sheets) {
    for (const { partId } of placements)
      placedCounts.set(partId, (placedCounts.get(partId) ?? 0) + 1);
  }
  return (part) => part.quantity - (placedCounts.get(part.id) ?? 0);
}
