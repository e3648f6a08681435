import type { DraftSheet } from "@/core/layout/draftSheet";
import type { Placement } from "@/core/model/layout";

interface ChangeLocation {
  sheetIndex: number;
  /** Null if the change added or moved no piece. */
  placement: Placement | null;
}

function getPlacementKey({
  partId,
  instance,
  xMm,
  yMm,
  rotated,
  scale,
}: Placement): string {
  return `${partId} ${instance} ${xMm} ${yMm} ${rotated} ${scale}`;
}

/** Compares by identity, which is cheap and leaves only the edited placements. */
function subtractPlacements(
  placements: Placement[],
  others: Placement[],
): Placement[] {
  if (placements === others) return [];
  const otherSet = new Set(others);
  return placements.filter((placement) => !otherSet.has(placement));
}

/** Ignores the order, so that a piece that was moved away and back is no change. */
export function hasSamePlacements(
  first: Placement[],
  second: Placement[],
): boolean {
  const joinKeys = (placements: Placement[]) =>
    placements.map(getPlacementKey).sort().join();
  return (
    joinKeys(subtractPlacements(first, second)) ===
    joinKeys(subtractPlacements(second, first))
  );
}

/** An added sheet that is still empty is no change, since saving drops it. */
export function hasChanges(
  savedSheets: DraftSheet[],
  sheets: DraftSheet[],
): boolean {
  return sheets.some(
    ({ placements }, index) =>
      !hasSamePlacements(placements, savedSheets.at(index)?.placements ?? []),
  );
}

/** Finds what to show after an edit, an undo or a redo has led to `sheets`. */
export function locateChange(
  previousSheets: DraftSheet[],
  sheets: DraftSheet[],
): ChangeLocation {
  let changedIndex = sheets.length - 1;
  for (const [sheetIndex, sheet] of sheets.entries()) {
    const previousSheet = previousSheets.at(sheetIndex);
    if (sheet === previousSheet) continue;
    const [placement] = subtractPlacements(
      sheet.placements,
      previousSheet?.placements ?? [],
    );
    if (placement) return { sheetIndex, placement };
    changedIndex = sheetIndex;
  }
  return { sheetIndex: changedIndex, placement: null };
}
