import { type Page, test } from "@playwright/test";
import { clickButton, fillField, getButton, openPreview } from "../e2e/preview";
import { captureScreen } from "./capture";

const openInventory = (page: Page) =>
  openPreview(page, "/inventory?sample=inventory");

async function chooseOption(page: Page, name: string): Promise<void> {
  await page.getByRole("radio", { name, exact: true }).click();
}

async function openKitchen(page: Page): Promise<void> {
  await openPreview(page, "/?sample=inventory");
  await clickButton(page, /^Oak kitchen/);
}

test("inventory list", async ({ page }) => {
  await openInventory(page);
  await captureScreen(page, "inventory-list");
  await getButton(page, /Not cut yet$/)
    .first()
    .click();
  await captureScreen(page, "inventory-item");
  await clickButton(page, /^Location,/);
  await captureScreen(page, "inventory-move");
  await chooseOption(page, "Glass store");
  await clickButton(page, "Select");
  await page.getByRole("checkbox").first().click();
  await clickButton(page, /^Rack B,/);
  await captureScreen(page, "inventory-selection");
});

test("inventory filters", async ({ page }) => {
  await openInventory(page);
  await clickButton(page, "Minimum size");
  await fillField(page, "Width", "600");
  await fillField(page, "Height", "900");
  await captureScreen(page, "inventory-minimum-size");
  await clickButton(page, "Show stock");
  await page.getByRole("switch", { name: "Used" }).click();
  await captureScreen(page, "inventory-used");
  await clickButton(page, "Search");
  await page.getByRole("searchbox").fill("walnut");
  await getButton(page, "Clear filters").waitFor();
  await captureScreen(page, "inventory-no-match");
});

test("inventory in inches", async ({ page }) => {
  await openPreview(page, "/settings");
  await chooseOption(page, "inches");
  await openInventory(page);
  await captureScreen(page, "inventory-inches");
});

test("first stock item", async ({ page }) => {
  await openPreview(page, "/inventory");
  await captureScreen(page, "inventory-empty");
  await clickButton(page, "Add stock");
  await chooseOption(page, "Standard 2800 × 2070");
  await captureScreen(page, "inventory-form-sheet");
  await chooseOption(page, "Remnant");
  await clickButton(page, /^Material,/);
  await chooseOption(page, "Plywood 18 mm");
  await fillField(page, "Width", "620");
  await fillField(page, "Height", "900");
  await clickButton(page, "Save");
  await captureScreen(page, "inventory-form-remnant");
});

test("locations", async ({ page }) => {
  await openInventory(page);
  await clickButton(page, "Manage locations");
  await captureScreen(page, "inventory-locations");
  await clickButton(page, "Add location");
  await captureScreen(page, "inventory-new-location");
});

test("locations without entries", async ({ page }) => {
  await openPreview(page, "/locations");
  await captureScreen(page, "inventory-locations-empty");
});

test("cut project", async ({ page }) => {
  await openPreview(page, "/?sample=inventory");
  await clickButton(page, /^Bathroom mirror/);
  await captureScreen(page, "inventory-cut-project");
});

test("picking stock", async ({ page }) => {
  await openKitchen(page);
  await page.getByRole("tab", { name: "Sheets" }).click();
  await captureScreen(page, "inventory-sheets-tab");
  await page.getByRole("switch").click();
  await clickButton(page, "Discard layouts");
  await clickButton(page, /^From inventory, White/);
  await page.getByRole("checkbox").first().click();
  await captureScreen(page, "inventory-picker");
});

test("stock actions", async ({ page }) => {
  await openKitchen(page);
  await clickButton(page, "View results");
  await clickButton(page, "Reserve stock");
  await captureScreen(page, "inventory-results-actions", {
    scrollTarget: getButton(page, "Mark as cut"),
  });
  await clickButton(page, "Mark as cut");
  await captureScreen(page, "inventory-mark-as-cut");
  await clickButton(page, "Mark as cut");
  await captureScreen(page, "inventory-codes");
  await clickButton(page, "Done");
  await captureScreen(page, "inventory-results-cut", {
    scrollTarget: getButton(page, "Undo mark as cut"),
  });
});

test("stock conflict and option preview", async ({ page }) => {
  await openInventory(page);
  await clickButton(page, /reserved for Hall bench$/);
  await clickButton(page, "Edit");
  await fillField(page, "Width", "2400");
  await clickButton(page, "Save");
  await clickButton(page, /reserved for Hall bench$/);
  await clickButton(page, "Reserved for, Hall bench");
  await captureScreen(page, "inventory-results-changed");
  await clickButton(page, "Mark as cut");
  await captureScreen(page, "inventory-conflict");
  await clickButton(page, "Not now");
  await page
    .getByRole("radio", { name: /efficiency/ })
    .last()
    .click();
  await captureScreen(page, "inventory-results-preview");
  await clickButton(page, "Use this option");
  await captureScreen(page, "inventory-remove-remnants");
});
