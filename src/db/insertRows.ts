import { getTableColumns, sql } from "drizzle-orm";
import type { SQLiteTable } from "drizzle-orm/sqlite-core";
import type { Database } from "./database";

/**
 * Inserts any number of `rows` in order, as one statement with one JSON
 * parameter. This avoids the limit of 32,766 bound variables, and a native call
 * for each value. `parentIds` are the foreign keys that all rows share.
 */
export function insertRows<
  Table extends SQLiteTable,
  ParentKey extends keyof Table["$inferInsert"] = never,
>(
  database: Database,
  table: Table,
  rows: Omit<Table["$inferInsert"], NoInfer<ParentKey>>[],
  parentIds?: Record<ParentKey, string>,
): void {
  if (rows.length === 0) return;
  const parentIdsByKey = new Map(Object.entries(parentIds ?? {}));
  const keys = Object.keys(getTableColumns(table));
  const tupleKeys = keys.filter((key) => !parentIdsByKey.has(key));
  const tuples = rows.map((row: Record<string, unknown>) =>
    tupleKeys.map((key) => row[key]),
  );
  // `->>` encodes as the columns do: a boolean as 0 or 1, an object as JSON.
  const values = keys.map((key) =>
    parentIdsByKey.has(key)
      ? sql`${parentIdsByKey.get(key)}`
      : sql.raw(`tuple ->> '$[${tupleKeys.indexOf(key)}]'`),
  );
  // Materializing parses each tuple once instead of once for each column.
  database.orm
    .insert(table)
    .select(
      sql`with tuples as materialized (
        select jsonb(value) as tuple from json_each(${JSON.stringify(tuples)})
      ) select ${sql.join(values, sql`, `)} from tuples`,
    )
    .run();
}
