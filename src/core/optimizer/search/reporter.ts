"worklet";

import { sumBy } from "@/core/collections";
import type { Solution } from "../model/solution";
import { REPORTING } from "../parameters";
import { type Clock, getElapsedMs } from "./clock";
import type { TaskSearch } from "./context";
import type { TaskResult } from "./messages";
import type { ResultCodec } from "./results";

export function sendResults(clock: Clock, results: TaskResult[]): void {
  const { host, iterationCount } = clock;
  host.sendReport({ elapsedMs: getElapsedMs(clock), iterationCount, results });
  clock.iterationCount = 0;
}

/**
 * Returns a function that reports progress when it is due. Changed solutions go
 * along less often the larger they are, and always with the last report.
 */
export function createReporter(
  clock: Clock,
  searches: TaskSearch[],
  codec: ResultCodec,
): (isLast: boolean) => void {
  const sentSolutions = new Map<TaskSearch, Solution>();
  let nextReportMs = 0;
  let nextResultsMs = 0;

  /** Returns no results if a stop would have to wait for them. */
  function encodeChanges(startMs: number): TaskResult[] {
    const changedSearches = searches.filter(
      (search) => sentSolutions.get(search) !== search.best,
    );
    const abortMs =
      sentSolutions.size > 0 ? startMs + REPORTING.stopTimeoutMs : Infinity;
    for (const { task, best } of changedSearches) {
      for (const sheet of best.sheets) {
        if (getElapsedMs(clock) > abortMs && clock.host.isStopRequested())
          return [];
        codec.encodeSheet(task, sheet);
      }
    }
    const pieceCount = sumBy(changedSearches, ({ task }) => task.pieceCount);
    nextResultsMs = startMs + REPORTING.resultDelayMsPerPiece * pieceCount;
    return changedSearches.map((search) => {
      sentSolutions.set(search, search.best);
      return codec.encodeResult(search, search.best);
    });
  }

  return (isLast) => {
    const elapsedMs = getElapsedMs(clock);
    if (!isLast && elapsedMs < nextReportMs) return;
    nextReportMs = elapsedMs + REPORTING.intervalMs;
    sendResults(
      clock,
      isLast || elapsedMs >= nextResultsMs ? encodeChanges(elapsedMs) : [],
    );
  };
}
