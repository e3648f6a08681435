import type { Database } from "@/db/database";
import { insertSampleProject } from "../insertSampleProject";
import { saveSampleLayout } from "../saveSampleLayout";

const SHEET_COUNT = 520;

/** Inserts a layout with more sheets than one PDF holds, and returns its project id. */
export function insertSample(database: Database): string {
  const projectId = insertSampleProject(database, {
    settings: { name: "Hotel partitions" },
    partDefaults: { materialId: "mdf" },
    parts: [["Partition", 2000, 2700, SHEET_COUNT]],
  });
  saveSampleLayout(
    database,
    projectId,
    Array.from({ length: SHEET_COUNT }, () => [["Partition", 0, 0]]),
  );
  return projectId;
}
