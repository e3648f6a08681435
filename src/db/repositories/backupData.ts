import { sql } from "drizzle-orm";
import type { SQLiteTable } from "drizzle-orm/sqlite-core";
import type { BackupData, BackupProject } from "@/core/backup/backupSchema";
import type { Project } from "@/core/model/project";
import type { ProgressHandler } from "@/core/progress";
import { mapWithProgress } from "@/core/progress";
import type { Database } from "@/db/database";
import { insertRows } from "@/db/insertRows";
import * as tables from "@/db/schema";
import { getCatalog } from "./catalog";
import { findLayoutOption, listLayoutOptionSummaries } from "./layoutReads";
import { insertLayoutOption } from "./layoutWrites";
import { listParts, listProjectSheets } from "./projectDetails";

/** Referencing tables come first; the remaining tables are emptied by cascade. */
const DELETION_ORDER = [
  tables.stockItems,
  tables.projects,
  tables.locations,
  tables.edgeBandTypes,
  tables.materials,
];

function listRows<Table extends SQLiteTable>({ orm }: Database, table: Table) {
  return orm.select().from(table).orderBy(sql`rowid`).all();
}

function getBackupProject(database: Database, project: Project): BackupProject {
  return {
    ...project,
    parts: listParts(database, project.id),
    sheets: listProjectSheets(database, project.id),
    options: listLayoutOptionSummaries(database, project.id).flatMap(
      ({ index }) => findLayoutOption(database, project.id, index) ?? [],
    ),
  };
}

/** Reads every record in insertion order. The caller must block writes meanwhile. */
export async function getBackupData(
  database: Database,
  onProgress?: ProgressHandler,
): Promise<BackupData> {
  return {
    ...getCatalog(database),
    locations: listRows(database, tables.locations),
    stockItems: listRows(database, tables.stockItems),
    reservations: listRows(database, tables.reservations),
    projects: await mapWithProgress(
      listRows(database, tables.projects),
      (project) => getBackupProject(database, project),
      onProgress,
    ),
  };
}

function insertBackupProject(database: Database, project: BackupProject): void {
  const parentIds = { projectId: project.id };
  insertRows(database, tables.projects, [project]);
  insertRows(database, tables.parts, project.parts, parentIds);
  insertRows(database, tables.projectSheets, project.sheets, parentIds);
  for (const option of project.options) {
    insertLayoutOption(database, { ...option, ...parentIds });
  }
}

/** Replaces every record in one transaction, which `onProgress` can reject to roll back. */
export function replaceAllData(
  database: Database,
  data: BackupData,
  onProgress?: ProgressHandler,
): Promise<void> {
  return database.runAsyncTransaction(async () => {
    for (const table of DELETION_ORDER) database.orm.delete(table).run();
    insertRows(database, tables.materials, data.materials);
    insertRows(database, tables.edgeBandTypes, data.edgeBandTypes);
    insertRows(database, tables.locations, data.locations);
    await mapWithProgress(
      data.projects,
      (project) => insertBackupProject(database, project),
      onProgress,
    );
    insertRows(database, tables.stockItems, data.stockItems);
    insertRows(database, tables.reservations, data.reservations);
  });
}
