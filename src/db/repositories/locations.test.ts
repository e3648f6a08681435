import { openTestDatabase } from "@test/database";
import { insertStockItem } from "@test/inventory/stock";
import { formatLocation } from "@/core/model/displayNames";
import type { Database } from "@/db/database";
import { findInventoryItem } from "./inventory";
import {
  addLocation,
  deleteLocation,
  listLocations,
  renameLocation,
} from "./locations";

let database: Database;
let shelfId: string;

beforeEach(async () => {
  database = await openTestDatabase();
  shelfId = addLocation(database, { zone: "Shop", rack: "A", shelf: "1" });
});

const listPaths = () => listLocations(database).map(formatLocation);
const getRack = () => listLocations(database)[1];

describe("addLocation", () => {
  it("creates every level of the path", () => {
    expect(listPaths()).toEqual(["Shop", "Shop · A", "Shop · A · 1"]);
  });

  it("reuses a location typed in another case", () => {
    expect(
      addLocation(database, { zone: " shop", rack: "a", shelf: "1" }),
    ).toBe(shelfId);
  });

  it("refuses a shelf without a rack", () => {
    expect(() =>
      addLocation(database, { zone: "Shop", rack: "", shelf: "2" }),
    ).toThrow(/Enter the rack/);
  });
});

describe("listLocations", () => {
  it("keeps the shelves of racks 1 and 01 apart", () => {
    addLocation(database, { zone: "Yard", rack: "1", shelf: "A" });
    addLocation(database, { zone: "Yard", rack: "01", shelf: "" });
    addLocation(database, { zone: "Yard", rack: "1", shelf: "B" });

    expect(listPaths().slice(-4)).toEqual([
      "Yard · 01",
      "Yard · 1",
      "Yard · 1 · A",
      "Yard · 1 · B",
    ]);
  });
});

describe("renameLocation", () => {
  it("renames a rack in the paths of its shelves", () => {
    renameLocation(database, getRack(), "Wall");

    expect(listPaths()).toEqual(["Shop", "Shop · Wall", "Shop · Wall · 1"]);
  });

  it("refuses the name of a sibling", () => {
    addLocation(database, { zone: "Shop", rack: "B", shelf: "" });

    expect(() => renameLocation(database, getRack(), "b")).toThrow(
      "There is already a rack named “b”.",
    );
  });
});

describe("deleteLocation", () => {
  it("deletes a rack's shelves but not a rack of that name in another zone", () => {
    addLocation(database, { zone: "Yard", rack: "A", shelf: "" });

    deleteLocation(database, getRack());

    expect(listPaths()).toEqual(["Shop", "Yard", "Yard · A"]);
  });

  it("leaves its items unassigned", () => {
    const itemId = insertStockItem(database, { locationId: shelfId });

    deleteLocation(database, getRack());

    expect(findInventoryItem(database, itemId)).toMatchObject({
      count: 10,
      location: null,
    });
  });
});
