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
  const columns = getTableColumns(table);
  const keys = Object.keys(columns);
  const tuples = rows.map((row: Record<string, unknown>) =>
    keys.map((key) => {
      const value = row[key] ?? null;
      return value === null ? null : columns[key].mapToDriverValue(value);
    }),
  );
  const selectList = keys.map((_, index) => `value ->> ${index}`).join(", ");
  database.orm
    .insert(table)
    .select(
      sql`select ${sql.raw(selectList)} from json_each(${JSON.stringify(tuples)})`,
    )
    .run();
}
