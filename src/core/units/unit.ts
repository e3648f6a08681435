export const UNITS = ["mm", "in"] as const;
export type Unit = (typeof UNITS)[number];

export const MM_PER_INCH = 25.4;
const M_PER_FOOT = 0.3048;
export const M2_PER_SQUARE_FOOT = M_PER_FOOT ** 2;

export function getAreaUnit(unit: Unit) {
  return unit === "mm"
    ? { symbol: "m²", areaM2: 1 }
    : { symbol: "ft²", areaM2: M2_PER_SQUARE_FOOT };
}

/** Returns the unit of cut lengths, band lengths and their prices. */
export function getRunningUnit(unit: Unit) {
  return unit === "mm"
    ? { symbol: "m", lengthM: 1 }
    : { symbol: "ft", lengthM: M_PER_FOOT };
}
