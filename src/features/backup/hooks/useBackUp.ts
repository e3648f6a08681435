import { useMutation } from "@tanstack/react-query";
import { createBackupFile } from "@/core/backup/backupFile";
import { getBackupData } from "@/db/repositories/backupData";
import { useDatabase } from "@/lib/databaseHooks";
import { useSettingsStore } from "@/lib/settingsStore";
import { useServices } from "@/platform/services";
import { runWithProgress } from "../stores/progressStore";

/** The caller shows the mutation's `error`. */
export function useBackUp() {
  const database = useDatabase();
  const { exporter } = useServices();
  return useMutation({
    async mutationFn() {
      const file = await runWithProgress("Backing up", async (onProgress) => {
        const data = await getBackupData(database, (fraction) =>
          onProgress(fraction / 2),
        );
        return createBackupFile(data, useSettingsStore.getState(), (fraction) =>
          onProgress((1 + fraction) / 2),
        );
      });
      await exporter.shareFile(file);
    },
    onError: undefined,
  });
}
