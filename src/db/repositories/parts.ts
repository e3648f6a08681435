import { and, count, eq, gte, inArray, max, sql, sum } from "drizzle-orm";
import { getRequired } from "@/core/collections";
import { formatPartName } from "@/core/model/displayNames";
import type { Part, PartInput } from "@/core/model/part";
import { findPartLimitMessage } from "@/core/model/partLimits";
import {
  createPartInputSchema,
  findInvalidPart,
} from "@/core/model/partValidation";
import { UserError } from "@/core/model/UserError";
import type { Database } from "@/db/database";
import { insertRows } from "@/db/insertRows";
import { parts } from "@/db/schema";
import { getCatalog } from "./catalog";
import { discardLayouts } from "./invalidation";
import { getProject, getProjectDetails, listParts } from "./projectDetails";
import {
  addAutomaticSheets,
  deleteUnusedAutomaticSheets,
  listPartMaterialIds,
} from "./projectSheets";

function assertWithinLimits({ orm }: Database, projectId: string): void {
  const [totals] = orm
    .select({
      partCount: count(),
      pieceCount: sum(parts.quantity).mapWith(Number),
    })
    .from(parts)
    .where(eq(parts.projectId, projectId))
    .all();
  const message = findPartLimitMessage(totals);
  if (message) throw new UserError(message);
}

/** Throws if a change to the catalog or the settings made a part invalid. */
export function assertPartsValid(database: Database, projectId: string): void {
  const details = getProjectDetails(database, projectId);
  const invalidPart = findInvalidPart(details);
  if (invalidPart) {
    throw new UserError(
      `${formatPartName(invalidPart.part)} in ${details.project.name}: ${invalidPart.message}.`,
    );
  }
}

function parsePartInputs(
  database: Database,
  projectId: string,
  inputs: PartInput[],
): PartInput[] {
  const { deductBandThickness } = getProject(database, projectId);
  return createPartInputSchema(getCatalog(database), deductBandThickness)
    .array()
    .parse(inputs);
}

/** Runs `write` with the rules that apply to every change of a parts list. */
function changeParts(
  database: Database,
  projectId: string,
  write: () => void,
): void {
  database.runTransaction(() => {
    const previousMaterialIds = listPartMaterialIds(database, projectId);
    discardLayouts(database, projectId);
    write();
    assertWithinLimits(database, projectId);

    const newMaterialIds = listPartMaterialIds(database, projectId).filter(
      (id) => !previousMaterialIds.includes(id),
    );
    addAutomaticSheets(database, projectId, newMaterialIds);
    deleteUnusedAutomaticSheets(database, projectId);
  });
}

export function addParts(
  database: Database,
  projectId: string,
  inputs: PartInput[],
): void {
  changeParts(database, projectId, () => {
    const [{ lastSortOrder }] = database.orm
      .select({ lastSortOrder: max(parts.sortOrder) })
      .from(parts)
      .where(eq(parts.projectId, projectId))
      .all();
    const rows = parsePartInputs(database, projectId, inputs).map(
      (input, index) => ({
        ...input,
        id: database.createId(),
        sortOrder: (lastSortOrder ?? 0) + index + 1,
      }),
    );
    insertRows(database, parts, rows, { projectId });
  });
}

function matchParts(projectId: string, partIds: string[]) {
  return and(inArray(parts.id, partIds), eq(parts.projectId, projectId));
}

/** Replaces the rows, which takes two statements for any number of parts. */
export function updateParts(
  database: Database,
  projectId: string,
  updatedParts: (PartInput & { id: string })[],
): void {
  changeParts(database, projectId, () => {
    const inputsById = new Map(
      parsePartInputs(database, projectId, updatedParts).map((input, index) => [
        updatedParts[index].id,
        input,
      ]),
    );
    const rows = database.orm
      .delete(parts)
      .where(matchParts(projectId, [...inputsById.keys()]))
      .returning({ id: parts.id, sortOrder: parts.sortOrder })
      .all()
      .map((row) => ({ ...getRequired(inputsById, row.id), ...row }));
    insertRows(database, parts, rows, { projectId });
  });
}

export function deleteParts(
  database: Database,
  projectId: string,
  partIds: string[],
): void {
  changeParts(database, projectId, () => {
    database.orm.delete(parts).where(matchParts(projectId, partIds)).run();
  });
}

/** Undoes `deleteParts`. `deletedParts` are in list order and regain their positions. */
export function restoreParts(
  database: Database,
  projectId: string,
  deletedParts: Part[],
): void {
  changeParts(database, projectId, () => {
    // A part that was added since may have the sort order of a deleted one.
    const sortOrders = new Set(deletedParts.map((part) => part.sortOrder));
    const conflict = listParts(database, projectId).find((part) =>
      sortOrders.has(part.sortOrder),
    );
    if (conflict) {
      database.orm
        .update(parts)
        .set({
          sortOrder: sql`${parts.sortOrder} + ${Math.max(...sortOrders)}`,
        })
        .where(
          and(
            eq(parts.projectId, projectId),
            gte(parts.sortOrder, conflict.sortOrder),
          ),
        )
        .run();
    }
    insertRows(database, parts, deletedParts);
    assertPartsValid(database, projectId);
  });
}
