"worklet";

import type { Sheet, StripNode } from "./sheet";
import type { Task } from "./task";

/** A solution's value is the weighted sum of these terms, as an area. */
export interface ObjectiveWeights {
  /** Reward for the area of reusable offcuts. */
  remnantArea: number;
  /** Penalty for each reusable offcut, since it has to be stored. */
  remnantCount: number;
  /** Reward for `offcutArea² / sheetArea`, which gathers the free space. */
  squaredOffcut: number;
  /** The same reward for the largest reusable offcut of each sheet. */
  largestRemnant: number;
  /** Penalty for the half perimeter of offcuts: cut length up to a constant. */
  cutLength: number;
  cutCount: number;
  /** Penalty for each strip, which breaks ties in favour of plain layouts. */
  nodeCount: number;
  /** Penalty for each sheet that is not a copy of another. */
  patternCount: number;
}

export interface Valuation {
  task: Task;
  weights: ObjectiveWeights;
}

/** Measures `nodes`, which must not change afterwards. */
export function createSheet(
  { task, weights }: Valuation,
  typeIndex: number,
  nodes: StripNode[],
): Sheet {
  const { kerf, minRemnantSide } = task;
  const { width, height } = task.sheetTypes[typeIndex];
  let freeArea = 0;
  let reusableArea = 0;
  let maxOffcutArea = 0;
  let maxOffcutWidth = 0;
  let maxRemnantArea = 0;
  let squaredAreaSum = 0;
  let remnantArea = 0;
  let remnantCount = 0;
  let cutLength = 0;
  // Each cut adds one piece or one offcut.
  let cutCount = -1;
  for (let index = 0; index < nodes.length; index++) {
    const { freeLength, stripWidth, partIndex } = nodes[index];
    if (partIndex >= 0) cutCount++;
    if (freeLength === 0) continue;
    const area = freeLength * stripWidth;
    cutCount++;
    freeArea += area;
    squaredAreaSum += area * area;
    cutLength += freeLength + stripWidth;
    if (area > maxOffcutArea) maxOffcutArea = area;
    if (freeLength > maxOffcutWidth && stripWidth > maxOffcutWidth)
      maxOffcutWidth = Math.min(freeLength, stripWidth);
    if (freeLength < minRemnantSide || stripWidth < minRemnantSide) continue;
    reusableArea += area;
    remnantArea += (freeLength - kerf) * (stripWidth - kerf);
    remnantCount++;
    if (area > maxRemnantArea) maxRemnantArea = area;
  }
  const sheetArea = width * height;
  const value =
    weights.remnantArea * remnantArea +
    (weights.squaredOffcut * squaredAreaSum) / sheetArea +
    (weights.largestRemnant * maxRemnantArea * maxRemnantArea) / sheetArea -
    weights.remnantCount * remnantCount -
    weights.cutLength * cutLength -
    weights.cutCount * cutCount -
    weights.nodeCount * nodes.length;
  const pieceArea = sheetArea - freeArea;
  return {
    typeIndex,
    nodes,
    pieceArea,
    freeArea,
    reusableArea,
    maxOffcutArea,
    maxOffcutWidth,
    value,
  };
}
