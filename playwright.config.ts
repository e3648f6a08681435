import { defineConfig } from "@playwright/test";
import which from "which";

const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8090);
const baseURL = `http://localhost:${PREVIEW_PORT}`;

export default defineConfig({
  timeout: 240_000,
  expect: { timeout: 30_000 },
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    launchOptions: {
      executablePath:
        process.env.CHROMIUM_PATH ??
        which.sync("chromium", { nothrow: true }) ??
        undefined,
    },
  },
  projects: [
    { name: "e2e", testDir: "test/e2e" },
    {
      name: "screenshots",
      testDir: "test/screenshots",
      use: { deviceScaleFactor: 2 },
    },
    { name: "bench", testDir: "bench/screens" },
  ],
  webServer: {
    command: `npm run preview:static -- --port ${PREVIEW_PORT}`,
    url: baseURL,
    reuseExistingServer: !process.env.CI,
    timeout: 600_000,
    env: {
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_UNSTABLE_HEADLESS: "1",
    },
  },
});
