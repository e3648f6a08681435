import type { Column, InferColumnsDataTypes } from "drizzle-orm";

/**
 * Converts the `values()` of a query that selects `columns` to objects. Use it
 * for thousands of rows: `all()` looks up a decoder for every cell, which takes
 * several times longer without a JIT.
 */
export function decodeRows<Columns extends Record<string, Column>>(
  columns: Columns,
  tuples: unknown[][],
): InferColumnsDataTypes<Columns>[] {
  const keys = Object.keys(columns);
  const decoders = Object.values(columns);
  return tuples.map((tuple) => {
    const row: Record<string, unknown> = {};
    for (let index = 0; index < keys.length; index += 1) {
      const value = tuple[index];
      row[keys[index]] =
        value === null ? null : decoders[index].mapFromDriverValue(value);
    }
    return row as InferColumnsDataTypes<Columns>;
  });
}
