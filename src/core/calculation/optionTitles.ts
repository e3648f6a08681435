import {
  formatOptionName,
  type LayoutMetrics,
} from "@/core/model/layoutOption";

/** Absorbs floating-point error in sums of areas; 1 mm². */
const COST_TOLERANCE = 1e-6;

const CRITERIA: { title: string; getCost(option: LayoutMetrics): number }[] = [
  { title: "Least waste", getCost: (option) => option.wasteAreaM2 },
  { title: "Fewest cuts", getCost: (option) => option.cutCount },
  {
    title: "Largest remnant",
    getCost: (option) =>
      option.remnantCount > 0 ? -option.largestRemnantAreaM2 : Infinity,
  },
];

/**
 * Gives each title to the first untitled option that no other beats at it. The
 * other options keep their neutral names.
 */
export function getOptionTitles(options: LayoutMetrics[]): string[] {
  const titles = new Map<number, string>();
  for (const { title, getCost } of CRITERIA) {
    const costs = options.map((option) =>
      option.pieceCount > 0 ? getCost(option) : Infinity,
    );
    const costLimit = Math.min(...costs) + COST_TOLERANCE;
    const bestIndex = costs.findIndex(
      (cost, index) => cost < costLimit && !titles.has(index),
    );
    if (bestIndex >= 0) titles.set(bestIndex, title);
  }
  return options.map(
    (_, index) => titles.get(index) ?? formatOptionName(index),
  );
}
