"worklet";

import { createRoot, NO_INDEX, type Sheet } from "../model/sheet";
import type { Score } from "../model/solution";
import { countUnusedSheets } from "../model/stock";
import type { Task } from "../model/task";
import { AREA_TOLERANCE, STOCK_ANNEALING, WORK } from "../parameters";
import type { SearchContext } from "../search/context";
import type { Move } from "./move";

/** The stock that the next better solution may use. */
export interface StockLimit {
  costByType: number[];
  maxCost: number;
}

/**
 * The limit is just below the new-sheet area of `score`, or below its remnant
 * area if it uses no new sheet. An incomplete solution has no limit.
 */
export function createStockLimit(task: Task, score: Score): StockLimit {
  const usesNewSheets = score.newStockArea > 0;
  const costByType = task.sheetTypes.map(({ isRemnant, stockArea }) => {
    if (score.unplacedArea > 0) return 0;
    if (usesNewSheets) return isRemnant ? 0 : stockArea;
    return isRemnant ? stockArea : Infinity;
  });
  const cost = usesNewSheets ? score.newStockArea : score.remnantStockArea;
  return { costByType, maxCost: cost - 2 * AREA_TOLERANCE };
}

/** Adds empty sheets of random types to `move`, as far as `limit` allows. */
export function addSpareSheets(
  { task, random, clock }: SearchContext,
  sheets: Sheet[],
  { drafts }: Move,
  { costByType, maxCost }: StockLimit,
): void {
  const unusedCounts = countUnusedSheets(task, sheets);
  let spareCost = maxCost;
  for (let index = 0; index < sheets.length; index++)
    spareCost -= costByType[sheets[index].typeIndex];
  for (const draft of drafts) {
    if (draft.nodes.length > 1) continue;
    // An emptied sheet returns to the stock, so that another type can replace it.
    draft.maxOffcutArea = 0;
    unusedCounts[draft.typeIndex]++;
    spareCost += costByType[draft.typeIndex];
  }
  clock.workUnits += WORK.visitedEntry * (sheets.length + unusedCounts.length);
  for (let count = 0; count < STOCK_ANNEALING.spareSheetCount; count++) {
    const typeIndexes: number[] = [];
    for (let index = 0; index < unusedCounts.length; index++) {
      if (unusedCounts[index] > 0 && costByType[index] <= spareCost)
        typeIndexes.push(index);
    }
    if (typeIndexes.length === 0) return;
    const typeIndex = typeIndexes[(random() * typeIndexes.length) | 0];
    const sheetType = task.sheetTypes[typeIndex];
    unusedCounts[typeIndex]--;
    spareCost -= costByType[typeIndex];
    const nodes = [
      createRoot(sheetType, sheetType.isRootAlongX ?? random() < 0.5),
    ];
    drafts.push({
      sheetIndex: NO_INDEX,
      typeIndex,
      nodes,
      maxOffcutArea: Infinity,
      maxOffcutWidth: Infinity,
      isChanged: false,
    });
  }
}
