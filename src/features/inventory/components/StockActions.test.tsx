import { openTestDatabase, type TestDatabase } from "@test/database";
import { flushUpdates, pressButton, pressControl } from "@test/interactions";
import { confirmCut } from "@test/inventory/steps";
import {
  buildStockInput,
  insertProjectOnStock,
  insertStockItem,
} from "@test/inventory/stock";
import { findHeading } from "@test/queries";
import { renderApp } from "@test/renderApp";
import { fireEvent, screen } from "@testing-library/react-native";
import { markAsCut } from "@/db/repositories/cutProjects";
import { findInventoryItem } from "@/db/repositories/inventory";
import { addLocation } from "@/db/repositories/locations";
import { getProject } from "@/db/repositories/projectDetails";
import { countReservedStock } from "@/db/repositories/projectStock";
import { saveRemnants } from "@/db/repositories/remnantWrites";
import { reserveStock } from "@/db/repositories/reservations";
import { listSavedRemnants } from "@/db/repositories/savedRemnants";
import {
  deleteStockItems,
  moveStockItems,
  updateStockItem,
} from "@/db/repositories/stockItems";

let database: TestDatabase;
let itemId: string;
let projectId: string;

// "Kitchen" has options on 3 and on 2 of a stack of 10; each sheet leaves a remnant.
beforeEach(async () => {
  database = await openTestDatabase();
  itemId = insertStockItem(database);
  projectId = insertProjectOnStock(database, itemId, { sheetCounts: [3, 2] });
});

const renderResults = (id = projectId) =>
  renderApp({ database, url: `/projects/${id}/results` });

function insertSavedRemnants(): string[] {
  saveRemnants(database, projectId);
  return listSavedRemnants(database, projectId).map(({ id }) => id);
}

function reserveForShelf(remnantId: string): string {
  const shelfId = insertProjectOnStock(database, remnantId, { name: "Shelf" });
  reserveStock(database, shelfId);
  return shelfId;
}

describe("Stock actions", () => {
  it("reserves the sheets of the selected option", async () => {
    await renderResults();

    await pressButton("Reserve stock");

    expect(screen.getByText("3 reserved")).toBeOnTheScreen();
  });

  it("releases reserved sheets", async () => {
    reserveStock(database, projectId);
    await renderResults();

    await pressButton("Release stock");
    await pressButton("Release");

    expect(countReservedStock(database, projectId)).toBe(0);
  });

  it("saves only the ticked remnants", async () => {
    await renderResults();
    await pressButton("Save remnants to inventory");

    await pressControl("checkbox", /R2$/);
    await pressButton("Save");

    expect(listSavedRemnants(database, projectId)).toMatchObject([
      { sourceRemnantNumber: 1, isPendingCut: true },
      { sourceRemnantNumber: 3, isPendingCut: true },
    ]);
  });

  it("restores the sheets when a cut is undone", async () => {
    await renderResults();
    await confirmCut();
    await pressButton("Done");

    await pressButton("Undo mark as cut");
    await pressButton("Undo");

    expect(findInventoryItem(database, itemId)).toMatchObject({ count: 10 });
  });
});

describe("Stock conflicts", () => {
  it("recalculates from the notice that the stock has changed", async () => {
    updateStockItem(database, itemId, buildStockInput({ count: 2 }));
    await renderResults();
    await pressButton(/the layout needs 3, and you have 2/);

    await pressButton("Recalculate");
    await findHeading("Sheet 1 of 1");
    await flushUpdates();

    expect(screen.queryByText("The stock has changed")).not.toBeOnTheScreen();
  });

  it("still shows the map of a deleted item, with a notice", async () => {
    deleteStockItems(database, [itemId]);

    await renderResults();

    expect(screen.getByRole("img", { name: /^Cutting map/ })).toBeOnTheScreen();
    expect(screen.getByText("The stock has changed")).toBeOnTheScreen();
  });

  it("leads to the project that must be cut first", async () => {
    const [remnantId] = insertSavedRemnants();
    await renderResults(reserveForShelf(remnantId));

    await pressButton("Mark as cut");
    await pressButton("Open that project");

    expect(screen.getByText("Kitchen · 3 parts placed")).toBeOnTheScreen();
  });

  it("names the reserved remnant that prevents an undo", async () => {
    markAsCut(database, projectId, 10);
    reserveForShelf(insertSavedRemnants()[0]);
    await renderResults();

    await pressButton("Undo mark as cut");

    expect(
      screen.getByText(
        /^Remnant \w{4} \(2696 × 2070.* is reserved for “Shelf”/,
      ),
    ).toBeOnTheScreen();
  });
});

describe("Switching an option that is linked to stock", () => {
  it("only previews the tapped option", async () => {
    reserveStock(database, projectId);
    await renderResults();

    await pressControl("radio", /Sheets 2/);

    expect(screen.getByText("Sheets 1–2 of 2")).toBeOnTheScreen();
    expect(getProject(database, projectId).selectedOptionIndex).toBe(0);
  });

  it("switches again after a preview has ended and the stock is released", async () => {
    reserveStock(database, projectId);
    await renderResults();
    await pressControl("radio", /Sheets 2/);
    fireEvent.press(screen.getAllByRole("radio")[0]);
    await pressButton("Release stock");
    await pressButton("Release");

    await pressControl("radio", /Sheets 2/);

    expect(screen.getByText("Sheets 1–2 of 2")).toBeOnTheScreen();
  });

  it("releases the stock on Use this option", async () => {
    reserveStock(database, projectId);
    await renderResults();
    await pressControl("radio", /Sheets 2/);

    await pressButton("Use this option");

    expect(countReservedStock(database, projectId)).toBe(0);
  });

  it("removes only the saved remnants that are neither stored nor reserved", async () => {
    const remnantIds = insertSavedRemnants();
    const locationId = addLocation(database, {
      zone: "Shop",
      rack: "",
      shelf: "",
    });
    moveStockItems(database, [remnantIds[1]], locationId);
    reserveForShelf(remnantIds[2]);
    await renderResults();
    await pressControl("radio", /Sheets 2/);

    await pressButton("Use this option");
    await pressButton("Continue");

    const ordinaryStock = { sourceProject: null, isPendingCut: false };
    expect(
      remnantIds.map((id) => findInventoryItem(database, id)),
    ).toMatchObject([null, ordinaryStock, ordinaryStock]);
  });
});

describe("The saved remnants of an uncut layout", () => {
  it.each([
    ["it is discarded", ["Increase kerf", "Discard layouts"]],
    ["its project is deleted", ["Project menu", "Delete", "Delete project"]],
    ["it is recalculated", ["Recalculate", "Continue"]],
  ])("are removed on confirmation when %s", async (_cause, buttonNames) => {
    const [remnantId] = insertSavedRemnants();
    await renderApp({ database, url: `/projects/${projectId}/settings` });

    for (const name of buttonNames) await pressButton(name);

    expect(findInventoryItem(database, remnantId)).toBeNull();
  });
});
