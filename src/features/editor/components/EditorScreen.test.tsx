import { buildLayoutSheet } from "@test/builders";
import {
  insertCalculatedProject,
  insertProject,
  openTestDatabase,
  rejectWrites,
} from "@test/database";
import { THREE_SHEETS } from "@test/editor/fixtures";
import { tapSheet } from "@test/editor/gestures";
import { countRedOutlines, renderEditor } from "@test/editor/renderEditor";
import { fillField, pressButton, pressControl } from "@test/interactions";
import { listMapLabels } from "@test/mapLabels";
import { renderApp } from "@test/renderApp";
import { render, screen } from "@testing-library/react-native";
import { projects } from "@/db/schema";
import { NonGuillotineNotice } from "@/features/results/components/NonGuillotineNotice";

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

function getSaveButton() {
  return screen.getByRole("button", { name: "Save" });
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

    expect(
      screen.getByRole("button", { name: /^Sheet \d/ }),
    ).toHaveAccessibleName("Sheet 2, Has room");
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

  it("marks the one part as resized", async () => {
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
    expect(getSaveButton()).toBeDisabled();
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

    expect(screen.getByText("No through cut frees 4 parts")).toBeOnTheScreen();
    expect(countRedOutlines()).toBe(4);
    expect(getSaveButton()).toBeEnabled();
  });
});

describe("saving", () => {
  it("stores a rotation and moves the project to edited", async () => {
    const { readResults } = await renderEditor(THREE_SHEETS);
    await tapSheet(200, 300);
    await pressButton("Rotate");

    await pressButton("Save");

    expect(readResults()?.option?.sheets[0].placements[0]).toMatchObject({
      rotated: true,
      widthMm: 600,
    });
    expect(readResults()?.details.project.status).toBe("edited");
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

  it("returns to Results without a question", async () => {
    await renderEditor(THREE_SHEETS);
    await typePosition("0", "1000");

    await pressButton("Save");

    expect(screen.getByRole("heading", { name: "Results" })).toBeOnTheScreen();
  });

  it("keeps the edits when the write fails", async () => {
    const { database } = await renderEditor(THREE_SHEETS);
    await typePosition("0", "1000");
    rejectWrites(database);

    await pressButton("Save");

    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByText("X 0 · Y 1000")).toBeOnTheScreen();
  });

  it("asks before leaving with unsaved edits", async () => {
    await renderEditor(THREE_SHEETS);
    await typePosition("0", "1000");

    await pressButton("Close");
    await pressButton("Keep editing");

    expect(screen.getByText("X 0 · Y 1000")).toBeOnTheScreen();
  });
});

describe("a project that cannot be edited", () => {
  it.each([
    { title: "No layout to edit", insert: insertProject, cutAt: null },
    {
      title: "This project is marked as cut",
      insert: insertCalculatedProject,
      cutAt: 1,
    },
  ])(
    "leads back to the project from “$title”",
    async ({ title, insert, cutAt }) => {
      const database = await openTestDatabase();
      const projectId = insert(database);
      database.orm.update(projects).set({ cutAt }).run();
      const { getPathname } = await renderApp({
        database,
        url: `/projects/${projectId}/editor`,
      });
      expect(screen.getByRole("heading", { name: title })).toBeOnTheScreen();

      await pressButton("Back to project");

      expect(getPathname()).toBe(`/projects/${projectId}/parts`);
    },
  );
});

describe("NonGuillotineNotice", () => {
  const sheet = buildLayoutSheet();

  it("names a sheet that holds a cluster", () => {
    const clusterSheet = buildLayoutSheet({
      cutTree: { ...sheet.cutTree, kind: "cluster", placementIndexes: [0] },
    });

    render(<NonGuillotineNotice sheets={[sheet, clusterSheet]} />);

    expect(screen.getByText("Not for a panel saw: sheet 2")).toBeOnTheScreen();
  });

  it("renders nothing for guillotine sheets", () => {
    render(<NonGuillotineNotice sheets={[sheet]} />);

    expect(screen.toJSON()).toBeNull();
  });
});
