import { and, eq } from "drizzle-orm";
import { indexById } from "@/core/collections";
import { computeLayoutMetrics } from "@/core/layout/metrics";
import type { Layout } from "@/core/model/layout";
import type { LayoutOption } from "@/core/model/layoutOption";
import { UserError } from "@/core/model/UserError";
import type { Database } from "@/db/database";
import { insertRows } from "@/db/insertRows";
import * as tables from "@/db/schema";
import { discardLayouts, updateProjectRow } from "./invalidation";
import { getEditableProject, listParts } from "./projectDetails";

export function insertLayoutOption(
  database: Database,
  option: LayoutOption,
): void {
  const { sheets, unplacedParts, ...optionRow } = option;
  const optionId = option.id;
  database.runTransaction(() => {
    database.orm.insert(tables.layoutOptions).values(optionRow).run();
    insertRows(
      database,
      tables.layoutSheets,
      sheets.map((sheet, sheetIndex) => ({ ...sheet, optionId, sheetIndex })),
    );
    insertRows(
      database,
      tables.placements,
      sheets.flatMap((sheet, sheetIndex) =>
        sheet.placements.map((placement) => ({
          ...placement,
          optionId,
          sheetIndex,
        })),
      ),
    );
    insertRows(
      database,
      tables.offcuts,
      sheets.flatMap((sheet, sheetIndex) =>
        sheet.offcuts.map((offcut) => ({ ...offcut, optionId, sheetIndex })),
      ),
    );
    insertRows(
      database,
      tables.unplacedParts,
      unplacedParts.map((part) => ({ ...part, optionId })),
    );
  });
}

/** Replaces the project's options with `layouts` and selects the first. */
export function saveCalculatedLayouts(
  database: Database,
  projectId: string,
  layouts: Layout[],
): void {
  database.runTransaction(() => {
    discardLayouts(database, projectId);
    const partsById = indexById(listParts(database, projectId));
    for (const [index, layout] of layouts.entries()) {
      insertLayoutOption(database, {
        ...layout,
        ...computeLayoutMetrics(layout, partsById),
        id: database.createId(),
        projectId,
        index,
        guideProgress: null,
      });
    }
    updateProjectRow(database, projectId, {
      status: "calculated",
      selectedOptionIndex: 0,
    });
  });
}

/** Replaces the geometry of the selected option with `layout`. */
export function saveEditedLayout(
  database: Database,
  projectId: string,
  layout: Layout,
): void {
  const { layoutOptions } = tables;
  database.runTransaction(() => {
    const index = getEditableProject(database, projectId).selectedOptionIndex;
    if (index === null) throw new UserError("This layout has been discarded.");
    database.orm
      .delete(layoutOptions)
      .where(
        and(
          eq(layoutOptions.projectId, projectId),
          eq(layoutOptions.index, index),
        ),
      )
      .run();
    const partsById = indexById(listParts(database, projectId));
    insertLayoutOption(database, {
      ...layout,
      ...computeLayoutMetrics(layout, partsById),
      id: database.createId(),
      projectId,
      index,
      guideProgress: null,
    });
    updateProjectRow(database, projectId, { status: "edited" });
  });
}

export function selectLayoutOption(
  database: Database,
  projectId: string,
  optionIndex: number,
): void {
  getEditableProject(database, projectId);
  updateProjectRow(database, projectId, { selectedOptionIndex: optionIndex });
}
