import { sumBy } from "@/core/collections";
import type { Layout } from "@/core/model/layout";
import { createLayout } from "./createLayout";
import { createMaterialJobs } from "./materialJobs";
import type { Candidate } from "./optionSelection";
import { createProgressListener } from "./progress";
import { rankLayouts } from "./ranking";
import { runRounds } from "./rounds";
import { computeTimeBudget } from "./timeBudget";
import type {
  CalculationInput,
  CalculationProgress,
  OptimizerWorker,
} from "./types";
import { createWorkerPool } from "./workerPool";

export const DEFAULT_TIMEOUT_MS = 10_000;

interface CalculationOptions {
  timeoutMs?: number;
  onProgress?: (progress: CalculationProgress) => void;
}

interface Calculation {
  /** One to three different layouts, best first. Rejects when a worker fails. */
  layouts: Promise<Layout[]>;
  /** Ends the search and its progress; `layouts` then resolves with the best found so far. */
  stop(): void;
  /** Like `stop`, but builds no layout, which would block the JS thread; `layouts` is empty. */
  cancel(): void;
}

export function startCalculation(
  input: CalculationInput,
  workers: OptimizerWorker[],
  { timeoutMs = DEFAULT_TIMEOUT_MS, onProgress }: CalculationOptions = {},
): Calculation {
  const startTimestamp = Date.now();
  const jobs = createMaterialJobs(input);
  const buildLayout = (candidate: Candidate) =>
    createLayout(input, jobs, candidate);
  if (jobs.length === 0)
    return {
      layouts: Promise.resolve([buildLayout([])]),
      stop() {},
      cancel() {},
    };

  const tasks = jobs.map((job) => job.task);
  const budget = computeTimeBudget(tasks, timeoutMs);
  const pool = createWorkerPool(workers, {
    tasks,
    hardDeadlineTimestamp: startTimestamp + budget.hardDeadlineMs,
    onReport:
      onProgress &&
      createProgressListener({
        totalMs: budget.searchDeadlineMs,
        pieceCount: sumBy(tasks, (task) => task.pieceCount),
        buildLayout,
        onProgress,
      }),
  });
  let isCancelled = false;
  const layouts = runRounds(pool, tasks.length, budget).then((candidates) =>
    isCancelled ? [] : rankLayouts(candidates.map(buildLayout), input.parts),
  );
  return {
    layouts,
    stop: pool.stop,
    cancel() {
      isCancelled = true;
      pool.stop();
    },
  };
}
