import type { OptimizerWorker } from "@/core/calculation/types";
import { WORK_UNITS_PER_MS, WORKER_COUNT } from "@/core/optimizer/parameters";
import type {
  SearchHost,
  SearchRequest,
} from "@/core/optimizer/search/messages";
import { startSearch } from "@/core/optimizer/search/search";

interface InlineScheduler
  extends Pick<SearchHost, "workUnitsPerMs" | "getTimeMs"> {
  /** How long a worker runs before it calls `yieldThread`. */
  sliceMs: number;
  yieldThread(): Promise<void>;
}

const browserScheduler: InlineScheduler = {
  workUnitsPerMs: WORK_UNITS_PER_MS,
  sliceMs: 8,
  getTimeMs: () => performance.now(),
  yieldThread: () => new Promise((resolve) => setTimeout(resolve)),
};

async function runInSlices(
  request: SearchRequest,
  host: SearchHost & InlineScheduler,
): Promise<void> {
  await host.yieldThread();
  const runStep = startSearch(request, host);
  let sliceStartMs = host.getTimeMs();
  while (runStep()) {
    if (host.getTimeMs() - sliceStartMs < host.sliceMs) continue;
    await host.yieldThread();
    sliceStartMs = host.getTimeMs();
  }
}

/** Stand-ins for the worklet workers that share the calling thread. */
export function createInlineWorkers(
  scheduler = browserScheduler,
): OptimizerWorker[] {
  return Array.from({ length: WORKER_COUNT }, () => ({
    startSearch(request, sendReport) {
      let isStopped = false;
      const host = {
        ...scheduler,
        sendReport,
        isStopRequested: () => isStopped,
      };
      return {
        completion: runInSlices(request, host),
        stop() {
          isStopped = true;
        },
      };
    },
  }));
}
