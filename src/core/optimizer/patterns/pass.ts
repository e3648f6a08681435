"worklet";

import { sumBy } from "@/core/collections";
import type { Sheet } from "../model/sheet";
import { createSolution, type Solution } from "../model/solution";
import { countUnusedSheets } from "../model/stock";
import { GENERATOR } from "../parameters";
import { drawInteger } from "../random";
import { isExpired } from "../search/clock";
import type { SearchContext } from "../search/context";
import {
  createWindow,
  type Demand,
  type DemandWindow,
  refreshWindow,
} from "./demand";
import { type GeneratedPattern, generatePattern } from "./generator";

export interface PassOptions {
  keptSheets: Sheet[];
  rootDirections: boolean[];
  /** Null for the first pass, which is greedy and always completes. */
  deadlineMs: number | null;
}

function selectPattern(
  context: SearchContext,
  window: DemandWindow,
  unusedCounts: number[],
  options: PassOptions,
): GeneratedPattern | null {
  const { sheetTypes } = context.task;
  const isGreedy = options.deadlineMs === null;
  let bestPattern: GeneratedPattern | null = null;
  let bestDensity = 0;
  for (const isRemnant of [true, false]) {
    for (let typeIndex = 0; typeIndex < sheetTypes.length; typeIndex++) {
      const sheetType = sheetTypes[typeIndex];
      if (sheetType.isRemnant !== isRemnant || unusedCounts[typeIndex] === 0)
        continue;
      for (const isRootAlongX of options.rootDirections) {
        const pattern = generatePattern(context, window, {
          typeIndex,
          isRootAlongX,
          initialPartCount: isGreedy
            ? 1
            : drawInteger(
                context.random,
                GENERATOR.minInitialPartCount,
                GENERATOR.maxInitialPartCount,
              ),
          knapsackNodeLimit: isGreedy ? 0 : GENERATOR.knapsackNodeLimit,
        });
        const density = pattern.value / sheetType.stockArea;
        if (density <= bestDensity) continue;
        bestPattern = pattern;
        bestDensity = density;
      }
      if (isRemnant && bestPattern) return bestPattern;
    }
  }
  return bestPattern;
}

/** Takes `pieces` from their demands, unless too few remain. */
function takePieces(pieces: Demand[]): boolean {
  for (const demand of pieces) demand.remaining--;
  if (pieces.every((demand) => demand.remaining >= 0)) return true;
  for (const demand of pieces) demand.remaining++;
  return false;
}

/** Places `demands` sheet by sheet; what stock or time leaves out is unplaced. */
export function runPass(
  context: SearchContext,
  demands: Demand[],
  options: PassOptions,
): Solution {
  const { task, clock } = context;
  const sheets = [...options.keptSheets];
  const unusedCounts = countUnusedSheets(task, sheets);
  let window = createWindow(demands, clock);
  while (window.visible.length > 0) {
    if (options.deadlineMs !== null && isExpired(clock, options.deadlineMs))
      break;
    const pattern = selectPattern(context, window, unusedCounts, options);
    if (!pattern) break;
    const { sheet, pieces } = pattern;
    while (unusedCounts[sheet.typeIndex] > 0 && takePieces(pieces)) {
      unusedCounts[sheet.typeIndex]--;
      sheets.push(sheet);
    }
    window = refreshWindow(window, clock);
  }
  clock.iterationCount++;
  const unplacedArea = sumBy(
    demands,
    (demand) => demand.remaining * demand.partType.area,
  );
  return createSolution(task, sheets, unplacedArea);
}
