import { test } from "@playwright/test";
import {
  clickButton,
  fillField,
  openPreview,
  swipeRowLeft,
} from "../e2e/preview";
import { captureScreen } from "./capture";

test("projects without data", async ({ page }) => {
  await openPreview(page);
  await captureScreen(page, "projects-empty");
});

test("projects list", async ({ page }) => {
  await openPreview(page, "/?sample=kitchen");
  await captureScreen(page, "projects-list");
  await swipeRowLeft(page, /^Oak kitchen/);
  await captureScreen(page, "projects-swiped");
  await clickButton(page, "Delete Oak kitchen");
  await captureScreen(page, "projects-delete");
  await clickButton(page, "Cancel");
  await page.getByRole("searchbox").fill("wardrobe");
  await captureScreen(page, "projects-no-match");
  await clickButton(page, "Clear search");
  await clickButton(page, "Open menu");
  await captureScreen(page, "projects-drawer");
});

test("project settings", async ({ page }) => {
  await openPreview(page, "/?sample=kitchen");
  await clickButton(page, /^Oak kitchen/);
  await page.getByRole("tab", { name: "Settings" }).click();
  await captureScreen(page, "projects-settings");
  await clickButton(page, "Project menu");
  await captureScreen(page, "projects-menu");
  await clickButton(page, "Close");
  await clickButton(page, /^Edit kerf/);
  await fillField(page, "Kerf", "50");
  await clickButton(page, "Save");
  await captureScreen(page, "projects-kerf-invalid");
});
