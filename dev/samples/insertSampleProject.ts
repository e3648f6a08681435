import { PART_DEFAULTS, type PartInput } from "@/core/model/part";
import type { Database } from "@/db/database";
import { addParts } from "@/db/repositories/parts";
import { createProject } from "@/db/repositories/projects";

export interface SampleProject {
  settings: Parameters<typeof createProject>[1];
  /** Applies to every part. */
  partDefaults: Partial<PartInput> & Pick<PartInput, "materialId">;
  parts: [
    name: string,
    widthMm: number,
    heightMm: number,
    quantity: number,
    shape?: PartInput["shape"],
  ][];
}

/** Inserts a draft and returns its project id. */
export function insertSampleProject(
  database: Database,
  { settings, partDefaults, parts }: SampleProject,
): string {
  const projectId = createProject(database, settings);
  addParts(
    database,
    projectId,
    parts.map(([name, widthMm, heightMm, quantity, shape = "rect"]) => ({
      ...PART_DEFAULTS,
      ...partDefaults,
      name,
      shape,
      widthMm,
      heightMm,
      quantity,
      diameterMm: shape === "circle" ? widthMm : null,
    })),
  );
  return projectId;
}
