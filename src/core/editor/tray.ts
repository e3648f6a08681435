import {
  createUnplacedCounter,
  type DraftSheet,
} from "@/core/layout/draftSheet";
import { orientSize } from "@/core/layout/rect";
import type { Size } from "@/core/model/layout";
import { computeCutSize, type ResolvedPart } from "@/core/model/resolvedPart";
import type { Piece } from "./pieceEdits";

/** The pieces of one part that are on no sheet. */
export interface TrayEntry {
  part: ResolvedPart;
  quantity: number;
}

export function listTrayEntries(
  sheets: DraftSheet[],
  parts: ResolvedPart[],
): TrayEntry[] {
  const countUnplaced = createUnplacedCounter(sheets);
  return parts
    .map((part) => ({ part, quantity: countUnplaced(part) }))
    .filter(({ quantity }) => quantity > 0);
}

/** A piece leaves the tray at its part's size, with its height along the grain. */
export function computeTrayPieceSize(part: ResolvedPart): Size {
  return orientSize(computeCutSize(part), false);
}

/** Creates the unplaced piece of `part` with the lowest instance number. */
export function createTrayPiece(
  sheets: DraftSheet[],
  part: ResolvedPart,
): Piece {
  const placements = sheets.flatMap((sheet) =>
    sheet.placements.filter(({ partId }) => partId === part.id),
  );
  const placedInstances = new Set(placements.map(({ instance }) => instance));
  let instance = 0;
  while (placedInstances.has(instance)) instance += 1;
  return {
    part,
    placement: {
      ...computeTrayPieceSize(part),
      partId: part.id,
      instance,
      xMm: 0,
      yMm: 0,
      rotated: false,
      scale: 1,
    },
  };
}
