import { and, eq, inArray, notInArray } from "drizzle-orm";
import {
  type ProjectSheetInput,
  projectSheetInputSchema,
} from "@/core/model/project";
import type { Database } from "@/db/database";
import { insertRows } from "@/db/insertRows";
import { parts, projectSheets } from "@/db/schema";
import { listAvailableStock } from "./availableStock";
import { getCatalog } from "./catalog";
import { discardLayouts } from "./invalidation";
import { listProjectSheets } from "./projectDetails";

function matchSheet(projectId: string, sheetId: string) {
  return and(
    eq(projectSheets.projectId, projectId),
    eq(projectSheets.id, sheetId),
  );
}

function matchAutomaticSheets(projectId: string) {
  return and(
    eq(projectSheets.projectId, projectId),
    eq(projectSheets.isAutomatic, true),
  );
}

export function listPartMaterialIds(
  { orm }: Database,
  projectId: string,
): string[] {
  return orm
    .selectDistinct({ materialId: parts.materialId })
    .from(parts)
    .where(eq(parts.projectId, projectId))
    .all()
    .map((row) => row.materialId);
}

/** Adds the standard sheet of each of `materialIds` that has no sheet yet. */
export function addAutomaticSheets(
  database: Database,
  projectId: string,
  materialIds: string[],
): void {
  if (materialIds.length === 0) return;
  const suppliedMaterialIds = listProjectSheets(database, projectId).map(
    (sheet) => sheet.materialId,
  );
  const rows = getCatalog(database)
    .materials.filter(
      ({ id }) => materialIds.includes(id) && !suppliedMaterialIds.includes(id),
    )
    .map((material) => ({
      id: database.createId(),
      projectId,
      stockItemId: null,
      materialId: material.id,
      widthMm: material.sheetWidthMm,
      heightMm: material.sheetHeightMm,
      grainAlongWidth: material.sheetWidthMm >= material.sheetHeightMm,
      count: null,
      isAutomatic: true,
    }));
  insertRows(database, projectSheets, rows);
}

export function deleteUnusedAutomaticSheets(
  database: Database,
  projectId: string,
): void {
  const usedMaterialIds = listPartMaterialIds(database, projectId);
  database.orm
    .delete(projectSheets)
    .where(
      and(
        matchAutomaticSheets(projectId),
        notInArray(projectSheets.materialId, usedMaterialIds),
      ),
    )
    .run();
}

function deleteAutomaticSheets(
  { orm }: Database,
  projectId: string,
  materialIds: string[],
): void {
  orm
    .delete(projectSheets)
    .where(
      and(
        matchAutomaticSheets(projectId),
        inArray(projectSheets.materialId, materialIds),
      ),
    )
    .run();
}

function insertSheets(
  database: Database,
  projectId: string,
  inputs: ProjectSheetInput[],
): void {
  const rows = inputs.map((input) => ({
    ...projectSheetInputSchema.parse(input),
    id: database.createId(),
    projectId,
    isAutomatic: false,
  }));
  insertRows(database, projectSheets, rows);
}

/** The sheet replaces the automatic sheet of its material. */
export function addProjectSheet(
  database: Database,
  projectId: string,
  input: ProjectSheetInput,
): void {
  database.runTransaction(() => {
    discardLayouts(database, projectId);
    deleteAutomaticSheets(database, projectId, [input.materialId]);
    insertSheets(database, projectId, [input]);
  });
}

/**
 * Adds all that is available of `stockItemIds`, each item at most once. A sheet
 * replaces the automatic sheet of its material; a remnant does not.
 */
export function pickStockItems(
  database: Database,
  projectId: string,
  stockItemIds: ReadonlySet<string>,
): void {
  database.runTransaction(() => {
    discardLayouts(database, projectId);
    const items = listAvailableStock(database, projectId).filter(({ id }) =>
      stockItemIds.has(id),
    );
    database.orm
      .delete(projectSheets)
      .where(
        and(
          eq(projectSheets.projectId, projectId),
          inArray(projectSheets.stockItemId, [...stockItemIds]),
        ),
      )
      .run();
    const sheetItems = items.filter((item) => item.kind === "sheet");
    deleteAutomaticSheets(
      database,
      projectId,
      sheetItems.map((item) => item.materialId),
    );
    insertSheets(
      database,
      projectId,
      items.map((item) => ({
        ...item,
        stockItemId: item.id,
        count: item.availableCount,
      })),
    );
  });
}

export function updateProjectSheet(
  database: Database,
  projectId: string,
  sheetId: string,
  input: ProjectSheetInput,
): void {
  const sheet = projectSheetInputSchema.parse(input);
  database.runTransaction(() => {
    discardLayouts(database, projectId);
    database.orm
      .update(projectSheets)
      .set({ ...sheet, isAutomatic: false })
      .where(matchSheet(projectId, sheetId))
      .run();
  });
}

export function deleteProjectSheet(
  database: Database,
  projectId: string,
  sheetId: string,
): void {
  database.runTransaction(() => {
    discardLayouts(database, projectId);
    database.orm
      .delete(projectSheets)
      .where(matchSheet(projectId, sheetId))
      .run();
  });
}
