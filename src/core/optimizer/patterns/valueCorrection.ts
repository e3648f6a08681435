"worklet";

import { NO_INDEX, type Sheet } from "../model/sheet";
import { countUnusedSheets } from "../model/stock";
import type { Task } from "../model/task";
import { GENERATOR, VALUE_CORRECTION } from "../parameters";
import {
  type Step,
  type TaskSearch,
  updateBestSolution,
} from "../search/context";
import { computePartValue, countMissingPieces, createDemands } from "./demand";
import { runPass } from "./pass";

/** Above 1 for the part types whose sheets are emptier than the average. */
export function computeCorrectionFactors(
  task: Task,
  sheets: Sheet[],
): number[] {
  const { minFill, unplacedFactor } = VALUE_CORRECTION;
  const sums = task.partTypes.map(({ quantity }) => quantity * unplacedFactor);
  for (const { nodes, pieceArea, freeArea } of sheets) {
    const factor = 1 / Math.max(minFill, pieceArea / (pieceArea + freeArea));
    for (const { partIndex } of nodes) {
      if (partIndex !== NO_INDEX) sums[partIndex] += factor - unplacedFactor;
    }
  }
  const meanFactor =
    task.partTypes.reduce(
      (sum, { area }, index) => sum + area * sums[index],
      0,
    ) /
    (task.meanPieceArea * task.pieceCount);
  return task.partTypes.map(
    ({ quantity }, index) => sums[index] / quantity / meanFactor,
  );
}

/** Repeats whole passes, raising the value of the parts that packed badly. */
export function startValueCorrection(
  search: TaskSearch,
  deadlineMs: number,
): Step {
  const { task, random } = search;
  const { exponent, decayExponent, noise } = VALUE_CORRECTION;
  const initialValues = task.partTypes.map((partType) =>
    computePartValue(task, partType, GENERATOR.sizeExponent),
  );
  let values = initialValues;
  return () => {
    const demands = createDemands(
      task,
      countMissingPieces(task, []),
      (_, partIndex) => values[partIndex],
    );
    const solution = runPass(search, demands, {
      sheetCounts: countUnusedSheets(task, []),
      rootDirections: [true, false],
      offcutCredit: 0,
      maxNewStockArea: Infinity,
      deadlineMs,
    });
    updateBestSolution(search, solution);
    const factors = computeCorrectionFactors(task, solution.sheets);
    values = values.map(
      (value, index) =>
        value *
        factors[index] ** exponent *
        (initialValues[index] / value) ** decayExponent *
        (1 + noise * (2 * random() - 1)),
    );
    return true;
  };
}
