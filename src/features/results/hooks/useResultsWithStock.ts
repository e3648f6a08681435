import { findResultsWithStock } from "@/db/repositories/projectResults";
import { useDatabaseQuery } from "@/lib/databaseHooks";

/**
 * Reads the option at `previewIndex`, or the selected one when that is null.
 * Results, the editor and the guide share the query, so they read a layout once.
 */
export function useResultsWithStock(
  projectId: string,
  previewIndex: number | null = null,
) {
  return useDatabaseQuery(
    ["resultsWithStock", projectId, previewIndex],
    (database) => findResultsWithStock(database, projectId, previewIndex),
  );
}
