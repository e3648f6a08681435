"worklet";

import { NO_INDEX, type StripNode } from "../model/sheet";
import { MAX_STAGE_COUNT } from "../parameters";

/**
 * Joins the offcuts of `nodes[nodeIndex]` and its siblings of the same used
 * length, in place: one cut trims them all before they are cut apart. That takes
 * two more stages, and does nothing where the stage limit forbids it.
 */
export function mergeOffcuts(nodes: StripNode[], nodeIndex: number): void {
  const { parentIndex, freeLength, depth, isAlongX } = nodes[nodeIndex];
  if (nodeIndex === 0 || freeLength === 0 || depth + 2 > MAX_STAGE_COUNT)
    return;
  const isMoved: boolean[] = [];
  let stripWidth = 0;
  for (let index = 0; index < nodes.length; index++) {
    const node = nodes[index];
    const isMerged =
      node.parentIndex === parentIndex && node.freeLength === freeLength;
    if (isMerged) stripWidth += node.stripWidth;
    isMoved[index] = isMerged || (index > 0 && isMoved[node.parentIndex]);
    if (isMoved[index] && node.depth + 2 > MAX_STAGE_COUNT) return;
  }
  if (stripWidth === nodes[nodeIndex].stripWidth) return;

  const blockIndex = parentIndex + 1;
  for (let index = blockIndex; index < nodes.length; index++) {
    const node = nodes[index];
    if (isMoved[index] && node.parentIndex === parentIndex) node.freeLength = 0;
    if (isMoved[index]) node.depth += 2;
    if (isMoved[index] || node.parentIndex >= blockIndex) node.parentIndex += 2;
  }
  const block = {
    parentIndex,
    stripWidth,
    freeLength,
    partIndex: NO_INDEX,
    depth,
    isAlongX,
  };
  const trimmedBlock = {
    parentIndex: blockIndex,
    stripWidth: nodes[parentIndex].stripWidth - freeLength,
    freeLength: 0,
    partIndex: NO_INDEX,
    depth: depth + 1,
    isAlongX: !isAlongX,
  };
  nodes.splice(blockIndex, 0, block, trimmedBlock);
}
