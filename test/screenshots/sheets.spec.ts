import { type Page, test } from "@playwright/test";
import { clickButton, fillField, openPreview } from "../e2e/preview";
import { captureScreen } from "./capture";

async function openSampleSheets(page: Page): Promise<void> {
  await openPreview(page, "/?sample=catalog");
  await clickButton(page, /^Oak kitchen/);
  await page.getByRole("tab", { name: "Sheets" }).click();
}

test("sheets tab", async ({ page }) => {
  await openSampleSheets(page);
  await captureScreen(page, "sheets-list");
  await clickButton(page, /^2800 × 2070, Not from inventory/);
  await captureScreen(page, "sheets-form-edit");
  await clickButton(page, "Delete sheet");
  await captureScreen(page, "sheets-missing");
});

test("new sheet size", async ({ page }) => {
  await openSampleSheets(page);
  await clickButton(page, /^New size of Oak/);
  await fillField(page, "Count", "0");
  await clickButton(page, "Save");
  await captureScreen(page, "sheets-form-invalid");
  await fillField(page, "Count", "");
  await page.getByRole("radio", { name: "2440 × 1220" }).click();
  await captureScreen(page, "sheets-form-new");
});

test("sheets tab without sheets", async ({ page }) => {
  await openPreview(page);
  await clickButton(page, "Create project");
  await page.getByRole("tab", { name: "Sheets" }).click();
  await captureScreen(page, "sheets-empty");
});

test("sheets tab in inches", async ({ page }) => {
  await openPreview(page, "/settings");
  await page.getByRole("radio", { name: "inches" }).click();
  await openSampleSheets(page);
  await captureScreen(page, "sheets-list-inches");
  await clickButton(page, /^New size of White/);
  await page.getByRole("radio", { name: "4 × 8 ft" }).click();
  await captureScreen(page, "sheets-form-inches");
});
