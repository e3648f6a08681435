import type { Database } from "@/db/database";

/** Returns `database` with `id` as the next id, so that a route can name the record. */
export function presetNextId(database: Database, id: string): Database {
  const presetIds = [id];
  return {
    ...database,
    createId: () => presetIds.pop() ?? database.createId(),
  };
}
