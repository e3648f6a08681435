import { buildLayout, buildLayoutSheet, buildStockItem } from "@test/builders";
import { insertProject, openTestDatabase } from "@test/database";
import type { PartInput } from "@/core/model/part";
import type { Database } from "@/db/database";
import { projectSheets, stockItems } from "@/db/schema";
import { getCatalog } from "./catalog";
import { removeCatalogEntry, restoreCatalogEntry } from "./catalogArchive";
import type { CatalogKind } from "./catalogUsage";
import { saveCalculatedLayouts } from "./layoutWrites";
import { addAutomaticSheets } from "./projectSheets";

const materialId = "mdf";

let database: Database;

beforeEach(async () => {
  database = await openTestDatabase();
});

function findEntry(kind: CatalogKind, entryId: string) {
  return getCatalog(database)[kind].find(({ id }) => id === entryId);
}

function insertPart() {
  insertProject(database, [{ materialId }]);
  database.orm.delete(projectSheets).run();
}

function insertProjectSheet() {
  addAutomaticSheets(database, insertProject(database), [materialId]);
}

function insertStockItem() {
  database.orm.insert(stockItems).values(buildStockItem({ materialId })).run();
}

function insertLayoutSheet() {
  const sheets = [buildLayoutSheet({ materialId, placements: [] })];
  saveCalculatedLayouts(database, insertProject(database), [
    buildLayout({ sheets }),
  ]);
}

describe("removeCatalogEntry", () => {
  it.each<[CatalogKind, string]>([
    ["materials", materialId],
    ["edgeBandTypes", "abs-1"],
  ])("deletes an unused entry of %s", (kind, entryId) => {
    removeCatalogEntry(database, kind, entryId);

    expect(findEntry(kind, entryId)).toBeUndefined();
  });

  it.each([
    ["part", insertPart],
    ["project sheet", insertProjectSheet],
    ["stock item", insertStockItem],
    ["layout sheet", insertLayoutSheet],
  ])("archives a material that a %s refers to", (_record, insertReference) => {
    insertReference();

    removeCatalogEntry(database, "materials", materialId);

    expect(findEntry("materials", materialId)?.isArchived).toBe(true);
  });

  it.each<Partial<PartInput>>([
    { edgeTop: "abs-1" },
    { edgeRight: "abs-1" },
    { edgeBottom: "abs-1" },
    { edgeLeft: "abs-1" },
    { edgePerimeter: "abs-1", shape: "circle", widthMm: 400, diameterMm: 400 },
  ])("archives the band of the part %j", (part) => {
    insertProject(database, [part]);

    removeCatalogEntry(database, "edgeBandTypes", "abs-1");

    expect(findEntry("edgeBandTypes", "abs-1")?.isArchived).toBe(true);
  });

  it("refuses to remove the last material", () => {
    const [lastMaterial, ...otherMaterials] = getCatalog(database).materials;
    for (const { id } of otherMaterials) {
      removeCatalogEntry(database, "materials", id);
    }

    expect(() =>
      removeCatalogEntry(database, "materials", lastMaterial.id),
    ).toThrow("This is your only material.");
    expect(getCatalog(database).materials).toEqual([lastMaterial]);
  });
});

describe("restoreCatalogEntry", () => {
  it("clears isArchived", () => {
    insertPart();
    removeCatalogEntry(database, "materials", materialId);

    restoreCatalogEntry(database, "materials", materialId);

    expect(findEntry("materials", materialId)?.isArchived).toBe(false);
  });
});
