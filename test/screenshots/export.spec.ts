import { type Page, test } from "@playwright/test";
import { clickButton, fillField, openPreview } from "../e2e/preview";
import { captureScreen } from "./capture";

async function openExportSheet(
  page: Page,
  sampleName: string,
  projectName: RegExp,
): Promise<void> {
  await openPreview(page, `/?sample=${sampleName}`);
  await clickButton(page, projectName);
  await clickButton(page, "View results");
  await clickButton(page, "Export");
}

async function openQuote(page: Page): Promise<void> {
  await page.getByRole("radio", { name: "Quote" }).click();
  await clickButton(page, "Prepare quote");
}

test("export", async ({ page }) => {
  await openExportSheet(page, "calculatedKitchen", /^Oak kitchen/);
  await captureScreen(page, "export");
  await openQuote(page);
  await fillField(page, "Customer", "Anna Berg");
  await fillField(page, "Markup", "25");
  await captureScreen(page, "export-quote");
});

test("export of a large unpriced job", async ({ page }) => {
  await openExportSheet(page, "largeOrder", /^Hotel partitions/);
  await clickButton(page, "Choose sheets");
  await captureScreen(page, "export-ranges");
  await clickButton(page, "Close");
  await openQuote(page);
  await fillField(page, "Markup", "5000");
  await captureScreen(page, "export-quote-incomplete");
});
