import initSqlJs from "sql.js/dist/sql-wasm-inline.js";
import type { SqliteConnection } from "@/db/database";

export interface SqlJsConnection extends SqliteConnection {
  exportBytes(): Uint8Array;
}

/** sql.js emulates a file system, where locks and a journal file only cost time. */
const MEMORY_PRAGMAS =
  "PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = MEMORY; PRAGMA temp_store = MEMORY";

/** Opens an in-memory SQLite database, empty or from the file `bytes`. */
export async function openSqlJsConnection(
  bytes?: Uint8Array,
): Promise<SqlJsConnection> {
  const { Database } = await initSqlJs();
  const sqlite = new Database(bytes);
  sqlite.run(MEMORY_PRAGMAS);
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
      sqlite.run(`${MEMORY_PRAGMAS}; PRAGMA foreign_keys = ON`);
      return exportedBytes;
    },
  };
}
