import { insertCutProject, insertProject, rejectWrites } from "@test/database";
import { THREE_SHEETS } from "@test/editor/fixtures";
import { tapSheet } from "@test/editor/gestures";
import { countRedOutlines, renderEditor } from "@test/editor/renderEditor";
import { fillField, pressButton, pressControl } from "@test/interactions";
import { listMapLabels } from "@test/mapLabels";
import { getButton, getHeading } from "@test/queries";
import { renderProject } from "@test/renderProject";
import { screen } from "@testing-library/react-native";

/** Selects the piece at the origin and opens its position, as a screen reader user would. */
async function openPosition() {
  await pressButton(/on this sheet$/);
  await pressButton(/, X 0 · Y 0$/);
  await pressButton(/X 0 · Y 0/);
}

async function typePosition(x: string, y: string) {
  await openPosition();
  await fillField("X", x);
  await fillField("Y", y);
  await pressButton("Move part");
}

async function typeScale(percent: string) {
  await tapSheet(200, 300);
  await pressButton("Scale");
  await fillField("Scale", percent);
}

/** Moves a piece so that four interlock, which no guillotine cut separates. */
async function arrangePinwheel() {
  await renderEditor({
    parts: [
      { name: "Tall", quantity: 2 },
      { name: "Wide", quantity: 2, widthMm: 400, heightMm: 600 },
    ],
    sheets: [
      [
        ["Wide", 0, 0],
        ["Tall", 1604, 0],
        ["Wide", 1404, 604],
        ["Tall", 1000, 404],
      ],
    ],
  });
  await typePosition("1000", "0");
}

describe("editing without gestures", () => {
  it("takes a position in inches", async () => {
    await renderEditor({ ...THREE_SHEETS, settings: { unit: "in" } });

    await typePosition("2 1/2", "3'");

    expect(screen.getByText("X 2 1/2 · Y 36")).toBeOnTheScreen();
  });

  it("refuses a position beyond the sheet", async () => {
    await renderEditor(THREE_SHEETS);

    await typePosition("5000", "0");

    expect(screen.getByText("X must be 0–2800 mm")).toBeOnTheScreen();
  });

  it("offers only the other sheets of the part's material", async () => {
    await renderEditor(THREE_SHEETS);
    await openPosition();

    await pressButton("Move to another sheet");

    expect(getButton(/^Sheet \d/)).toHaveAccessibleName("Sheet 2, Has room");
  });

  it("places a tapped tray part on an added sheet", async () => {
    await renderEditor(THREE_SHEETS);
    await pressButton("Add sheet");
    await pressButton(/^White/);

    await pressButton(/^Place Shelf/);

    expect(screen.getByRole("tab", { name: "Sheet 4" })).toBeSelected();
    expect(
      screen.getByRole("img", { name: "Cutting map with 1 part" }),
    ).toBeOnTheScreen();
  });
});

describe("scaling", () => {
  it("shows the resulting finished and cut sizes", async () => {
    await renderEditor({
      parts: [{ name: "Shelf", edgeLeft: "abs-2" }],
      sheets: [[["Shelf", 0, 0]]],
    });

    await typeScale("150");

    expect(screen.getByText("900 × 600 mm")).toBeOnTheScreen();
    expect(screen.getByText("898 × 600 mm")).toBeOnTheScreen();
  });

  it("resizes only the selected piece", async () => {
    await renderEditor(THREE_SHEETS);
    await typeScale("150");

    await pressButton("Apply size");

    expect(listMapLabels()).toEqual(
      expect.arrayContaining(["Resized", "900×600", "600×400"]),
    );
  });

  it("resets the size", async () => {
    await renderEditor(THREE_SHEETS);
    await typeScale("150");
    await pressButton("Apply size");
    await pressButton("Scale");

    await pressButton("Reset");

    expect(listMapLabels()).not.toContain("Resized");
  });
});

describe("notices", () => {
  it.each([
    { x: "598", title: "Can’t save: 2 parts too close" },
    { x: "2500", title: "Can’t save: 1 part sticks out" },
  ])("disables Save with “$title”", async ({ x, title }) => {
    await renderEditor(THREE_SHEETS);

    await typePosition(x, "0");

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(getButton("Save")).toBeDisabled();
  });

  it("jumps to an error on another sheet", async () => {
    await renderEditor(THREE_SHEETS);
    await typePosition("2500", "0");
    await pressControl("tab", "Sheet 3");

    await pressButton(/Tap to see it on sheet 1/);

    expect(screen.getByRole("tab", { name: "Sheet 1, error" })).toBeSelected();
    expect(screen.getByText("X 2500 · Y 0")).toBeOnTheScreen();
  });

  it("outlines a guillotine violation and still allows saving", async () => {
    await arrangePinwheel();

    expect(screen.getByText("No through cut frees 4 parts")).toBeOnTheScreen();
    expect(countRedOutlines()).toBe(4);
    expect(getButton("Save")).toBeEnabled();
  });
});

describe("saving", () => {
  it("stores a rotation", async () => {
    const { readResults } = await renderEditor(THREE_SHEETS);
    await tapSheet(200, 300);
    await pressButton("Rotate");

    await pressButton("Save");

    expect(readResults()?.option?.sheets[0].placements[0]).toMatchObject({
      rotated: true,
      widthMm: 600,
    });
  });

  it("sets the project's status to edited", async () => {
    const { readProject } = await renderEditor(THREE_SHEETS);
    await typePosition("0", "1000");

    await pressButton("Save");

    expect(readProject().status).toBe("edited");
  });

  it("recomputes the metrics without a sheet that was emptied", async () => {
    const { readResults } = await renderEditor({
      ...THREE_SHEETS,
      query: "?sheetIndex=1",
    });
    await openPosition();
    await pressButton("Move to unplaced parts");

    await pressButton("Save");

    expect(readResults()?.option).toMatchObject({
      newSheetCount: 2,
      pieceCount: 3,
    });
  });

  it("keeps the Smallest remnant value that the layout was calculated with", async () => {
    const { readResults } = await renderEditor({
      ...THREE_SHEETS,
      settings: { minRemnantMm: 500 },
    });
    await typePosition("0", "1000");

    await pressButton("Save");

    expect(readResults()?.option?.minRemnantMm).toBe(200);
  });

  it("returns to Results without a question", async () => {
    await renderEditor(THREE_SHEETS);
    await typePosition("0", "1000");

    await pressButton("Save");

    expect(getHeading("Results")).toBeOnTheScreen();
  });

  it("names a sheet with a guillotine violation on Results", async () => {
    await arrangePinwheel();

    await pressButton("Save");

    expect(screen.getByText("Not for a panel saw: sheet 1")).toBeOnTheScreen();
  });

  it("keeps the edits when the write fails", async () => {
    const { database } = await renderEditor(THREE_SHEETS);
    await typePosition("0", "1000");
    rejectWrites(database);

    await pressButton("Save");

    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByText("X 0 · Y 1000")).toBeOnTheScreen();
  });

  it("keeps the edits when the user declines to discard them", async () => {
    await renderEditor(THREE_SHEETS);
    await typePosition("0", "1000");

    await pressButton("Close");
    await pressButton("Keep editing");

    expect(screen.getByText("X 0 · Y 1000")).toBeOnTheScreen();
  });
});

describe("a project that cannot be edited", () => {
  it.each([
    { title: "No layout to edit", insertData: insertProject },
    { title: "This project is marked as cut", insertData: insertCutProject },
  ])(
    "leads back to the project from “$title”",
    async ({ title, insertData }) => {
      const { projectId, getPathname } = await renderProject(
        "editor",
        insertData,
      );
      expect(getHeading(title)).toBeOnTheScreen();

      await pressButton("Back to project");

      expect(getPathname()).toBe(`/projects/${projectId}/parts`);
    },
  );
});
