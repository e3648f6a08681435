import { insertSample as insertDamagedProject } from "@dev/samples/data/damagedProject";
import { openSqlJsConnection } from "@dev/sqlJsConnection";
import { insertProject, openTestDatabase } from "@test/database";
import { pressButton, pushRoute } from "@test/interactions";
import { getHeading } from "@test/queries";
import { renderApp } from "@test/renderApp";
import { renderProject } from "@test/renderProject";
import { screen } from "@testing-library/react-native";

const DAMAGED_BYTES = new Uint8Array(4096).fill(7);

async function renderWithDamagedFile() {
  const databaseFile = {
    openConnection: jest.fn(() => openSqlJsConnection(DAMAGED_BYTES)),
    readBytes: async () => DAMAGED_BYTES,
  };
  return { ...(await renderApp({ services: { databaseFile } })), databaseFile };
}

describe("A database that cannot be opened", () => {
  it("can be shared as it is", async () => {
    const { exporter } = await renderWithDamagedFile();

    await pressButton("Share database file");

    expect(exporter.shareFile.mock.calls).toMatchObject([
      [{ fileName: "sawmap.db", content: DAMAGED_BYTES }],
    ]);
  });

  it("shows a message when sharing fails", async () => {
    const { exporter } = await renderWithDamagedFile();
    exporter.shareFile.mockRejectedValue(new Error("ENOSPC"));

    await pressButton("Share database file");

    expect(screen.getByRole("alert")).toHaveTextContent(/^Couldn’t share/);
  });

  it("shows a message when a retry fails", async () => {
    await renderWithDamagedFile();

    await pressButton("Try again");

    expect(screen.getByRole("alert")).toHaveTextContent(
      /still can’t be opened/,
    );
  });

  it("opens with its projects when a retry succeeds", async () => {
    const { database, databaseFile } = await renderWithDamagedFile();
    insertProject(database);
    databaseFile.openConnection.mockResolvedValue(database.connection);

    await pressButton("Try again");

    expect(await screen.findByText("Kitchen")).toBeOnTheScreen();
  });

  it("asks for an update if a newer release wrote it", async () => {
    const database = await openTestDatabase();
    database.connection.executeStatement(
      "UPDATE __drizzle_migrations SET created_at = created_at + 1",
      [],
    );

    await renderApp({ database });

    expect(getHeading("Update Sawmap")).toBeOnTheScreen();
  });
});

describe("A render error", () => {
  // React logs each error that a boundary catches.
  let errorLog: jest.SpyInstance;
  beforeEach(() => {
    errorLog = jest.spyOn(console, "error").mockImplementation();
  });
  afterEach(() => errorLog.mockRestore());

  it("leads back to Projects", async () => {
    const { database } = await renderApp();
    await pushRoute(`/projects/${insertDamagedProject(database)}/results`);
    expect(getHeading("Couldn’t show this screen")).toBeOnTheScreen();

    await pressButton("Go to projects");

    expect(getHeading("Projects")).toBeOnTheScreen();
  });

  it("leads back to Projects when a link opened the app", async () => {
    await renderProject("results", insertDamagedProject);

    await pressButton("Go to projects");

    expect(getHeading("Projects")).toBeOnTheScreen();
  });
});

describe("A link to a deleted project", () => {
  it.each([
    "parts",
    "settings",
    "results",
    "calculation",
    "editor",
    "guide",
    "add-set",
    "part-form",
    "sheet-form",
  ])("leads from %s back to Projects", async (routeName) => {
    await renderApp({ url: `/projects/deleted/${routeName}` });

    await pressButton("Go to projects");

    expect(getHeading("Projects")).toBeOnTheScreen();
  });
});
