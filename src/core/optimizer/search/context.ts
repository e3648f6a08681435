"worklet";

import type { ObjectiveWeights } from "../model/objective";
import { compareScores, type Solution } from "../model/solution";
import type { Task } from "../model/task";
import type { Random } from "../random";
import type { Clock } from "./clock";

export interface SearchContext {
  task: Task;
  weights: ObjectiveWeights;
  random: Random;
  clock: Clock;
}

export interface TaskSearch extends SearchContext {
  best: Solution;
}

/** Does a short slice of a phase. Returns false when the phase has no more. */
export type Step = () => boolean;

/** Keeps `solution` as the best one unless it is worse. */
export function offerSolution(search: TaskSearch, solution: Solution): void {
  if (compareScores(solution.score, search.best.score) <= 0)
    search.best = solution;
}
