import type { Task } from "@/core/optimizer/model/task";
import type {
  Goal,
  SearchReport,
  SearchRequest,
  TaskResult,
} from "@/core/optimizer/search/messages";
import type { OptimizerWorker, RunningSearch } from "./types";

interface Assignment extends Pick<SearchRequest, "goal" | "initialResults"> {
  onResult(result: TaskResult): void;
}

export interface WorkerPool {
  /** Gives each worker one assignment, and settles when all end or one fails. */
  runRound(assignments: Assignment[], timeoutMs: number): Promise<void>;
  stopRound(): void;
  /** Stops the current round and marks the whole calculation as stopped. */
  stop(): void;
  isStopped(): boolean;
  /** Time until `deadlineMs` of search time, or the hard deadline if sooner. */
  getRemainingMs(deadlineMs: number): number;
}

interface PoolOptions {
  tasks: Task[];
  /** In the time base of `Date.now()`. */
  hardDeadlineTimestamp: number;
  /** Not called after `stop`. `report.elapsedMs` counts from the start of the first round. */
  onReport?(goal: Goal, report: SearchReport): void;
}

export function createWorkerPool(
  workers: OptimizerWorker[],
  { tasks, hardDeadlineTimestamp, onReport }: PoolOptions,
): WorkerPool {
  const runningSearches: RunningSearch[] = [];
  let isStopped = false;
  let elapsedMs = 0;
  let searchCount = 0;

  function stopRound(): void {
    for (const search of runningSearches.splice(0)) search.stop();
  }

  function runSearch(
    { goal, initialResults, onResult }: Assignment,
    workerIndex: number,
    timeoutMs: number,
  ): Promise<void> {
    const startMs = elapsedMs;
    const request = {
      tasks,
      initialResults,
      goal,
      workerIndex,
      seed: searchCount++,
      timeoutMs,
    };
    return new Promise((resolve, reject) => {
      const search = workers[workerIndex % workers.length].startSearch(
        request,
        (report) => {
          // A report arrives outside any promise, where an error would be fatal.
          try {
            elapsedMs = Math.max(elapsedMs, startMs + report.elapsedMs);
            for (const result of report.results) onResult(result);
            if (!isStopped) onReport?.(goal, { ...report, elapsedMs });
          } catch (error) {
            reject(error);
          }
        },
      );
      runningSearches.push(search);
      search.completion.then(resolve, reject);
    });
  }

  return {
    async runRound(assignments, timeoutMs) {
      const completions = assignments.map((assignment, index) =>
        runSearch(assignment, index, timeoutMs),
      );
      await Promise.all(completions).finally(stopRound);
    },
    stopRound,
    stop() {
      isStopped = true;
      stopRound();
    },
    isStopped: () => isStopped,
    getRemainingMs: (deadlineMs) =>
      Math.min(deadlineMs - elapsedMs, hardDeadlineTimestamp - Date.now()),
  };
}
