import { count, eq, gt, type SQL } from "drizzle-orm";
import type { SQLiteTable } from "drizzle-orm/sqlite-core";
import type { Database } from "@/db/database";
import { edgeBandTypes, materials, projects, stockItems } from "@/db/schema";

export function getRecordCounts({ orm }: Database) {
  const countRows = (table: SQLiteTable, condition?: SQL) =>
    orm.select({ rowCount: count() }).from(table).where(condition).all()[0]
      .rowCount;
  return {
    projectCount: countRows(projects),
    stockItemCount: countRows(stockItems, gt(stockItems.count, 0)),
    materialCount: countRows(materials, eq(materials.isArchived, false)),
    edgeBandTypeCount: countRows(
      edgeBandTypes,
      eq(edgeBandTypes.isArchived, false),
    ),
  };
}
