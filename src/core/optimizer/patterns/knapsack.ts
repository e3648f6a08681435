"worklet";

import { GENERATOR, WORK } from "../parameters";
import type { Clock } from "../search/clock";
import type { Orientation } from "./window";

/** Pieces of one orientation stacked across a strip. */
export interface Column {
  orientation: Orientation;
  pieceCount: number;
  /** Value for each unit of the strip's length. */
  density: number;
}

/** Lists the densest columns that fit `length` by `width`, best first. */
export function listBestColumns(
  orientations: Orientation[],
  length: number,
  width: number,
  canStack: boolean,
  clock: Clock,
): Column[] {
  const lastRank = GENERATOR.knapsackColumnCount - 1;
  const columns: Column[] = [];
  let minDensity = 0;
  let index = 0;
  for (; index < orientations.length; index++) {
    const orientation = orientations[index];
    if (orientation.mainSize > length) break;
    if (orientation.crossSize > width) continue;
    const { remaining, value } = orientation.demand;
    let pieceCount = canStack ? (width / orientation.crossSize) | 0 : 1;
    if (pieceCount > remaining) pieceCount = remaining;
    const density = (pieceCount * value) / orientation.mainSize;
    if (density <= minDensity) continue;
    let rank = columns.length;
    if (rank > lastRank) rank = lastRank;
    for (; rank > 0 && columns[rank - 1].density < density; rank--)
      columns[rank] = columns[rank - 1];
    columns[rank] = { orientation, pieceCount, density };
    if (columns.length > lastRank) minDensity = columns[lastRank].density;
  }
  clock.workUnits +=
    WORK.scannedColumn * index + WORK.sortedEntry * columns.length;
  return columns;
}

/**
 * Solves the bounded knapsack of `columns` in `length` by depth-first branch
 * and bound, and returns the copies of each. `nodeLimit` 0 is the greedy fill.
 */
export function solveKnapsack(
  columns: Column[],
  length: number,
  nodeLimit: number,
  clock: Clock,
): number[] {
  const copyCounts: number[] = [];
  let bestCopyCounts: number[] = [];
  let bestValue = 0;
  let nodeCount = 0;

  function exploreBranch(
    firstIndex: number,
    freeLength: number,
    value: number,
  ): void {
    let index = firstIndex;
    for (; index < columns.length; index++) {
      const { orientation, pieceCount } = columns[index];
      if (
        orientation.mainSize <= freeLength &&
        orientation.demand.remaining >= pieceCount
      )
        break;
      copyCounts[index] = 0;
    }
    nodeCount++;
    if (index === columns.length) {
      if (value <= bestValue) return;
      bestValue = value;
      bestCopyCounts = copyCounts.slice();
      return;
    }
    const { orientation, pieceCount, density } = columns[index];
    if (value + density * freeLength <= bestValue) return;
    const { demand, mainSize } = orientation;
    const maxCopyCount =
      Math.min(freeLength / mainSize, demand.remaining / pieceCount) | 0;
    for (let copyCount = maxCopyCount; copyCount >= 0; copyCount--) {
      const usedCount = copyCount * pieceCount;
      copyCounts[index] = copyCount;
      demand.remaining -= usedCount;
      exploreBranch(
        index + 1,
        freeLength - copyCount * mainSize,
        value + usedCount * demand.value,
      );
      demand.remaining += usedCount;
      if (nodeCount >= nodeLimit) return;
    }
  }

  exploreBranch(0, length, 0);
  clock.workUnits += WORK.knapsackNode * nodeCount;
  return bestCopyCounts;
}
