import {
  insertCalculatedProject,
  insertProject,
  openTestDatabase,
  rejectWrites,
} from "@test/database";
import {
  fillField,
  longPressButton,
  pressButton,
  pressControl,
} from "@test/interactions";
import { getButton, getHeading, queryButton } from "@test/queries";
import { renderApp } from "@test/renderApp";
import { screen } from "@testing-library/react-native";
import { projects } from "@/db/schema";

async function renderProjectList() {
  const database = await openTestDatabase();
  insertCalculatedProject(database, { name: "Oak kitchen" });
  insertProject(database, [{ materialId: "glass" }], { name: "Café signs" });
  return renderApp({ database });
}

describe("Projects list", () => {
  it("shows a project's material, status and best efficiency", async () => {
    await renderProjectList();

    expect(getButton("Oak kitchen")).toHaveTextContent(
      /4\.1%White laminated chipboard 18 mmCalculated/,
    );
  });

  it("shows the date of a project's last edit", async () => {
    const database = await openTestDatabase();
    insertProject(database);
    const updatedAt = new Date(2020, 2, 5).getTime();
    database.orm.update(projects).set({ updatedAt }).run();

    await renderApp({ database });

    expect(getButton("Kitchen")).toHaveTextContent(/5 Mar 2020/);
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

  it("lists a new project after going back from its editor", async () => {
    await renderApp();
    await pressButton("Create project");
    await pressControl("tab", "Settings");

    await pressButton("Back");

    expect(getButton("Untitled project")).toBeOnTheScreen();
  });

  it("renames a project", async () => {
    await renderProjectList();
    await longPressButton("Oak kitchen");
    await pressButton("Rename");

    await fillField("Project name", "Ash kitchen");
    await pressButton("Save");

    expect(getButton("Ash kitchen")).toBeOnTheScreen();
  });

  it("keeps the typed name and shows a message when renaming fails", async () => {
    const { database } = await renderProjectList();
    await longPressButton("Oak kitchen");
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
    await longPressButton("Oak kitchen");

    await pressButton("Duplicate");

    expect(getHeading("Oak kitchen (2)")).toBeOnTheScreen();
  });

  it("deletes a project after confirmation", async () => {
    await renderProjectList();
    await longPressButton("Oak kitchen");
    await pressButton("Delete");

    await pressButton("Delete project");

    expect(screen.queryByText("Oak kitchen")).not.toBeOnTheScreen();
  });

  it("keeps a project when Android's back button closes the confirmation", async () => {
    const { pressAndroidBack } = await renderProjectList();
    await longPressButton("Oak kitchen");
    await pressButton("Delete");

    await pressAndroidBack();

    expect(queryButton("Delete project")).not.toBeOnTheScreen();
    expect(screen.getByText("Oak kitchen")).toBeOnTheScreen();
  });
});
