import { openSqlJsConnection } from "@dev/sqlJsConnection";
import { openTestDatabase } from "@test/database";
import { dumpTables } from "@test/dumpTables";
import { NewerDatabaseError, openDatabase } from "./database";

const createId = () => "id";

describe("openDatabase", () => {
  it("rejects a file that is not a database", async () => {
    const bytes = new Uint8Array(4096).fill(7);

    await expect(openTestDatabase(bytes)).rejects.toThrow();
  });

  it("rolls back a migration that fails halfway", async () => {
    const connection = await openSqlJsConnection();
    connection.executeStatement(
      "CREATE TABLE projects AS SELECT 'Kitchen'",
      [],
    );

    await expect(openDatabase(connection, createId)).rejects.toThrow();

    expect(dumpTables({ connection })).toEqual({
      projects: [["Kitchen"]],
      __drizzle_migrations: [],
    });
  });

  it("rejects a database that a newer release has migrated", async () => {
    const { connection } = await openTestDatabase();
    connection.executeStatement(
      "UPDATE __drizzle_migrations SET created_at = created_at + 1",
      [],
    );

    await expect(openDatabase(connection, createId)).rejects.toThrow(
      NewerDatabaseError,
    );
  });
});
