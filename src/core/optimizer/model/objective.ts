"worklet";

import { CUT_LENGTH_WEIGHT, REMNANT_PENALTY } from "../parameters";
import type { Sheet, StripNode } from "./sheet";
import type { Task } from "./task";

export interface ObjectiveWeights {
  remnantArea: number;
  squaredOffcut: number;
  largestRemnant: number;
  cut: number;
}

/** Measures `nodes`, which must not change afterwards. */
export function createSheet(
  task: Task,
  weights: ObjectiveWeights,
  typeIndex: number,
  nodes: StripNode[],
): Sheet {
  const { kerf, minRemnantSide } = task;
  const { width, height } = task.sheetTypes[typeIndex];
  let freeArea = 0;
  let reusableArea = 0;
  let maxOffcutArea = 0;
  let maxRemnantArea = 0;
  let squaredAreaSum = 0;
  let remnantValue = 0;
  let cutCount = -1;
  for (let index = 0; index < nodes.length; index++) {
    const { freeLength, stripWidth, partIndex } = nodes[index];
    if (partIndex >= 0) cutCount++;
    if (freeLength === 0) continue;
    const area = freeLength * stripWidth;
    cutCount++;
    freeArea += area;
    squaredAreaSum += area * area;
    remnantValue -= CUT_LENGTH_WEIGHT * (freeLength + stripWidth);
    if (area > maxOffcutArea) maxOffcutArea = area;
    if (freeLength < minRemnantSide || stripWidth < minRemnantSide) continue;
    reusableArea += area;
    remnantValue += (freeLength - kerf) * (stripWidth - kerf) - REMNANT_PENALTY;
    if (area > maxRemnantArea) maxRemnantArea = area;
  }
  const sheetArea = width * height;
  const value =
    weights.remnantArea * remnantValue +
    (weights.squaredOffcut * squaredAreaSum) / sheetArea +
    (weights.largestRemnant * maxRemnantArea * maxRemnantArea) / sheetArea -
    weights.cut * cutCount;
  const pieceArea = sheetArea - freeArea;
  return {
    typeIndex,
    nodes,
    pieceArea,
    freeArea,
    reusableArea,
    maxOffcutArea,
    value,
  };
}
