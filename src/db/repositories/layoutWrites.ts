import { and, eq } from "drizzle-orm";
import { indexById } from "@/core/collections";
import { computeLayoutMetrics } from "@/core/layout/metrics";
import type { Layout } from "@/core/model/layout";
import type { LayoutOption } from "@/core/model/layoutOption";
import type { Database } from "@/db/database";
import { insertRows } from "@/db/insertRows";
import * as tables from "@/db/schema";
import { discardLayouts, unlinkStock, updateProjectRow } from "./invalidation";
import { getEditableProject, listParts } from "./projectDetails";
import { countReservedStock, getSelectedIndex } from "./projectStock";
import { reserveAvailableStock } from "./reservations";

export function insertLayoutOption(
  database: Database,
  option: LayoutOption,
): void {
  const { sheets, unplacedParts, ...optionRow } = option;
  const parentIds = { optionId: option.id };
  const sheetRows = sheets.map((sheet, sheetIndex) => ({
    ...sheet,
    sheetIndex,
  }));
  const placementRows = sheetRows.flatMap(({ placements, sheetIndex }) =>
    placements.map((placement) => ({ sheetIndex, ...placement })),
  );
  const offcutRows = sheetRows.flatMap(({ offcuts, sheetIndex }) =>
    offcuts.map((offcut) => ({ sheetIndex, ...offcut })),
  );
  database.runTransaction(() => {
    database.orm.insert(tables.layoutOptions).values(optionRow).run();
    insertRows(database, tables.layoutSheets, sheetRows, parentIds);
    insertRows(database, tables.placements, placementRows, parentIds);
    insertRows(database, tables.offcuts, offcutRows, parentIds);
    insertRows(database, tables.unplacedParts, unplacedParts, parentIds);
  });
}

/** Measures `layouts` and stores them as the options from `firstIndex` on. */
function insertLayouts(
  database: Database,
  projectId: string,
  layouts: Layout[],
  firstIndex: number,
): void {
  const partsById = indexById(listParts(database, projectId));
  for (const [offset, layout] of layouts.entries()) {
    insertLayoutOption(database, {
      ...layout,
      ...computeLayoutMetrics(layout, partsById),
      id: database.createId(),
      projectId,
      index: firstIndex + offset,
      guideProgress: null,
    });
  }
}

/** Replaces the project's options with `layouts` and selects the first. */
export function saveCalculatedLayouts(
  database: Database,
  projectId: string,
  layouts: Layout[],
): void {
  database.runTransaction(() => {
    discardLayouts(database, projectId);
    insertLayouts(database, projectId, layouts, 0);
    updateProjectRow(database, projectId, {
      status: "calculated",
      selectedOptionIndex: 0,
    });
  });
}

/**
 * Replaces the geometry of the selected option with `layout`. A stock conflict
 * does not fail the save: the item in conflict is only left unreserved.
 */
export function saveEditedLayout(
  database: Database,
  projectId: string,
  layout: Layout,
): void {
  const { layoutOptions } = tables;
  database.runTransaction(() => {
    const index = getSelectedIndex(getEditableProject(database, projectId));
    const hadReservations = countReservedStock(database, projectId) > 0;
    unlinkStock(database, projectId);
    database.orm
      .delete(layoutOptions)
      .where(
        and(
          eq(layoutOptions.projectId, projectId),
          eq(layoutOptions.index, index),
        ),
      )
      .run();
    insertLayouts(database, projectId, [layout], index);
    updateProjectRow(database, projectId, { status: "edited" });
    if (hadReservations) reserveAvailableStock(database, projectId);
  });
}

export function selectLayoutOption(
  database: Database,
  projectId: string,
  optionIndex: number,
): void {
  database.runTransaction(() => {
    const project = getEditableProject(database, projectId);
    if (getSelectedIndex(project) === optionIndex) return;
    unlinkStock(database, projectId);
    updateProjectRow(database, projectId, { selectedOptionIndex: optionIndex });
  });
}
