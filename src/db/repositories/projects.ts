import { eq } from "drizzle-orm";
import { nameSchema, priceSchema } from "@/core/model/fields";
import {
  type CutSettings,
  cutSettingsSchema,
  type Project,
  projectSchema,
} from "@/core/model/project";
import { DEFAULT_SETTINGS } from "@/core/model/settings";
import { createUniqueName } from "@/core/model/uniqueName";
import type { Database } from "@/db/database";
import { insertRows } from "@/db/insertRows";
import { parts, projectSheets, projects } from "@/db/schema";
import { discardLayouts, unlinkStock, updateProjectRow } from "./invalidation";
import { assertPartsValid } from "./parts";
import {
  getEditableProject,
  getProject,
  listParts,
  listProjectSheets,
} from "./projectDetails";

type ProjectInput = CutSettings & Pick<Project, "name" | "cutCostPerM">;

const PROJECT_DEFAULTS: ProjectInput = {
  name: "Untitled project",
  cutMode: DEFAULT_SETTINGS.defaultCutMode,
  kerfMm: DEFAULT_SETTINGS.defaultKerfMm,
  trimMm: 0,
  trimRemnants: true,
  deductBandThickness: true,
  useRemnantsFirst: true,
  cutCostPerM: 0,
};

/** Returns the new project's id. A name that is taken gets a number. */
export function createProject(
  database: Database,
  input: Partial<ProjectInput> = {},
): string {
  const values = { ...PROJECT_DEFAULTS, ...input };
  const existingNames = database.orm
    .select({ name: projects.name })
    .from(projects)
    .all()
    .map((row) => row.name);
  const project = projectSchema.parse({
    ...values,
    id: database.createId(),
    name: createUniqueName(values.name, existingNames),
    status: "draft",
    selectedOptionIndex: null,
    updatedAt: Date.now(),
    cutAt: null,
    catalogSnapshot: null,
  } satisfies Project);
  database.orm.insert(projects).values(project).run();
  return project.id;
}

/** Copies settings, parts and sheets into a new draft and returns its id. */
export function duplicateProject(
  database: Database,
  sourceProjectId: string,
): string {
  return database.runTransaction(() => {
    const projectId = createProject(
      database,
      getProject(database, sourceProjectId),
    );
    const copyRow = <Row>(row: Row) => ({
      ...row,
      id: database.createId(),
      projectId,
    });
    insertRows(
      database,
      parts,
      listParts(database, sourceProjectId).map(copyRow),
    );
    insertRows(
      database,
      projectSheets,
      listProjectSheets(database, sourceProjectId).map(copyRow),
    );
    return projectId;
  });
}

export function renameProject(
  database: Database,
  projectId: string,
  name: string,
): void {
  updateProjectRow(database, projectId, { name: nameSchema.parse(name) });
}

export function setCutCost(
  database: Database,
  projectId: string,
  cutCostPerM: number,
): void {
  getEditableProject(database, projectId);
  updateProjectRow(database, projectId, {
    cutCostPerM: priceSchema.parse(cutCostPerM),
  });
}

export function updateCutSettings(
  database: Database,
  projectId: string,
  changes: Partial<CutSettings>,
): void {
  database.runTransaction(() => {
    discardLayouts(database, projectId);
    updateProjectRow(
      database,
      projectId,
      cutSettingsSchema.partial().parse(changes),
    );
    if (changes.deductBandThickness) assertPartsValid(database, projectId);
  });
}

export function deleteProject(database: Database, projectId: string): void {
  database.runTransaction(() => {
    unlinkStock(database, projectId);
    database.orm.delete(projects).where(eq(projects.id, projectId)).run();
  });
}
