import { listLayoutOptionSummaries } from "@/db/repositories/layoutReads";
import { findResultsWithStock } from "@/db/repositories/projectResults";
import { useDatabaseQuery } from "@/lib/databaseHooks";

/** A larger layout shows the loading state while it is read. */
export const MAX_IMMEDIATE_PIECE_COUNT = 3000;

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
    {
      isSlow: (database) =>
        previewIndex === null &&
        listLayoutOptionSummaries(database, projectId).some(
          ({ pieceCount }) => pieceCount > MAX_IMMEDIATE_PIECE_COUNT,
        ),
    },
  );
}
