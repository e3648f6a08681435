import AsyncStorage from "@react-native-async-storage/async-storage";
import {
  buildPickedFile,
  FIXTURE_BACKUP_TEXT,
  openFixtureDatabase,
  parseFixtureBackup,
} from "@test/backup/fixtures";
import { insertProject, openTestDatabase, rejectWrites } from "@test/database";
import { dumpTables } from "@test/dumpTables";
import { flushUpdates, pressButton } from "@test/interactions";
import { renderApp } from "@test/renderApp";
import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { DEFAULT_SETTINGS } from "@/core/model/settings";
import { useSettingsStore } from "@/lib/settingsStore";
import type { PickedFile } from "@/platform/services";

const fixture = parseFixtureBackup();
const FIXTURE_FILE = buildPickedFile(FIXTURE_BACKUP_TEXT);

function buildChangedFile(changes: object): PickedFile {
  return buildPickedFile(JSON.stringify({ ...fixture, ...changes }));
}

/** Presses Restore in an app with one project, and picks `file`. */
async function startRestore(file: PickedFile | null) {
  const database = await openTestDatabase();
  insertProject(database);
  const initialTables = dumpTables(database);
  await renderApp({
    url: "/settings",
    database,
    services: { pickFile: async () => file },
  });
  await pressButton("Restore");

  function assertUnchanged() {
    expect(dumpTables(database)).toEqual(initialTables);
    expect(useSettingsStore.getState()).toEqual(DEFAULT_SETTINGS);
  }
  return { database, assertUnchanged };
}

describe("Back up", () => {
  it("shares one file with all data and settings", async () => {
    const { exporter } = await renderApp({
      url: "/settings",
      database: await openFixtureDatabase(),
      settings: fixture.settings,
    });

    await pressButton("Back up");

    const [[{ content }]] = exporter.shareFile.mock.calls;
    expect(JSON.parse(Buffer.from(content).toString())).toEqual({
      ...fixture,
      createdAt: expect.any(Number),
    });
  });

  it("can be tried again after the share sheet fails", async () => {
    const { exporter } = await renderApp({ url: "/settings" });
    exporter.shareFile.mockRejectedValueOnce(new Error("ENOSPC"));
    await pressButton("Back up");
    expect(screen.getByRole("alert")).toHaveTextContent(/free storage/);

    await pressButton("Try again");

    expect(exporter.shareFile).toHaveBeenCalledTimes(2);
    expect(screen.queryByRole("alert")).toBeNull();
  });
});

describe("Restore", () => {
  it("shows what the backup holds beside the current data", async () => {
    await startRestore(FIXTURE_FILE);

    expect(
      screen.getByLabelText("Projects, 1 now, 6 in the backup"),
    ).toBeOnTheScreen();
  });

  it("replaces the projects in the list", async () => {
    await startRestore(FIXTURE_FILE);
    await pressButton("Replace everything");

    act(() => router.navigate("/"));
    await flushUpdates();

    expect(screen.getByText("Кухня 🍳")).toBeOnTheScreen();
    expect(screen.queryByText("Kitchen")).toBeNull();
  });

  it("applies the settings of the backup", async () => {
    await startRestore(FIXTURE_FILE);

    await pressButton("Replace everything");

    expect(useSettingsStore.getState()).toEqual(fixture.settings);
  });

  it("changes nothing when the user declines", async () => {
    const { assertUnchanged } = await startRestore(FIXTURE_FILE);

    await pressButton("Cancel");

    assertUnchanged();
  });

  it("shows no message when the user closes the file picker", async () => {
    await startRestore(null);

    expect(screen.queryByRole("alert")).toBeNull();
  });

  it.each([
    [/is incomplete/, buildPickedFile(FIXTURE_BACKUP_TEXT.slice(0, -1))],
    [/not a Sawmap backup/, buildPickedFile("600 x 400 x 2")],
    [
      /“Кухня 🍳” uses a missing edge band/,
      buildChangedFile({ edgeBandTypes: [] }),
    ],
    [/from a newer Sawmap/, buildChangedFile({ version: 1000 })],
    [/up to 100 MB/, { ...FIXTURE_FILE, size: 100_000_001 }],
  ])("refuses a file with the message %s", async (expected, file) => {
    const { assertUnchanged } = await startRestore(file);

    expect(screen.getByRole("alert")).toHaveTextContent(expected);
    assertUnchanged();
  });

  it("keeps the data and settings when the database write fails", async () => {
    const { database, assertUnchanged } = await startRestore(FIXTURE_FILE);
    rejectWrites(database);

    await pressButton("Replace everything");

    expect(screen.getByRole("alert")).toHaveTextContent(/free storage/);
    assertUnchanged();
  });

  it("says so when only the settings cannot be saved", async () => {
    await startRestore(FIXTURE_FILE);
    jest
      .mocked(AsyncStorage.setItem)
      .mockRejectedValueOnce(new Error("ENOSPC"));

    await pressButton("Replace everything");

    expect(screen.getByRole("alert")).toHaveTextContent(
      /data was restored, but the settings/,
    );
  });

  it("can be cancelled while a slow file is read", async () => {
    await startRestore({
      size: FIXTURE_FILE.size,
      text: () =>
        new Promise((resolve) =>
          setTimeout(resolve, 2000, FIXTURE_BACKUP_TEXT),
        ),
    });
    expect(
      screen.getByRole("progressbar", { name: "Checking the backup" }),
    ).toBeOnTheScreen();

    await pressButton("Cancel");
    await act(() => jest.advanceTimersByTimeAsync(3000));

    expect(screen.getByRole("button", { name: "Restore" })).toBeEnabled();
  });
});
