import { useMemo } from "react";
import { filterStock, type StockFilter } from "@/core/inventory/stockFilter";
import { createStockSearch } from "@/core/inventory/stockSearch";
import type { InventoryItem } from "@/core/model/stock";
import { useUnit } from "@/lib/settingsStore";

/** Builds the search index only once `searchText` is not empty. */
export function useMatchingStock(
  items: InventoryItem[],
  filter: StockFilter,
  searchText: string,
): InventoryItem[] {
  const unit = useUnit();
  const isSearching = searchText !== "";
  const search = useMemo(
    () => (isSearching ? createStockSearch(items, unit) : null),
    [items, unit, isSearching],
  );
  return useMemo(
    () => filterStock(search?.(searchText) ?? items, filter),
    [items, filter, search, searchText],
  );
}
