import {
  type SampleSheet,
  saveSampleLayout,
} from "@dev/samples/saveSampleLayout";
import {
  insertCalculatedProject,
  insertProject,
  rejectWrites,
} from "@test/database";
import { pressButton, pressControl } from "@test/interactions";
import { confirmCut } from "@test/inventory/steps";
import { listMapLabels } from "@test/mapLabels";
import { getHeading } from "@test/queries";
import { renderApp } from "@test/renderApp";
import { renderProject } from "@test/renderProject";
import { screen } from "@testing-library/react-native";
import { useKeepAwake } from "expo-keep-awake";
import type { Settings } from "@/core/model/settings";
import { markAsCut } from "@/db/repositories/cutProjects";

jest.mock("expo-keep-awake", () => ({ useKeepAwake: jest.fn() }));

const PARTS = [
  { name: "Side", widthMm: 2070, heightMm: 596.9, quantity: 4 },
  { name: "Arm", widthMm: 400, heightMm: 600, quantity: 2 },
  { name: "Leg", widthMm: 600, heightMm: 400, quantity: 2 },
  { name: "Wall", widthMm: 2070, heightMm: 2800 },
  { name: "Slat", widthMm: 2070, heightMm: 10, quantity: 200 },
];
const ONE_SIDE: SampleSheet = [["Side", 0, 0]];
const TWO_SIDES: SampleSheet = [...ONE_SIDE, ["Side", 600.9, 0]];
const PINWHEEL: SampleSheet = [
  ["Arm", 0, 0],
  ["Leg", 604, 0],
  ["Arm", 404, 604],
  ["Leg", 0, 404],
];

function renderGuide(
  sheets: SampleSheet[],
  { isCut, settings }: { isCut?: boolean; settings?: Partial<Settings> } = {},
) {
  return renderProject(
    "guide",
    (database) => {
      const projectId = insertProject(database, PARTS);
      if (sheets.length > 0) saveSampleLayout(database, projectId, sheets);
      if (isCut) markAsCut(database, projectId, 10);
      return projectId;
    },
    { settings },
  );
}

describe("Cutting guide", () => {
  it("shows the piece to take, the fence setting and what comes off", async () => {
    await renderGuide([TWO_SIDES]);
    await pressButton("Next");
    await pressButton("Next");

    expect(screen.getByLabelText("Keep fence at 596.9 mm")).toBeVisible();
    expect(
      screen.getAllByRole("listitem").map((row) => row.props["aria-label"]),
    ).toEqual([
      "Take: Rest from step 1, 2199.1 × 2070",
      "Cut across it to get: Side, 2070 × 596.9",
      "This leaves: Remnant R1, 1598.2 × 2070",
    ]);
  });

  it("shows the fence setting in fractional inches", async () => {
    await renderGuide([TWO_SIDES], { settings: { unit: "in" } });
    await pressButton("Next");

    expect(screen.getByLabelText("Set fence to 23 1/2 in")).toBeVisible();
    expect(listMapLabels()).toContain("23 1/2");
  });

  it("moves to the next sheet after the last step", async () => {
    await renderGuide([ONE_SIDE, TWO_SIDES]);
    await pressButton("Next");
    await pressButton("Next sheet");

    expect(getHeading("Sheet 2 of 2")).toBeVisible();
  });

  it("goes back to the last step of the previous sheet", async () => {
    await renderGuide([ONE_SIDE, TWO_SIDES]);
    await pressButton("Next");
    await pressButton("Next sheet");
    await pressButton("Back");

    expect(getHeading("Step 1 of 1")).toBeVisible();
  });

  it("jumps to a step of another sheet from the list", async () => {
    await renderGuide([ONE_SIDE, TWO_SIDES]);
    await pressButton("All steps");
    await pressControl("tab", "Sheet 2");
    await pressButton(/^Step 2,/);

    expect(getHeading("Step 2 of 2")).toBeVisible();
  });

  it("mounts only some rows of a long step list", async () => {
    await renderGuide([
      Array.from({ length: 200 }, (_, index) => ["Slat", 14 * index, 0]),
    ]);
    await pressButton("All steps");

    expect(screen.getAllByLabelText(/^Step \d+,/).length).toBeLessThan(60);
  });

  it("resumes after the app restarts", async () => {
    const { database, url } = await renderGuide([TWO_SIDES]);
    await pressButton("Next");
    screen.unmount();
    await renderApp({ database, url });

    expect(getHeading("Step 1 of 2")).toBeVisible();
  });

  it("continues from Results at the step where it was closed", async () => {
    await renderProject("results", insertCalculatedProject);
    await pressButton("Start cutting guide");
    await pressButton("Next");
    await pressButton("Close");
    await pressButton("Continue cutting guide");

    expect(getHeading("Step 1 of 2")).toBeVisible();
  });

  it("saves a step without reading the database", async () => {
    const { database } = await renderGuide([TWO_SIDES]);
    const execute = jest.spyOn(database.connection, "executeStatement");
    await pressButton("Next");

    expect(execute.mock.calls.map(([source]) => source)).toEqual([
      expect.stringMatching(/^update/),
    ]);
  });

  it("reports a failed save and still advances", async () => {
    const { database } = await renderGuide([TWO_SIDES]);
    rejectWrites(database);
    await pressButton("Next");

    expect(screen.getByText(/^Couldn’t save your progress/)).toBeOnTheScreen();
    expect(getHeading("Step 1 of 2")).toBeVisible();
  });

  it("keeps the screen awake", async () => {
    jest.mocked(useKeepAwake).mockClear();
    await renderGuide([ONE_SIDE]);

    expect(useKeepAwake).toHaveBeenCalled();
  });

  it("returns to the overview to repeat the steps for an identical sheet", async () => {
    await renderGuide([ONE_SIDE, ONE_SIDE, TWO_SIDES]);
    await pressButton("Next");
    await pressButton("Repeat for an identical sheet");

    expect(screen.getByText("2 sheets with the same cuts")).toBeVisible();
  });

  it.each<{ sheet: SampleSheet; reason: RegExp }>([
    { sheet: PINWHEEL, reason: /^No edge-to-edge cut separates/ },
    { sheet: [["Wall", 0, 0]], reason: /^The part takes up the whole sheet/ },
  ])("says $reason for a sheet without steps", async ({ sheet, reason }) => {
    await renderGuide([sheet]);

    expect(screen.getByText(reason)).toBeVisible();
  });

  it("moves to the next sheet from a sheet without steps", async () => {
    await renderGuide([PINWHEEL, ONE_SIDE]);
    await pressButton("Next sheet");

    expect(getHeading("Sheet 2 of 2")).toBeVisible();
  });

  it("marks the project as cut from the last step", async () => {
    const { readProject, projectId, getPathname } = await renderGuide([
      ONE_SIDE,
    ]);
    await pressButton("Next");
    await confirmCut();

    expect(readProject().cutAt).not.toBeNull();
    expect(getPathname()).toBe(`/projects/${projectId}/results`);
  });

  it("starts over after Done on a cut project", async () => {
    const { database, url } = await renderGuide([ONE_SIDE], { isCut: true });
    await pressButton("Next");
    await pressButton("Done");
    screen.unmount();
    await renderApp({ database, url });

    expect(getHeading("Sheet 1 of 1")).toBeVisible();
  });

  it("leads from a draft back to the project", async () => {
    const { projectId, getPathname } = await renderGuide([]);
    await pressButton("Back to project");

    expect(getPathname()).toBe(`/projects/${projectId}/parts`);
  });
});
