import { formatStockTotals, quoteProject } from "@/core/inventory/stockText";
import type { InventoryItem, StockItemInput } from "@/core/model/stock";
import { findInventoryItem } from "@/db/repositories/inventory";
import {
  addStockItem,
  deleteStockItems,
  moveStockItems,
  updateStockItem,
} from "@/db/repositories/stockItems";
import { useDatabaseMutation } from "@/lib/databaseHooks";
import { requireConfirmation } from "@/lib/requireConfirmation";

/** Updates `itemId`, or adds an item when it is undefined. Resolves with the item. */
export function useSaveStockItem(itemId: string | undefined) {
  return useDatabaseMutation((database, input: StockItemInput) => {
    if (itemId === undefined) {
      return findInventoryItem(database, addStockItem(database, input));
    }
    updateStockItem(database, itemId, input);
    return findInventoryItem(database, itemId);
  });
}

export function useMoveStockItems(items: InventoryItem[]) {
  return useDatabaseMutation((database, locationId: string | null) =>
    moveStockItems(
      database,
      items.map(({ id }) => id),
      locationId,
    ),
  );
}

function formatDeletionWarning(items: InventoryItem[]): string {
  const projectNames = new Set(
    items.flatMap(({ reservations }) =>
      reservations.map(({ project }) => quoteProject(project)),
    ),
  );
  return projectNames.size === 0
    ? "This can’t be undone."
    : `This includes stock reserved for ${[...projectNames].join(" and ")}. It can’t be undone.`;
}

export function useDeleteStockItems() {
  return useDatabaseMutation(async (database, items: InventoryItem[]) => {
    await requireConfirmation({
      title: `Delete ${formatStockTotals(items, (item) => item.count, " and ")}?`,
      message: formatDeletionWarning(items),
      confirmLabel: "Delete from inventory",
      isDestructive: true,
    });
    deleteStockItems(
      database,
      items.map(({ id }) => id),
    );
  });
}
