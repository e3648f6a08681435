import { buildInventoryItem } from "@test/inventory/buildInventoryItem";
import { type InventoryRow, listInventoryRows } from "./inventoryRows";
import { sortLocations } from "./locationTree";

const LOCATIONS = [
  { id: "shelf-10", zone: "Shop", rack: "Rack A", shelf: "Shelf 10" },
  { id: "shelf-2", zone: "Shop", rack: "Rack A", shelf: "Shelf 2" },
  { id: "floor", zone: "Shop", rack: "", shelf: "" },
];
const ITEMS = [...LOCATIONS, null].map((location) =>
  buildInventoryItem({ id: location?.id ?? "unassigned", location }),
);

function listRows(collapsedKeys: string[] = []): InventoryRow[] {
  return listInventoryRows(
    ITEMS,
    sortLocations(LOCATIONS),
    new Set(collapsedKeys),
  );
}

const formatRow = (row: InventoryRow) =>
  row.type === "item" ? row.item.id : `${row.type} ${row.name}`;

describe("listInventoryRows", () => {
  it("lists unassigned items, then zones, racks and shelves in natural order", () => {
    expect(listRows().map(formatRow)).toEqual([
      "zone null",
      "unassigned",
      "zone Shop",
      "floor",
      "rack Rack A",
      "shelf-2",
      "shelf-10",
    ]);
  });

  it("omits the items of a collapsed rack", () => {
    const rackKeys = listRows().flatMap((row) =>
      row.type === "rack" ? row.key : [],
    );

    expect(listRows(rackKeys).map(formatRow).at(-1)).toBe("rack Rack A");
  });
});
