import { and, eq, getTableColumns, lt } from "drizzle-orm";
import { groupBy } from "@/core/collections";
import type { LayoutSheet } from "@/core/model/layout";
import type {
  LayoutOption,
  LayoutOptionSummary,
} from "@/core/model/layoutOption";
import type { Database } from "@/db/database";
import { decodeRows } from "@/db/decodeRows";
import {
  layoutOptions,
  layoutSheets,
  offcuts,
  placements,
  unplacedParts,
} from "@/db/schema";

/** Drops the columns that only link a row to its option and sheet. */
function omitKeyColumns<
  Columns extends { optionId: unknown; id?: unknown; sheetIndex?: unknown },
>(columns: Columns) {
  const {
    id: _id,
    optionId: _optionId,
    sheetIndex: _sheetIndex,
    ...valueColumns
  } = columns;
  return valueColumns;
}

/** Reads the first `maxSheetCount` sheets of an option. */
export function listLayoutSheets(
  { orm }: Database,
  optionId: string,
  maxSheetCount = Number.MAX_SAFE_INTEGER,
): LayoutSheet[] {
  const matchRows = (
    table: typeof layoutSheets | typeof placements | typeof offcuts,
  ) => and(eq(table.optionId, optionId), lt(table.sheetIndex, maxSheetCount));

  function groupTuplesBySheet(table: typeof placements | typeof offcuts) {
    const tuples = orm
      .select({
        ...omitKeyColumns(getTableColumns(table)),
        sheetIndex: table.sheetIndex,
      })
      .from(table)
      .where(matchRows(table))
      .orderBy(table.sheetIndex, table.id)
      .values();
    return groupBy(tuples, (tuple) => tuple.at(-1));
  }
  const placementTuples = groupTuplesBySheet(placements);
  const offcutTuples = groupTuplesBySheet(offcuts);
  const placementColumns = omitKeyColumns(getTableColumns(placements));
  const offcutColumns = omitKeyColumns(getTableColumns(offcuts));

  return orm
    .select(omitKeyColumns(getTableColumns(layoutSheets)))
    .from(layoutSheets)
    .where(matchRows(layoutSheets))
    .orderBy(layoutSheets.sheetIndex)
    .all()
    .map((sheet, index) => ({
      ...sheet,
      placements: decodeRows(
        placementColumns,
        placementTuples.get(index) ?? [],
      ),
      offcuts: decodeRows(offcutColumns, offcutTuples.get(index) ?? []),
    }));
}

export function listLayoutOptionSummaries(
  { orm }: Database,
  projectId: string,
): LayoutOptionSummary[] {
  return orm
    .select()
    .from(layoutOptions)
    .where(eq(layoutOptions.projectId, projectId))
    .orderBy(layoutOptions.index)
    .all();
}

export function findLayoutOption(
  database: Database,
  projectId: string,
  optionIndex: number,
): LayoutOption | null {
  const option = database.orm
    .select()
    .from(layoutOptions)
    .where(
      and(
        eq(layoutOptions.projectId, projectId),
        eq(layoutOptions.index, optionIndex),
      ),
    )
    .get();
  if (!option) return null;
  return {
    ...option,
    sheets: listLayoutSheets(database, option.id),
    unplacedParts: database.orm
      .select(omitKeyColumns(getTableColumns(unplacedParts)))
      .from(unplacedParts)
      .where(eq(unplacedParts.optionId, option.id))
      .orderBy(unplacedParts.id)
      .all(),
  };
}
