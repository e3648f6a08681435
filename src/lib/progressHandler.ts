import type { ProgressHandler } from "@/core/progress";
import { yieldThread } from "./scheduling";

const SLICE_DURATION_MS = 40;

/** Calls `onSliceEnd` and yields the thread every 40 ms, so that the screen stays responsive. */
export function createProgressHandler(
  onSliceEnd: (fraction: number) => void,
): ProgressHandler {
  let sliceStartMs = Date.now();
  return async (fraction) => {
    if (Date.now() - sliceStartMs < SLICE_DURATION_MS) return;
    onSliceEnd(fraction);
    await yieldThread();
    sliceStartMs = Date.now();
  };
}
