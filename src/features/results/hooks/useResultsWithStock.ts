import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { findResultsWithStock } from "@/db/repositories/projectResults";
import { useDatabase } from "@/lib/databaseHooks";

/** Reads the option at `previewIndex`, or the selected one when that is null. */
export function useResultsWithStock(
  projectId: string,
  previewIndex: number | null,
) {
  const database = useDatabase();
  return useQuery({
    queryKey: ["resultsWithStock", projectId, previewIndex],
    queryFn: () => findResultsWithStock(database, projectId, previewIndex),
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
  });
}
