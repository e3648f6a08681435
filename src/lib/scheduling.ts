/** Resolves after pending renders and input events have run. */
export function yieldThread(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}

/** Resolves after the next frame, so not while the app is in the background. */
export async function waitForPaint(): Promise<void> {
  await new Promise((resolve) => requestAnimationFrame(resolve));
  await yieldThread();
}
