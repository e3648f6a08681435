"worklet";

import type { Sheet } from "../model/sheet";
import { createSolution, type Solution } from "../model/solution";
import { countUnusedSheets } from "../model/stock";
import {
  type SearchContext,
  type TaskSearch,
  updateBestSolution,
} from "../search/context";
import { createMissingDemands } from "./demand";
import { runPass } from "./pass";

/** Three part orders (area, longest side, width) by two first-cut directions. */
export const FIRST_PASS_VARIANT_COUNT = 6;

/** Completes `keptSheets` greedily, which is fast enough to need no deadline. */
export function runFirstPass(
  context: SearchContext,
  variantIndex: number,
  keptSheets: Sheet[] = [],
): Solution {
  const { task } = context;
  const demands = createMissingDemands(task, keptSheets);
  for (const demand of demands) {
    // A part's width in the parts list is its extent along y.
    const { area, width, height } = demand.partType;
    const sortKeys = [area, Math.max(width, height), height];
    demand.priority = sortKeys[variantIndex % sortKeys.length];
  }
  const { sheets, score } = runPass(context, demands, {
    sheetCounts: countUnusedSheets(task, keptSheets),
    rootDirections: [variantIndex % 2 === 1],
    offcutCredit: 0,
    maxNewStockArea: Infinity,
    deadlineMs: null,
  });
  return createSolution(
    context,
    [...keptSheets, ...sheets],
    score.unplacedArea,
  );
}

/** Gives the sheets that a phase has freed to the pieces that are unplaced. */
export function fillUnusedSheets(search: TaskSearch): void {
  const { sheets, score } = search.best;
  if (score.unplacedArea === 0) return;
  if (countUnusedSheets(search.task, sheets).some((count) => count > 0))
    updateBestSolution(search, runFirstPass(search, 0, sheets));
}
