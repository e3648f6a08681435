import type { ProjectSheetInput } from "@/core/model/project";
import {
  addProjectSheet,
  deleteProjectSheet,
  pickStockItems,
  updateProjectSheet,
} from "@/db/repositories/projectSheets";
import { useGeometryMutation } from "@/features/projects/hooks/useGeometryMutation";

/** Updates the sheet `sheetId`, or adds a sheet when it is undefined. */
export function useSaveSheet(projectId: string, sheetId: string | undefined) {
  return useGeometryMutation(projectId, (database, input: ProjectSheetInput) =>
    sheetId === undefined
      ? addProjectSheet(database, projectId, input)
      : updateProjectSheet(database, projectId, sheetId, input),
  );
}

export function usePickStockItems(projectId: string) {
  return useGeometryMutation(
    projectId,
    (database, itemIds: ReadonlySet<string>) =>
      pickStockItems(database, projectId, itemIds),
  );
}

export function useDeleteSheet(projectId: string) {
  return useGeometryMutation(projectId, (database, sheetId: string) =>
    deleteProjectSheet(database, projectId, sheetId),
  );
}
