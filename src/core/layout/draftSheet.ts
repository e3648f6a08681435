"worklet";

import type { Placement, SheetStock } from "@/core/model/layout";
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
