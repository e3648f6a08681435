import { listAvailableStock } from "@/db/repositories/availableStock";
import { useDatabaseQuery } from "@/lib/databaseHooks";

export function useAvailableStock(projectId: string) {
  return useDatabaseQuery(["availableStock", projectId], (database) =>
    listAvailableStock(database, projectId),
  );
}
