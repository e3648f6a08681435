"worklet";

import type { AnnealingParameters } from "../parameters";
import { getElapsedMs } from "../search/clock";
import type { SearchContext } from "../search/context";

/** Returns a reader of the temperature, which falls geometrically until `deadlineMs`. */
export function startCooling(
  { task, clock }: SearchContext,
  { startTemperature, endTemperature }: AnnealingParameters,
  deadlineMs: number,
): () => number {
  const startMs = getElapsedMs(clock);
  return () => {
    const fraction = Math.min(
      1,
      (getElapsedMs(clock) - startMs) / Math.max(1, deadlineMs - startMs),
    );
    return (
      task.meanPieceArea *
      startTemperature *
      (endTemperature / startTemperature) ** fraction
    );
  };
}
