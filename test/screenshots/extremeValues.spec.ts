import { type Page, test } from "@playwright/test";
import { clickButton, getButton, openPreview } from "../e2e/preview";
import { captureScreen } from "./capture";

async function openSampleInInches(page: Page, path: string): Promise<void> {
  await openPreview(page, "/settings");
  await page.getByRole("radio", { name: "inches" }).click();
  await openPreview(page, `${path}?sample=extremeValues`);
}

test("project with extreme values", async ({ page }) => {
  await openSampleInInches(page, "/");
  await captureScreen(page, "extreme-projects");
  await clickButton(page, /^Panelling/);
  await captureScreen(page, "extreme-parts");
  await clickButton(page, /^Wall panel/);
  await captureScreen(page, "extreme-part-form");
  await clickButton(page, "Close");
  await page.getByRole("tab", { name: "Sheets" }).click();
  await captureScreen(page, "extreme-sheets");
  await page.getByRole("tab", { name: "Settings" }).click();
  await captureScreen(page, "extreme-project-settings");
  await clickButton(page, "View results");
  await captureScreen(page, "extreme-results");
  await captureScreen(page, "extreme-results-area", {
    scrollTarget: page.getByRole("heading", { name: "Edge banding" }),
  });
  await captureScreen(page, "extreme-results-costs", {
    scrollTarget: page.getByText("Total cost"),
  });
  await clickButton(page, "Start cutting guide");
  await clickButton(page, "Next");
  await captureScreen(page, "extreme-guide");
  await clickButton(page, "Close");
  await clickButton(page, "Export");
  await page.getByRole("radio", { name: "Quote" }).click();
  await captureScreen(page, "extreme-export");
  await clickButton(page, "Prepare quote");
  await captureScreen(page, "extreme-quote");
});

test("stock and catalogs with extreme values", async ({ page }) => {
  await openSampleInInches(page, "/inventory");
  await getButton(page, "Add stock").waitFor();
  await captureScreen(page, "extreme-inventory");
  await clickButton(page, /reserved for Panelling/);
  await captureScreen(page, "extreme-stock-item");
  for (const route of ["locations", "materials", "edge-bands"]) {
    await openPreview(page, `/${route}`);
    await captureScreen(page, `extreme-${route}`);
  }
});
