import { findProjectDetails } from "@/db/repositories/projectDetails";
import { listProjectSummaries } from "@/db/repositories/projectSummaries";
import { useDatabaseQuery } from "@/lib/databaseHooks";

export function useProjectSummaries() {
  return useDatabaseQuery(["projectSummaries"], listProjectSummaries);
}

export function useProjectDetails(projectId: string) {
  return useDatabaseQuery(["projectDetails", projectId], (database) =>
    findProjectDetails(database, projectId),
  );
}
