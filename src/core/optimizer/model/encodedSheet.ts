"worklet";

import { HASH_RESOLUTION } from "../parameters";
import { arrangeSheet } from "./arrangement";
import type { Pattern, PatternStrip } from "./pattern";
import { createRoot, type Sheet } from "./sheet";
import type { Task } from "./task";

/** Two layouts are the same when either hash is equal. */
export interface LayoutHashes {
  /** Of the pieces where they are drawn, whatever the order of the cuts. */
  hash: number;
  /** Of the pieces in strips sorted by width and pushed together. */
  compactHash: number;
}

export interface EncodedSheet extends LayoutHashes {
  /** A `Pattern` as JSON text, which the JS thread parses only to build a layout. */
  patternJson: string;
}

export function isSameLayout(
  first: LayoutHashes,
  second: LayoutHashes,
): boolean {
  return first.hash === second.hash || first.compactHash === second.compactHash;
}

function mixHash(hash: number, value: number): number {
  const product = Math.imul(hash ^ value, 0x85ebca6b);
  return Math.imul(product ^ (product >>> 15), 0xc2b2ae35) ^ (product >>> 13);
}

/** Hashes the rounded position of each piece. */
function computePatternHash(
  task: Task,
  pattern: Pattern,
  isCompacted: boolean,
): number {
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
      if (typeof content === "number") {
        sum += mixHash(
          mixHash(mixHash(-1, content), corner.x / resolution),
          corner.y / resolution,
        );
      } else {
        const contentCorner = addStrips(content, left, top, width, !isAlongX);
        if (isCompacted) corner = contentCorner;
      }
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
  const { pattern, patternByWidth } = arrangeSheet(task, sheet);
  return {
    patternJson: JSON.stringify(pattern),
    hash: computePatternHash(task, pattern, false),
    compactHash: computePatternHash(task, patternByWidth, true),
  };
}
