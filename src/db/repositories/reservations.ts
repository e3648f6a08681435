import {
  canReserve,
  type StockRequirement,
} from "@/core/inventory/stockRequirements";
import type { Reservation } from "@/core/model/stock";
import { UserError } from "@/core/model/UserError";
import type { Database } from "@/db/database";
import { insertRows } from "@/db/insertRows";
import { reservations } from "@/db/schema";
import { getEditableProject } from "./projectDetails";
import { getProjectStock, matchReservations } from "./projectStock";

export const STOCK_CONFLICT_MESSAGE =
  "The inventory no longer matches this layout. Nothing was changed.";

export function releaseStock({ orm }: Database, projectId: string): void {
  orm
    .delete(reservations)
    .where(matchReservations(projectId, "reserved"))
    .run();
}

/** Replaces what the project has reserved with `requirements` in `status`. */
export function allocateStock(
  database: Database,
  projectId: string,
  requirements: StockRequirement[],
  status: Reservation["status"],
): void {
  const rows = requirements.map(({ stockItemId, quantity }) => ({
    id: database.createId(),
    stockItemId,
    projectId,
    quantity,
    status,
  }));
  database.runTransaction(() => {
    releaseStock(database, projectId);
    insertRows(database, reservations, rows);
  });
}

/** Reserves all that the selected option uses, or throws and reserves nothing. */
export function reserveStock(database: Database, projectId: string): void {
  database.runTransaction(() => {
    getEditableProject(database, projectId);
    const { requirements } = getProjectStock(database, projectId);
    if (!requirements.every(canReserve)) {
      throw new UserError(STOCK_CONFLICT_MESSAGE);
    }
    allocateStock(database, projectId, requirements, "reserved");
  });
}

/** Reserves what the selected option uses, except for the items in conflict. */
export function reserveAvailableStock(
  database: Database,
  projectId: string,
): void {
  const { requirements } = getProjectStock(database, projectId);
  allocateStock(
    database,
    projectId,
    requirements.filter(canReserve),
    "reserved",
  );
}
