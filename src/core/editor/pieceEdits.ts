import type { DraftSheet } from "@/core/layout/draftSheet";
import { orientSize } from "@/core/layout/rect";
import { formatPartName } from "@/core/model/displayNames";
import type { Placement } from "@/core/model/layout";
import { computeCutSize, type ResolvedPart } from "@/core/model/resolvedPart";
import { UserError } from "@/core/model/UserError";
import { roundToTick } from "@/core/units/ticks";
import type { DropTarget } from "./dragFrame";
import { findFreePosition, type Position } from "./position";

// An edit finds its piece by the identity of the placement. It keeps the
// identity of all that it does not change, and throws a UserError to refuse.

/** A piece from the tray has a `placement` that is on no sheet yet. */
export interface Piece {
  part: ResolvedPart;
  placement: Placement;
}

function replacePlacement(
  sheets: DraftSheet[],
  placement: Placement,
  getReplacements: (sheet: DraftSheet) => Placement[],
): DraftSheet[] {
  const sheetIndex = sheets.findIndex((sheet) =>
    sheet.placements.includes(placement),
  );
  if (sheetIndex < 0) return sheets;
  const placements = sheets[sheetIndex].placements.flatMap((other) =>
    other === placement ? getReplacements(sheets[sheetIndex]) : other,
  );
  return sheets.map((sheet, index) =>
    index === sheetIndex ? { ...sheet, placements } : sheet,
  );
}

function clampToSheet(placement: Placement, sheet: DraftSheet): Placement {
  const clampStart = (startMm: number, slackMm: number) =>
    Math.max(
      sheet.trimMm,
      Math.min(startMm, roundToTick(slackMm - sheet.trimMm)),
    );
  return {
    ...placement,
    xMm: clampStart(placement.xMm, sheet.widthMm - placement.widthMm),
    yMm: clampStart(placement.yMm, sheet.heightMm - placement.heightMm),
  };
}

function rotatePlacement(placement: Placement): Placement {
  return {
    ...placement,
    widthMm: placement.heightMm,
    heightMm: placement.widthMm,
    rotated: !placement.rotated,
  };
}

/** Keeps the top left corner, unless the piece would then leave the sheet. */
export function rotatePiece(
  sheets: DraftSheet[],
  { part, placement }: Piece,
): DraftSheet[] {
  if (part.grainLocked)
    throw new UserError(
      `Can’t rotate ${formatPartName(part)}: its grain is locked`,
    );
  return replacePlacement(sheets, placement, (sheet) => [
    clampToSheet(rotatePlacement(placement), sheet),
  ]);
}

/** Keeps the top left corner, unless the piece would then leave the sheet. */
export function scalePiece(
  sheets: DraftSheet[],
  { part, placement }: Piece,
  scale: number,
): DraftSheet[] {
  if (scale === placement.scale) return sheets;
  const size = orientSize(computeCutSize(part, scale), placement.rotated);
  return replacePlacement(sheets, placement, (sheet) => [
    clampToSheet({ ...placement, ...size, scale }, sheet),
  ]);
}

export function isSameMaterial({ part }: Piece, sheet: DraftSheet): boolean {
  return part.materialId === sheet.materialId;
}

/** Lists the other sheets that `piece` may move to. */
export function listTargetSheetIndexes(
  sheets: DraftSheet[],
  piece: Piece,
): number[] {
  return sheets.flatMap((sheet, index) =>
    isSameMaterial(piece, sheet) && !sheet.placements.includes(piece.placement)
      ? index
      : [],
  );
}

/** Rotates the piece only if it must and may. */
export function findFreePlacement(
  sheet: DraftSheet,
  { part, placement }: Piece,
  kerfMm: number,
): Placement | null {
  const orientations = part.grainLocked
    ? [placement]
    : [placement, rotatePlacement(placement)];
  for (const orientation of orientations) {
    const position = findFreePosition(sheet, orientation, kerfMm);
    if (position) return { ...orientation, ...position };
  }
  return null;
}

function centerOnSheet(placement: Placement, sheet: DraftSheet): Placement {
  const xMm = Math.round((sheet.widthMm - placement.widthMm) / 2);
  const yMm = Math.round((sheet.heightMm - placement.heightMm) / 2);
  return clampToSheet({ ...placement, xMm, yMm }, sheet);
}

/** The grain of every sheet runs along x, so a locked piece keeps its orientation. */
function transferPiece(
  sheets: DraftSheet[],
  piece: Piece,
  targetSheet: DraftSheet,
  targetPlacement: Placement,
): DraftSheet[] {
  if (!isSameMaterial(piece, targetSheet)) {
    throw new UserError(
      `Can’t move ${formatPartName(piece.part)}: sheet ${sheets.indexOf(targetSheet) + 1} is a different material`,
    );
  }
  return replacePlacement(sheets, piece.placement, () => []).map((sheet) =>
    sheet === targetSheet
      ? { ...sheet, placements: [...sheet.placements, targetPlacement] }
      : sheet,
  );
}

function moveToPosition(
  sheets: DraftSheet[],
  piece: Piece,
  sheet: DraftSheet,
  { xMm, yMm }: Position,
): DraftSheet[] {
  const { placement } = piece;
  const movedPlacement = { ...placement, xMm, yMm };
  if (!sheet.placements.includes(placement))
    return transferPiece(sheets, piece, sheet, movedPlacement);
  if (xMm === placement.xMm && yMm === placement.yMm) return sheets;
  return replacePlacement(sheets, placement, () => [movedPlacement]);
}

/** A `target` of kind "position" lies on the sheet at `sheetIndex`. */
export function movePiece(
  sheets: DraftSheet[],
  piece: Piece,
  target: DropTarget,
  { sheetIndex, kerfMm }: { sheetIndex: number; kerfMm: number },
): DraftSheet[] {
  switch (target.kind) {
    case "position":
      return moveToPosition(sheets, piece, sheets[sheetIndex], target);
    case "tray":
      return replacePlacement(sheets, piece.placement, () => []);
    case "tab": {
      const sheet = sheets[target.sheetIndex];
      if (sheet.placements.includes(piece.placement)) return sheets;
      // A full sheet takes the piece too, so that two pieces can be swapped.
      const placement =
        findFreePlacement(sheet, piece, kerfMm) ??
        centerOnSheet(piece.placement, sheet);
      return transferPiece(sheets, piece, sheet, placement);
    }
  }
}
