import { create } from "zustand";
import type { ProgressHandler } from "@/core/progress";
import { createProgressHandler } from "@/lib/progressHandler";
import { MutationCancelledError } from "@/lib/queryClient";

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
  runTask: (onProgress: ProgressHandler) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const cancel = () => controller.abort();
  const showProgress = (fraction: number) =>
    useProgressStore.setState({ task: { title, fraction, cancel } });
  const handleProgress = createProgressHandler(showProgress);

  showProgress(0);
  try {
    return await runTask(async (fraction) => {
      await handleProgress(fraction);
      if (controller.signal.aborted) throw new MutationCancelledError();
    });
  } finally {
    useProgressStore.setState({ task: null });
  }
}
