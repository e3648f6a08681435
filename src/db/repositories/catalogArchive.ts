import { eq } from "drizzle-orm";
import { UserError } from "@/core/model/UserError";
import type { Database } from "@/db/database";
import { edgeBandTypes, materials } from "@/db/schema";
import { type CatalogKind, isCatalogEntryInUse } from "./catalogUsage";
import { getRecordCounts } from "./recordCounts";

const TABLES = { materials, edgeBandTypes };

/** Deletes the entry, or archives it if it is in use. */
export function removeCatalogEntry(
  database: Database,
  kind: CatalogKind,
  entryId: string,
): void {
  const table = TABLES[kind];
  const hasId = eq(table.id, entryId);
  database.runTransaction(() => {
    if (isCatalogEntryInUse(database, kind, entryId)) {
      database.orm.update(table).set({ isArchived: true }).where(hasId).run();
    } else {
      database.orm.delete(table).where(hasId).run();
    }
    if (kind === "materials" && getRecordCounts(database).materialCount === 0) {
      throw new UserError("This is your only material. Add another one first.");
    }
  });
}

export function restoreCatalogEntry(
  { orm }: Database,
  kind: CatalogKind,
  entryId: string,
): void {
  const table = TABLES[kind];
  orm
    .update(table)
    .set({ isArchived: false })
    .where(eq(table.id, entryId))
    .run();
}
