import { sql } from "drizzle-orm";
import type { Database } from "@/db/database";

/** Returns or throws what `write` would, and leaves the database unchanged. */
export function runAndRollBack<Result>(
  database: Database,
  write: () => Result,
): Result {
  return database.runTransaction(() => {
    database.orm.run(sql`SAVEPOINT dry_run`);
    const result = write();
    database.orm.run(sql`ROLLBACK TO dry_run`);
    return result;
  });
}
