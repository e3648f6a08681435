import { getAreaUnit, type Unit } from "./unit";

/** `toFixed` drops the binary error that would round 1.005 down. */
export function roundHalfUp(value: number, digitCount: number): number {
  const factor = 10 ** digitCount;
  return Math.round(Number((value * factor).toFixed(4))) / factor;
}

/**
 * Rounds `values` so that they add up to their rounded sum, by rounding each
 * running total. The first value rounds as it would alone, and 0 stays 0.
 */
export function roundAddends(values: number[], digitCount: number): number[] {
  let total = 0;
  return values.map((value) => {
    const previousTotal = roundHalfUp(total, digitCount);
    total += value;
    return roundHalfUp(total, digitCount) - previousTotal;
  });
}

/** Adjusts `areasM2` so that they add up as `formatArea` shows them. */
export function roundAreas(
  areasM2: number[],
  unit: Unit,
  digitCount: number,
): number[] {
  const unitAreaM2 = getAreaUnit(unit).areaM2;
  const areas = areasM2.map((areaM2) => areaM2 / unitAreaM2);
  return roundAddends(areas, digitCount).map((area) => area * unitAreaM2);
}
