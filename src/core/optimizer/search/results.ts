"worklet";

import { groupBy } from "@/core/collections";
import { arrangeSheet } from "../model/arrangement";
import { createSheet } from "../model/objective";
import { computePatternKey, convertPatternToNodes } from "../model/pattern";
import type { Sheet } from "../model/sheet";
import { createSolution, type Solution } from "../model/solution";
import type { Task } from "../model/task";
import type { SearchContext } from "./context";
import type { PatternStack, TaskResult } from "./messages";

/** Stacks identical sheets. Remnants come first, then the fullest new sheets. */
export function stackSheets(task: Task, sheets: Sheet[]): PatternStack[] {
  const getRank = ({ typeIndex }: Sheet) =>
    task.sheetTypes[typeIndex].isRemnant ? typeIndex : task.sheetTypes.length;
  const sortedSheets = [...sheets].sort(
    (first, second) =>
      getRank(first) - getRank(second) || first.freeArea - second.freeArea,
  );
  const stacks = new Map<string, PatternStack>();
  for (const [sheet, copies] of groupBy(sortedSheets, (sheet) => sheet)) {
    const pattern = arrangeSheet(sheet);
    const key = computePatternKey(task, pattern);
    const stack = stacks.get(key) ?? { pattern, count: 0 };
    stack.count += copies.length;
    stacks.set(key, stack);
  }
  return [...stacks.values()];
}

/** Equal for mirror images, reordered strips and reordered sheets. */
export function computeStacksKey(task: Task, stacks: PatternStack[]): string {
  return stacks
    .map(({ pattern, count }) => `${count}x${computePatternKey(task, pattern)}`)
    .sort()
    .join("|");
}

export function restoreSolution(
  { task, weights }: SearchContext,
  result: TaskResult,
): Solution {
  const sheets = result.stacks.flatMap(({ pattern, count }) => {
    const nodes = convertPatternToNodes(task, pattern);
    const sheet = createSheet(task, weights, pattern.typeIndex, nodes);
    return new Array<Sheet>(count).fill(sheet);
  });
  return createSolution(task, sheets, result.score.unplacedArea);
}
