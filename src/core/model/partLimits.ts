import { formatNumber } from "@/core/units/formatNumber";
import { MAX_PART_COUNT, MAX_PIECE_COUNT } from "./limits";

/** Names the limit that a project with these totals exceeds. */
export function findPartLimitMessage(totals: {
  partCount: number;
  pieceCount: number;
}): string | null {
  if (totals.partCount > MAX_PART_COUNT) {
    return `A project can have up to ${formatNumber(MAX_PART_COUNT)} parts.`;
  }
  return totals.pieceCount > MAX_PIECE_COUNT
    ? `A project can have up to ${formatNumber(MAX_PIECE_COUNT)} pieces.`
    : null;
}
