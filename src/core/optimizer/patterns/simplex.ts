"worklet";

import { COLUMN_GENERATION } from "../parameters";

export const SIMPLEX_TOLERANCE = 1e-7;

/** A sparse column: `coefficients[i]` lies in row `rowIndexes[i]`. */
export interface LpColumn {
  cost: number;
  rowIndexes: number[];
  coefficients: number[];
}

/** State of the revised simplex for: minimize cost, covering each row's demand. */
export interface Basis {
  columns: LpColumn[];
  amounts: number[];
  inverse: number[][];
  duals: number[];
}

/** Starts from one artificial column for each row. */
export function createBasis(demands: number[]): Basis {
  const cost = COLUMN_GENERATION.artificialCost;
  return {
    columns: demands.map((_, row) => ({
      cost,
      rowIndexes: [row],
      coefficients: [1],
    })),
    amounts: [...demands],
    inverse: demands.map((_, row) =>
      new Array<number>(demands.length).fill(0).fill(1, row, row + 1),
    ),
    duals: demands.map(() => cost),
  };
}

function multiplyByColumn(
  vector: number[],
  { rowIndexes, coefficients }: LpColumn,
): number {
  let sum = 0;
  for (let index = 0; index < rowIndexes.length; index++)
    sum += vector[rowIndexes[index]] * coefficients[index];
  return sum;
}

/** Negative when entering `column` lowers the cost. */
export function computeReducedCost(basis: Basis, column: LpColumn): number {
  return column.cost - multiplyByColumn(basis.duals, column);
}

/** Pivots `column` into the basis. Returns false when no row can leave. */
export function enterColumn(basis: Basis, column: LpColumn): boolean {
  const { inverse, amounts, duals } = basis;
  const rowCount = amounts.length;
  const direction = inverse.map((row) => multiplyByColumn(row, column));
  let pivotIndex = -1;
  let amount = Infinity;
  for (let row = 0; row < rowCount; row++) {
    if (
      direction[row] <= SIMPLEX_TOLERANCE ||
      amounts[row] / direction[row] >= amount
    )
      continue;
    pivotIndex = row;
    amount = amounts[row] / direction[row];
  }
  if (pivotIndex < 0) return false;

  const reducedCost = computeReducedCost(basis, column);
  const pivotRow = inverse[pivotIndex];
  for (let index = 0; index < rowCount; index++) {
    pivotRow[index] /= direction[pivotIndex];
    duals[index] += reducedCost * pivotRow[index];
  }
  for (let row = 0; row < rowCount; row++) {
    const factor = direction[row];
    if (row === pivotIndex || factor === 0) continue;
    const inverseRow = inverse[row];
    for (let index = 0; index < rowCount; index++)
      inverseRow[index] -= factor * pivotRow[index];
    amounts[row] = Math.max(0, amounts[row] - factor * amount);
  }
  amounts[pivotIndex] = amount;
  basis.columns[pivotIndex] = column;
  return true;
}
