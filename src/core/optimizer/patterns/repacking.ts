"worklet";

import { sumBy } from "@/core/collections";
import { countPieces, type Sheet } from "../model/sheet";
import {
  compareScores,
  createSolution,
  type Solution,
} from "../model/solution";
import { countUnusedSheets } from "../model/stock";
import { AREA_TOLERANCE, REPACKING, WORK } from "../parameters";
import { drawInteger } from "../random";
import {
  type Step,
  type TaskSearch,
  updateBestSolution,
} from "../search/context";
import { computePartValue, countMissingPieces, createDemands } from "./demand";
import { runPass } from "./pass";

/** Splits the best solution at random; sheets with much to gain are released. */
function releaseSheets(
  { best, random, clock }: TaskSearch,
  getGain: (sheet: Sheet) => number,
) {
  const { minSheetCount, maxSheetCount, baseWeight } = REPACKING;
  const keptSheets = [...best.sheets];
  const weights = keptSheets.map(
    (sheet) =>
      (getGain(sheet) + baseWeight * (sheet.pieceArea + sheet.freeArea)) *
      random(),
  );
  const releasedCount = Math.min(
    keptSheets.length,
    drawInteger(random, minSheetCount, maxSheetCount),
  );
  const releasedSheets: Sheet[] = [];
  while (releasedSheets.length < releasedCount) {
    let maxIndex = 0;
    for (let index = 1; index < weights.length; index++) {
      if (weights[index] > weights[maxIndex]) maxIndex = index;
    }
    weights.splice(maxIndex, 1);
    releasedSheets.push(...keptSheets.splice(maxIndex, 1));
  }
  clock.workUnits += WORK.sortedEntry * best.sheets.length;
  return { keptSheets, releasedSheets };
}

function repackPieces(
  search: TaskSearch,
  pieceCounts: Map<number, number>,
  options: {
    sheetCounts: number[];
    offcutCredit: number;
    maxNewStockArea: number;
    deadlineMs: number;
  },
): Solution {
  const { task, random } = search;
  const sizeExponent = REPACKING.maxSizeExponent * random();
  const demands = createDemands(
    task,
    pieceCounts,
    (partType) =>
      computePartValue(task, partType, sizeExponent) *
      (1 + REPACKING.valueNoise * random()),
  );
  return runPass(search, demands, {
    ...options,
    rootDirections: [true, false],
  });
}

function sumUsableArea(sheets: Sheet[]): number {
  return (
    AREA_TOLERANCE + sumBy(sheets, (sheet) => sheet.pieceArea + sheet.freeArea)
  );
}

/** Scores free area higher the fewer sheets it lies on. */
function scoreConcentration({ sheets, score }: Solution) {
  return { ...score, value: sumBy(sheets, (sheet) => sheet.freeArea ** 2) };
}

/** Repacks a few sheets at a time, gathering free space until one is empty. */
export function startStockRepacking(
  search: TaskSearch,
  deadlineMs: number,
): Step {
  const { task } = search;
  return () => {
    const { unplacedArea } = search.best.score;
    const { keptSheets, releasedSheets } = releaseSheets(
      search,
      (sheet) => sheet.freeArea,
    );
    const pieceCounts =
      unplacedArea > 0
        ? countMissingPieces(task, keptSheets)
        : countPieces(releasedSheets);
    const released = createSolution(search, releasedSheets, unplacedArea);
    const repacked = repackPieces(search, pieceCounts, {
      sheetCounts: countUnusedSheets(task, keptSheets),
      offcutCredit: 0,
      maxNewStockArea:
        unplacedArea > 0 ? Infinity : sumUsableArea(releasedSheets),
      deadlineMs,
    });
    if (
      compareScores(
        scoreConcentration(repacked),
        scoreConcentration(released),
      ) <= 0
    )
      search.best = createSolution(
        search,
        [...keptSheets, ...repacked.sheets],
        repacked.score.unplacedArea,
      );
    return true;
  };
}

/** Replaces `oldSheets` with `newSheets` as often as `sheets` has copies of them. */
function replaceAllCopies(
  sheets: Sheet[],
  oldSheets: Sheet[],
  newSheets: Sheet[],
): Sheet[] {
  let keptSheets = sheets;
  const addedSheets: Sheet[] = [];
  while (true) {
    const remainingSheets = [...keptSheets];
    for (const sheet of oldSheets) {
      const index = remainingSheets.indexOf(sheet);
      if (index < 0) return [...keptSheets, ...addedSheets];
      remainingSheets.splice(index, 1);
    }
    keptSheets = remainingSheets;
    addedSheets.push(...newSheets);
  }
}

/** Repacks a few sheets at a time on the same stock, for a higher value. */
export function startValueRepacking(
  search: TaskSearch,
  deadlineMs: number,
): Step {
  const { task, random } = search;
  return () => {
    const reusableShare = random() < REPACKING.wasteRankingProbability ? 1 : 0;
    const { releasedSheets } = releaseSheets(
      search,
      (sheet) => sheet.freeArea - reusableShare * sheet.reusableArea,
    );
    const sheetCounts = task.sheetTypes.map(() => 0);
    for (const sheet of releasedSheets) sheetCounts[sheet.typeIndex]++;
    const repacked = repackPieces(search, countPieces(releasedSheets), {
      sheetCounts,
      offcutCredit: random(),
      maxNewStockArea: sumUsableArea(releasedSheets),
      deadlineMs,
    });
    if (
      compareScores(
        repacked.score,
        createSolution(search, releasedSheets, 0).score,
      ) >= 0
    )
      return true;
    const { sheets, score } = search.best;
    const newSheets = replaceAllCopies(sheets, releasedSheets, repacked.sheets);
    updateBestSolution(
      search,
      createSolution(search, newSheets, score.unplacedArea),
    );
    return true;
  };
}
