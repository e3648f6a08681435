import type { StockItem } from "@/core/model/stock";
import type { Database } from "@/db/database";
import { insertRows } from "@/db/insertRows";
import { stockItems } from "@/db/schema";
import { getProject } from "./projectDetails";
import { getProjectStock } from "./projectStock";
import { loadCodeGenerator } from "./stockItems";

/**
 * Adds remnants of the selected option to the inventory: those among
 * `remnantNumbers`, or all of them. One that is already saved is skipped.
 */
export function saveRemnants(
  database: Database,
  projectId: string,
  remnantNumbers?: ReadonlySet<number>,
): void {
  database.runTransaction(() => {
    const isPendingCut = getProject(database, projectId).cutAt === null;
    const createCode = loadCodeGenerator(database);
    const rows = getProjectStock(database, projectId)
      .unsavedRemnants.filter(
        ({ number }) => remnantNumbers?.has(number) ?? true,
      )
      .map(
        ({ number, material, ...geometry }): StockItem => ({
          ...geometry,
          id: database.createId(),
          materialId: material.id,
          kind: "remnant",
          count: 1,
          locationId: null,
          createdAt: Date.now(),
          code: createCode(),
          sourceProjectId: projectId,
          sourceRemnantNumber: number,
          isPendingCut,
        }),
      );
    insertRows(database, stockItems, rows);
  });
}
