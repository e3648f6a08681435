import { useMutation } from "@tanstack/react-query";
import type { LayoutOption } from "@/core/model/layoutOption";
import type { ProjectDetails } from "@/core/model/projectDetails";
import { getDocumentSource } from "@/db/repositories/documentSource";
import { useDatabase } from "@/lib/databaseHooks";
import { useSettingsStore } from "@/lib/settingsStore";
import { showExportError } from "../showExportError";

/** Reads the inventory when an export starts, rather than whenever Results opens. */
export function useDocumentSource(
  details: ProjectDetails,
  option: LayoutOption,
) {
  const database = useDatabase();
  const settings = useSettingsStore();
  return useMutation({
    mutationFn: async () =>
      getDocumentSource(database, { details, option, settings }),
    onError: showExportError,
  });
}
