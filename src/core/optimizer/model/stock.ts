"worklet";

import type { Sheet } from "./sheet";
import type { PartType, Task } from "./task";

/** Returns the number of sheets of each type that `usedSheets` leave. */
export function countUnusedSheets(task: Task, usedSheets: Sheet[]): number[] {
  const counts = task.sheetTypes.map((sheetType) => sheetType.count);
  for (const sheet of usedSheets) counts[sheet.typeIndex]--;
  return counts;
}

export function fitsIn(
  {
    width,
    height,
    canRotate,
  }: Pick<PartType, "width" | "height" | "canRotate">,
  space: { width: number; height: number },
): boolean {
  return (
    (width <= space.width && height <= space.height) ||
    (canRotate && height <= space.width && width <= space.height)
  );
}
