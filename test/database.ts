import { randomUUID } from "node:crypto";
import {
  openSqlJsConnection,
  type SqlJsConnection,
} from "@dev/sqlJsConnection";
import { PART_DEFAULTS, type PartInput } from "@/core/model/part";
import { DEFAULT_SETTINGS } from "@/core/model/settings";
import { type Database, openDatabase } from "@/db/database";
import { markAsCut } from "@/db/repositories/cutProjects";
import { saveCalculatedLayouts } from "@/db/repositories/layoutWrites";
import { addParts } from "@/db/repositories/parts";
import { listParts } from "@/db/repositories/projectDetails";
import { createProject } from "@/db/repositories/projects";
import { buildLayout, buildLayoutSheet, buildPlacement } from "./builders";

export interface TestDatabase extends Database {
  connection: SqlJsConnection;
}

/** Opens the in-memory repository: the app's own code on in-memory SQLite. */
export async function openTestDatabase(
  bytes?: Uint8Array,
): Promise<TestDatabase> {
  const connection = await openSqlJsConnection(bytes);
  return { ...(await openDatabase(connection, randomUUID)), connection };
}

/** Makes every later write fail, as on a full disk. */
export function rejectWrites({ connection }: TestDatabase): void {
  connection.executeStatement("PRAGMA query_only = ON", []);
}

/** Builds a 600 × 400 rectangle of the default material. */
export function buildPartInput(overrides: Partial<PartInput> = {}): PartInput {
  return {
    ...PART_DEFAULTS,
    materialId: "white-chipboard",
    widthMm: 600,
    heightMm: 400,
    ...overrides,
  };
}

/** Inserts a draft project named "Kitchen" and returns its id. */
export function insertProject(
  database: Database,
  parts: Partial<PartInput>[] = [{}],
  settings: Parameters<typeof createProject>[1] = {},
): string {
  const projectId = createProject(database, { name: "Kitchen", ...settings });
  addParts(database, projectId, parts.map(buildPartInput));
  return projectId;
}

/** Inserts a project with one part and the layout of `buildLayoutSheet`. */
export function insertCalculatedProject(
  database: Database,
  settings: Parameters<typeof createProject>[1] = {},
): string {
  const projectId = insertProject(database, [{ name: "Shelf" }], settings);
  const [part] = listParts(database, projectId);
  const sheet = buildLayoutSheet({
    materialId: part.materialId,
    placements: [buildPlacement({ partId: part.id })],
  });
  saveCalculatedLayouts(database, projectId, [
    buildLayout({ sheets: [sheet] }),
  ]);
  return projectId;
}

/** Inserts the project of `insertCalculatedProject` and marks it as cut. */
export function insertCutProject(database: Database): string {
  const projectId = insertCalculatedProject(database);
  markAsCut(database, projectId, DEFAULT_SETTINGS.bandAllowancePct);
  return projectId;
}
