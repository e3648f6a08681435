import { alignWithGrain } from "@/core/calculation/stockSupply";
import type { Size } from "@/core/model/layout";
import type { InventoryItem } from "@/core/model/stock";

export interface MinimumSize extends Size {
  /** On a grain material, the height must run along the grain, as for a part. */
  grainLocked: boolean;
}

/** A null field does not restrict. */
export interface StockFilter {
  materialId: string | null;
  thicknessMm: number | null;
  minimumSize: MinimumSize | null;
  /** Selects the stock that projects have used instead of the stock on hand. */
  isUsed: boolean;
}

export const EMPTY_STOCK_FILTER: StockFilter = {
  materialId: null,
  thicknessMm: null,
  minimumSize: null,
  isUsed: false,
};

function hasMinimumSize(item: InventoryItem, minimum: MinimumSize): boolean {
  const { widthMm: alongMm, heightMm: acrossMm } = alignWithGrain(item);
  const canRotate = !(minimum.grainLocked && item.material.hasGrain);
  return (
    (minimum.heightMm <= alongMm && minimum.widthMm <= acrossMm) ||
    (canRotate && minimum.widthMm <= alongMm && minimum.heightMm <= acrossMm)
  );
}

export function filterStock(
  items: InventoryItem[],
  { materialId, thicknessMm, minimumSize, isUsed }: StockFilter,
): InventoryItem[] {
  return items.filter(
    (item) =>
      (isUsed ? item.usages.length > 0 : item.count > 0) &&
      (materialId === null || item.materialId === materialId) &&
      (thicknessMm === null || item.material.thicknessMm === thicknessMm) &&
      (minimumSize === null || hasMinimumSize(item, minimumSize)),
  );
}
