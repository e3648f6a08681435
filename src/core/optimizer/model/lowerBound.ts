"worklet";

import type { SheetType, Task } from "./task";

/** Keeps floating-point error from raising a bound by one sheet. */
const ROUNDING_MARGIN = 1e-7;

/** 0 stands for the identity. */
const FUNCTION_ORDERS = [0, 1, 2, 3, 4];

/**
 * The dual feasible functions of Fekete and Schepers: sizes that fit side by
 * side in `capacity` map to shares that add up to at most 1.
 */
function listShares(size: number, capacity: number): number[] {
  return FUNCTION_ORDERS.map((order) => {
    const scaledSize = (order + 1) * size;
    if (order === 0 || scaledSize % capacity === 0) return size / capacity;
    return Math.floor(scaledSize / capacity) / order;
  });
}

function computeMinSheetCount(task: Task, sheet: SheetType): number {
  const orderCount = FUNCTION_ORDERS.length;
  const bounds = new Array<number>(orderCount * orderCount).fill(0);
  for (const { width, height, canRotate, quantity } of task.partTypes) {
    const fitsUnrotated = width <= sheet.width && height <= sheet.height;
    const fitsRotated =
      canRotate && height <= sheet.width && width <= sheet.height;
    const xShares = listShares(fitsUnrotated ? width : height, sheet.width);
    const yShares = listShares(fitsUnrotated ? height : width, sheet.height);
    const rotatedXShares = fitsRotated
      ? listShares(height, sheet.width)
      : xShares;
    const rotatedYShares = fitsRotated
      ? listShares(width, sheet.height)
      : yShares;
    for (let x = 0; x < orderCount; x++) {
      for (let y = 0; y < orderCount; y++)
        bounds[x * orderCount + y] +=
          quantity *
          Math.min(
            xShares[x] * yShares[y],
            rotatedXShares[x] * rotatedYShares[y],
          );
    }
  }
  return Math.max(1, Math.ceil(Math.max(...bounds) - ROUNDING_MARGIN));
}

/** A lower bound on the stock area; with several sheet types, the smallest sheet. */
export function computeMinStockArea(task: Task): number {
  const [sheetType] = task.sheetTypes;
  if (task.sheetTypes.length > 1) return sheetType.stockArea;
  return computeMinSheetCount(task, sheetType) * sheetType.stockArea;
}
