import { alignWithGrain } from "@/core/calculation/stockSupply";
import type { Material } from "@/core/model/catalog";
import type { Size } from "@/core/model/layout";
import { type InventoryItem, sumQuantities } from "@/core/model/stock";

export interface MinimumSize extends Size {
  /** On a grain material, the height must run along the grain, as for a part. */
  grainLocked: boolean;
}

/** A null field does not restrict. */
export interface StockFilter {
  material: Material | null;
  thicknessMm: number | null;
  minimumSize: MinimumSize | null;
  /** Selects the stock that projects have used instead of the stock on hand. */
  isUsed: boolean;
}

export const EMPTY_STOCK_FILTER: StockFilter = {
  material: null,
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

/** The quantity that a list shows for `item`: used, or on hand. */
export function getListedCount(item: InventoryItem, isUsed: boolean): number {
  return isUsed ? sumQuantities(item.usages) : item.count;
}

export function filterStock(
  items: InventoryItem[],
  { material, thicknessMm, minimumSize, isUsed }: StockFilter,
): InventoryItem[] {
  return items.filter(
    (item) =>
      getListedCount(item, isUsed) > 0 &&
      (material === null || item.materialId === material.id) &&
      (thicknessMm === null || item.material.thicknessMm === thicknessMm) &&
      (minimumSize === null || hasMinimumSize(item, minimumSize)),
  );
}
