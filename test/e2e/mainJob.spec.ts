import { expect, type Page, test } from "@playwright/test";
import {
  clickButton,
  fillField,
  getButton,
  openPreview,
  swipeRowLeft,
} from "./preview";

async function calculateTypedOrder(page: Page) {
  await openPreview(page);
  await clickButton(page, "Create project");
  await clickButton(page, "Add set");
  await fillField(
    page,
    "Part list",
    "600×400×10 Shelf\n560×720×6 Side\n564×100×8 Rail",
  );
  await clickButton(page, "Add 24 parts");
  await clickButton(page, "Calculate");
  await page.getByRole("heading", { name: "Results" }).waitFor();
}

test("a typed order gives three options", async ({ page }) => {
  await calculateTypedOrder(page);

  await expect(page.getByRole("radio", { name: /efficiency/ })).toHaveCount(3);
});

test("the preview keeps its layouts across a reload", async ({ page }) => {
  await calculateTypedOrder(page);
  await page.getByRole("img", { name: /^Cutting map/ }).waitFor();
  // The preview holds this lock while it writes the database file.
  await page.evaluate(() => navigator.locks.request("sawmap.db", () => {}));

  await page.reload();

  await expect(page.getByText("24 parts placed")).toBeVisible();
});

test("swiping a project deletes it after confirmation", async ({ page }) => {
  await openPreview(page, "/?sample=kitchen");
  await swipeRowLeft(page, /^Oak kitchen/);
  await clickButton(page, "Delete Oak kitchen");

  await clickButton(page, "Delete project");

  await expect(getButton(page, "Create project")).toBeVisible();
});
