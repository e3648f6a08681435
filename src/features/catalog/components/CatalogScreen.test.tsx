import { buildMaterial } from "@test/builders";
import {
  insertCalculatedProject,
  insertProject,
  openTestDatabase,
  rejectWrites,
} from "@test/database";
import { fillField, pressButton, pressControl } from "@test/interactions";
import { getHeading, queryButton } from "@test/queries";
import { renderApp } from "@test/renderApp";
import { screen } from "@testing-library/react-native";
import { getCatalog } from "@/db/repositories/catalog";
import { createMaterial } from "@/db/repositories/catalogWrites";
import { getProject } from "@/db/repositories/projectDetails";

/** Opens the form of the material that the calculated project "Kitchen" uses. */
async function openUsedMaterial() {
  const database = await openTestDatabase();
  const projectId = insertCalculatedProject(database);
  await renderApp({ database, url: "/materials" });
  await pressButton("White laminated chipboard");
  return {
    database,
    readMaterial: () => getCatalog(database).materials[0],
    readStatus: () => getProject(database, projectId).status,
  };
}

async function saveGrainChange() {
  await pressControl("switch", "Has grain");
  await pressButton("Save");
}

describe("Materials", () => {
  it("filters the list by a misspelled name", async () => {
    await renderApp({ url: "/materials" });

    await fillField("Search materials", "plywod");

    expect(queryButton("Plywood")).toBeOnTheScreen();
    expect(queryButton("Glass")).not.toBeOnTheScreen();
  });

  it("lists a new material with its thickness and price as typed", async () => {
    await renderApp({ url: "/materials", settings: { unit: "in" } });
    await pressButton("New material");

    await fillField("Name", "Baltic birch");
    await fillField("Thickness", "3/4");
    await fillField("Price", "2.35");
    await pressControl("radio", "Per ft²");
    await pressButton("Save");

    expect(queryButton("Baltic birch")).toHaveTextContent(
      /3\/4 in.*€2\.35.*per ft²/,
    );
  });

  it("keeps a price per m² when the unit is inches", async () => {
    const database = await openTestDatabase();
    const materialId = createMaterial(
      database,
      buildMaterial({ price: 29, priceUnit: "m2" }),
    );

    await renderApp({
      database,
      url: `/material-form?materialId=${materialId}`,
      settings: { unit: "in" },
    });

    expect(screen.getByLabelText("Price")).toHaveDisplayValue("29");
    expect(screen.getByRole("radio", { name: "Per m²" })).toBeChecked();
  });

  it("names the affected project before a grain change", async () => {
    await openUsedMaterial();

    await saveGrainChange();

    expect(screen.getByText(/• Kitchen/)).toBeOnTheScreen();
  });

  it("discards the layouts when a grain change is confirmed", async () => {
    const { readStatus } = await openUsedMaterial();
    await saveGrainChange();

    await pressButton("Discard layouts");

    expect(readStatus()).toBe("draft");
  });

  it("changes nothing when a grain change is declined", async () => {
    const { readMaterial, readStatus } = await openUsedMaterial();
    await saveGrainChange();

    await pressButton("Cancel");

    expect(readMaterial().hasGrain).toBe(false);
    expect(readStatus()).toBe("calculated");
  });

  it("saves a price without a warning", async () => {
    const { readMaterial } = await openUsedMaterial();

    await fillField("Price", "66,50");
    await pressButton("Save");

    expect(readMaterial().price).toBe(66.5);
  });

  it("keeps the form open with its values when the write fails", async () => {
    const { database } = await openUsedMaterial();
    await fillField("Name", "Alpine white");
    rejectWrites(database);

    await pressButton("Save");

    expect(screen.getByRole("alert")).toHaveTextContent(/^Couldn’t save/);
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Alpine white");
  });

  it("asks before closing a form with changes", async () => {
    await openUsedMaterial();
    await fillField("Name", "Alpine white");

    await pressButton("Close");

    expect(screen.getByText("Discard changes?")).toBeOnTheScreen();
  });

  it("restores a material that was archived because it is in use", async () => {
    const { readMaterial } = await openUsedMaterial();
    await pressButton("Archive");
    await pressButton("Archive material");

    await pressButton("Restore White laminated chipboard 18 mm");

    expect(readMaterial().isArchived).toBe(false);
  });

  it("explains a link to a deleted material", async () => {
    await renderApp({ url: "/material-form?materialId=deleted" });

    expect(
      screen.getByText("This material no longer exists"),
    ).toBeOnTheScreen();
  });
});

describe("Edge bands", () => {
  it("lists a new band with its roll length and price in feet as typed", async () => {
    await renderApp({ url: "/edge-bands", settings: { unit: "in" } });
    await pressButton("New edge band");

    await fillField("Name", "Maple");
    await fillField("Thickness", "1/32");
    await fillField("Roll length", "300");
    await fillField("Price", "0.15");
    await pressButton("Save");

    expect(queryButton("Maple 1/32 in")).toHaveTextContent(
      /300 ft roll.*€0\.15.*per ft/,
    );
  });

  it("states the allowed roll length in feet when the unit is inches", async () => {
    await renderApp({
      url: "/edge-band-form?edgeBandTypeId=abs-2",
      settings: { unit: "in" },
    });

    await fillField("Roll length", "2");
    await pressButton("Save");

    expect(screen.getByRole("alert")).toHaveTextContent(
      "Roll length must be 4–32808 ft",
    );
  });

  it("names the part that a thicker band would make invalid", async () => {
    const database = await openTestDatabase();
    insertProject(database, [{ name: "Rail", widthMm: 30, edgeLeft: "abs-2" }]);
    await renderApp({ database, url: "/edge-band-form?edgeBandTypeId=abs-2" });

    await fillField("Thickness", "30");
    await pressButton("Save");

    expect(screen.getByRole("alert")).toHaveTextContent(/^Rail in Kitchen/);
  });

  it("deletes an unused band", async () => {
    await renderApp({ url: "/edge-bands" });
    await pressButton("Melamine 0.4 mm");

    await pressButton("Delete");
    await pressButton("Delete edge band");

    expect(getHeading("Edge bands")).toBeOnTheScreen();
    expect(queryButton("Melamine 0.4 mm")).not.toBeOnTheScreen();
  });
});
