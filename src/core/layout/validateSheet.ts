"worklet";

import { getRequired } from "@/core/collections";
import type { Placement, Rect } from "@/core/model/layout";
import { createSheetSpace, type DraftSheet } from "./draftSheet";
import { findClusters } from "./guillotine";
import {
  computeGap,
  containsRect,
  convertRectToMm,
  intersectRects,
  type TickRect,
} from "./tickRect";

export interface PlacementIssue {
  kind: "overlap" | "outside" | "narrow-gap" | "not-guillotine";
  /** For an overlap or a narrow gap, the first two conflict with each other. */
  placements: Placement[];
}

export interface SheetValidation {
  /** At most one of each kind, most severe first. */
  issues: PlacementIssue[];
  overlapAreas: Rect[];
}

/** An error prevents saving; a guillotine violation only warns. */
export function isPlacementError(issue: PlacementIssue): boolean {
  return issue.kind !== "not-guillotine";
}

/** Sweeps along x for the pairs of `pieces` that are less than `kerf` apart. */
function listConflicts(pieces: TickRect[], kerf: number): TickRect[][] {
  const sortedPieces = pieces
    .slice()
    .sort((first, second) => first.left - second.left);
  const pairs: TickRect[][] = [];
  sortedPieces.forEach((piece, pieceIndex) => {
    const maxLeft = piece.right + kerf;
    const maxTop = piece.bottom + kerf;
    const minBottom = piece.top - kerf;
    for (let index = pieceIndex + 1; index < sortedPieces.length; index += 1) {
      const other = sortedPieces[index];
      if (other.left >= maxLeft) break;
      if (other.top < maxTop && other.bottom > minBottom)
        pairs.push([piece, other]);
    }
  });
  return pairs;
}

export function validateSheet(
  sheet: DraftSheet,
  kerfMm: number,
): SheetValidation {
  const { region, pieces, kerf } = createSheetSpace(sheet, kerfMm);
  const conflicts = listConflicts(pieces, kerf);
  const overlaps = conflicts.filter((pair) => computeGap(pair[0], pair[1]) < 0);
  const narrowGaps = conflicts.filter(
    (pair) => computeGap(pair[0], pair[1]) >= 0,
  );
  // Conflicting pieces are inseparable, and would pull valid neighbours into a cluster.
  const conflictingPieces = new Set(conflicts.flat());
  const clusters = findClusters(
    pieces.filter((piece) => !conflictingPieces.has(piece)),
    kerf,
  );

  const placementsByPiece = new Map(
    pieces.map((piece, index) => [piece, sheet.placements[index]]),
  );
  const createIssue = (
    kind: PlacementIssue["kind"],
    issuePieces: TickRect[],
  ) => ({
    kind,
    placements: Array.from(new Set(issuePieces), (piece) =>
      getRequired(placementsByPiece, piece),
    ),
  });
  return {
    issues: [
      createIssue("overlap", overlaps.flat()),
      createIssue(
        "outside",
        pieces.filter((piece) => !containsRect(region, piece)),
      ),
      createIssue("narrow-gap", narrowGaps.flat()),
      createIssue("not-guillotine", clusters.flat()),
    ].filter((issue) => issue.placements.length > 0),
    overlapAreas: overlaps.map((pair) =>
      convertRectToMm(intersectRects(pair[0], pair[1])),
    ),
  };
}
