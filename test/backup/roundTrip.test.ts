import fc from "fast-check";
import { createBackupFile, readBackupFile } from "@/core/backup/backupFile";
import { DEFAULT_SETTINGS } from "@/core/model/settings";
import type { Database } from "@/db/database";
import { getBackupData, replaceAllData } from "@/db/repositories/backupData";
import { openTestDatabase } from "../database";
import { dumpTables } from "../dumpTables";
import {
  buildPickedFile,
  openFixtureDatabase,
  parseFixtureBackup,
} from "./fixtures";
import { actionArbitrary, runAction } from "./randomActions";

async function copyThroughFile(source: Database, target: Database) {
  const { content } = await createBackupFile(
    await getBackupData(source),
    DEFAULT_SETTINGS,
  );
  const file = buildPickedFile(Buffer.from(content).toString());
  await replaceAllData(target, await readBackupFile(file));
}

describe("Backup then restore", () => {
  it("returns equal data after any sequence of actions", async () => {
    const actionsArbitrary = fc.array(actionArbitrary, {
      maxLength: 50,
      size: "max",
    });
    await fc.assert(
      fc.asyncProperty(actionsArbitrary, async (actions) => {
        const source = await openFixtureDatabase();
        const target = await openFixtureDatabase();
        for (const action of actions) await runAction(source, action);

        await copyThroughFile(source, target);

        expect(dumpTables(target)).toEqual(dumpTables(source));
        // Unlike the dump, this compares the order of the records too.
        expect(await getBackupData(target)).toEqual(
          await getBackupData(source),
        );
      }),
      { numRuns: 20 },
    );
  });

  it("leaves none of the data that it replaces", async () => {
    const source = await openTestDatabase();
    const target = await openFixtureDatabase();

    await copyThroughFile(source, target);

    expect(dumpTables(target)).toEqual(dumpTables(source));
  });

  it("changes nothing when cancelled halfway", async () => {
    const database = await openTestDatabase();
    const expected = dumpTables(database);

    const restore = replaceAllData(
      database,
      parseFixtureBackup(),
      async (fraction) => {
        if (fraction >= 0.5) throw new Error("Cancelled");
      },
    );

    await expect(restore).rejects.toThrow("Cancelled");
    expect(dumpTables(database)).toEqual(expected);
  });
});
