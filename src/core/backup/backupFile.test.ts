import {
  buildPickedFile,
  FIXTURE_BACKUP_TEXT,
  parseFixtureBackup,
} from "@test/backup/fixtures";
import fc from "fast-check";
import { DEFAULT_SETTINGS } from "@/core/model/settings";
import { createBackupFile, readBackupFile } from "./backupFile";
import { BACKUP_VERSION, MAX_BACKUP_BYTES } from "./backupSchema";

const readText = (text: string) => readBackupFile(buildPickedFile(text));

const INDENTED_TEXT = JSON.stringify(parseFixtureBackup(), null, "\t");

describe("readBackupFile", () => {
  it.each([
    ["a byte order mark", `\uFEFF${FIXTURE_BACKUP_TEXT}`],
    ["indentation", INDENTED_TEXT],
    ["CRLF line ends", `${INDENTED_TEXT}\n`.replaceAll("\n", "\r\n")],
    [
      "reordered keys",
      JSON.stringify(
        Object.fromEntries(Object.entries(parseFixtureBackup()).reverse()),
      ),
    ],
  ])("reads a file that an editor saved with %s", async (_change, text) => {
    expect(await readText(text)).toEqual(await readText(FIXTURE_BACKUP_TEXT));
  });

  it("refuses a backup that is cut off at any length as truncated", async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(FIXTURE_BACKUP_TEXT, `\uFEFF${INDENTED_TEXT}`),
        fc.nat(FIXTURE_BACKUP_TEXT.length - 1),
        (text, length) =>
          expect(readText(text.slice(0, length))).rejects.toMatchObject({
            reason: "truncated",
          }),
      ),
    );
  });

  it.each([
    ["CSV", "Name;Width;Height\nShelf;600;400"],
    ["a database file", "SQLite format 3\u0000\u0010"],
    ["another app's JSON", '{"format":"other","version":1}'],
    ["another app's truncated JSON", '{"panels":[{"width":6'],
    ["a JSON array", "[]"],
    ["JSON null", "null"],
  ])("refuses %s as foreign", async (_kind, text) => {
    await expect(readText(text)).rejects.toMatchObject({ reason: "foreign" });
  });

  it("refuses a later version as newer, whatever its structure", async () => {
    const text = `{"format":"sawmap-backup","version":${BACKUP_VERSION + 1}}`;

    await expect(readText(text)).rejects.toMatchObject({ reason: "newer" });
  });

  it("refuses a file over the size limit without reading it", async () => {
    const file = { size: MAX_BACKUP_BYTES + 1, text: jest.fn() };

    await expect(readBackupFile(file)).rejects.toMatchObject({
      reason: "oversized",
    });
    expect(file.text).not.toHaveBeenCalled();
  });

  it("reads a file at the size limit", async () => {
    const file = {
      ...buildPickedFile(FIXTURE_BACKUP_TEXT),
      size: MAX_BACKUP_BYTES,
    };

    expect(await readBackupFile(file)).toHaveProperty("projects");
  });
});

describe("createBackupFile", () => {
  it("names the file by its date and time", async () => {
    const file = await createBackupFile(parseFixtureBackup(), DEFAULT_SETTINGS);

    expect(file.fileName).toMatch(
      /^sawmap-backup-\d{4}-\d\d-\d\d-\d{4}\.json$/,
    );
  });

  it("refuses inconsistent data", async () => {
    const data = { ...parseFixtureBackup(), locations: [] };

    await expect(
      createBackupFile(data, DEFAULT_SETTINGS),
    ).rejects.toMatchObject({ reason: "inconsistent" });
  });

  it("refuses data whose UTF-8 encoding is over the size limit", async () => {
    const data = parseFixtureBackup();
    data.stockItems[0].code = "€".repeat(MAX_BACKUP_BYTES / 3);

    await expect(
      createBackupFile(data, DEFAULT_SETTINGS),
    ).rejects.toMatchObject({ reason: "oversized" });
  });
});
