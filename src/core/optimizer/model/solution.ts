"worklet";

import { AREA_TOLERANCE } from "../parameters";
import type { Sheet } from "./sheet";
import type { Task } from "./task";

export interface Score {
  unplacedArea: number;
  newStockArea: number;
  remnantStockArea: number;
  /** Area of the pieces that lie on remnants. */
  remnantPieceArea: number;
  value: number;
}

export interface Solution {
  sheets: Sheet[];
  score: Score;
}

export function createSolution(
  task: Task,
  sheets: Sheet[],
  unplacedArea: number,
): Solution {
  const score = {
    unplacedArea,
    newStockArea: 0,
    remnantStockArea: 0,
    remnantPieceArea: 0,
    value: 0,
  };
  for (const sheet of sheets) {
    const { isRemnant, stockArea } = task.sheetTypes[sheet.typeIndex];
    score.value += sheet.value;
    if (isRemnant) {
      score.remnantStockArea += stockArea;
      score.remnantPieceArea += sheet.pieceArea;
    } else {
      score.newStockArea += stockArea;
    }
  }
  return { sheets, score };
}

function compareAreas(first: number, second: number): number {
  return Math.abs(first - second) < AREA_TOLERANCE ? 0 : first - second;
}

/**
 * Negative when `first` is better. Remnant priority ranks above the area of
 * remnants used, so moving pieces from a remnant to a new sheet is never a gain.
 */
export function compareStock(first: Score, second: Score): number {
  return (
    Math.sign(first.unplacedArea) - Math.sign(second.unplacedArea) ||
    compareAreas(first.unplacedArea, second.unplacedArea) ||
    compareAreas(first.newStockArea, second.newStockArea) ||
    compareAreas(second.remnantPieceArea, first.remnantPieceArea) ||
    compareAreas(first.remnantStockArea, second.remnantStockArea)
  );
}

/** Negative when `first` is better. Both must be valued by one objective. */
export function compareScores(first: Score, second: Score): number {
  return compareStock(first, second) || compareAreas(second.value, first.value);
}
