"worklet";

import type { Valuation } from "../model/objective";
import { compareScores, type Score, type Solution } from "../model/solution";
import { AREA_TOLERANCE } from "../parameters";
import type { Random } from "../random";
import type { Clock } from "./clock";

export interface SearchContext extends Valuation {
  random: Random;
  clock: Clock;
}

export interface TaskSearch extends SearchContext {
  taskIndex: number;
  best: Solution;
  /** The search ends at a complete solution with this stock area. */
  minStockArea: number;
}

/** Does a short slice of a phase. Returns false when the phase has no more. */
export type Step = () => boolean;

/** Keeps `solution` as the best one unless it is worse. */
export function updateBestSolution(
  search: TaskSearch,
  solution: Solution,
): void {
  if (compareScores(solution.score, search.best.score) <= 0)
    search.best = solution;
}

export function isStockOptimal(
  { minStockArea }: TaskSearch,
  score: Score,
): boolean {
  const { unplacedArea, newStockArea, remnantStockArea } = score;
  return (
    unplacedArea === 0 &&
    newStockArea + remnantStockArea < minStockArea + AREA_TOLERANCE
  );
}
