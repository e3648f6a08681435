import { takeDistinct } from "@/core/optimizer/distinct";
import { isSameLayout } from "@/core/optimizer/model/encodedSheet";
import { compareScores, compareStock } from "@/core/optimizer/model/solution";
import type { Objective, TaskResult } from "@/core/optimizer/search/messages";

/** A candidate layout option: one result for each task. */
export type Candidate = TaskResult[];

export const OBJECTIVES: Objective[] = ["waste", "cuts", "remnant"];

type CompareResults = (first: TaskResult, second: TaskResult) => number;

/** Takes each task's best result from `candidates`; the earlier one wins a tie. */
function mergeBest(
  candidates: Candidate[],
  compare: CompareResults,
): Candidate {
  return candidates.reduce((merged, candidate) =>
    merged.map((best, index) =>
      compare(candidate[index], best) < 0 ? candidate[index] : best,
    ),
  );
}

/** "Fewest cuts" starts from the most repeated sheets, which it then preserves. */
export function selectStart(
  candidates: Candidate[],
  objective: Objective,
): Candidate {
  return mergeBest(
    candidates,
    (first, second) =>
      compareScores(
        { ...first.score, value: 0 },
        { ...second.score, value: 0 },
      ) ||
      (objective === "cuts" ? first.stacks.length - second.stacks.length : 0) ||
      second.score.value - first.score.value,
  );
}

/** Replaces each result that uses more stock than another candidate's. */
export function equalizeStock(candidates: Candidate[]): Candidate[] {
  return candidates.map((candidate) =>
    mergeBest([candidate, ...candidates], (first, second) =>
      compareStock(first.score, second.score),
    ),
  );
}

/** Keeps one of each different layout, up to the number of options. */
export function selectDifferent(candidates: Candidate[]): Candidate[] {
  return takeDistinct(candidates, OBJECTIVES.length, (first, second) =>
    first.every((result, index) => isSameLayout(result, second[index])),
  );
}
