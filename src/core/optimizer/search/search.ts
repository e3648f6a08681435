"worklet";

import { compareScores, type Solution } from "../model/solution";
import {
  GENERATOR,
  OBJECTIVE_WEIGHTS,
  REPACKING,
  REPORTING,
  RUNNER_UPS,
} from "../parameters";
import { createDemands, getQuantities } from "../patterns/demand";
import { runPass } from "../patterns/pass";
import { createRandom } from "../random";
import { createClock, getElapsedMs, isExpired } from "./clock";
import { offerSolution, type SearchContext, type Step } from "./context";
import type { SearchHost, SearchRequest, TaskResult } from "./messages";
import { computeStacksKey, restoreSolution, stackSheets } from "./results";

function runRandomPass(
  context: SearchContext,
  deadlineMs: number | null,
): Solution {
  const { task, random } = context;
  const demands = createDemands(
    task,
    getQuantities(task),
    ({ area }) =>
      area *
      (area / task.meanPieceArea) ** GENERATOR.sizeExponent *
      (1 + REPACKING.valueNoise * random()),
  );
  return runPass(context, demands, {
    keptSheets: [],
    rootDirections: [random() < 0.5],
    deadlineMs,
  });
}

/** Returns a step function; call it until it returns false. */
export function startSearch(request: SearchRequest, host: SearchHost): Step {
  const { goal, timeoutMs, initialResults } = request;
  const clock = createClock(host);
  const random = createRandom(request.seed);
  const weights =
    OBJECTIVE_WEIGHTS[
      goal === "stock" || goal === "runner-ups" ? "waste" : goal
    ];
  const searches = request.tasks.map((task, taskIndex) => {
    const context = { task, weights, random, clock };
    const best = initialResults
      ? restoreSolution(context, initialResults[taskIndex])
      : runRandomPass(context, null);
    return {
      ...context,
      best,
      taskIndex,
      runnerUps: new Map<string, Solution>(),
    };
  });
  let nextReportMs = 0;
  return () => {
    const isDone = isExpired(clock, timeoutMs);
    const elapsedMs = getElapsedMs(clock);
    if (isDone || elapsedMs >= nextReportMs) {
      const results = searches.flatMap(({ task, taskIndex, best, runnerUps }) =>
        [
          best,
          ...[...runnerUps.values()]
            .sort((a, b) => compareScores(a.score, b.score))
            .slice(0, RUNNER_UPS.count),
        ].map(
          ({ sheets, score }): TaskResult => ({
            taskIndex,
            stacks: stackSheets(task, sheets),
            score,
            isStockOptimal: false,
          }),
        ),
      );
      host.sendReport({
        elapsedMs,
        iterationCount: clock.iterationCount,
        results,
      });
      clock.iterationCount = 0;
      nextReportMs = elapsedMs + REPORTING.intervalMs;
    }
    if (isDone) return false;
    for (const search of searches) {
      const solution = runRandomPass(
        search,
        goal === "runner-ups" && random() < 0.5 ? null : timeoutMs,
      );
      if (goal !== "runner-ups") offerSolution(search, solution);
      else if (solution.score.unplacedArea <= search.best.score.unplacedArea)
        search.runnerUps.set(
          computeStacksKey(
            search.task,
            stackSheets(search.task, solution.sheets),
          ),
          solution,
        );
    }
    return true;
  };
}

/** Runs a whole search on the calling thread. */
export function runSearch(request: SearchRequest, host: SearchHost): void {
  const runStep = startSearch(request, host);
  let isRunning = true;
  while (isRunning) isRunning = runStep();
}
