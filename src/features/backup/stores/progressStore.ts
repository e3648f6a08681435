import { create } from "zustand";
import type { ProgressListener } from "@/core/backup/progress";
import { MutationCancelledError } from "@/lib/queryClient";

/** How long a task runs before it lets the screen draw and take a tap. */
const SLICE_MS = 100;

export interface RunningTask {
  title: string;
  fraction: number;
  cancel(): void;
}

export const useProgressStore = create<{ task: RunningTask | null }>(() => ({
  task: null,
}));

/**
 * Runs `runTask` behind a dialog that blocks all other input. After Cancel, its
 * next progress report rejects with a `MutationCancelledError`.
 */
export async function runWithProgress<Result>(
  title: string,
  runTask: (onProgress: ProgressListener) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const cancel = () => controller.abort();
  let sliceEndMs = 0;

  async function reportProgress(fraction: number) {
    if (Date.now() >= sliceEndMs) {
      useProgressStore.setState({ task: { title, fraction, cancel } });
      await new Promise(requestAnimationFrame);
      sliceEndMs = Date.now() + SLICE_MS;
    }
    if (controller.signal.aborted) throw new MutationCancelledError();
  }

  try {
    await reportProgress(0);
    return await runTask(reportProgress);
  } finally {
    useProgressStore.setState({ task: null });
  }
}
