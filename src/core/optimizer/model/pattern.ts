"worklet";

import { appendNode, createRoot, NO_INDEX, type StripNode } from "./sheet";
import type { Task } from "./task";

/**
 * A strip as a tuple, which keeps messages between threads short. Its content
 * is the index of a part that fills it exactly, or its child strips in order.
 */
export type PatternStrip = [width: number, content: number | PatternStrip[]];

/** A finished sheet: the form in which the search returns cut trees. */
export interface Pattern {
  typeIndex: number;
  isRootAlongX: boolean;
  strips: PatternStrip[];
}

function appendStrips(
  nodes: StripNode[],
  parentIndex: number,
  strips: PatternStrip[],
): void {
  const length = nodes[parentIndex].stripWidth;
  for (const [width, content] of strips) {
    if (typeof content === "number") {
      appendNode(nodes, parentIndex, width, content, length);
    } else if (content.length === 1 && typeof content[0][1] === "number") {
      appendNode(nodes, parentIndex, width, content[0][1], content[0][0]);
    } else {
      const index = appendNode(nodes, parentIndex, width, NO_INDEX, 0);
      appendStrips(nodes, index, content);
    }
  }
}

export function convertPatternToNodes(
  task: Task,
  pattern: Pattern,
): StripNode[] {
  const sheetType = task.sheetTypes[pattern.typeIndex];
  const nodes = [createRoot(sheetType, pattern.isRootAlongX)];
  appendStrips(nodes, 0, pattern.strips);
  return nodes;
}
