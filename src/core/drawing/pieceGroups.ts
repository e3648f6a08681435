import { getRequired, groupBy } from "@/core/collections";
import type { Placement } from "@/core/model/layout";
import type { PartsById, ResolvedPart } from "@/core/model/resolvedPart";

/** The pieces of one part that have the same size. */
export interface PieceGroup {
  id: string;
  part: ResolvedPart;
  scale: number;
  placements: Placement[];
}

/** Lists the rows of a parts table for `placements`, in part number order. */
export function listPieceGroups(
  placements: Placement[],
  partsById: PartsById,
): PieceGroup[] {
  const groups = groupBy(
    placements,
    ({ partId, scale }) => `${partId} ${scale}`,
  );
  return [...groups]
    .map(([id, group]) => ({
      id,
      part: getRequired(partsById, group[0].partId),
      scale: group[0].scale,
      placements: group,
    }))
    .sort((first, second) => first.part.number - second.part.number);
}
