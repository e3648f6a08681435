"worklet";

import { getRequired } from "@/core/collections";

/** Consecutive steps of one sequence that share a fence setting. */
interface Run<Step> {
  fenceMm: number;
  steps: Step[];
  next: Run<Step> | null;
}

function splitIntoRuns<Step extends { fenceMm: number }>(
  sequence: Step[],
): Run<Step>[] {
  const runs: Run<Step>[] = [];
  let lastRun: Run<Step> | undefined;
  for (const step of sequence) {
    if (lastRun?.fenceMm === step.fenceMm) {
      lastRun.steps.push(step);
      continue;
    }
    const run = { fenceMm: step.fenceMm, steps: [step], next: null };
    if (lastRun) lastRun.next = run;
    runs.push(run);
    lastRun = run;
  }
  return runs;
}

/** Prefers a setting that is not needed again later; failing that, the largest. */
function selectFenceMm(
  readyRuns: Map<number, unknown[]>,
  pendingRunCounts: Map<number, number>,
): number {
  let maxFenceMm = 0;
  for (const [fenceMm, runs] of readyRuns) {
    if (runs.length === pendingRunCounts.get(fenceMm)) return fenceMm;
    maxFenceMm = Math.max(maxFenceMm, fenceMm);
  }
  return maxFenceMm;
}

/**
 * Interleaves `sequences`, keeping the order within each, so that the fence
 * moves rarely. It is a greedy shortest common supersequence of the settings.
 */
export function mergeByFence<Step extends { fenceMm: number }>(
  sequences: Step[][],
): Step[] {
  const readyRuns = new Map<number, Run<Step>[]>();
  const pendingRunCounts = new Map<number, number>();
  const enqueueRun = (run: Run<Step>) => {
    const runs = readyRuns.get(run.fenceMm);
    if (runs) runs.push(run);
    else readyRuns.set(run.fenceMm, [run]);
  };
  const addPendingRuns = (fenceMm: number, runCount: number) =>
    pendingRunCounts.set(
      fenceMm,
      (pendingRunCounts.get(fenceMm) ?? 0) + runCount,
    );

  for (const sequence of sequences) {
    const runs = splitIntoRuns(sequence);
    for (const run of runs) addPendingRuns(run.fenceMm, 1);
    if (runs.length > 0) enqueueRun(runs[0]);
  }

  const steps: Step[] = [];
  while (readyRuns.size > 0) {
    const fenceMm = selectFenceMm(readyRuns, pendingRunCounts);
    const runs = getRequired(readyRuns, fenceMm);
    readyRuns.delete(fenceMm);
    addPendingRuns(fenceMm, -runs.length);
    for (const run of runs) {
      for (const step of run.steps) steps.push(step);
      if (run.next) enqueueRun(run.next);
    }
  }
  return steps;
}
