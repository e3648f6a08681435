"worklet";

import type { Sheet } from "./sheet";
import type { Task } from "./task";

/** Returns the number of sheets of each type that `usedSheets` leave. */
export function countUnusedSheets(task: Task, usedSheets: Sheet[]): number[] {
  const counts = task.sheetTypes.map((sheetType) => sheetType.count);
  for (const sheet of usedSheets) counts[sheet.typeIndex]--;
  return counts;
}
