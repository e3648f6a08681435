import fc from "fast-check";
import { BackupError } from "@/core/backup/BackupError";
import { readBackupFile } from "@/core/backup/backupFile";
import { replaceAllData } from "@/db/repositories/backupData";
import { openTestDatabase } from "../database";
import { buildPickedFile, parseFixtureBackup } from "./fixtures";
import { openAllRecords } from "./openAllRecords";

const REPLACEMENTS = [
  undefined,
  null,
  true,
  false,
  "",
  "mdf",
  -1,
  0,
  1,
  2,
  1e-9,
  9e15,
  [],
];

/** Serializes the fixture with `replacement` for its value at the depth-first `valueIndex`. */
function replaceValue(valueIndex: number, replacement?: unknown) {
  let valueCount = 0;
  const text = JSON.stringify(parseFixtureBackup(), (_key, value) =>
    valueCount++ === valueIndex ? replacement : value,
  );
  return { text, valueCount };
}

describe("A backup with any one value changed", () => {
  it("is refused, or restores to records that the app can show", async () => {
    const database = await openTestDatabase();
    const { valueCount } = replaceValue(-1);

    await fc.assert(
      fc.asyncProperty(
        fc.noBias(fc.integer({ min: 1, max: valueCount - 1 })),
        fc.constantFrom(...REPLACEMENTS),
        async (valueIndex, replacement) => {
          const { text } = replaceValue(valueIndex, replacement);
          try {
            const backup = await readBackupFile(buildPickedFile(text));
            await replaceAllData(database, backup);
            await openAllRecords(database, backup.settings);
          } catch (error) {
            expect(error).toBeInstanceOf(BackupError);
          }
        },
      ),
      { numRuns: 150 },
    );
  });
});
