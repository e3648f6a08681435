"worklet";

import type { SheetType } from "./task";

export const NO_INDEX = -1;

/**
 * A strip of a sheet. Its length is its parent's `stripWidth`, and its children
 * lie side by side along that length. A leaf holds one piece instead. Every
 * node has exactly one offcut, `freeLength` by `stripWidth`.
 */
export interface StripNode {
  parentIndex: number;
  stripWidth: number;
  freeLength: number;
  /** `NO_INDEX` unless the node is a leaf. */
  partIndex: number;
  depth: number;
  /** Whether the node's length runs along x. */
  isAlongX: boolean;
}

/** Immutable, so solutions and repeated patterns share sheets by reference. */
export interface Sheet {
  typeIndex: number;
  /** The root comes first, and a parent precedes its children. */
  nodes: StripNode[];
  pieceArea: number;
  freeArea: number;
  /** The part of `freeArea` that lies in reusable offcuts. */
  reusableArea: number;
  maxOffcutArea: number;
  /** The largest short side of an offcut. */
  maxOffcutWidth: number;
  /** The sheet's share of the objective; higher is better. */
  value: number;
}

export function createRoot(sheetType: SheetType, isAlongX: boolean): StripNode {
  return {
    parentIndex: NO_INDEX,
    stripWidth: isAlongX ? sheetType.height : sheetType.width,
    freeLength: isAlongX ? sheetType.width : sheetType.height,
    partIndex: NO_INDEX,
    depth: 0,
    isAlongX,
  };
}

/**
 * Takes a child of `stripWidth` from the offcut of `nodes[parentIndex]` and
 * returns its index. A leaf parent first moves its piece to a child of its own.
 */
export function appendNode(
  nodes: StripNode[],
  parentIndex: number,
  stripWidth: number,
  partIndex: number,
  pieceLength: number,
): number {
  const parent = nodes[parentIndex];
  const depth = parent.depth + 1;
  const isAlongX = !parent.isAlongX;
  if (parent.partIndex !== NO_INDEX) {
    nodes.push({
      parentIndex,
      stripWidth: nodes[parent.parentIndex].stripWidth - parent.freeLength,
      freeLength: 0,
      partIndex: parent.partIndex,
      depth,
      isAlongX,
    });
    parent.partIndex = NO_INDEX;
  }
  parent.freeLength -= stripWidth;
  const freeLength = parent.stripWidth - pieceLength;
  nodes.push({
    parentIndex,
    stripWidth,
    freeLength,
    partIndex,
    depth,
    isAlongX,
  });
  return nodes.length - 1;
}

/** Counts the pieces on `sheets` by part index. */
export function countPieces(sheets: Sheet[]): Map<number, number> {
  const counts = new Map<number, number>();
  for (const { nodes } of sheets) {
    for (let index = 1; index < nodes.length; index++) {
      const { partIndex } = nodes[index];
      if (partIndex !== NO_INDEX)
        counts.set(partIndex, (counts.get(partIndex) ?? 0) + 1);
    }
  }
  return counts;
}
