"worklet";

import { rearrangeSheets } from "../annealing/valueAnnealing";
import { takeDistinct } from "../distinct";
import { isSameLayout } from "../model/encodedSheet";
import {
  compareScores,
  createSolution,
  type Solution,
} from "../model/solution";
import { AREA_TOLERANCE, RUNNER_UPS } from "../parameters";
import { FIRST_PASS_VARIANT_COUNT, runFirstPass } from "../patterns/firstPass";
import { drawInteger } from "../random";
import { getElapsedMs } from "./clock";
import type { TaskSearch } from "./context";
import type { TaskResult } from "./messages";
import type { ResultCodec } from "./results";

/**
 * Returns the best different solutions near `search.best`, best first. They come
 * from rearranging it and, where that gives a small task too few, from first
 * passes. Those may use more stock.
 */
function findDifferentResults(
  search: TaskSearch,
  codec: ResultCodec,
  deadlineMs: number,
): TaskResult[] {
  const { task, clock, random, best } = search;
  const { solutionCount, maxMoveCount, maxMovePieceProduct } = RUNNER_UPS;
  const partAreas = task.partTypes.map((partType) => partType.area);
  let entries = [{ solution: best, result: codec.encodeResult(search, best) }];

  function addSolution(solution: Solution): void {
    const lastEntry = entries[solutionCount - 1];
    if (
      lastEntry &&
      compareScores(solution.score, lastEntry.solution.score) >= 0
    )
      return;
    const sortedEntries = [
      ...entries,
      { solution, result: codec.encodeResult(search, solution) },
    ].sort((first, second) =>
      compareScores(first.solution.score, second.solution.score),
    );
    entries = takeDistinct(sortedEntries, solutionCount, (first, second) =>
      isSameLayout(first.result, second.result),
    );
  }

  const moveCount = Math.min(
    maxMoveCount,
    maxMovePieceProduct / task.pieceCount,
  );
  for (let count = 0; count < moveCount; count++) {
    if (entries.length === solutionCount && getElapsedMs(clock) >= deadlineMs)
      break;
    const { sheets, score } =
      entries[drawInteger(random, 0, entries.length - 1)].solution;
    const outcome = rearrangeSheets(search, sheets, partAreas);
    if (outcome)
      addSolution(createSolution(search, outcome.sheets, score.unplacedArea));
  }
  const isLargeTask = moveCount < maxMoveCount;
  for (let index = 0; index < FIRST_PASS_VARIANT_COUNT; index++) {
    if (entries.length === solutionCount || isLargeTask) break;
    for (const keptSheets of [[], best.sheets.slice(0, -1)]) {
      const solution = runFirstPass(search, index, keptSheets);
      if (
        solution.score.unplacedArea <
        best.score.unplacedArea + AREA_TOLERANCE
      )
        addSolution(solution);
    }
  }
  return entries.map((entry) => entry.result);
}

/** Finds alternatives for the largest tasks, until they make enough options. */
export function findRunnerUps(
  searches: TaskSearch[],
  codec: ResultCodec,
  deadlineMs: number,
): TaskResult[] {
  const largestSearches = [...searches]
    .sort((first, second) => second.task.pieceCount - first.task.pieceCount)
    .slice(0, RUNNER_UPS.maxTaskCount);
  const results: TaskResult[] = [];
  let optionCount = 1;
  for (const search of largestSearches) {
    if (optionCount >= RUNNER_UPS.solutionCount) break;
    const taskResults = findDifferentResults(search, codec, deadlineMs);
    results.push(...taskResults);
    optionCount += taskResults.length - 1;
  }
  return results;
}
