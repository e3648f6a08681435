import { getTableColumns, sql } from "drizzle-orm";
import type { SQLiteTable } from "drizzle-orm/sqlite-core";
import type { Database } from "./database";

/**
 * Inserts any number of `rows` in order, as one statement with one JSON
 * parameter. This avoids the limit of 32,766 bound variables, and a native call
 * for each value.
 */
export function insertRows<Table extends SQLiteTable>(
  database: Database,
  table: Table,
  rows: Table["$inferInsert"][],
): void {
  if (rows.length === 0) return;
  const columns = Object.entries(getTableColumns(table));
  const tuples = rows.map((row: Record<string, unknown>) =>
    columns.map(([key, column]) => {
      const value = row[key] ?? null;
      return value === null ? null : column.mapToDriverValue(value);
    }),
  );
  const selectList = columns.map((_, index) => `value ->> ${index}`).join(", ");
  database.orm
    .insert(table)
    .select(
      sql`select ${sql.raw(selectList)} from json_each(${JSON.stringify(tuples)})`,
    )
    .run();
}
