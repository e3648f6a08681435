import { buildMaterial } from "@test/builders";
import { openTestDatabase } from "@test/database";
import {
  buildStockInput,
  insertProjectOnStock,
  insertStockItem,
} from "@test/inventory/stock";
import { describeConflicts } from "@/core/inventory/stockText";
import type { StockItemInput } from "@/core/model/stock";
import type { Database } from "@/db/database";
import { updateMaterial } from "./catalogWrites";
import { markAsCut, undoMarkAsCut } from "./cutProjects";
import { findInventoryItem, listInventoryItems } from "./inventory";
import { getProject, getProjectDetails } from "./projectDetails";
import { getProjectStock } from "./projectStock";
import { saveRemnants } from "./remnantWrites";
import { reserveStock } from "./reservations";
import { listSavedRemnants } from "./savedRemnants";
import { deleteStockItems, updateStockItem } from "./stockItems";

let database: Database;
let itemId: string;
let projectId: string;

beforeEach(async () => {
  database = await openTestDatabase();
  itemId = insertStockItem(database);
  projectId = insertProjectOnStock(database, itemId, { sheetCounts: [3] });
});

const editItem = (changes: Partial<StockItemInput>) =>
  updateStockItem(database, itemId, buildStockInput(changes));

function reserveForWardrobe(): void {
  const options = { name: "Wardrobe", sheetCounts: [8] };
  reserveStock(database, insertProjectOnStock(database, itemId, options));
}

function readConflictMessage(id: string) {
  return describeConflicts(getProjectStock(database, id).requirements, "mm")
    ?.message;
}

describe("markAsCut", () => {
  it("leaves 7 of a stack of 10", () => {
    markAsCut(database, projectId, 10);

    expect(findInventoryItem(database, itemId)).toMatchObject({
      count: 7,
      usages: [{ quantity: 3, project: { name: "Kitchen" } }],
    });
  });

  it("freezes the catalog entries that the project uses", () => {
    markAsCut(database, projectId, 10);

    updateMaterial(database, "white-chipboard", buildMaterial({ price: 99 }));

    expect(
      getProjectDetails(database, projectId).catalog.materials,
    ).toMatchObject([{ id: "white-chipboard", price: null }]);
  });

  const changedText = "has changed in size, material or grain";
  describe.each([
    [
      "deleted",
      () => deleteStockItems(database, [itemId]),
      "is no longer in your inventory",
    ],
    [
      "too few",
      () => editItem({ count: 2 }),
      "is short: the layout needs 3, and you have 2",
    ],
    ["resized", () => editItem({ widthMm: 2799 }), changedText],
    ["of another material", () => editItem({ materialId: "mdf" }), changedText],
    [
      "of another grain",
      () => editItem({ grainAlongWidth: false }),
      changedText,
    ],
    ["reserved", reserveForWardrobe, "is reserved for “Wardrobe”"],
  ])("when the sheets are %s", (_state, changeStock, expectedText) => {
    beforeEach(changeStock);

    it("names the item and the cause", () => {
      expect(readConflictMessage(projectId)).toBe(
        `Sheet (2800 × 2070, White laminated chipboard 18 mm) ${expectedText}.`,
      );
    });

    it("changes nothing", () => {
      const readState = () => [
        listInventoryItems(database),
        getProject(database, projectId),
      ];
      const initialState = readState();

      expect(() => markAsCut(database, projectId, 10)).toThrow(
        /Nothing was changed/,
      );
      expect(readState()).toEqual(initialState);
    });
  });

  it("names the project that must be cut first", () => {
    saveRemnants(database, projectId);
    const [remnant] = listSavedRemnants(database, projectId);

    const shelfId = insertProjectOnStock(database, remnant.id, {
      name: "Shelf",
    });

    expect(readConflictMessage(shelfId)).toMatch(
      /is not cut yet. It comes from “Kitchen”/,
    );
  });
});

describe("undoMarkAsCut", () => {
  it("restores the used sheets after the rest of their stack was deleted", () => {
    markAsCut(database, projectId, 10);
    deleteStockItems(database, [itemId]);

    undoMarkAsCut(database, projectId);

    expect(findInventoryItem(database, itemId)).toMatchObject({
      count: 3,
      usages: [],
    });
  });

  it.each([
    { changes: { price: 99 }, expectedStatus: "calculated" },
    { changes: { hasGrain: true }, expectedStatus: "draft" },
  ])(
    "leaves the project $expectedStatus after the material changed by $changes",
    ({ changes, expectedStatus }) => {
      markAsCut(database, projectId, 10);
      updateMaterial(database, "white-chipboard", buildMaterial(changes));

      undoMarkAsCut(database, projectId);

      expect(getProject(database, projectId)).toMatchObject({
        status: expectedStatus,
        cutAt: null,
      });
    },
  );

  it("refuses to raise a count past its limit", () => {
    markAsCut(database, projectId, 10);
    editItem({ count: 9999 });

    expect(() => undoMarkAsCut(database, projectId)).toThrow(
      /up to 9999 sheets/,
    );
  });
});
