import { expect, test } from "@playwright/test";
import { pickFile } from "./backupSteps";
import { clickButton, getButton, openPreview } from "./preview";

test("a backup moves the projects to a fresh install", async ({
  page,
  browser,
}) => {
  await openPreview(page, "/settings?sample=everyState");
  const download = page.waitForEvent("download");
  await clickButton(page, "Back up");
  const backupPath = await (await download).path();

  const freshPage = await browser.newPage();
  await openPreview(freshPage, "/settings");
  await pickFile(freshPage, "Restore", backupPath);
  await clickButton(freshPage, "Replace everything");
  await expect(freshPage.getByRole("alert")).toHaveText("Backup restored");
  await expect(freshPage.getByRole("alert")).toBeHidden();
  await openPreview(freshPage);

  await expect(getButton(freshPage, /^Кухня 🍳/)).toBeVisible();
});

test("a link to a screen that throws leads back to Projects", async ({
  page,
}) => {
  await openPreview(page, "/?sample=damagedProject");
  await clickButton(page, /^Damaged project/);
  await page.waitForURL(/\/projects\//);
  await openPreview(page, page.url().replace(/\w+$/, "results"));

  await clickButton(page, "Go to projects");

  await expect(getButton(page, /^Damaged project/)).toBeVisible();
});
