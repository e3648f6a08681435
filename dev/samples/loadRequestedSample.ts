import { type Database, openDatabase } from "@/db/database";
import { writeDatabaseBytes } from "../browserDatabaseFile";
import { openSqlJsConnection } from "../sqlJsConnection";

const sampleModules = require.context("./data", false, /\.ts$/);

interface SampleModule {
  insertSample(database: Database): unknown;
}

/**
 * With `?sample=NAME` in the address, replaces the preview's database with the
 * one that data/NAME.ts builds. The parameter is removed, so that a reload
 * keeps later changes.
 */
export async function loadRequestedSample(): Promise<void> {
  const url = new URL(window.location.href);
  const sampleName = url.searchParams.get("sample");
  if (sampleName === null) return;
  url.searchParams.delete("sample");
  window.history.replaceState(null, "", url);

  const { insertSample } = sampleModules<SampleModule>(
    `./${sampleName || "kitchen"}.ts`,
  );
  const connection = await openSqlJsConnection();
  await insertSample(await openDatabase(connection, () => crypto.randomUUID()));
  await writeDatabaseBytes(connection.exportBytes());
}
