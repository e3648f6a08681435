import { and, eq, inArray, isNull, or } from "drizzle-orm";
import type { SQLiteColumn } from "drizzle-orm/sqlite-core";
import type { Catalog } from "@/core/model/catalog";
import { BAND_FIELD_BY_EDGE } from "@/core/model/part";
import type { Project } from "@/core/model/project";
import type { Database } from "@/db/database";
import {
  layoutSheets,
  parts,
  projectSheets,
  projects,
  stockItems,
} from "@/db/schema";

export type CatalogKind = keyof Catalog;

const PART_COLUMNS: Record<CatalogKind, SQLiteColumn[]> = {
  materials: [parts.materialId],
  edgeBandTypes: Object.values(BAND_FIELD_BY_EDGE).map((field) => parts[field]),
};

const FOREIGN_KEY_COLUMNS: Record<CatalogKind, SQLiteColumn[]> = {
  materials: [
    ...PART_COLUMNS.materials,
    projectSheets.materialId,
    stockItems.materialId,
    layoutSheets.materialId,
  ],
  edgeBandTypes: PART_COLUMNS.edgeBandTypes,
};

export function isCatalogEntryInUse(
  { orm }: Database,
  kind: CatalogKind,
  entryId: string,
): boolean {
  return FOREIGN_KEY_COLUMNS[kind].some((column) =>
    orm
      .select({ entryId: column })
      .from(column.table)
      .where(eq(column, entryId))
      .limit(1)
      .get(),
  );
}

/** Lists, by name, the uncut projects in which a part refers to `entryId`. */
export function listUncutProjectsUsing(
  { orm }: Database,
  kind: CatalogKind,
  entryId: string,
): Project[] {
  const projectIds = orm
    .select({ projectId: parts.projectId })
    .from(parts)
    .where(or(...PART_COLUMNS[kind].map((column) => eq(column, entryId))));
  return orm
    .select()
    .from(projects)
    .where(and(isNull(projects.cutAt), inArray(projects.id, projectIds)))
    .orderBy(projects.name)
    .all();
}
