import {
  insertCalculatedProject,
  insertCutProject,
  insertProject,
  rejectWrites,
} from "@test/database";
import {
  fillField,
  pickOption,
  pressButton,
  pressControl,
} from "@test/interactions";
import { insertProjectOnStock, insertStockItem } from "@test/inventory/stock";
import { getButton, listMatchingTexts } from "@test/queries";
import { renderProject } from "@test/renderProject";
import { screen } from "@testing-library/react-native";
import type { Database } from "@/db/database";
import { createProject } from "@/db/repositories/projects";
import { deleteStockItems } from "@/db/repositories/stockItems";

const insertPlywoodProject = (database: Database) =>
  insertProject(database, [{ materialId: "plywood", quantity: 10 }]);

function renderSheetsTab(insertData = insertPlywoodProject) {
  return renderProject("sheets", insertData);
}

async function fillNewSize(width: string, height: string) {
  await pressButton(/^New size/);
  await fillField("Width", width);
  await fillField("Height", height);
}

describe("Sheets tab", () => {
  it("shows the area that a material's parts need", async () => {
    await renderSheetsTab();

    expect(screen.getByText("Parts need 2.4 m²")).toBeOnTheScreen();
  });

  it("shows a material's standard sheet", async () => {
    await renderSheetsTab();

    expect(
      screen.getByLabelText(
        "2440 × 1220, Grain along width, As many as needed",
      ),
    ).toBeOnTheScreen();
  });

  it("discards the layouts when Use remnants first is switched off", async () => {
    const { readDetails } = await renderSheetsTab(insertCalculatedProject);

    await pressControl("switch", "Use remnants first");
    await pressButton("Discard layouts");

    expect(readDetails().project).toMatchObject({
      useRemnantsFirst: false,
      status: "draft",
    });
  });

  it.each([
    ["warns of", "9", 1],
    ["accepts", "10", 0],
  ])(
    "%s %s sheets for 10 parts of the same size",
    async (_verb, count, warningCount) => {
      await renderSheetsTab();
      await fillNewSize("600", "400");
      await fillField("Count", count);

      await pressButton("Save");

      expect(screen.queryAllByText("Not enough sheets")).toHaveLength(
        warningCount,
      );
    },
  );

  it("steps the count of a limited sheet", async () => {
    const { readDetails } = await renderSheetsTab();
    await pressButton(/^2440 × 1220/);
    await fillField("Count", "2");
    await pressButton("Save");

    await pressButton("Increase count of 2440 × 1220");

    expect(readDetails().sheets).toMatchObject([{ count: 3 }]);
  });

  it("warns about a material whose last sheet was deleted", async () => {
    await renderSheetsTab();
    await pressButton(/^2440 × 1220/);

    await pressButton("Delete sheet");

    expect(screen.getByText("No sheet of this material")).toBeOnTheScreen();
  });

  it("is read-only in a cut project", async () => {
    await renderSheetsTab(insertCutProject);

    expect(screen.getByRole("switch")).toBeDisabled();
    expect(getButton(/^2800 × 2070/)).toBeDisabled();
    expect(screen.queryByText("New size")).not.toBeOnTheScreen();
  });
});

describe("Inventory on the Sheets tab", () => {
  it("replaces the standard sheet with a picked stack", async () => {
    const { readDetails } = await renderSheetsTab((database) => {
      insertStockItem(database, { widthMm: 2750, count: 4 });
      return insertProject(database);
    });

    await pressButton(/^From inventory/);
    await pressControl("checkbox", /^2750 × 2070/);
    await pressButton("Add to project");

    expect(readDetails().sheets).toMatchObject([{ widthMm: 2750, count: 4 }]);
  });

  it("stops the count at what is available", async () => {
    await renderSheetsTab((database) =>
      insertProjectOnStock(database, insertStockItem(database)),
    );

    expect(
      screen.getByLabelText("Increase count of 2800 × 2070"),
    ).toBeDisabled();
  });

  it("removes a picked sheet that is no longer available", async () => {
    const { readDetails } = await renderSheetsTab((database) => {
      const itemId = insertStockItem(database);
      const projectId = insertProjectOnStock(database, itemId);
      deleteStockItems(database, [itemId]);
      return projectId;
    });

    await pressButton(/No longer available in inventory/);
    await pressButton("Remove from project");
    await pressButton("Discard layouts");

    expect(readDetails().sheets).toEqual([]);
  });

  it("lists the remnants that take part, smallest first", async () => {
    await renderSheetsTab((database) => {
      for (const widthMm of [900, 600, 800, 700]) {
        insertStockItem(database, {
          kind: "remnant",
          widthMm,
          heightMm: 500,
          count: 1,
        });
      }
      return insertProject(database);
    });

    expect(listMatchingTexts(/× 500$|more remnant/)).toEqual([
      "600 × 500",
      "700 × 500",
      "800 × 500",
      "Show 1 more remnant",
    ]);
  });
});

describe("Sheet form", () => {
  it("adds a preset size of any material before there are parts", async () => {
    const { readDetails } = await renderSheetsTab(createProject);
    await pressButton("Add sheet");

    await pickOption(/^Material,/, "MDF 16 mm");
    await pressControl("radio", "4 × 8 ft");
    await pressButton("Save");

    expect(readDetails().sheets).toMatchObject([
      { materialId: "mdf", widthMm: 2438.4, heightMm: 1219.2, count: null },
    ]);
  });

  it("runs the grain along the longer side by default", async () => {
    const { readDetails } = await renderSheetsTab();
    await fillNewSize("1250", "2500");

    await pressButton("Save");

    expect(readDetails().sheets).toMatchObject([{ grainAlongWidth: false }]);
  });

  it("saves a chosen grain direction", async () => {
    const { readDetails } = await renderSheetsTab();
    await fillNewSize("2500", "1250");

    await pressControl("radio", "Along height");
    await pressButton("Save");

    expect(readDetails().sheets).toMatchObject([{ grainAlongWidth: false }]);
  });

  it("closes without a write when the values are unchanged", async () => {
    const { readDetails } = await renderSheetsTab(insertCalculatedProject);
    const initialDetails = readDetails();
    await pressButton(/^2800 × 2070/);

    await fillField("Width", "280 cm");
    await pressButton("Save");

    expect(screen.getByText("Use remnants first")).toBeOnTheScreen();
    expect(readDetails()).toEqual(initialDetails);
  });

  it("shows the allowed range for a count of 0", async () => {
    await renderSheetsTab();
    await fillNewSize("2500", "1250");

    await fillField("Count", "0");
    await pressButton("Save");

    expect(screen.getByRole("alert")).toHaveTextContent("Count must be 1–9999");
  });

  it("stays open with its values when the write fails", async () => {
    const { database } = await renderSheetsTab();
    await fillNewSize("2500", "1250");
    rejectWrites(database);

    await pressButton("Save");

    expect(screen.getByRole("alert")).toHaveTextContent(/^Couldn’t save/);
    expect(screen.getByLabelText("Width")).toHaveDisplayValue("2500");
  });
});
