import { format } from "date-fns/format";
import type { Settings } from "@/core/model/settings";
import type { ProgressHandler } from "@/core/progress";
import { BackupError } from "./BackupError";
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  type Backup,
  type BackupData,
  MAX_BACKUP_BYTES,
} from "./backupSchema";
import { validateBackup } from "./validateBackup";

/** How every backup starts, whitespace aside. */
const SIGNATURE = `{"format":"${BACKUP_FORMAT}"`;
const SIGNATURE_SEARCH_LENGTH = 200;

/** Also true for `text` that ends inside the signature. */
function startsLikeBackup(text: string): boolean {
  const start = text.slice(0, SIGNATURE_SEARCH_LENGTH).replace(/\s/g, "");
  return SIGNATURE.startsWith(start.slice(0, SIGNATURE.length));
}

function parseJson(text: string): unknown {
  try {
    // `trimStart` removes a byte order mark.
    return JSON.parse(text.trimStart());
  } catch {
    throw new BackupError(startsLikeBackup(text) ? "truncated" : "foreign");
  }
}

/** Rejects with a `BackupError` unless the whole of `file` can be restored. */
export async function readBackupFile(
  file: Pick<Blob, "size" | "text">,
  onProgress?: ProgressHandler,
): Promise<Backup> {
  if (file.size > MAX_BACKUP_BYTES) throw new BackupError("oversized");
  return validateBackup(parseJson(await file.text()), onProgress);
}

/** Rejects with a `BackupError` instead of creating a file that `readBackupFile` refuses. */
export async function createBackupFile(
  data: BackupData,
  settings: Settings,
  onProgress?: ProgressHandler,
) {
  const createdAt = Date.now();
  const backup = await validateBackup(
    {
      format: BACKUP_FORMAT,
      version: BACKUP_VERSION,
      createdAt,
      settings,
      ...data,
    },
    onProgress,
  );
  const content = new TextEncoder().encode(JSON.stringify(backup));
  if (content.length > MAX_BACKUP_BYTES) throw new BackupError("oversized");
  return {
    fileName: `sawmap-backup-${format(createdAt, "yyyy-MM-dd-HHmm")}.json`,
    mimeType: "application/json",
    content,
  };
}
