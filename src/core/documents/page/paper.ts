import type { Extent } from "@/core/drawing/figures";
import { MM_PER_INCH, type Unit } from "@/core/units/unit";

export const POINTS_PER_INCH = 72;
export const POINTS_PER_MM = POINTS_PER_INCH / MM_PER_INCH;

/** Sizes are whole points, as expo-print requires. */
export interface Paper extends Extent {
  name: string;
}

export const PORTRAIT_PAPERS: Record<Unit, Paper> = {
  mm: { name: "A4", width: 595, height: 842 },
  in: { name: "Letter", width: 612, height: 792 },
};

export function getLandscapePaper(unit: Unit): Paper {
  const { name, width, height } = PORTRAIT_PAPERS[unit];
  return { name, width: height, height: width };
}
