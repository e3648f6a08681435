import { useMemo } from "react";
import { filterStock, type StockFilter } from "@/core/inventory/stockFilter";
import { createStockSearch } from "@/core/inventory/stockSearch";
import type { InventoryItem } from "@/core/model/stock";
import { useUnit } from "@/lib/settingsStore";

/** `searchText` is null while the search field is closed, which defers indexing. */
export function useMatchingStock(
  items: InventoryItem[],
  filter: StockFilter,
  searchText: string | null,
): InventoryItem[] {
  const unit = useUnit();
  const isSearching = searchText !== null;
  const search = useMemo(
    () => (isSearching ? createStockSearch(items, unit) : null),
    [items, unit, isSearching],
  );
  return useMemo(
    () => filterStock(search?.(searchText ?? "") ?? items, filter),
    [items, filter, search, searchText],
  );
}
