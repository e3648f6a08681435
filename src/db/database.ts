import { sql } from "drizzle-orm";
import {
  drizzle,
  type ExpoSQLiteDatabase,
} from "drizzle-orm/expo-sqlite/driver";
import { migrate } from "drizzle-orm/expo-sqlite/migrator";
import type { SQLiteDatabase } from "expo-sqlite";
import migrations from "./migrations/migrations";

type SqlValue = string | number | null;

/** Each call prepares, executes and finalizes one statement. */
export interface SqliteConnection {
  executeStatement(source: string, parameters: SqlValue[]): unknown[][];
}

/** The first argument of every repository function. */
export interface Database {
  orm: ExpoSQLiteDatabase;
  createId(): string;
  /**
   * Runs `write` in a transaction, or joins the one that is open. `write` must
   * be synchronous: the driver does not roll back an asynchronous callback.
   */
  runTransaction<Result>(write: () => Result): Result;
  /**
   * Keeps a transaction open until `write` settles. Every statement on the
   * connection joins it meanwhile, so the caller must block other input.
   */
  runAsyncTransaction(write: () => Promise<void>): Promise<void>;
}

/** The database has a migration that this release does not know. */
export class NewerDatabaseError extends Error {}

/**
 * drizzle's driver never finalizes the statements that it prepares, so this
 * client defers preparation to `connection`. It serves query builders and
 * `orm.run` and `orm.values`; use `returning()` to learn what a write changed.
 */
function createDriverClient(connection: SqliteConnection): SQLiteDatabase {
  const prepareSync = (source: string) => ({
    executeSync: (parameters: SqlValue[]) =>
      connection.executeStatement(source, parameters),
    executeForRawResultSync: (parameters: SqlValue[]) => ({
      getAllSync: () => connection.executeStatement(source, parameters),
    }),
  });
  return { prepareSync } as unknown as SQLiteDatabase;
}

function assertSchemaKnown(orm: ExpoSQLiteDatabase): void {
  const [[appliedTimestamp]] = orm.values<[number]>(
    sql`SELECT max(created_at) FROM __drizzle_migrations`,
  );
  const knownTimestamp = Math.max(
    ...migrations.journal.entries.map((entry) => entry.when),
  );
  if (appliedTimestamp > knownTimestamp) {
    throw new NewerDatabaseError(
      `Applied migration ${appliedTimestamp} is newer than ${knownTimestamp}`,
    );
  }
}

export async function openDatabase(
  connection: SqliteConnection,
  createId: () => string,
): Promise<Database> {
  const orm = drizzle(createDriverClient(connection), { casing: "snake_case" });

  // With foreign keys on, a migration that rebuilds a table deletes child rows.
  orm.run(sql`PRAGMA foreign_keys = OFF`);
  await migrate(orm, migrations);
  assertSchemaKnown(orm);
  orm.run(sql`PRAGMA foreign_keys = ON`);

  let isInTransaction = false;
  function runTransaction<Result>(write: () => Result): Result {
    if (isInTransaction) return write();
    isInTransaction = true;
    try {
      return orm.transaction(write);
    } finally {
      isInTransaction = false;
    }
  }

  async function runAsyncTransaction(write: () => Promise<void>) {
    orm.run(sql`begin`);
    isInTransaction = true;
    try {
      await write();
      orm.run(sql`commit`);
    } catch (error) {
      orm.run(sql`rollback`);
      throw error;
    } finally {
      isInTransaction = false;
    }
  }

  return { orm, createId, runTransaction, runAsyncTransaction };
}
