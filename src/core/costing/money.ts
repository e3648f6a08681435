import { sumBy } from "@/core/collections";

/** Rounds half up to cents. `toFixed` drops the binary error that would round 1.005 down. */
export function roundMoney(amount: number): number {
  return Math.round(Number((amount * 100).toFixed(4))) / 100;
}

/** Sums the lines that have a price. */
export function sumCosts(lines: { cost: number | null }[]): number {
  return roundMoney(sumBy(lines, (line) => line.cost ?? 0));
}
