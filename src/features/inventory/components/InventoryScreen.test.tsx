import { openTestDatabase, rejectWrites } from "@test/database";
import {
  fillField,
  flushUpdates,
  longPressButton,
  pickOption,
  pressButton,
  pressControl,
} from "@test/interactions";
import { insertProjectOnStock, insertStockItem } from "@test/inventory/stock";
import { getButton, listMatchingTexts } from "@test/queries";
import { renderApp } from "@test/renderApp";
import { fireEvent, screen } from "@testing-library/react-native";
import { formatLocation } from "@/core/model/displayNames";
import type { Database } from "@/db/database";
import { listInventoryItems } from "@/db/repositories/inventory";
import { addLocation, listLocations } from "@/db/repositories/locations";
import { saveRemnants } from "@/db/repositories/remnantWrites";
import { reserveStock } from "@/db/repositories/reservations";

/** Returns the id of the stack of sheets. */
function insertSheetsAndRemnant(database: Database): string {
  const shelf = { zone: "Shop", rack: "Rack A", shelf: "Shelf 1" };
  insertStockItem(database, {
    materialId: "mdf",
    kind: "remnant",
    widthMm: 800,
    heightMm: 600,
    count: 1,
  });
  return insertStockItem(database, {
    locationId: addLocation(database, shelf),
  });
}

/** Each stack has 10 sheets. */
function insertStacks(database: Database, stackCount: number): string[] {
  return Array.from({ length: stackCount }, () => insertStockItem(database));
}

async function renderInventory(
  insertData: (database: Database) => unknown = insertSheetsAndRemnant,
) {
  const database = await openTestDatabase();
  insertData(database);
  return renderApp({ database, url: "/inventory" });
}

function listVisibleSizes(): string[] {
  return listMatchingTexts(/^\d+ × \d+$/);
}

async function searchFor(text: string): Promise<void> {
  await pressButton("Search");
  await fillField("Material, size, location or code", text);
}

describe("Inventory list", () => {
  it("shows the empty state on a fresh install", async () => {
    await renderApp({ url: "/inventory" });

    expect(
      screen.getByText("Add your first sheet or remnant"),
    ).toBeOnTheScreen();
  });

  it("collapses a rack", async () => {
    await renderInventory();

    await pressButton("Rack A, 10 sheets");

    expect(listVisibleSizes()).toEqual(["800 × 600"]);
  });

  it.each([
    ["Material", "MDF 16 mm", "800 × 600"],
    ["Thickness", "18 mm", "2800 × 2070"],
  ])("filters by %s", async (filterName, option, expectedSize) => {
    await renderInventory();

    await pickOption(filterName, option);

    expect(listVisibleSizes()).toEqual([expectedSize]);
  });

  it("filters by minimum size", async () => {
    await renderInventory();

    await pressButton("Minimum size");
    await fillField("Width", "700");
    await fillField("Height", "700");
    await pressButton("Show stock");

    expect(listVisibleSizes()).toEqual(["2800 × 2070"]);
  });

  it("keeps a zone collapsed while the search field is empty", async () => {
    await renderInventory();
    await pressButton("Shop, 10 sheets");

    await pressButton("Search");

    expect(listVisibleSizes()).toEqual(["800 × 600"]);
  });

  it("finds an item in a collapsed zone", async () => {
    await renderInventory();
    await pressButton("Shop, 10 sheets");

    await searchFor("rack a");

    expect(listVisibleSizes()).toEqual(["2800 × 2070"]);
  });

  it("lists every item again after a search without matches is cleared", async () => {
    await renderInventory();
    await searchFor("walnut");

    await pressButton("Clear filters");

    expect(listVisibleSizes()).toHaveLength(2);
  });

  it("moves the selected items", async () => {
    await renderInventory();
    await pressButton("Select");
    await pressButton("Select all");

    await pressButton("Move");
    await pressControl("radio", "Shop · Rack A");

    expect(
      screen.getByLabelText("Rack A, 10 sheets, 1 remnant"),
    ).toBeOnTheScreen();
  });

  it("deletes the item that a long press selected", async () => {
    await renderInventory();
    await longPressButton(/^800 × 600/);

    await pressButton("Delete");
    await pressButton("Delete from inventory");

    expect(listVisibleSizes()).toEqual(["2800 × 2070"]);
  });

  it("names the project before deleting its reserved stock", async () => {
    await renderInventory((database) => {
      const itemId = insertSheetsAndRemnant(database);
      reserveStock(database, insertProjectOnStock(database, itemId));
    });
    await pressButton(/1 reserved for Kitchen$/);

    await pressButton("Delete");

    expect(screen.getByText(/reserved for “Kitchen”/)).toBeOnTheScreen();
  });

  it("marks a remnant of an uncut project as “Not cut yet”", async () => {
    await renderInventory((database) => {
      const itemId = insertStockItem(database);
      saveRemnants(database, insertProjectOnStock(database, itemId));
    });

    expect(getButton(/^2696 × 2070/)).toHaveTextContent(/Not cut yet/);
  });

  it("mounts only the first rows of a long list", async () => {
    await renderInventory((database) => insertStacks(database, 300));

    expect(screen.getAllByText("2800 × 2070").length).toBeLessThan(60);
  });

  it("opens with more than 1,000 items, whose read is deferred", async () => {
    await renderInventory((database) => insertStacks(database, 1001));

    expect(screen.getByText("In stock: 10,010 sheets")).toBeOnTheScreen();
  });
});

describe("Stock form", () => {
  async function enterNewItem() {
    const app = await renderApp({ url: "/inventory" });
    await pressButton("Add stock");
    await fillField("Width", "900");
    await fillField("Height", "400");
    return app;
  }

  async function enterPlywoodRemnant() {
    const app = await enterNewItem();
    await pressControl("radio", "Remnant");
    await pickOption(/^Material,/, "Plywood 18 mm");
    return app;
  }

  it("requires the grain direction of a remnant of a grain material", async () => {
    await enterPlywoodRemnant();

    await pressButton("Save");

    expect(screen.getByText("Choose the grain direction")).toBeOnTheScreen();
  });

  it("saves the chosen grain direction", async () => {
    const { database } = await enterPlywoodRemnant();

    await pressControl("radio", "Along height");
    await pressButton("Save");

    expect(listInventoryItems(database)).toMatchObject([
      { grainAlongWidth: false },
    ]);
  });

  it("adds one item on a double tap", async () => {
    const { database } = await enterNewItem();
    const saveButton = getButton("Save");

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await flushUpdates();

    expect(listInventoryItems(database)).toHaveLength(1);
  });

  it("adds several items in a row", async () => {
    await enterNewItem();

    await pressButton("Save and add another");
    await pressControl("radio", "2440 × 1220");
    await pressButton("Save");

    expect(listVisibleSizes()).toEqual(["2440 × 1220", "900 × 400"]);
  });

  it("shows an edited count in the list", async () => {
    await renderInventory();
    await pressButton(/^2800 × 2070/);
    await pressButton("Edit");

    await fillField("Count", "4");
    await pressButton("Save");

    expect(screen.getByLabelText(/^2800 × 2070.*4 sheets$/)).toBeOnTheScreen();
  });

  it("stays open with its values when the write fails", async () => {
    const { database } = await enterNewItem();
    rejectWrites(database);

    await pressButton("Save");

    expect(screen.getByRole("alert")).toHaveTextContent(/^Couldn’t save/);
    expect(screen.getByLabelText("Width")).toHaveDisplayValue("900");
  });
});

describe("Locations", () => {
  async function openRackMenu() {
    const app = await renderInventory();
    await pressButton("Manage locations");
    await pressButton("Shop · Rack A");
    return app;
  }

  it.each([
    ["Add shelf", "Top", "Shop · Rack A · Top"],
    ["Rename", "Wall", "Shop · Wall · Shelf 1"],
  ])("saves the name typed for %s", async (action, name, expectedPath) => {
    const { database } = await openRackMenu();

    await pressButton(action);
    await fillField("Name", name);
    await pressButton("Save");

    expect(listLocations(database).map(formatLocation)).toContain(expectedPath);
  });

  it("moves the items of a deleted rack to Unassigned location", async () => {
    await openRackMenu();

    await pressButton("Delete");
    await pressButton("Delete rack");
    await pressButton("Back");

    expect(
      screen.getByLabelText("Unassigned location, 10 sheets, 1 remnant"),
    ).toBeOnTheScreen();
  });
});
