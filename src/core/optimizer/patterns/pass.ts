"worklet";

import type { Sheet } from "../model/sheet";
import { createSolution, type Solution } from "../model/solution";
import { fitsIn } from "../model/stock";
import { GENERATOR, WORK } from "../parameters";
import { drawInteger } from "../random";
import { isExpired } from "../search/clock";
import type { SearchContext } from "../search/context";
import { type Demand, sumRemainingArea, takePieces } from "./demand";
import { type GeneratedPattern, generatePattern } from "./generator";
import { createWindow, type DemandWindow, refreshWindow } from "./window";

interface PassOptions {
  /** Available sheets of each type; the pass consumes this array. */
  sheetCounts: number[];
  /** One pattern is built for each entry, with that `isRootAlongX`. */
  rootDirections: boolean[];
  offcutCredit: number;
  /** The pass aborts once it cannot finish within this area of new sheets. */
  maxNewStockArea: number;
  /** Null for a first pass, which is greedy and always completes. */
  deadlineMs: number | null;
}

/** Returns null when none of the remaining pieces fits the sheet type. */
function generateBestPattern(
  context: SearchContext,
  window: DemandWindow,
  typeIndex: number,
  { rootDirections, offcutCredit, deadlineMs }: PassOptions,
): GeneratedPattern | null {
  const { task, random, clock } = context;
  const isPlaceable = (demand: Demand) =>
    demand.remaining > 0 && fitsIn(demand.partType, task.sheetTypes[typeIndex]);
  const usableWindow = window.visible.some(isPlaceable)
    ? window
    : createWindow(window.hidden.filter(isPlaceable), clock);
  if (usableWindow.visible.length === 0) return null;

  const { minInitialPartCount, maxInitialPartCount, knapsackNodeLimit } =
    GENERATOR;
  const isGreedy = deadlineMs === null;
  let bestPattern: GeneratedPattern | null = null;
  for (const isRootAlongX of rootDirections) {
    const pattern = generatePattern(context, usableWindow, {
      typeIndex,
      isRootAlongX,
      initialPartCount: isGreedy
        ? 1
        : drawInteger(random, minInitialPartCount, maxInitialPartCount),
      knapsackNodeLimit: isGreedy ? 0 : knapsackNodeLimit,
      offcutCredit,
      deadlineMs,
    });
    if (pattern.value > (bestPattern?.value ?? 0)) bestPattern = pattern;
  }
  return bestPattern;
}

/** Fills the smallest usable remnant, or else the new sheet that fills best. */
function selectPattern(
  context: SearchContext,
  window: DemandWindow,
  options: PassOptions,
): GeneratedPattern | null {
  const { task, clock } = context;
  const { sheetCounts, deadlineMs } = options;
  clock.workUnits += WORK.visitedEntry * sheetCounts.length;
  for (let typeIndex = 0; typeIndex < sheetCounts.length; typeIndex++) {
    if (sheetCounts[typeIndex] === 0 || !task.sheetTypes[typeIndex].isRemnant)
      continue;
    const pattern = generateBestPattern(context, window, typeIndex, options);
    if (pattern) return pattern;
    sheetCounts[typeIndex] = 0;
  }

  let bestPattern: GeneratedPattern | null = null;
  let bestDensity = 0;
  for (let typeIndex = sheetCounts.length - 1; typeIndex >= 0; typeIndex--) {
    if (sheetCounts[typeIndex] === 0) continue;
    if (
      bestPattern &&
      deadlineMs === null &&
      isExpired(clock, GENERATOR.firstPassMs)
    )
      break;
    const pattern = generateBestPattern(context, window, typeIndex, options);
    if (!pattern) sheetCounts[typeIndex] = 0;
    const density =
      (pattern?.value ?? 0) / task.sheetTypes[typeIndex].stockArea;
    if (density <= bestDensity) continue;
    bestPattern = pattern;
    bestDensity = density;
  }
  return bestPattern;
}

/** Places `demands` sheet by sheet; what stock or time leaves out is unplaced. */
export function runPass(
  context: SearchContext,
  demands: Demand[],
  options: PassOptions,
): Solution {
  const { task, clock } = context;
  const { sheetCounts, deadlineMs } = options;
  const sheets: Sheet[] = [];
  let window = createWindow(demands, clock);
  let minNewStockArea = sumRemainingArea(demands);
  while (window.visible.length > 0) {
    if (deadlineMs !== null && isExpired(clock, deadlineMs)) break;
    const pattern = selectPattern(context, window, options);
    if (!pattern) break;
    const { sheet, pieces } = pattern;
    const { isRemnant } = task.sheetTypes[sheet.typeIndex];
    while (sheetCounts[sheet.typeIndex] > 0 && takePieces(pieces)) {
      sheetCounts[sheet.typeIndex]--;
      sheets.push(sheet);
      minNewStockArea += isRemnant ? -sheet.pieceArea : sheet.freeArea;
    }
    if (!isRemnant && minNewStockArea > options.maxNewStockArea) break;
    window = refreshWindow(window, clock);
  }
  clock.iterationCount++;
  return createSolution(context, sheets, sumRemainingArea(demands));
}
