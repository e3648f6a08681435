import { findProjectDetails } from "@/db/repositories/projectDetails";
import { listProjectSummaries } from "@/db/repositories/projectSummaries";
import { findSheetPreview } from "@/db/repositories/sheetPreview";
import { useDatabaseQuery } from "@/lib/databaseHooks";

export function useProjectSummaries() {
  return useDatabaseQuery(["projectSummaries"], listProjectSummaries);
}

export function useProjectDetails(projectId: string) {
  return useDatabaseQuery(["projectDetails", projectId], (database) =>
    findProjectDetails(database, projectId),
  );
}

/** Reads after the row is shown, and keeps the result for when the row returns. */
export function useSheetPreview(projectId: string) {
  return useDatabaseQuery(
    ["sheetPreview", projectId],
    (database) => findSheetPreview(database, projectId),
    { isSecondary: true, gcTime: Number.POSITIVE_INFINITY },
  );
}
