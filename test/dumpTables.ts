import type { SqliteConnection } from "@/db/database";

/** These tables' ids only order their rows, and a backup omits them. */
const TABLES_WITH_GENERATED_IDS = ["placements", "offcuts", "unplaced_parts"];

/** Parses a JSON object, so that the order of its keys is not compared. */
function parseCell(cell: unknown): unknown {
  const isJsonObject = typeof cell === "string" && /^\{"\w+":/.test(cell);
  return isJsonObject ? JSON.parse(cell) : cell;
}

function dumpTable(connection: SqliteConnection, tableName: string) {
  const firstIndex = TABLES_WITH_GENERATED_IDS.includes(tableName) ? 1 : 0;
  return connection
    .executeStatement(`SELECT * FROM "${tableName}"`, [])
    .map((row) => row.slice(firstIndex).map(parseCell))
    .sort();
}

/** Reads every table with plain SQL, independently of the repositories. */
export function dumpTables({ connection }: { connection: SqliteConnection }) {
  const tableNames = connection
    .executeStatement("SELECT name FROM sqlite_master WHERE type = 'table'", [])
    .map(([name]) => String(name));
  return Object.fromEntries(
    tableNames.map((name) => [name, dumpTable(connection, name)]),
  );
}
