export const UNITS = ["mm", "in"] as const;
export type Unit = (typeof UNITS)[number];

export const MM_PER_INCH = 25.4;
export const M_PER_FOOT = 0.3048;
export const M2_PER_SQUARE_FOOT = M_PER_FOOT ** 2;
