import initSqlJs from "sql.js/dist/sql-wasm-inline.js";
import type { SqliteConnection } from "@/db/database";

export interface SqlJsConnection extends SqliteConnection {
  exportBytes(): Uint8Array;
}

/** Opens an in-memory SQLite database, empty or from the file `bytes`. */
export async function openSqlJsConnection(
  bytes?: Uint8Array,
): Promise<SqlJsConnection> {
  const { Database } = await initSqlJs();
  const sqlite = new Database(bytes);
  return {
    executeStatement(source, parameters) {
      const statement = sqlite.prepare(source, parameters);
      try {
        const rows = [];
        while (statement.step()) rows.push(statement.get());
        return rows;
      } finally {
        statement.free();
      }
    },
    exportBytes() {
      const exportedBytes = sqlite.export();
      // export() reopens the database, which resets every pragma.
      sqlite.run("PRAGMA foreign_keys = ON");
      return exportedBytes;
    },
  };
}
