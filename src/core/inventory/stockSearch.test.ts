import { buildMaterial } from "@test/builders";
import { buildInventoryItem } from "@test/inventory/buildInventoryItem";
import { createStockSearch } from "./stockSearch";

const ITEMS = [
  buildInventoryItem({
    id: "oak",
    material: buildMaterial({ id: "oak", name: "Oak veneer", thicknessMm: 18 }),
    location: { id: "a2", zone: "Main shop", rack: "Rack A", shelf: "Shelf 2" },
    widthMm: 800,
    heightMm: 412.5,
    code: "K7M4",
  }),
  buildInventoryItem({
    id: "acrylic",
    material: buildMaterial({ id: "acrylic", name: "Acrylic", thicknessMm: 3 }),
    location: { id: "b1", zone: "Main shop", rack: "Rack B", shelf: "Shelf 1" },
    widthMm: 2800,
    heightMm: 2070,
  }),
  buildInventoryItem({
    id: "plywood",
    material: buildMaterial({
      id: "plywood",
      name: "Plywood, chêne",
      thicknessMm: 19.05,
    }),
    widthMm: 596.9,
    heightMm: 1219.2,
    code: "A2C9",
  }),
];

describe("createStockSearch", () => {
  it.each([
    [" ", ["oak", "acrylic", "plywood"]],
    ["OAK", ["oak"]],
    ["plywod", ["plywood"]],
    ["chene", ["plywood"]],
    ["18mm", ["oak"]],
    ["k7m", ["oak"]],
    ["800", ["oak"]],
    ["800 x", ["oak"]],
    ["800 × 412,5", ["oak"]],
    ["2070*2800", ["acrylic"]],
    ["rack a", ["oak"]],
    ["shelf 2", ["oak"]],
    ["unassigned", ["plywood"]],
    ["main shop 2800", ["acrylic"]],
    ["oak 2800", []],
    ["walnut", []],
  ])("matches %j to %j", (query, expectedIds) => {
    const search = createStockSearch(ITEMS, "mm");

    expect(search(query).map(({ id }) => id)).toEqual(expectedIds);
  });

  it.each(['23 1/2" x 48"', "48x23-1/2", "23½", "3/4"])(
    "matches the inch size %s",
    (query) => {
      expect(createStockSearch(ITEMS, "in")(query)).toMatchObject([
        { id: "plywood" },
      ]);
    },
  );
});
