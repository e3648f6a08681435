"worklet";

import type { Solution } from "../model/solution";
import { countUnusedSheets } from "../model/stock";
import type { SearchContext } from "../search/context";
import { createMissingDemands } from "./demand";
import { runPass } from "./pass";

/** Three part orders (area, longest side, width) by two first-cut directions. */
export const FIRST_PASS_VARIANT_COUNT = 6;

/** Builds a solution greedily, which is fast enough to need no deadline. */
export function runFirstPass(
  context: SearchContext,
  variantIndex: number,
): Solution {
  const { task } = context;
  const demands = createMissingDemands(task, []);
  for (const demand of demands) {
    const { area, width, height } = demand.partType;
    const sortKeys = [area, Math.max(width, height), height];
    demand.priority = sortKeys[variantIndex % sortKeys.length];
  }
  return runPass(context, demands, {
    sheetCounts: countUnusedSheets(task, []),
    rootDirections: [variantIndex % 2 === 1],
    offcutCredit: 0,
    maxNewStockArea: Infinity,
    deadlineMs: null,
  });
}
