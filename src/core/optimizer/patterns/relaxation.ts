"worklet";

import { countPieces, type Sheet } from "../model/sheet";
import { COLUMN_GENERATION, GENERATOR, WORK } from "../parameters";
import { drawInteger } from "../random";
import { isExpired } from "../search/clock";
import type { SearchContext } from "../search/context";
import type { Demand } from "./demand";
import { generatePattern } from "./generator";
import {
  type Basis,
  computeReducedCost,
  createBasis,
  enterColumn,
  type LpColumn,
  SIMPLEX_TOLERANCE,
} from "./simplex";
import { createWindow } from "./window";

interface PooledPattern {
  sheet: Sheet;
  partIndexes: number[];
  pieceCounts: number[];
}

export interface PatternAmount {
  pattern: PooledPattern;
  amount: number;
}

interface PatternColumn extends LpColumn {
  pattern: PooledPattern;
}

export function createPooledPattern(sheet: Sheet): PooledPattern {
  const counts = countPieces([sheet]);
  return {
    sheet,
    partIndexes: [...counts.keys()],
    pieceCounts: [...counts.values()],
  };
}

/** Null when `pattern` holds more pieces of a part than remain. */
function createColumn(
  pattern: PooledPattern,
  demands: Demand[],
  rowByPart: number[],
): PatternColumn | null {
  const { partIndexes, pieceCounts } = pattern;
  const rowIndexes: number[] = [];
  for (let index = 0; index < partIndexes.length; index++) {
    const row = rowByPart[partIndexes[index]];
    if (row < 0 || pieceCounts[index] > demands[row].remaining) return null;
    rowIndexes.push(row);
  }
  return { cost: 1, rowIndexes, coefficients: pieceCounts, pattern };
}

/** Returns a surplus column for a negative dual, else the best of `columns`. */
function findImprovingColumn(
  basis: Basis,
  columns: LpColumn[],
): LpColumn | null {
  const surplusRow = basis.duals.findIndex((dual) => dual < -SIMPLEX_TOLERANCE);
  if (surplusRow >= 0)
    return { cost: 0, rowIndexes: [surplusRow], coefficients: [-1] };
  let bestColumn: LpColumn | null = null;
  let bestCost = -SIMPLEX_TOLERANCE;
  for (let index = 0; index < columns.length; index++) {
    const reducedCost = computeReducedCost(basis, columns[index]);
    if (reducedCost >= bestCost) continue;
    bestColumn = columns[index];
    bestCost = reducedCost;
  }
  return bestColumn;
}

/** Generates a pattern with the duals as part values. */
function generatePricedPattern(
  context: SearchContext,
  demands: Demand[],
  duals: number[],
  deadlineMs: number,
): PooledPattern {
  const { task, random, clock } = context;
  const { areaValue, orderNoise, maxInitialPartCount } = COLUMN_GENERATION;
  const areaExponent = random();
  demands.forEach((demand, row) => {
    const areaShare = demand.partType.area / task.sheetTypes[0].stockArea;
    demand.value = Math.max(0, duals[row]) + areaValue * areaShare;
    demand.priority =
      (demand.value / areaShare ** areaExponent) * (1 + orderNoise * random());
  });
  const { sheet } = generatePattern(context, createWindow(demands, clock), {
    typeIndex: 0,
    isRootAlongX: random() < 0.5,
    initialPartCount: drawInteger(
      random,
      GENERATOR.minInitialPartCount,
      maxInitialPartCount,
    ),
    knapsackNodeLimit: GENERATOR.knapsackNodeLimit,
    offcutCredit: 0,
    deadlineMs,
  });
  return createPooledPattern(sheet);
}

/**
 * Covers `demands` with the fewest sheets when patterns may be cut a fractional
 * number of times. Patterns that it generates join `pool`; it stops after
 * `failureLimit` in a row do not help.
 */
export function solveRelaxation(
  context: SearchContext,
  demands: Demand[],
  pool: PooledPattern[],
  failureLimit: number,
  deadlineMs: number,
): PatternAmount[] {
  const { task, clock } = context;
  const rowByPart = task.partTypes.map(() => -1);
  demands.forEach(({ partIndex }, row) => {
    rowByPart[partIndex] = row;
  });
  const basis = createBasis(demands.map((demand) => demand.remaining));
  const columns = pool.flatMap(
    (pattern) => createColumn(pattern, demands, rowByPart) ?? [],
  );
  clock.workUnits += WORK.sortedEntry * pool.length;
  let failureCount = 0;
  while (failureCount < failureLimit && !isExpired(clock, deadlineMs)) {
    // After a failure the duals are unchanged, so no known column can improve.
    const column = failureCount === 0 && findImprovingColumn(basis, columns);
    if (column && enterColumn(basis, column)) {
      clock.workUnits +=
        WORK.visitedEntry * columns.length + demands.length ** 2;
      continue;
    }
    const pattern = generatePricedPattern(
      context,
      demands,
      basis.duals,
      deadlineMs,
    );
    const newColumn = createColumn(pattern, demands, rowByPart);
    clock.iterationCount++;
    failureCount++;
    if (
      !newColumn ||
      computeReducedCost(basis, newColumn) >= -SIMPLEX_TOLERANCE
    )
      continue;
    pool.push(pattern);
    columns.push(newColumn);
    failureCount = 0;
  }
  return columns
    .map((column) => ({
      pattern: column.pattern,
      amount: basis.amounts[basis.columns.indexOf(column)] ?? 0,
    }))
    .filter(({ amount }) => amount > SIMPLEX_TOLERANCE);
}
