import { openTestDatabase } from "@test/database";
import {
  buildLayoutOnStock,
  buildStockInput,
  insertProjectOnStock,
  insertStockItem,
} from "@test/inventory/stock";
import type { Database } from "@/db/database";
import { listAvailableStock } from "./availableStock";
import { findLayoutOption } from "./layoutReads";
import { saveEditedLayout } from "./layoutWrites";
import { countReservedStock } from "./projectStock";
import { createProject } from "./projects";
import { saveRemnants } from "./remnantWrites";
import { reserveStock } from "./reservations";
import { deleteStockItems, updateStockItem } from "./stockItems";

describe("a project that has reserved 3 of 10 sheets", () => {
  let database: Database;
  let itemId: string;
  let projectId: string;

  beforeEach(async () => {
    database = await openTestDatabase();
    itemId = insertStockItem(database);
    projectId = insertProjectOnStock(database, itemId, { sheetCounts: [3] });
    reserveStock(database, projectId);
  });

  it("leaves 7 for other projects", () => {
    expect(listAvailableStock(database, createProject(database))).toMatchObject(
      [{ availableCount: 7 }],
    );
  });

  it("may use all 10, but none of its own remnants", () => {
    saveRemnants(database, projectId);

    expect(listAvailableStock(database, projectId)).toMatchObject([
      { id: itemId, availableCount: 10 },
    ]);
  });

  it("is named when the count would drop below 3", () => {
    expect(() =>
      updateStockItem(database, itemId, buildStockInput({ count: 2 })),
    ).toThrow(/^3 sheets are reserved for “Kitchen”/);
  });

  it("reserves the sheets of a manual edit", () => {
    saveEditedLayout(
      database,
      projectId,
      buildLayoutOnStock(database, projectId, 2),
    );

    expect(countReservedStock(database, projectId)).toBe(2);
  });

  it("saves a manual edit whose stock has changed", () => {
    const layout = buildLayoutOnStock(database, projectId, 2);
    updateStockItem(database, itemId, buildStockInput({ widthMm: 2000 }));

    saveEditedLayout(database, projectId, layout);

    expect(findLayoutOption(database, projectId, 0)).toMatchObject({
      ...layout,
      newSheetCount: 2,
    });
  });

  it("loses the reservation when the item is deleted", () => {
    deleteStockItems(database, [itemId]);

    expect(countReservedStock(database, projectId)).toBe(0);
  });
});
