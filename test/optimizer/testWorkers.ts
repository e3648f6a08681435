import { createInlineWorkers } from "@dev/inlineWorkers";
import type { OptimizerWorker } from "@/core/calculation/types";
import { WORK_UNITS_PER_MS } from "@/core/optimizer/parameters";

/**
 * Deterministic workers that need no timers: they ignore real time and do
 * `workShare` of the work that a phone would do.
 */
export function createTestWorkers(workShare = 0.02): OptimizerWorker[] {
  return createInlineWorkers({
    workUnitsPerMs: workShare * WORK_UNITS_PER_MS,
    sliceMs: 0,
    getTimeMs: () => 0,
    yieldThread: () => Promise.resolve(),
  });
}
