import { sumBy } from "@/core/collections";
import { formatMoney } from "@/core/units/formatNumber";
import { roundHalfUp } from "@/core/units/rounding";

export function roundMoney(amount: number): number {
  return roundHalfUp(amount, 2);
}

/** Sums the lines that have a price. */
export function sumCosts(lines: { cost: number | null }[]): number {
  return roundMoney(sumBy(lines, (line) => line.cost ?? 0));
}

export function formatCost(
  cost: number | null,
  currencySymbol: string,
): string {
  return cost === null ? "No price" : formatMoney(cost, currencySymbol);
}

/** A total of 0 with missing prices reads "No price". */
export function formatTotalCost(
  { totalCost, isComplete }: { totalCost: number; isComplete: boolean },
  currencySymbol: string,
): string {
  return formatCost(
    isComplete || totalCost > 0 ? totalCost : null,
    currencySymbol,
  );
}
