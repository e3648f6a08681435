import { test } from "@playwright/test";
import { clickButton, fillField, openPreview } from "../e2e/preview";
import { captureScreen } from "./capture";

test("materials", async ({ page }) => {
  await openPreview(page, "/materials?sample=catalog");
  await captureScreen(page, "catalog-materials");
  await page
    .getByRole("searchbox", { name: "Search materials" })
    .fill("chipbord");
  await captureScreen(page, "catalog-materials-search");
  await clickButton(page, /^Oak laminated/);
  await captureScreen(page, "catalog-material-form");
  await clickButton(page, /^Colour/);
  await captureScreen(page, "catalog-material-colors");
  await page.getByRole("radio", { name: "Walnut" }).click();
  await clickButton(page, "Archive");
  await captureScreen(page, "catalog-material-archive");
});

test("edge bands", async ({ page }) => {
  await openPreview(page, "/edge-bands?sample=catalog");
  await captureScreen(page, "catalog-edge-bands");
  await clickButton(page, "New edge band");
  await fillField(page, "Name", "Oak veneer");
  await clickButton(page, "Save");
  await captureScreen(page, "catalog-edge-band-invalid");
});

for (const route of ["materials", "edge-bands"]) {
  test(`${route} without entries`, async ({ page }) => {
    await openPreview(page, `/${route}?sample=emptyCatalog`);
    await captureScreen(page, `catalog-${route}-empty`);
  });
}
