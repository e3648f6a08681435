import { eq, getTableColumns, sql } from "drizzle-orm";
import type { Project } from "@/core/model/project";
import type { ProjectDetails } from "@/core/model/projectDetails";
import { resolveParts } from "@/core/model/resolvedPart";
import { UserError } from "@/core/model/UserError";
import type { Database } from "@/db/database";
import { decodeRows } from "@/db/decodeRows";
import { parts, projectSheets, projects } from "@/db/schema";
import { getCatalog } from "./catalog";

function findProject({ orm }: Database, projectId: string) {
  return orm.select().from(projects).where(eq(projects.id, projectId)).get();
}

export function getProject(database: Database, projectId: string): Project {
  const project = findProject(database, projectId);
  if (!project) throw new UserError("This project has been deleted.");
  return project;
}

export function getEditableProject(
  database: Database,
  projectId: string,
): Project {
  const project = getProject(database, projectId);
  if (project.cutAt !== null) {
    throw new UserError(
      "This project is marked as cut. Duplicate it to make changes.",
    );
  }
  return project;
}

export function listParts({ orm }: Database, projectId: string) {
  const columns = getTableColumns(parts);
  const tuples = orm
    .select(columns)
    .from(parts)
    .where(eq(parts.projectId, projectId))
    .orderBy(parts.sortOrder)
    .values();
  return decodeRows(columns, tuples);
}

export function listProjectSheets({ orm }: Database, projectId: string) {
  return orm
    .select()
    .from(projectSheets)
    .where(eq(projectSheets.projectId, projectId))
    .orderBy(sql`rowid`)
    .all();
}

function readDetails(database: Database, project: Project): ProjectDetails {
  const catalog = project.catalogSnapshot ?? getCatalog(database);
  return {
    project,
    parts: resolveParts(
      listParts(database, project.id),
      catalog.edgeBandTypes,
      project.deductBandThickness,
    ),
    sheets: listProjectSheets(database, project.id),
    catalog,
  };
}

export function findProjectDetails(
  database: Database,
  projectId: string,
): ProjectDetails | null {
  const project = findProject(database, projectId);
  return project ? readDetails(database, project) : null;
}

export function getProjectDetails(
  database: Database,
  projectId: string,
): ProjectDetails {
  return readDetails(database, getProject(database, projectId));
}
