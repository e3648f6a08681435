"worklet";

import { HASH_RESOLUTION } from "../parameters";
import { arrangeSheet } from "./arrangement";
import type { Pattern, PatternStrip } from "./pattern";
import { createRoot, type Sheet } from "./sheet";
import type { Task } from "./task";

export interface EncodedSheet {
  /** A `Pattern` as JSON text, which the JS thread parses only to build a layout. */
  patternJson: string;
  /** Equal for mirror images and reordered strips. */
  hash: number;
}

function mixHash(hash: number, value: number): number {
  const product = Math.imul(hash ^ value, 0x85ebca6b);
  return Math.imul(product ^ (product >>> 15), 0xc2b2ae35) ^ (product >>> 13);
}

/**
 * Equal for patterns that look alike. Pieces count at their positions when
 * pushed together, so neither the order of the cuts nor a moved sliver matters.
 */
function computePatternHash(task: Task, pattern: Pattern): number {
  const resolution = HASH_RESOLUTION * Math.sqrt(task.meanPieceArea);
  let sum = 0;

  /** Returns the far corner of the pieces in `strips`. */
  function addStrips(
    strips: PatternStrip[],
    x: number,
    y: number,
    length: number,
    isAlongX: boolean,
  ) {
    const end = { x, y };
    for (let index = 0; index < strips.length; index++) {
      const { 0: width, 1: content } = strips[index];
      const left = isAlongX ? end.x : x;
      const top = isAlongX ? y : end.y;
      let corner = {
        x: left + (isAlongX ? width : length),
        y: top + (isAlongX ? length : width),
      };
      if (typeof content === "number")
        sum += mixHash(
          mixHash(mixHash(-1, content), corner.x / resolution),
          corner.y / resolution,
        );
      else corner = addStrips(content, left, top, width, !isAlongX);
      if (corner.x > end.x) end.x = corner.x;
      if (corner.y > end.y) end.y = corner.y;
    }
    return end;
  }

  const root = createRoot(
    task.sheetTypes[pattern.typeIndex],
    pattern.isRootAlongX,
  );
  addStrips(pattern.strips, 0, 0, root.stripWidth, root.isAlongX);
  return mixHash(sum, pattern.typeIndex);
}

export function createEncodedSheet(task: Task, sheet: Sheet): EncodedSheet {
  const pattern = arrangeSheet(task, sheet);
  // Where a remnant's strip goes depends on the cuts, which the hash ignores.
  const patternByWidth =
    sheet.reusableArea > 0
      ? arrangeSheet({ ...task, minRemnantSide: Infinity }, sheet)
      : pattern;
  return {
    patternJson: JSON.stringify(pattern),
    hash: computePatternHash(task, patternByWidth),
  };
}
