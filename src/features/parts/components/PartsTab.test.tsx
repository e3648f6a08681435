import {
  insertCalculatedProject,
  insertCutProject,
  insertProject,
  rejectWrites,
} from "@test/database";
import { fillField, pressButton, pressControl } from "@test/interactions";
import { getButton, listMatchingTexts, queryButton } from "@test/queries";
import { renderProject } from "@test/renderProject";
import { screen } from "@testing-library/react-native";
import type { Groove } from "@/core/model/part";
import type { Database } from "@/db/database";

const GROOVE: Groove = { side: "right", offsetMm: 20, widthMm: 4, depthMm: 8 };

async function openShelf(insertData: (database: Database) => string) {
  const app = await renderProject("parts", insertData);
  await pressButton(/^Shelf/);
  return app;
}

function insertGroovedShelf(database: Database): string {
  return insertProject(database, [
    { name: "Shelf", grainLocked: true, edgeTop: "abs-2", grooves: [GROOVE] },
  ]);
}

describe("Parts tab", () => {
  it("describes a part with its size, quantity and badges", async () => {
    await renderProject("parts", insertGroovedShelf);

    expect(
      getButton(
        "Shelf, Rectangle, 600 × 400, quantity 1, Grain, 1 edge, Groove",
      ),
    ).toBeOnTheScreen();
  });

  it("groups the parts by material", async () => {
    await renderProject("parts", (database) =>
      insertProject(database, [{}, { materialId: "mdf" }, {}]),
    );

    expect(listMatchingTexts(/^Part \d| mm$/)).toEqual([
      "White laminated chipboard 18\u00a0mm",
      "Part 1",
      "Part 3",
      "MDF 16\u00a0mm",
      "Part 2",
    ]);
  });

  it("renders only the first rows of 2,000 parts", async () => {
    await renderProject("parts", (database) =>
      insertProject(database, Array(2000).fill({})),
    );

    expect(screen.getAllByText("600 × 400").length).toBeLessThan(60);
  });

  it("offers no editing for a cut project", async () => {
    await renderProject("parts", insertCutProject);

    expect(screen.getByText("Shelf")).toBeOnTheScreen();
    expect(queryButton(/^(Add|Shelf)/)).toBeNull();
  });
});

describe("Copy from a project", () => {
  it("copies the ticked parts with their bands and grooves", async () => {
    const shelf = { name: "Shelf", edgeTop: "abs-2", grooves: [GROOVE] };
    const { readDetails } = await renderProject("parts", (database) => {
      insertProject(database, [{ name: "Side" }, shelf], { name: "Cabinet" });
      return insertProject(database, []);
    });
    await pressButton("Copy from a project");
    await pressButton("Cabinet");
    await pressControl("checkbox", /^Side/);

    await pressButton("Copy 1 part");

    expect(readDetails().parts).toMatchObject([shelf]);
  });

  it("says so when no other project has parts", async () => {
    await renderProject("parts", insertGroovedShelf);
    await pressButton("Add set");

    await pressButton("Copy from a project");

    expect(
      screen.getByText("No other project has parts yet"),
    ).toBeOnTheScreen();
  });
});

describe("Edit part", () => {
  it("closes without a write when nothing changed", async () => {
    const { database, getPathname } = await openShelf(insertCalculatedProject);
    rejectWrites(database);

    await pressButton("Save");

    expect(getPathname()).toMatch(/\/parts$/);
  });

  it("keeps the layouts when only the label changes", async () => {
    const { readDetails } = await openShelf(insertCalculatedProject);
    await fillField("Label", "Top");

    await pressButton("Save");

    expect(readDetails()).toMatchObject({
      project: { status: "calculated" },
      parts: [{ name: "Top" }],
    });
  });

  it("keeps a size that is shown in rounded inches when the quantity changes", async () => {
    const { readParts } = await renderProject("parts", insertProject, {
      settings: { unit: "in" },
    });
    await pressButton(/^Part 1/);
    await fillField("Quantity", "2");

    await pressButton("Save");

    expect(readParts()).toMatchObject([
      { widthMm: 600, heightMm: 400, quantity: 2 },
    ]);
  });

  it("lists the swapped size after the layouts are discarded", async () => {
    await openShelf(insertCalculatedProject);
    await pressButton("Swap width and height");

    await pressButton("Save");
    await pressButton("Discard layouts");

    expect(getButton(/^Shelf.*400 × 600/)).toBeOnTheScreen();
  });

  it("shows the empty state after the last part is deleted", async () => {
    await openShelf(insertCalculatedProject);

    await pressButton("Delete");
    await pressButton("Discard layouts");

    expect(screen.getByText("What do you need to cut?")).toBeOnTheScreen();
  });
});

describe("Grooves", () => {
  it("starts a new groove from the last one", async () => {
    const { readDetails } = await openShelf(insertGroovedShelf);

    await pressButton("Add groove");
    await pressControl("radio", "Top");
    await pressButton("Save groove");
    await pressButton("Save");

    expect(readDetails().parts[0].grooves).toEqual([
      GROOVE,
      { ...GROOVE, side: "top" },
    ]);
  });

  it("replaces an edited groove", async () => {
    const { readDetails } = await openShelf(insertGroovedShelf);

    await pressButton(/^Right groove/);
    await fillField("Offset", "12");
    await pressButton("Save groove");
    await pressButton("Save");

    expect(readDetails().parts[0].grooves).toEqual([
      { ...GROOVE, offsetMm: 12 },
    ]);
  });

  it("removes a groove", async () => {
    const { readDetails } = await openShelf(insertGroovedShelf);

    await pressButton(/^Right groove/);
    await pressButton("Remove groove");
    await pressButton("Save");

    expect(readDetails().parts[0].grooves).toEqual([]);
  });

  it("rejects a groove as deep as the material", async () => {
    await openShelf(insertGroovedShelf);
    await pressButton(/^Right groove/);
    await fillField("Depth", "18");

    await pressButton("Save groove");

    expect(screen.getByRole("alert")).toHaveTextContent(
      "The groove must be shallower than the material",
    );
  });

  it("rejects a width that leaves a groove outside the part", async () => {
    await openShelf(insertGroovedShelf);
    await fillField("Width", "22");

    await pressButton("Save");

    expect(
      screen.getByText("The groove must lie inside the part"),
    ).toBeOnTheScreen();
  });
});
