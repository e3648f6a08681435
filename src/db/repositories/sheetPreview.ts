import { and, eq, inArray, sql } from "drizzle-orm";
import { indexById } from "@/core/collections";
import type { Database } from "@/db/database";
import { layoutOptions, parts, projects } from "@/db/schema";
import { listLayoutSheets } from "./layoutReads";

function listPartAppearances(
  { orm }: Database,
  projectId: string,
  partIds: string[],
) {
  const numberedParts = orm
    .select({
      id: parts.id,
      shape: parts.shape,
      number: sql<number>`row_number() over (order by ${parts.sortOrder})`.as(
        "number",
      ),
    })
    .from(parts)
    .where(eq(parts.projectId, projectId))
    .as("numbered_parts");
  return orm
    .select()
    .from(numberedParts)
    .where(inArray(numberedParts.id, partIds))
    .all();
}

/** Reads the first sheet of the selected option, and only the parts on it. */
export function findSheetPreview(database: Database, projectId: string) {
  const option = database.orm
    .select({ id: layoutOptions.id })
    .from(layoutOptions)
    .innerJoin(projects, eq(projects.id, layoutOptions.projectId))
    .where(
      and(
        eq(projects.id, projectId),
        eq(layoutOptions.index, projects.selectedOptionIndex),
      ),
    )
    .get();
  const sheet = option && listLayoutSheets(database, option.id, 1).at(0);
  if (!sheet) return null;

  const partIds = new Set(sheet.placements.map(({ partId }) => partId));
  return {
    sheet,
    partsById: indexById(
      listPartAppearances(database, projectId, [...partIds]),
    ),
  };
}
