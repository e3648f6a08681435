import { openTestDatabase } from "@test/database";
import type { Catalog } from "@/core/model/catalog";
import { findDefaultMaterial } from "@/core/model/partDraft";
import { getCatalog } from "./catalog";

describe("the catalog of a fresh install", () => {
  let catalog: Catalog;

  beforeAll(async () => {
    catalog = getCatalog(await openTestDatabase());
  });

  it("has eleven materials without prices", () => {
    expect(catalog.materials).toMatchObject(Array(11).fill({ price: null }));
  });

  it("has three edge bands without prices", () => {
    expect(catalog.edgeBandTypes).toMatchObject([
      { thicknessMm: 0.4, pricePerM: null },
      { thicknessMm: 1, pricePerM: null },
      { thicknessMm: 2, pricePerM: null },
    ]);
  });

  it("has grain only on oak chipboard and plywood", () => {
    expect(catalog.materials.filter(({ hasGrain }) => hasGrain)).toMatchObject([
      { name: "Oak laminated chipboard" },
      { name: "Plywood" },
    ]);
  });

  it("defaults to white laminated chipboard", () => {
    expect(findDefaultMaterial({ parts: [], catalog })).toMatchObject({
      name: "White laminated chipboard",
      sheetWidthMm: 2800,
      sheetHeightMm: 2070,
    });
  });
});
