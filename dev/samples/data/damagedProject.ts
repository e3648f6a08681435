import type { Database } from "@/db/database";
import { unplacedParts } from "@/db/schema";
import { insertSampleProject } from "../insertSampleProject";
import { saveSampleLayout } from "../saveSampleLayout";

/** Inserts a project whose Results screen throws, and returns its id. */
export function insertSample(database: Database): string {
  const projectId = insertSampleProject(database, {
    settings: { name: "Damaged project" },
    partDefaults: { materialId: "mdf" },
    parts: [["Shelf", 600, 400, 2]],
  });
  saveSampleLayout(database, projectId, [[["Shelf", 0, 0]]]);
  database.orm.update(unplacedParts).set({ partId: "missing" }).run();
  return projectId;
}
