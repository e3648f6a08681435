"worklet";

import { NO_INDEX, type StripNode } from "./sheet";
import { fitsIn } from "./stock";
import type { PartType, SheetType, Task } from "./task";

/**
 * A first-stage strip that spans the whole sheet needs no cut, so the first real
 * cut would run against the cut mode. Only a part that fits no other way may
 * have one.
 */
export function getMaxFirstStripWidth(
  partType: PartType,
  { width, height, isRootAlongX }: SheetType,
): number {
  if (isRootAlongX === null) return Infinity;
  const narrowerSheet = isRootAlongX
    ? { width: width - 1, height }
    : { width, height: height - 1 };
  if (!fitsIn(partType, narrowerSheet)) return Infinity;
  return isRootAlongX ? narrowerSheet.width : narrowerSheet.height;
}

export function satisfiesCutMode(
  task: Task,
  typeIndex: number,
  nodes: StripNode[],
): boolean {
  const sheetType = task.sheetTypes[typeIndex];
  if (sheetType.isRootAlongX === null) return true;
  return nodes.some(
    ({ partIndex }) =>
      partIndex !== NO_INDEX &&
      nodes[1].stripWidth <=
        getMaxFirstStripWidth(task.partTypes[partIndex], sheetType),
  );
}
