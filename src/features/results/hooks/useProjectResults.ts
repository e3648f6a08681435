import { findProjectResults } from "@/db/repositories/projectResults";
import { useDatabaseQuery } from "@/lib/databaseHooks";

export function useProjectResults(projectId: string) {
  return useDatabaseQuery(["projectResults", projectId], (database) =>
    findProjectResults(database, projectId),
  );
}
