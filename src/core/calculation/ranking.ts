import { indexById } from "@/core/collections";
import { computeLayoutMetrics } from "@/core/layout/metrics";
import type { Layout } from "@/core/model/layout";
import type { LayoutMetrics } from "@/core/model/layoutOption";
import type { ResolvedPart } from "@/core/model/resolvedPart";

/** Absorbs floating-point error in sums that differ only in their order. */
const COST_TOLERANCE = 1e-7;

/** The ranking criteria in order of priority; lower is better. */
function listCosts(metrics: LayoutMetrics): number[] {
  return [
    -metrics.partsAreaM2,
    metrics.newSheetAreaM2,
    metrics.stockAreaM2 - metrics.newSheetAreaM2,
    -metrics.netEfficiencyPct,
    metrics.cutLengthM,
  ];
}

function compareCosts(first: number[], second: number[]): number {
  const differences = first.map((cost, index) => cost - second[index]);
  return (
    differences.find((difference) => Math.abs(difference) > COST_TOLERANCE) ?? 0
  );
}

/** Sorts `layouts` best first. */
export function rankLayouts(
  layouts: Layout[],
  parts: ResolvedPart[],
): Layout[] {
  const partsById = indexById(parts);
  return layouts
    .map((layout) => ({
      layout,
      costs: listCosts(computeLayoutMetrics(layout, partsById)),
    }))
    .sort((first, second) => compareCosts(first.costs, second.costs))
    .map(({ layout }) => layout);
}
