import { eq } from "drizzle-orm";
import {
  type EdgeBandTypeInput,
  edgeBandTypeInputSchema,
  type MaterialInput,
  materialInputSchema,
} from "@/core/model/catalog";
import type { Project } from "@/core/model/project";
import { UserError } from "@/core/model/UserError";
import type { Database } from "@/db/database";
import { edgeBandTypes, materials } from "@/db/schema";
import { listUncutProjectsUsing } from "./catalogUsage";
import { discardLayouts } from "./invalidation";
import { assertPartsValid } from "./parts";

/** Returns the new material's id. */
export function createMaterial(
  database: Database,
  input: MaterialInput,
): string {
  const id = database.createId();
  database.orm
    .insert(materials)
    .values({ ...materialInputSchema.parse(input), id, isArchived: false })
    .run();
  return id;
}

/** Returns the new edge band type's id. */
export function createEdgeBandType(
  database: Database,
  input: EdgeBandTypeInput,
): string {
  const id = database.createId();
  database.orm
    .insert(edgeBandTypes)
    .values({ ...edgeBandTypeInputSchema.parse(input), id, isArchived: false })
    .run();
  return id;
}

/** Returns those of `projects` that had layouts. */
function discardExistingLayouts(
  database: Database,
  projects: Project[],
): Project[] {
  const affectedProjects = projects.filter(({ status }) => status !== "draft");
  for (const { id } of affectedProjects) discardLayouts(database, id);
  return affectedProjects;
}

/** Returns the projects whose layouts a change of `hasGrain` discarded. */
export function updateMaterial(
  database: Database,
  materialId: string,
  input: MaterialInput,
): Project[] {
  const { orm } = database;
  const values = materialInputSchema.parse(input);
  const hasId = eq(materials.id, materialId);
  return database.runTransaction(() => {
    const previous = orm.select().from(materials).where(hasId).get();
    if (!previous) throw new UserError("This material has been deleted.");
    orm.update(materials).set(values).where(hasId).run();

    const projects = listUncutProjectsUsing(database, "materials", materialId);
    if (values.thicknessMm !== previous.thicknessMm) {
      for (const { id } of projects) assertPartsValid(database, id);
    }
    if (values.hasGrain === previous.hasGrain) return [];
    return discardExistingLayouts(database, projects);
  });
}

/**
 * Returns the projects whose layouts a change of `thicknessMm` discarded. A
 * project that does not deduct band thickness keeps its cut sizes and layouts.
 */
export function updateEdgeBandType(
  database: Database,
  edgeBandTypeId: string,
  input: EdgeBandTypeInput,
): Project[] {
  const { orm } = database;
  const values = edgeBandTypeInputSchema.parse(input);
  const hasId = eq(edgeBandTypes.id, edgeBandTypeId);
  return database.runTransaction(() => {
    const previous = orm.select().from(edgeBandTypes).where(hasId).get();
    if (!previous) throw new UserError("This edge band has been deleted.");
    orm.update(edgeBandTypes).set(values).where(hasId).run();
    if (values.thicknessMm === previous.thicknessMm) return [];

    const projects = listUncutProjectsUsing(
      database,
      "edgeBandTypes",
      edgeBandTypeId,
    ).filter((project) => project.deductBandThickness);
    for (const { id } of projects) assertPartsValid(database, id);
    return discardExistingLayouts(database, projects);
  });
}
