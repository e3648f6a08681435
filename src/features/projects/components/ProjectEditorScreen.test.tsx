import { insertCalculatedProject } from "@test/database";
import { fillField, pressButton, pressControl } from "@test/interactions";
import { getHeading } from "@test/queries";
import { renderApp } from "@test/renderApp";
import { renderProject } from "@test/renderProject";
import { screen } from "@testing-library/react-native";
import type { Settings } from "@/core/model/settings";
import type { Database } from "@/db/database";
import { updateProjectRow } from "@/db/repositories/invalidation";

function renderSettingsTab(settings?: Partial<Settings>) {
  return renderProject("settings", insertCalculatedProject, { settings });
}

function insertEditedProject(database: Database): string {
  const projectId = insertCalculatedProject(database);
  updateProjectRow(database, projectId, { status: "edited" });
  return projectId;
}

describe("Project settings", () => {
  it("discards the layouts when a cut mode change is confirmed", async () => {
    const { readProject } = await renderSettingsTab();

    await pressControl("radio", "Lengthwise");
    await pressButton("Discard layouts");

    expect(readProject()).toMatchObject({ cutMode: "length", status: "draft" });
  });

  it("changes nothing when the warning is declined", async () => {
    const { readProject } = await renderSettingsTab();

    await pressButton("Increase kerf");
    await pressButton("Cancel");

    expect(readProject()).toMatchObject({ kerfMm: 4, status: "calculated" });
  });

  it("keeps the layouts when the cutting cost changes", async () => {
    const { readProject } = await renderSettingsTab();
    await pressButton(/^Cutting cost/);

    await fillField("Cutting cost", "0,75");
    await pressButton("Save");

    expect(readProject()).toMatchObject({
      cutCostPerM: 0.75,
      status: "calculated",
    });
  });

  it("shows the allowed range for an invalid kerf", async () => {
    await renderSettingsTab();
    await pressButton(/^Edit kerf/);

    await fillField("Kerf", "50");
    await pressButton("Save");

    expect(screen.getByRole("alert")).toHaveTextContent("Kerf must be 0–20 mm");
  });

  it("stores a fractional inch trim in millimetres", async () => {
    const { readProject } = await renderSettingsTab({ unit: "in" });
    await pressButton(/^Trim,/);

    await fillField("Trim", "3/8");
    await pressButton("Save");
    await pressButton("Discard layouts");

    expect(readProject().trimMm).toBe(9.525);
  });

  it("keeps a length that is displayed rounded when it is saved untouched", async () => {
    const { readProject } = await renderSettingsTab({ unit: "in" });
    await pressButton("Edit kerf, ≈5/32 in");

    await pressButton("Save");

    expect(readProject()).toMatchObject({ kerfMm: 4, status: "calculated" });
  });
});

describe("Project editor", () => {
  it.each([
    ["Replace and calculate", "calculated"],
    ["Cancel", "edited"],
  ])(
    "asks before recalculating over manual edits, and %s leaves the project %s",
    async (answer, expectedStatus) => {
      const { readProject } = await renderProject("parts", insertEditedProject);
      await pressButton("Recalculate");
      expect(screen.getByText("Replace your manual edits?")).toBeOnTheScreen();

      await pressButton(answer);

      expect(readProject().status).toBe(expectedStatus);
    },
  );

  it("goes back to the project list from any tab", async () => {
    const { getPathname } = await renderApp();
    await pressButton("Create project");
    await pressControl("tab", "Sheets");
    await pressControl("tab", "Settings");

    await pressButton("Back");

    expect(getPathname()).toBe("/");
  });

  it("reports a link to an unknown tab", async () => {
    await renderProject("drawings", insertCalculatedProject);

    expect(getHeading("Not found")).toBeOnTheScreen();
  });

  it("opens Results with a cutting cost that was changed after the preload", async () => {
    await renderSettingsTab();
    await pressButton(/^Cutting cost/);
    await fillField("Cutting cost", "0,75");
    await pressButton("Save");

    await pressButton("View results");

    expect(screen.getByText("€0.75 per m")).toBeOnTheScreen();
  });

  it("switches to the copy after duplicating the project", async () => {
    await renderApp();
    await pressButton("Create project");
    await pressButton("Project menu");

    await pressButton("Duplicate");

    expect(getHeading("Untitled project (2)")).toBeOnTheScreen();
  });
});
