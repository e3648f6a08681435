import { randomUUID } from "node:crypto";
import { createBackHandler } from "@dev/backHandler";
import { act, screen } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import type { Settings } from "@/core/model/settings";
import { DEFAULT_SETTINGS } from "@/core/model/settings";
import { updateSettings } from "@/lib/settingsStore";
import { type Services, ServicesContext } from "@/platform/services";
import { openTestDatabase, type TestDatabase } from "./database";
import { createFakeExporter } from "./fakeExporter";
import { flushUpdates } from "./interactions";
import { createTestWorkers } from "./optimizer/testWorkers";

export interface RenderAppOptions {
  url?: string;
  /** Defaults to the database of a fresh install. */
  database?: TestDatabase;
  settings?: Partial<Settings>;
  services?: Partial<Services>;
}

/** Renders the real routes on in-memory SQLite and waits for the first screen. */
export async function renderApp({
  url = "/",
  settings,
  ...options
}: RenderAppOptions = {}) {
  const database = options.database ?? (await openTestDatabase());
  const exporter = createFakeExporter();
  const backHandler = createBackHandler();
  const services: Services = {
    databaseFile: {
      openConnection: async () => database.connection,
      readBytes: async () => database.connection.exportBytes(),
    },
    createId: randomUUID,
    optimizerWorkers: createTestWorkers(),
    exporter,
    pickFile: async () => null,
    backHandler,
    ...options.services,
  };
  await updateSettings({ ...DEFAULT_SETTINGS, ...settings });

  const { getPathname } = renderRouter("src/app", {
    initialUrl: url,
    wrapper: ({ children }) => (
      <ServicesContext value={services}>{children}</ServicesContext>
    ),
  });
  await flushUpdates();
  await screen.findAllByRole("heading");
  await flushUpdates();

  async function pressAndroidBack() {
    act(() => {
      backHandler.pressBack();
    });
    await flushUpdates();
  }

  return { database, exporter, getPathname, pressAndroidBack };
}
