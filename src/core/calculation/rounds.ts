import { compareStock } from "@/core/optimizer/model/solution";
import { TIME_BUDGET } from "@/core/optimizer/parameters";
import {
  type Candidate,
  equalizeStock,
  OBJECTIVES,
  selectDifferent,
  selectStart,
} from "./optionSelection";
import type { TimeBudget } from "./timeBudget";
import type { WorkerPool } from "./workerPool";

/** Every worker minimizes stock, until each task reaches its lower bound. */
async function runStockRound(
  pool: WorkerPool,
  taskCount: number,
  deadlineMs: number,
): Promise<Candidate[]> {
  const candidates = OBJECTIVES.map((): Candidate => []);
  const optimalTaskIndexes = new Set<number>();
  await pool.runRound(
    candidates.map((candidate) => ({
      goal: "stock",
      initialResults: null,
      onResult(result) {
        candidate[result.taskIndex] = result;
        if (result.isStockOptimal) optimalTaskIndexes.add(result.taskIndex);
        if (optimalTaskIndexes.size === taskCount) pool.stopRound();
      },
    })),
    pool.getRemainingMs(deadlineMs),
  );
  // A worker can be stopped before its first report.
  const reportedCandidates = candidates.filter(
    (candidate) => candidate.length > 0,
  );
  return OBJECTIVES.map((objective) =>
    selectStart(reportedCandidates, objective),
  );
}

/**
 * Each worker pursues one objective. When one of them saves stock on the way,
 * the round restarts from its result, so that all options use equally little.
 */
async function runObjectiveRound(
  pool: WorkerPool,
  starts: Candidate[],
  deadlineMs: number,
): Promise<Candidate[]> {
  const timeoutMs = pool.getRemainingMs(deadlineMs);
  if (pool.isStopped() || timeoutMs <= 0) return starts;
  const candidates = starts.map((start) => [...start]);
  let hasSavedStock = false;
  await pool.runRound(
    OBJECTIVES.map((goal, index) => ({
      goal,
      initialResults: starts[index],
      onResult(result) {
        candidates[index][result.taskIndex] = result;
        if (
          compareStock(result.score, starts[index][result.taskIndex].score) >= 0
        )
          return;
        hasSavedStock = true;
        pool.stopRound();
      },
    })),
    timeoutMs,
  );
  const equalized = equalizeStock(candidates);
  return hasSavedStock
    ? runObjectiveRound(pool, equalized, deadlineMs)
    : equalized;
}

/** Varies one task of `best` at a time. */
async function runRunnerUpRound(
  pool: WorkerPool,
  best: Candidate,
): Promise<Candidate[]> {
  const runnerUps: Candidate[] = [];
  await pool.runRound(
    [
      {
        goal: "runner-ups",
        initialResults: best,
        onResult(result) {
          runnerUps.push(
            best.map((kept, index) =>
              index === result.taskIndex ? result : kept,
            ),
          );
        },
      },
    ],
    TIME_BUDGET.runnerUpMs,
  );
  return runnerUps;
}

/** Returns one to three different candidates. */
export async function runRounds(
  pool: WorkerPool,
  taskCount: number,
  budget: TimeBudget,
): Promise<Candidate[]> {
  const starts = await runStockRound(pool, taskCount, budget.stockDeadlineMs);
  const candidates = selectDifferent(
    await runObjectiveRound(pool, starts, budget.searchDeadlineMs),
  );
  if (candidates.length === OBJECTIVES.length) return candidates;
  return selectDifferent([
    ...candidates,
    ...(await runRunnerUpRound(pool, candidates[0])),
  ]);
}
