import { and, eq, inArray } from "drizzle-orm";
import type { InventoryItem } from "@/core/model/stock";
import type { Database } from "@/db/database";
import { stockItems } from "@/db/schema";
import { listInventoryItems } from "./inventory";

function compareNumbers(first: InventoryItem, second: InventoryItem): number {
  return (first.sourceRemnantNumber ?? 0) - (second.sourceRemnantNumber ?? 0);
}

/** Lists the remnants saved from the selected option, used ones included, R1 first. */
export function listSavedRemnants(
  database: Database,
  projectId: string,
): InventoryItem[] {
  const hasSource = eq(stockItems.sourceProjectId, projectId);
  return listInventoryItems(database, hasSource).sort(compareNumbers);
}

/** Lists the saved remnants of `projectIds` that are neither cut nor reserved. */
export function listRemovableRemnants(
  database: Database,
  projectIds: string[],
): InventoryItem[] {
  const condition = and(
    inArray(stockItems.sourceProjectId, projectIds),
    eq(stockItems.isPendingCut, true),
  );
  return listInventoryItems(database, condition)
    .filter((item) => item.reservations.length === 0)
    .sort(compareNumbers);
}

/** Turns the project's saved remnants into ordinary stock. */
export function detachSavedRemnants(
  { orm }: Database,
  projectId: string,
): void {
  orm
    .update(stockItems)
    .set({
      sourceProjectId: null,
      sourceRemnantNumber: null,
      isPendingCut: false,
    })
    .where(eq(stockItems.sourceProjectId, projectId))
    .run();
}

export function setRemnantsPendingCut(
  { orm }: Database,
  projectId: string,
  isPendingCut: boolean,
): void {
  orm
    .update(stockItems)
    .set({ isPendingCut })
    .where(eq(stockItems.sourceProjectId, projectId))
    .run();
}
