import type { StockSupply } from "@/core/calculation/stockSupply";
import { groupBy, sumBy } from "@/core/collections";
import type { DraftSheet } from "@/core/layout/draftSheet";
import type { SheetStock } from "@/core/model/layout";

export function getStockKey({
  stockItemId,
  materialId,
  widthMm,
  heightMm,
}: SheetStock): string {
  return stockItemId ?? `${materialId} ${widthMm} ${heightMm}`;
}

/** Lists the `supplies` that `sheets` has not used up, with the count that is left. */
export function listSpareStock(
  supplies: StockSupply[],
  sheets: DraftSheet[],
): StockSupply[] {
  const sheetsByStock = groupBy(sheets, getStockKey);
  const usableSupplies = supplies.filter(
    ({ widthMm, heightMm, trimMm }) => Math.min(widthMm, heightMm) > 2 * trimMm,
  );
  return [...groupBy(usableSupplies, getStockKey)].flatMap(([key, group]) => {
    const spareCount =
      sumBy(group, ({ count }) => count ?? Infinity) -
      (sheetsByStock.get(key)?.length ?? 0);
    if (spareCount <= 0) return [];
    return { ...group[0], count: spareCount === Infinity ? null : spareCount };
  });
}

export function addSheet(
  sheets: DraftSheet[],
  { count: _count, ...stock }: StockSupply,
): DraftSheet[] {
  return [...sheets, { ...stock, placements: [] }];
}
