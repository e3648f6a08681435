import { readFileSync } from "node:fs";
import type { Backup } from "@/core/backup/backupSchema";
import type { PickedFile } from "@/platform/services";
import { openTestDatabase } from "../database";

// Both fixtures hold the records of dev/samples/data/everyState.ts.
const FIXTURE_DIRECTORY = "test/fixtures/v1";

export const FIXTURE_BACKUP_TEXT = readFileSync(
  `${FIXTURE_DIRECTORY}/backup.json`,
  "utf8",
);

/** Returns a new, unvalidated copy on each call. */
export function parseFixtureBackup(): Backup {
  return JSON.parse(FIXTURE_BACKUP_TEXT);
}

export function openFixtureDatabase() {
  return openTestDatabase(readFileSync(`${FIXTURE_DIRECTORY}/sawmap.db`));
}

export function getByName<Item extends { name: string }>(
  items: Item[],
  name: string,
): Item {
  const item = items.find((candidate) => candidate.name === name);
  if (!item) throw new Error(`No item has the name "${name}"`);
  return item;
}

export function buildPickedFile(text: string): PickedFile {
  return { size: Buffer.byteLength(text), text: async () => text };
}
