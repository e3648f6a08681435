import { formatMoney } from "@/core/units/formatNumber";

export function formatCost(
  cost: number | null,
  currencySymbol: string,
): string {
  return cost === null ? "No price" : formatMoney(cost, currencySymbol);
}
