import { readBackupFile } from "@/core/backup/backupFile";
import { getBackupData, replaceAllData } from "@/db/repositories/backupData";
import { openTestDatabase } from "../database";
import { dumpTables } from "../dumpTables";
import {
  buildPickedFile,
  FIXTURE_BACKUP_TEXT,
  openFixtureDatabase,
  parseFixtureBackup,
} from "./fixtures";

const readFixtureBackup = () =>
  readBackupFile(buildPickedFile(FIXTURE_BACKUP_TEXT));

describe("The database of format version 1", () => {
  it("has rows in every table", async () => {
    const tables = dumpTables(await openFixtureDatabase());

    expect(Object.values(tables)).not.toContainEqual([]);
  });

  it("opens with every record", async () => {
    const {
      materials,
      edgeBandTypes,
      locations,
      stockItems,
      reservations,
      projects,
    } = parseFixtureBackup();

    const data = await getBackupData(await openFixtureDatabase());

    expect(data).toMatchObject({
      materials,
      edgeBandTypes,
      locations,
      stockItems,
      reservations,
      projects,
    });
  });
});

describe("The backup of format version 1", () => {
  it("is read with every record and setting", async () => {
    const { version: _version, ...expected } = parseFixtureBackup();

    expect(await readFixtureBackup()).toMatchObject(expected);
  });

  it("restores to the rows of the database of version 1", async () => {
    const database = await openTestDatabase();

    await replaceAllData(database, await readFixtureBackup());

    expect(dumpTables(database)).toEqual(
      dumpTables(await openFixtureDatabase()),
    );
  });
});
