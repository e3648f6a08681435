"worklet";

import { AREA_TOLERANCE } from "../parameters";
import type { Valuation } from "./objective";
import type { Sheet } from "./sheet";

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
  { task, weights }: Valuation,
  sheets: Sheet[],
  unplacedArea: number,
): Solution {
  const score = {
    unplacedArea,
    newStockArea: 0,
    remnantStockArea: 0,
    remnantPieceArea: 0,
    value: 0 - weights.patternCount * new Set(sheets).size,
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

function compareNewStock(first: Score, second: Score): number {
  return (
    Math.sign(first.unplacedArea) - Math.sign(second.unplacedArea) ||
    compareAreas(first.unplacedArea, second.unplacedArea) ||
    compareAreas(first.newStockArea, second.newStockArea)
  );
}

/** Negative when `first` places more, or as much on less stock. */
export function compareStock(first: Score, second: Score): number {
  return (
    compareNewStock(first, second) ||
    compareAreas(first.remnantStockArea, second.remnantStockArea)
  );
}

/**
 * Negative when `first` is better; both must be valued by one objective. Moving
 * pieces from a remnant to a new sheet is never a gain, even if it frees the
 * remnant.
 */
export function compareScores(first: Score, second: Score): number {
  return (
    compareNewStock(first, second) ||
    compareAreas(second.remnantPieceArea, first.remnantPieceArea) ||
    compareAreas(first.remnantStockArea, second.remnantStockArea) ||
    second.value - first.value
  );
}
