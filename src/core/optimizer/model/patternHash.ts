"worklet";

import type { Pattern, PatternStrip } from "./pattern";
import { createRoot } from "./sheet";
import type { Task } from "./task";

function mixHash(hash: number, value: number): number {
  const product = Math.imul(hash ^ value, 0x85ebca6b);
  return Math.imul(product ^ (product >>> 15), 0xc2b2ae35) ^ (product >>> 13);
}

function sumPieceHashes(
  strips: PatternStrip[],
  region: { x: number; y: number; stripWidth: number; isAlongX: boolean },
): number {
  const { isAlongX } = region;
  let { x, y } = region;
  let sum = 0;
  for (let index = 0; index < strips.length; index++) {
    const { 0: stripWidth, 1: content } = strips[index];
    if (typeof content === "number") {
      const width = isAlongX ? stripWidth : region.stripWidth;
      sum += mixHash(mixHash(mixHash(mixHash(-1, content), x), y), width);
    } else {
      sum += sumPieceHashes(content, { x, y, stripWidth, isAlongX: !isAlongX });
    }
    if (isAlongX) x += stripWidth;
    else y += stripWidth;
  }
  return sum;
}

/** Equal for patterns whose pieces lie alike, whatever the order of the cuts. */
export function computePatternHash(task: Task, pattern: Pattern): number {
  const sheetType = task.sheetTypes[pattern.typeIndex];
  const { stripWidth, isAlongX } = createRoot(sheetType, pattern.isRootAlongX);
  const sum = sumPieceHashes(pattern.strips, {
    x: 0,
    y: 0,
    stripWidth,
    isAlongX,
  });
  return mixHash(sum, pattern.typeIndex);
}
