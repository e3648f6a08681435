"worklet";

import { sumBy } from "@/core/collections";
import { countPieces, type Sheet } from "../model/sheet";
import type { PartType, Task } from "../model/task";
import { GENERATOR } from "../parameters";

/** The pieces of one part type that a pass has yet to place. */
export interface Demand {
  partIndex: number;
  partType: PartType;
  remaining: number;
  /** What placing one piece is worth to the generator. */
  value: number;
  /** Parts of high priority are tried first as the start of a strip. */
  priority: number;
}

/** Values large parts above their area, since they are hard to place late. */
export function computePartValue(
  task: Task,
  { area, isScarce }: PartType,
  sizeExponent: number,
): number {
  const value = area * (area / task.meanPieceArea) ** sizeExponent;
  return isScarce ? GENERATOR.scarcityFactor * value : value;
}

export function createDemands(
  task: Task,
  pieceCounts: Map<number, number>,
  getValue: (partType: PartType, partIndex: number) => number,
): Demand[] {
  const demands: Demand[] = [];
  pieceCounts.forEach((remaining, partIndex) => {
    if (remaining === 0) return;
    const partType = task.partTypes[partIndex];
    const value = getValue(partType, partIndex);
    demands.push({ partIndex, partType, remaining, value, priority: value });
  });
  return demands;
}

/** Counts the pieces of `task` that are not on `sheets`, by part index. */
export function countMissingPieces(
  task: Task,
  sheets: Sheet[],
): Map<number, number> {
  const placedCounts = countPieces(sheets);
  return new Map(
    task.partTypes.map(({ quantity }, index) => [
      index,
      quantity - (placedCounts.get(index) ?? 0),
    ]),
  );
}

/** Takes `pieces` from their demands, unless too few remain. */
export function takePieces(pieces: Demand[]): boolean {
  for (const demand of pieces) demand.remaining--;
  if (pieces.every((demand) => demand.remaining >= 0)) return true;
  for (const demand of pieces) demand.remaining++;
  return false;
}

export function sumRemainingArea(demands: Demand[]): number {
  return sumBy(demands, (demand) => demand.remaining * demand.partType.area);
}

/** Creates demands with default values for the pieces that `sheets` lack. */
export function createMissingDemands(task: Task, sheets: Sheet[]): Demand[] {
  return createDemands(task, countMissingPieces(task, sheets), (partType) =>
    computePartValue(task, partType, GENERATOR.sizeExponent),
  );
}
