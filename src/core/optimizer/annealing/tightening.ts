"worklet";

import { NO_INDEX, type StripNode } from "../model/sheet";

/**
 * Narrows each strip to its longest child, in place, and gives the spare width
 * to the parent's offcut. That joins slivers and saves their trimming cuts.
 */
export function tightenStrips(nodes: StripNode[]): void {
  const spareWidths = new Array<number>(nodes.length).fill(Infinity);
  for (let index = nodes.length - 1; index > 0; index--) {
    const node = nodes[index];
    if (node.partIndex === NO_INDEX) {
      node.stripWidth -= spareWidths[index];
      nodes[node.parentIndex].freeLength += spareWidths[index];
    }
    if (node.freeLength < spareWidths[node.parentIndex])
      spareWidths[node.parentIndex] = node.freeLength;
  }
  for (let index = 1; index < nodes.length; index++) {
    const node = nodes[index];
    if (node.parentIndex > 0) node.freeLength -= spareWidths[node.parentIndex];
  }
}
