"worklet";

import type { SearchHost } from "./messages";

/**
 * Search time is the larger of real time and the time that the work done would
 * take on Hermes. Wherever work is the larger, as on a JIT or under fake
 * timers, a seed gives the same layout on every run.
 */
export interface Clock {
  host: SearchHost;
  startMs: number;
  workUnits: number;
  iterationCount: number;
}

export function createClock(host: SearchHost): Clock {
  return { host, startMs: host.getTimeMs(), workUnits: 0, iterationCount: 0 };
}

export function getElapsedMs({ host, startMs, workUnits }: Clock): number {
  return Math.max(host.getTimeMs() - startMs, workUnits / host.workUnitsPerMs);
}

export function isExpired(clock: Clock, deadlineMs: number): boolean {
  return clock.host.isStopRequested() || getElapsedMs(clock) >= deadlineMs;
}
