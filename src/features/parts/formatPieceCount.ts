import { sumBy } from "@/core/collections";
import { formatCount } from "@/core/units/formatNumber";

/** Formats the total quantity as "57 parts", which is what users call pieces. */
export function formatPieceCount(parts: { quantity: number }[]): string {
  return formatCount(
    sumBy(parts, (part) => part.quantity),
    "part",
  );
}
