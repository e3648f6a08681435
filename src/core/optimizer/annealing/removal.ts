"worklet";

import { NO_INDEX, type StripNode } from "../model/sheet";

/** Deletes a node and its descendants, and adds their pieces to `loosePieces`. */
function deleteSubtree(
  nodes: StripNode[],
  rootIndex: number,
  loosePieces: number[],
): void {
  // Entry `index - rootIndex` is the new index of the node at `index`.
  const newIndexes: number[] = [];
  let keptCount = rootIndex;
  for (let index = rootIndex; index < nodes.length; index++) {
    const node = nodes[index];
    if (node.parentIndex >= rootIndex)
      node.parentIndex = newIndexes[node.parentIndex - rootIndex];
    if (index === rootIndex || node.parentIndex === NO_INDEX) {
      if (node.partIndex !== NO_INDEX) loosePieces.push(node.partIndex);
      newIndexes[index - rootIndex] = NO_INDEX;
    } else {
      newIndexes[index - rootIndex] = keptCount;
      nodes[keptCount++] = node;
    }
  }
  nodes.length = keptCount;
}

function isOnlyChild(
  nodes: StripNode[],
  { parentIndex, stripWidth }: StripNode,
): boolean {
  const parent = nodes[parentIndex];
  return (
    stripWidth + parent.freeLength === nodes[parent.parentIndex].stripWidth
  );
}

/** Turns a strip that holds a single piece of its own width into a leaf. */
function collapseStrip(nodes: StripNode[], stripIndex: number): void {
  let childIndex = stripIndex + 1;
  while (nodes[childIndex].parentIndex !== stripIndex) childIndex++;
  const child = nodes[childIndex];
  if (
    child.partIndex === NO_INDEX ||
    child.freeLength > 0 ||
    !isOnlyChild(nodes, child)
  )
    return;
  nodes[stripIndex].partIndex = child.partIndex;
  deleteSubtree(nodes, childIndex, []);
}

/**
 * Removes the subtree at `nodeIndex` in place, along with strips that become
 * empty, and adds its pieces to `loosePieces`. Index 0 empties the sheet.
 */
export function removeNode(
  nodes: StripNode[],
  nodeIndex: number,
  loosePieces: number[],
): void {
  if (nodeIndex === 0) {
    for (const { depth, stripWidth, partIndex } of nodes.splice(1)) {
      if (depth === 1) nodes[0].freeLength += stripWidth;
      if (partIndex !== NO_INDEX) loosePieces.push(partIndex);
    }
    return;
  }
  let index = nodeIndex;
  while (nodes[index].depth > 1 && isOnlyChild(nodes, nodes[index]))
    index = nodes[index].parentIndex;
  const { parentIndex, stripWidth } = nodes[index];
  nodes[parentIndex].freeLength += stripWidth;
  deleteSubtree(nodes, index, loosePieces);
  if (parentIndex > 0) collapseStrip(nodes, parentIndex);
}
