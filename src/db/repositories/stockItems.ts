import { and, eq, inArray, notInArray } from "drizzle-orm";
import { createCodeGenerator } from "@/core/inventory/remnantCode";
import { quoteProject } from "@/core/inventory/stockText";
import {
  type InventoryItem,
  type StockItemInput,
  stockItemInputSchema,
  sumQuantities,
} from "@/core/model/stock";
import { UserError } from "@/core/model/UserError";
import { formatCount } from "@/core/units/formatNumber";
import type { Database } from "@/db/database";
import { reservations, stockItems } from "@/db/schema";
import { findInventoryItem } from "./inventory";

export function loadCodeGenerator({ orm }: Database): () => string {
  const rows = orm.select({ code: stockItems.code }).from(stockItems).all();
  return createCodeGenerator(rows.map((row) => row.code));
}

/** Returns the new item's id. A remnant gets a code. */
export function addStockItem(
  database: Database,
  input: StockItemInput,
): string {
  const values = stockItemInputSchema.parse(input);
  const id = database.createId();
  database.orm
    .insert(stockItems)
    .values({
      ...values,
      id,
      code: values.kind === "remnant" ? loadCodeGenerator(database)() : null,
      createdAt: Date.now(),
      isPendingCut: false,
    })
    .run();
  return id;
}

function assertCoversReservations(item: InventoryItem, count: number): void {
  const reservedCount = sumQuantities(item.reservations);
  if (count >= reservedCount) return;
  const projectNames = item.reservations
    .map(({ project }) => quoteProject(project))
    .join(" and ");
  throw new UserError(
    `${formatCount(reservedCount, item.kind)} are reserved for ${projectNames}. Release them before you lower the count.`,
  );
}

export function updateStockItem(
  database: Database,
  itemId: string,
  input: StockItemInput,
): void {
  const values = stockItemInputSchema.parse(input);
  const item = findInventoryItem(database, itemId);
  if (!item || item.count === 0) {
    throw new UserError("This item is no longer in your inventory.");
  }
  assertCoversReservations(item, values.count);
  const code =
    values.kind === "remnant"
      ? (item.code ?? loadCodeGenerator(database)())
      : null;
  database.orm
    .update(stockItems)
    .set({ ...values, code })
    .where(eq(stockItems.id, itemId))
    .run();
}

/** A null `locationId` is "Unassigned location". */
export function moveStockItems(
  { orm }: Database,
  itemIds: string[],
  locationId: string | null,
): void {
  orm
    .update(stockItems)
    .set({ locationId })
    .where(inArray(stockItems.id, itemIds))
    .run();
}

/**
 * Deletes what is on hand, with its reservations. The record of a used quantity
 * stays, so that undoing a cut restores it and a used remnant is not saved again.
 */
export function deleteStockItems(database: Database, itemIds: string[]): void {
  const { orm } = database;
  const hasId = inArray(stockItems.id, itemIds);
  database.runTransaction(() => {
    orm
      .delete(reservations)
      .where(
        and(
          inArray(reservations.stockItemId, itemIds),
          eq(reservations.status, "reserved"),
        ),
      )
      .run();
    const usedItemIds = orm
      .select({ id: reservations.stockItemId })
      .from(reservations);
    orm
      .delete(stockItems)
      .where(and(hasId, notInArray(stockItems.id, usedItemIds)))
      .run();
    orm.update(stockItems).set({ count: 0 }).where(hasId).run();
  });
}
