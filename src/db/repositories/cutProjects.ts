import { and, eq, gt, sql } from "drizzle-orm";
import {
  createCatalogSnapshot,
  isSnapshotGeometryStale,
} from "@/core/inventory/catalogSnapshot";
import { canCut } from "@/core/inventory/stockRequirements";
import { MAX_QUANTITY } from "@/core/model/limits";
import type { InventoryItem } from "@/core/model/stock";
import { UserError } from "@/core/model/UserError";
import type { Database } from "@/db/database";
import { reservations, stockItems } from "@/db/schema";
import { getCatalog } from "./catalog";
import { discardLayouts, updateProjectRow } from "./invalidation";
import { assertPartsValid } from "./parts";
import { getProject, getProjectDetails } from "./projectDetails";
import { getProjectStock, matchReservations } from "./projectStock";
import { allocateStock, STOCK_CONFLICT_MESSAGE } from "./reservations";
import { listSavedRemnants, setRemnantsPendingCut } from "./savedRemnants";

/** Adds the quantities that the project used, times `sign`, to the counts on hand. */
function applyUsage({ orm }: Database, projectId: string, sign: 1 | -1): void {
  orm
    .update(stockItems)
    .set({
      count: sql`${stockItems.count} + ${sign} * ${reservations.quantity}`,
    })
    .from(reservations)
    .where(
      and(
        eq(reservations.stockItemId, stockItems.id),
        matchReservations(projectId, "used"),
      ),
    )
    .run();
}

function assertCountsWithinLimit({ orm }: Database): void {
  const isOverLimit = gt(stockItems.count, MAX_QUANTITY);
  if (orm.select().from(stockItems).where(isOverLimit).get()) {
    throw new UserError(
      `An inventory item can hold up to ${MAX_QUANTITY} sheets. Lower its count first.`,
    );
  }
}

/** Uses the stock of the selected option and makes the project read-only. */
export function markAsCut(
  database: Database,
  projectId: string,
  bandAllowancePct: number,
): void {
  database.runTransaction(() => {
    const details = getProjectDetails(database, projectId);
    if (details.project.cutAt !== null) return;
    const { requirements } = getProjectStock(database, projectId);
    if (!requirements.every(canCut))
      throw new UserError(STOCK_CONFLICT_MESSAGE);

    allocateStock(database, projectId, requirements, "used");
    applyUsage(database, projectId, -1);
    setRemnantsPendingCut(database, projectId, false);
    updateProjectRow(database, projectId, {
      cutAt: Date.now(),
      catalogSnapshot: createCatalogSnapshot(details, bandAllowancePct),
    });
  });
}

/** Finds a saved remnant that another project has reserved or used. */
export function findAllocatedRemnant(
  database: Database,
  projectId: string,
): InventoryItem | undefined {
  return listSavedRemnants(database, projectId).find(
    (item) => item.reservations.length > 0 || item.usages.length > 0,
  );
}

/** True if the catalog's geometry has changed while the project was frozen. */
export function willUndoDiscardLayouts(
  database: Database,
  projectId: string,
): boolean {
  return isSnapshotGeometryStale(
    getProject(database, projectId),
    getCatalog(database),
  );
}

export function undoMarkAsCut(database: Database, projectId: string): void {
  database.runTransaction(() => {
    if (getProject(database, projectId).cutAt === null) return;
    if (findAllocatedRemnant(database, projectId)) {
      throw new UserError(
        "Another project has reserved or used one of this project’s remnants.",
      );
    }
    const areLayoutsStale = willUndoDiscardLayouts(database, projectId);

    applyUsage(database, projectId, 1);
    assertCountsWithinLimit(database);
    database.orm
      .delete(reservations)
      .where(matchReservations(projectId, "used"))
      .run();
    setRemnantsPendingCut(database, projectId, true);
    updateProjectRow(database, projectId, {
      cutAt: null,
      catalogSnapshot: null,
    });
    assertPartsValid(database, projectId);
    if (areLayoutsStale) discardLayouts(database, projectId);
  });
}
