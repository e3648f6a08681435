import { computePercent } from "@/core/layout/metrics";
import type { LayoutMetrics } from "@/core/model/layoutOption";
import { roundAddends, roundAreas } from "@/core/units/rounding";
import type { Unit } from "@/core/units/unit";

type Areas = Pick<
  LayoutMetrics,
  "stockAreaM2" | "partsAreaM2" | "remnantAreaM2" | "wasteAreaM2"
>;

interface AreaShare {
  areaM2: number;
  /** Of the stock area. */
  percent: number;
}

export interface AreaBreakdown {
  stockAreaM2: number;
  parts: AreaShare;
  remnants: AreaShare;
  waste: AreaShare;
}

/**
 * Rounds for display with the default digits of `formatArea` and
 * `formatPercent`, so that the shares add up to the stock area and to 100%.
 */
export function computeAreaBreakdown(
  { stockAreaM2, partsAreaM2, remnantAreaM2, wasteAreaM2 }: Areas,
  unit: Unit,
): AreaBreakdown {
  const areasM2 = [partsAreaM2, remnantAreaM2, wasteAreaM2];
  const percents = roundAddends(
    areasM2.map((areaM2) => computePercent(areaM2, stockAreaM2)),
    1,
  );
  const [parts, remnants, waste] = roundAreas(areasM2, unit, 2).map(
    (areaM2, index) => ({ areaM2, percent: percents[index] }),
  );
  return {
    stockAreaM2: parts.areaM2 + remnants.areaM2 + waste.areaM2,
    parts,
    remnants,
    waste,
  };
}
