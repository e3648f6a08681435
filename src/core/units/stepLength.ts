import { convertMmToTicks, convertTicksToMm } from "./ticks";
import { MM_PER_INCH, type Unit } from "./unit";

const STEP_MM: Record<Unit, number> = { mm: 0.2, in: MM_PER_INCH / 32 };

/** Returns the next multiple of the unit's step above or below `lengthMm`. */
export function stepLength(
  lengthMm: number,
  unit: Unit,
  direction: 1 | -1,
): number {
  const stepTicks = convertMmToTicks(STEP_MM[unit]);
  const stepCount = convertMmToTicks(lengthMm) / stepTicks;
  const nextStepCount =
    direction === 1 ? Math.floor(stepCount) + 1 : Math.ceil(stepCount) - 1;
  return convertTicksToMm(nextStepCount * stepTicks);
}
