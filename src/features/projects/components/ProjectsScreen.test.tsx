import {
  insertCalculatedProject,
  insertProject,
  openTestDatabase,
  rejectWrites,
} from "@test/database";
import {
  fillField,
  flushUpdates,
  pressButton,
  pressControl,
} from "@test/interactions";
import { renderApp } from "@test/renderApp";
import { fireEvent, screen } from "@testing-library/react-native";
import { listProjectSummaries } from "@/db/repositories/projectSummaries";

async function renderProjectList() {
  const database = await openTestDatabase();
  insertCalculatedProject(database, { name: "Oak kitchen" });
  insertProject(database, [{ materialId: "glass" }], { name: "Café signs" });
  return renderApp({ database });
}

async function openRowMenu(name: string) {
  fireEvent(screen.getByRole("button", { name }), "longPress");
  await flushUpdates();
}

describe("Projects list", () => {
  it("shows a project's material, status and best efficiency", async () => {
    await renderProjectList();

    expect(
      screen.getByRole("button", { name: "Oak kitchen" }),
    ).toHaveTextContent(/4\.1%White laminated chipboard 18 mmCalculated/);
  });

  it.each(["cafe", "singns", "glass"])(
    "finds a project by %j",
    async (query) => {
      await renderProjectList();

      await fillField("Search projects", query);

      expect(screen.getByText("Café signs")).toBeOnTheScreen();
      expect(screen.queryByText("Oak kitchen")).not.toBeOnTheScreen();
    },
  );

  it("says so when no project matches the search", async () => {
    await renderProjectList();

    await fillField("Search projects", "zzzz");

    expect(screen.getByText("No projects match")).toBeOnTheScreen();
  });

  it("creates a project with the default kerf and cut mode", async () => {
    const { database } = await renderApp({
      settings: { defaultKerfMm: 3.2, defaultCutMode: "cross" },
    });

    await pressButton("Create project");

    expect(listProjectSummaries(database)).toMatchObject([
      { kerfMm: 3.2, cutMode: "cross" },
    ]);
  });

  it("lists a new project after going back from its editor", async () => {
    await renderApp();
    await pressButton("Create project");
    await pressControl("tab", "Settings");

    await pressButton("Back");

    expect(
      screen.getByRole("button", { name: "Untitled project" }),
    ).toBeOnTheScreen();
  });

  it("renames a project", async () => {
    await renderProjectList();
    await openRowMenu("Oak kitchen");
    await pressButton("Rename");

    await fillField("Project name", "Ash kitchen");
    await pressButton("Save");

    expect(
      screen.getByRole("button", { name: "Ash kitchen" }),
    ).toBeOnTheScreen();
  });

  it("keeps the typed name and shows a message when renaming fails", async () => {
    const { database } = await renderProjectList();
    await openRowMenu("Oak kitchen");
    await pressButton("Rename");
    await fillField("Project name", "Ash kitchen");
    rejectWrites(database);

    await pressButton("Save");

    expect(screen.getByRole("alert")).toHaveTextContent(/Couldn’t save/);
    expect(screen.getByLabelText("Project name")).toHaveDisplayValue(
      "Ash kitchen",
    );
  });

  it("opens the copy after duplicating a project", async () => {
    await renderProjectList();
    await openRowMenu("Oak kitchen");

    await pressButton("Duplicate");

    expect(
      screen.getByRole("heading", { name: "Oak kitchen (2)" }),
    ).toBeOnTheScreen();
  });

  it("deletes a project after confirmation", async () => {
    await renderProjectList();
    await openRowMenu("Oak kitchen");
    await pressButton("Delete");

    await pressButton("Delete project");

    expect(screen.queryByText("Oak kitchen")).not.toBeOnTheScreen();
  });

  it("keeps a project when Android's back button closes the confirmation", async () => {
    const { pressAndroidBack } = await renderProjectList();
    await openRowMenu("Oak kitchen");
    await pressButton("Delete");

    await pressAndroidBack();

    expect(screen.getByText("Oak kitchen")).toBeOnTheScreen();
  });
});
