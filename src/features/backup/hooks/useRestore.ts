import { useMutation, useQueryClient } from "@tanstack/react-query";
import { readBackupFile } from "@/core/backup/backupFile";
import type { Settings } from "@/core/model/settings";
import { replaceAllData } from "@/db/repositories/backupData";
import { getRecordCounts } from "@/db/repositories/recordCounts";
import { useDatabase } from "@/lib/databaseHooks";
import { updateSettings } from "@/lib/settingsStore";
import { showToast } from "@/lib/toastStore";
import { useServices } from "@/platform/services";
import { confirmRestore } from "../confirmRestore";
import { runWithProgress } from "../stores/progressStore";

/** The data is already committed, so a failure here does not fail the restore. */
async function restoreSettings(settings: Settings): Promise<void> {
  try {
    await updateSettings(settings);
    showToast({ message: "Backup restored" });
  } catch {
    showToast({
      message: "Your data was restored, but the settings couldn’t be saved.",
      isError: true,
    });
  }
}

/** The caller shows the mutation's `error`, after which nothing has changed. */
export function useRestore() {
  const database = useDatabase();
  const queryClient = useQueryClient();
  const { pickFile } = useServices();
  return useMutation({
    async mutationFn() {
      const file = await pickFile();
      if (!file) return;
      const backup = await runWithProgress(
        "Checking the backup",
        (onProgress) => readBackupFile(file, onProgress),
      );
      if (!(await confirmRestore(backup, getRecordCounts(database)))) return;

      await runWithProgress("Restoring", (onProgress) =>
        replaceAllData(database, backup, onProgress),
      );
      await restoreSettings(backup.settings);
    },
    onError: undefined,
    // Also after a rollback: a query may have read inside the open transaction.
    onSettled() {
      queryClient.invalidateQueries();
    },
  });
}
