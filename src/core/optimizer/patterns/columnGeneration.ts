"worklet";

import type { Sheet } from "../model/sheet";
import { createSolution } from "../model/solution";
import { countUnusedSheets } from "../model/stock";
import { COLUMN_GENERATION } from "../parameters";
import { isExpired } from "../search/clock";
import {
  type SearchContext,
  type Step,
  type TaskSearch,
  updateBestSolution,
} from "../search/context";
import { countMissingPieces, createMissingDemands } from "./demand";
import { runPass } from "./pass";
import {
  createPooledPattern,
  type PatternAmount,
  solveRelaxation,
} from "./relaxation";
import { SIMPLEX_TOLERANCE } from "./simplex";

/** The method pays off when few part types repeat over many equal sheets. */
function isEligible({ task, best }: TaskSearch): boolean {
  const { maxTypeCount, minMeanQuantity, minSheetCount } = COLUMN_GENERATION;
  return (
    task.sheetTypes.length === 1 &&
    best.score.unplacedArea === 0 &&
    best.sheets.length >= minSheetCount &&
    task.partTypes.length <= maxTypeCount &&
    task.pieceCount >= minMeanQuantity * task.partTypes.length
  );
}

/** Adds whole copies of each pattern to `fixedSheets`, and at least one in all. */
function fixPatterns(
  { task, random }: SearchContext,
  fixedSheets: Sheet[],
  amounts: PatternAmount[],
): void {
  const missingCounts = [...countMissingPieces(task, fixedSheets).values()];
  amounts.sort((first, second) => second.amount - first.amount);
  amounts.forEach(({ pattern, amount }, rank) => {
    const { sheet, partIndexes, pieceCounts } = pattern;
    const noisyAmount =
      amount + SIMPLEX_TOLERANCE + COLUMN_GENERATION.roundingNoise * random();
    const copyCount = Math.floor(
      Math.min(
        Math.max(rank === 0 ? 1 : 0, noisyAmount),
        task.sheetTypes[0].count - fixedSheets.length,
        ...partIndexes.map(
          (partIndex, index) => missingCounts[partIndex] / pieceCounts[index],
        ),
      ),
    );
    partIndexes.forEach((partIndex, index) => {
      missingCounts[partIndex] -= copyCount * pieceCounts[index];
    });
    for (let count = 0; count < copyCount; count++) fixedSheets.push(sheet);
  });
}

/**
 * Dives from the linear relaxation to whole sheets. Each step fixes some
 * patterns and completes them with a pass; a finished dive starts over with the
 * patterns that it found.
 */
export function startColumnGeneration(
  search: TaskSearch,
  deadlineMs: number,
): Step {
  if (!isEligible(search)) return () => false;
  const { task, clock } = search;
  const { firstFailureLimit, laterFailureLimit } = COLUMN_GENERATION;
  const pool = [...new Set(search.best.sheets)].map(createPooledPattern);
  let fixedSheets: Sheet[] = [];

  return () => {
    const failureLimit =
      fixedSheets.length === 0 ? firstFailureLimit : laterFailureLimit;
    const demands = createMissingDemands(task, fixedSheets);
    fixPatterns(
      search,
      fixedSheets,
      solveRelaxation(search, demands, pool, failureLimit, deadlineMs),
    );
    const remainder = runPass(search, createMissingDemands(task, fixedSheets), {
      sheetCounts: countUnusedSheets(task, fixedSheets),
      rootDirections: [true, false],
      offcutCredit: 0,
      maxNewStockArea: Infinity,
      deadlineMs: isExpired(clock, deadlineMs) ? null : deadlineMs,
    });
    updateBestSolution(
      search,
      createSolution(
        search,
        [...fixedSheets, ...remainder.sheets],
        remainder.score.unplacedArea,
      ),
    );
    if (remainder.sheets.length <= 1) fixedSheets = [];
    return true;
  };
}
