import type { Layout } from "@/core/model/layout";
import { compareScores } from "@/core/optimizer/model/solution";
import { REPORTING } from "@/core/optimizer/parameters";
import type {
  Goal,
  SearchReport,
  TaskResult,
} from "@/core/optimizer/search/messages";
import type { Candidate } from "./optionSelection";
import type { CalculationProgress } from "./types";

interface ProgressOptions {
  totalMs: number;
  pieceCount: number;
  buildLayout(candidate: Candidate): Layout;
  onProgress(progress: CalculationProgress): void;
}

/** The best layout is the one on least stock, and later the least-waste worker's. */
function isImprovement(
  goal: Goal,
  result: TaskResult,
  best: TaskResult | undefined,
): boolean {
  if (!best) return true;
  if (result.hash === best.hash) return false;
  return (
    goal === "waste" ||
    (goal === "stock" && compareScores(result.score, best.score) < 0)
  );
}

/**
 * Returns a listener that turns the workers' reports into throttled progress.
 * The larger the job, the less often it rebuilds the best layout.
 */
export function createProgressListener({
  totalMs,
  pieceCount,
  buildLayout,
  onProgress,
}: ProgressOptions) {
  const best: Candidate = [];
  let bestLayout: Layout | null = null;
  let isLayoutStale = false;
  let iterationCount = 0;
  let nextProgressMs = 0;
  let nextLayoutMs = 0;

  return (goal: Goal, report: SearchReport): void => {
    iterationCount += report.iterationCount;
    for (const result of report.results) {
      if (!isImprovement(goal, result, best[result.taskIndex])) continue;
      best[result.taskIndex] = result;
      isLayoutStale = true;
    }
    const elapsedMs = Math.min(report.elapsedMs, totalMs);
    if (elapsedMs < nextProgressMs) return;
    nextProgressMs = elapsedMs + REPORTING.intervalMs;
    if (isLayoutStale && elapsedMs >= nextLayoutMs) {
      bestLayout = buildLayout(best);
      isLayoutStale = false;
      nextLayoutMs = elapsedMs + REPORTING.layoutDelayMsPerPiece * pieceCount;
    }
    onProgress({
      fraction: elapsedMs / totalMs,
      remainingMs: totalMs - elapsedMs,
      phase: goal === "stock" ? "reducing-sheets" : "refining-options",
      iterationCount,
      bestLayout,
    });
  };
}
