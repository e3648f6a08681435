"worklet";

/**
 * Fit is decided in integer ticks of 1/8000 mm, in which 0.001 mm, 0.01 in and
 * 1/64 in are all exact.
 */
export const TICKS_PER_MM = 8000;

export function convertMmToTicks(lengthMm: number): number {
  return Math.round(lengthMm * TICKS_PER_MM);
}

export function convertTicksToMm(lengthTicks: number): number {
  return lengthTicks / TICKS_PER_MM;
}

/** Removes floating-point error, so that equal lengths compare as equal. */
export function roundToTick(lengthMm: number): number {
  return Math.round(lengthMm * TICKS_PER_MM) / TICKS_PER_MM;
}
