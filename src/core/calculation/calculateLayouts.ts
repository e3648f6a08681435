import { groupBy, sumBy } from "@/core/collections";
import type { Layout } from "@/core/model/layout";
import { compareScores } from "@/core/optimizer/model/solution";
import type { Goal, TaskResult } from "@/core/optimizer/search/messages";
import { computeStacksKey } from "@/core/optimizer/search/results";
import { createLayout } from "./createLayout";
import { createMaterialJobs } from "./materialJobs";
import { rankLayouts } from "./ranking";
import type {
  CalculationInput,
  CalculationProgress,
  OptimizerWorker,
  RunningSearch,
} from "./types";

interface CalculationOptions {
  timeoutMs?: number;
  onProgress?: (progress: CalculationProgress) => void;
}

interface Calculation {
  /** One to three different layouts, best first. Rejects when a worker fails. */
  layouts: Promise<Layout[]>;
  /** Ends the search; `layouts` then resolves with the best found so far. */
  stop(): void;
}

export function startCalculation(
  input: CalculationInput,
  workers: OptimizerWorker[],
  { timeoutMs = 10_000, onProgress }: CalculationOptions = {},
): Calculation {
  const jobs = createMaterialJobs(input);
  const tasks = jobs.map((job) => job.task);
  const budgetMs = Math.min(
    timeoutMs,
    100 + 36 * sumBy(tasks, (task) => task.pieceCount),
  );
  let searches: RunningSearch[] = [];
  let isStopped = false;
  let iterationCount = 0;
  let elapsedMs = 0;
  let bestLayout: Layout | null = null;

  function stop(): void {
    isStopped = true;
    for (const search of searches) search.stop();
  }

  async function runRound(
    goals: Goal[],
    initialResults: TaskResult[] | null,
    roundMs: number,
  ) {
    const startMs = elapsedMs;
    const resultsByGoal = goals.map(() => tasks.map((): TaskResult[] => []));
    searches = goals.map((goal, workerIndex) =>
      workers[workerIndex % workers.length].startSearch(
        {
          tasks,
          initialResults,
          goal,
          workerIndex,
          seed: workerIndex,
          timeoutMs: roundMs,
        },
        (report) => {
          const byTask = groupBy(report.results, (result) => result.taskIndex);
          for (const [taskIndex, results] of byTask)
            resultsByGoal[workerIndex][taskIndex] = results;
          iterationCount += report.iterationCount;
          elapsedMs = Math.min(
            budgetMs,
            Math.max(elapsedMs, startMs + report.elapsedMs),
          );
          bestLayout ??= createLayout(input, jobs, report.results);
          onProgress?.({
            fraction: elapsedMs / budgetMs,
            remainingMs: budgetMs - elapsedMs,
            phase: goal === "stock" ? "reducing-sheets" : "refining-options",
            iterationCount,
            bestLayout,
          });
        },
      ),
    );
    await Promise.all(searches.map((search) => search.completion));
    return resultsByGoal;
  }

  async function calculate(): Promise<Layout[]> {
    if (jobs.length === 0) return [createLayout(input, jobs, [])];
    const selectRank = (results: TaskResult[][], rank: number) =>
      results.map((list) => list[rank] ?? list[0]);
    const stockResults = await runRound(
      ["stock", "stock", "stock"],
      null,
      0.5 * budgetMs,
    );
    const best = tasks.map(
      (_, index) =>
        stockResults
          .map((results) => results[index][0])
          .sort((a, b) => compareScores(a.score, b.score))[0],
    );
    const refined = isStopped
      ? []
      : await runRound(["waste", "cuts", "remnant"], best, 0.45 * budgetMs);
    const [runnerUps] = await runRound(["runner-ups"], best, 50);
    const candidates = [
      ...refined.map((results) => selectRank(results, 0)),
      ...[0, 1, 2, 3].map((rank) => selectRank(runnerUps, rank)),
    ];
    const groups = groupBy(candidates, (results) =>
      results
        .map(({ stacks }, index) => computeStacksKey(tasks[index], stacks))
        .join("\n"),
    );
    const layouts = [...groups.values()]
      .slice(0, 3)
      .map(([results]) => createLayout(input, jobs, results));
    return rankLayouts(layouts, input.parts);
  }

  return { layouts: calculate().finally(stop), stop };
}
