import {
  createSynchronizable,
  createWorkletRuntime,
  runOnRuntimeAsync,
  type Synchronizable,
  scheduleOnRN,
  type WorkletRuntime,
} from "react-native-worklets";
import type { OptimizerWorker } from "@/core/calculation/types";
import { WORK_UNITS_PER_MS, WORKER_COUNT } from "@/core/optimizer/parameters";
import { runSearch } from "@/core/optimizer/search/search";

/**
 * Messages cross as JSON text: the library copies an object with one native
 * call for each value, and freezes the original in development builds.
 */
function runSearchOnWorker(
  requestJson: string,
  stopFlag: Synchronizable<boolean>,
  receiveReport: (reportJson: string) => void,
): void {
  "worklet";
  runSearch(JSON.parse(requestJson), {
    workUnitsPerMs: WORK_UNITS_PER_MS,
    getTimeMs: () => Date.now(),
    isStopRequested: () => stopFlag.getBlocking(),
    sendReport: (report) => scheduleOnRN(receiveReport, JSON.stringify(report)),
  });
}

function createWorkletWorker(name: string): OptimizerWorker {
  let runtime: WorkletRuntime | undefined;
  return {
    startSearch(request, onReport) {
      runtime ??= createWorkletRuntime({ name });
      const stopFlag = createSynchronizable(false);
      // Reports and the promise's settlement share one queue to the JS thread,
      // so `completion` settles after the last report.
      const completion = runOnRuntimeAsync(
        runtime,
        runSearchOnWorker,
        JSON.stringify(request),
        stopFlag,
        (reportJson: string) => onReport(JSON.parse(reportJson)),
      );
      return { completion, stop: () => stopFlag.setBlocking(true) };
    },
  };
}

/** Each worker has a thread of its own, created by its first search. */
export function createWorkletWorkers(): OptimizerWorker[] {
  return Array.from({ length: WORKER_COUNT }, (_, index) =>
    createWorkletWorker(`optimizer-${index}`),
  );
}
