import { getCatalog } from "@/db/repositories/catalog";
import { findInventoryItem, getInventory } from "@/db/repositories/inventory";
import { listLocations } from "@/db/repositories/locations";
import { useDatabaseQuery } from "@/lib/databaseHooks";

export function useInventory() {
  return useDatabaseQuery(["inventory"], getInventory, {
    // Comparing thousands of joined items takes longer than reading them.
    structuralSharing: false,
  });
}

export function useStockFormData(itemId: string | undefined) {
  return useDatabaseQuery(["stockFormData", itemId], (database) => ({
    item: itemId === undefined ? null : findInventoryItem(database, itemId),
    materials: getCatalog(database).materials,
    locations: listLocations(database),
  }));
}
