import { readFileSync } from "node:fs";
import { test } from "@playwright/test";
import { pickFile } from "../e2e/backupSteps";
import { clickButton, getButton, openPreview } from "../e2e/preview";
import { captureScreen } from "./capture";

const BACKUP_PATH = "test/fixtures/v1/backup.json";
const BACKUP_TEXT = readFileSync(BACKUP_PATH, "utf8");

const REFUSED_TEXTS = {
  truncated: BACKUP_TEXT.slice(0, 1000),
  foreign: "600 x 400 x 2",
  inconsistent: BACKUP_TEXT.replace('"widthMm":396', '"widthMm":400'),
  newer: BACKUP_TEXT.replace('"version":1', '"version":1000'),
};

test("restore", async ({ page }) => {
  await openPreview(page, "/settings?sample=kitchen");
  await captureScreen(page, "backup-rows", {
    scrollTarget: page.getByText(/stays on this phone/),
  });
  await pickFile(page, "Restore", BACKUP_PATH);
  await getButton(page, "Replace everything").waitFor();
  await captureScreen(page, "backup-confirmation");
});

test("refused files", async ({ page }) => {
  await openPreview(page, "/settings");
  for (const [reason, text] of Object.entries(REFUSED_TEXTS)) {
    await pickFile(page, "Restore", {
      name: "backup.json",
      mimeType: "application/json",
      buffer: Buffer.from(text),
    });
    await page.getByRole("alert").waitFor();
    await captureScreen(page, `backup-${reason}`);
    await clickButton(page, "Close");
    await page.getByRole("alert").waitFor({ state: "hidden" });
  }
});

test("restore progress", async ({ page }) => {
  await openPreview(page, "/settings?fault=stalled-file");
  await clickButton(page, "Restore");
  await page.getByRole("progressbar").waitFor();
  await captureScreen(page, "backup-progress");
});

test("failed backup", async ({ page }) => {
  await openPreview(page, "/settings?fault=export");
  await clickButton(page, "Back up");
  await page.getByRole("alert").waitFor();
  await captureScreen(page, "backup-failed");
});
