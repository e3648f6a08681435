import type { z } from "zod";
import type { ProgressHandler } from "@/core/progress";
import { mapWithProgress } from "@/core/progress";
import { BackupError } from "./BackupError";
import {
  BACKUP_VERSION,
  type Backup,
  backupHeaderSchema,
  backupProjectSchema,
  backupRootSchema,
} from "./backupSchema";
import { assertIdsValid } from "./idChecks";
import { assertInventoryConsistent } from "./inventoryChecks";
import { assertProjectConsistent } from "./projectChecks";

/** `rootPath` is the position of `value` in the file. */
function parseRecord<Output>(
  schema: z.ZodType<Output>,
  value: unknown,
  rootPath: PropertyKey[] = [],
): Output {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues;
  throw new BackupError(
    "inconsistent",
    `${message} (${[...rootPath, ...path].join(" › ")}).`,
  );
}

/** Checks every value and reference of `document`, and drops unknown keys. */
export async function validateBackup(
  document: unknown,
  onProgress?: ProgressHandler,
): Promise<Backup> {
  const header = backupHeaderSchema.safeParse(document);
  if (!header.success) throw new BackupError("foreign");
  if (header.data.version > BACKUP_VERSION) throw new BackupError("newer");

  const root = parseRecord(backupRootSchema, document);
  const projects = await mapWithProgress(
    root.projects,
    (value, index) => {
      const project = parseRecord(backupProjectSchema, value, [
        "projects",
        index,
      ]);
      assertProjectConsistent(project, root);
      return project;
    },
    onProgress,
  );
  const backup = { ...root, projects };
  assertIdsValid(backup);
  assertInventoryConsistent(backup);
  return backup;
}
