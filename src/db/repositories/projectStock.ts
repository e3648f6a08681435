import { and, eq, inArray } from "drizzle-orm";
import { indexById } from "@/core/collections";
import {
  listUnsavedRemnants,
  type UnsavedRemnant,
} from "@/core/inventory/layoutRemnants";
import {
  listStockRequirements,
  type StockRequirement,
} from "@/core/inventory/stockRequirements";
import type { LayoutSheet } from "@/core/model/layout";
import type { Project } from "@/core/model/project";
import {
  type InventoryItem,
  type Reservation,
  sumQuantities,
} from "@/core/model/stock";
import { UserError } from "@/core/model/UserError";
import type { Database } from "@/db/database";
import { reservations, stockItems } from "@/db/schema";
import { getCatalog } from "./catalog";
import { listInventoryItems } from "./inventory";
import { findLayoutOption } from "./layoutReads";
import { getProject } from "./projectDetails";
import { listSavedRemnants } from "./savedRemnants";

/** What a layout takes from the inventory and returns to it. */
export interface ProjectStock {
  requirements: StockRequirement[];
  reservedCount: number;
  savedRemnants: InventoryItem[];
  unsavedRemnants: UnsavedRemnant[];
}

/** Throws for a draft. */
export function getSelectedIndex(project: Project): number {
  if (project.selectedOptionIndex === null) {
    throw new UserError("This layout has been discarded. Calculate again.");
  }
  return project.selectedOptionIndex;
}

export function matchReservations(
  projectId: string,
  status: Reservation["status"],
) {
  return and(
    eq(reservations.projectId, projectId),
    eq(reservations.status, status),
  );
}

export function countReservedStock(
  { orm }: Database,
  projectId: string,
): number {
  const rows = orm
    .select({ quantity: reservations.quantity })
    .from(reservations)
    .where(matchReservations(projectId, "reserved"))
    .all();
  return sumQuantities(rows);
}

/** Compares the inventory with `sheets`, which the caller has already read. */
export function getLayoutStock(
  database: Database,
  project: Project,
  sheets: LayoutSheet[],
): ProjectStock {
  const materialsById = indexById(getCatalog(database).materials);
  const itemIds = new Set(sheets.flatMap((sheet) => sheet.stockItemId ?? []));
  const items = listInventoryItems(
    database,
    inArray(stockItems.id, [...itemIds]),
  );
  const savedRemnants = listSavedRemnants(database, project.id);
  return {
    requirements: listStockRequirements(project, sheets, items, materialsById),
    reservedCount: countReservedStock(database, project.id),
    savedRemnants,
    unsavedRemnants: listUnsavedRemnants(sheets, savedRemnants, materialsById),
  };
}

/** Compares the inventory with the selected option. Throws for a draft. */
export function getProjectStock(
  database: Database,
  projectId: string,
): ProjectStock {
  const project = getProject(database, projectId);
  const option = findLayoutOption(
    database,
    projectId,
    getSelectedIndex(project),
  );
  return getLayoutStock(database, project, option?.sheets ?? []);
}
