import { getCatalog } from "@/db/repositories/catalog";
import { findInventoryItem, getInventory } from "@/db/repositories/inventory";
import { listLocations } from "@/db/repositories/locations";
import { getRecordCounts } from "@/db/repositories/recordCounts";
import { useDatabaseQuery } from "@/lib/databaseHooks";

/** A larger inventory shows the loading state while it is read. */
export const MAX_IMMEDIATE_ITEM_COUNT = 1000;

export function useInventory() {
  return useDatabaseQuery(["inventory"], getInventory, {
    // Comparing thousands of joined items takes longer than reading them.
    structuralSharing: false,
    isSlow: (database) =>
      getRecordCounts(database).stockItemCount > MAX_IMMEDIATE_ITEM_COUNT,
  });
}

export function useStockFormData(itemId: string | undefined) {
  return useDatabaseQuery(["stockFormData", itemId], (database) => ({
    item: itemId === undefined ? null : findInventoryItem(database, itemId),
    materials: getCatalog(database).materials,
    locations: listLocations(database),
  }));
}
