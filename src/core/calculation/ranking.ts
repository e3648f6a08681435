import { indexById } from "@/core/collections";
import {
  type AreaMetrics,
  computeAreaMetrics,
  computeCutMetrics,
} from "@/core/layout/metrics";
import type { Layout } from "@/core/model/layout";
import type { ResolvedPart } from "@/core/model/resolvedPart";

/** Absorbs floating-point error in sums that differ only in their order. */
const COST_TOLERANCE = 1e-7;

/** In order of priority; lower is better. */
function listAreaCosts(metrics: AreaMetrics): number[] {
  return [
    -metrics.partsAreaM2,
    metrics.newSheetAreaM2,
    metrics.stockAreaM2 - metrics.newSheetAreaM2,
    -metrics.netEfficiencyPct,
  ];
}

function compareCosts(first: number[], second: number[]): number {
  const differences = first.map((cost, index) => cost - second[index]);
  return (
    differences.find((difference) => Math.abs(difference) > COST_TOLERANCE) ?? 0
  );
}

function listCutCosts(layout: Layout): number[] {
  return [computeCutMetrics(layout).cutLengthM];
}

/** Sorts `layouts` best first. Cuts are slow to measure, so only a tie measures them. */
export function rankLayouts(
  layouts: Layout[],
  parts: ResolvedPart[],
): Layout[] {
  const partsById = indexById(parts);
  return layouts
    .map((layout) => ({
      layout,
      areaCosts: listAreaCosts(computeAreaMetrics(layout.sheets, partsById)),
    }))
    .sort(
      (first, second) =>
        compareCosts(first.areaCosts, second.areaCosts) ||
        compareCosts(listCutCosts(first.layout), listCutCosts(second.layout)),
    )
    .map(({ layout }) => layout);
}
