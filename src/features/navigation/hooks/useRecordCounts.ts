import { getRecordCounts } from "@/db/repositories/recordCounts";
import { useDatabaseQuery } from "@/lib/databaseHooks";

export function useRecordCounts() {
  return useDatabaseQuery(["recordCounts"], getRecordCounts);
}
