import { type Page, test } from "@playwright/test";
import {
  getCanvas,
  holdDrag,
  locateCenter,
  locateSheetPoint,
  openEditor,
} from "../e2e/editorCanvas";
import { clickButton, fillField } from "../e2e/preview";
import { captureScreen } from "./capture";
import { pinchOpen } from "./pinch";

test.use({ hasTouch: true });

async function tapSheet(page: Page, xMm: number, yMm: number) {
  const { x, y } = await locateSheetPoint(page, xMm, yMm);
  await page.mouse.click(x, y);
}

test("editor drag", async ({ page }) => {
  await openEditor(page);
  await captureScreen(page, "editor");
  const overlapPoint = await locateSheetPoint(page, 2350, 420);
  await holdDrag(page, await locateSheetPoint(page, 1800, 600), overlapPoint);
  await captureScreen(page, "editor-drag");
  await page.mouse.up();
  await tapSheet(page, 1870, 1100);
  await captureScreen(page, "editor-overlap");
  await holdDrag(
    page,
    overlapPoint,
    await locateCenter(page.getByRole("tab", { name: "Sheet 2" })),
  );
  await captureScreen(page, "editor-drag-to-tab");
});

test("editor zoom", async ({ page }) => {
  await openEditor(page);
  await clickButton(page, "Snap");
  await page.getByRole("radio", { name: "50" }).click();
  await captureScreen(page, "editor-snapping");
  await clickButton(page, "Done");
  await tapSheet(page, 1600, 1100);
  await pinchOpen(getCanvas(page));
  await captureScreen(page, "editor-zoom");
});

test("editor tools", async ({ page }) => {
  await openEditor(page);
  await clickButton(page, "14 parts on this sheet");
  await captureScreen(page, "editor-part-list");
  await clickButton(page, "End panel, X 10 · Y 10");
  await clickButton(page, "Scale");
  await fillField(page, "Scale", "80.2");
  await captureScreen(page, "editor-scale");
  await clickButton(page, "Apply size");
  await captureScreen(page, "editor-resized");
  await clickButton(page, /^End panel X/);
  await captureScreen(page, "editor-position");
  await clickButton(page, "Move to another sheet");
  await captureScreen(page, "editor-target-sheet");
  await clickButton(page, /^Sheet 2/);
  await clickButton(page, "Add sheet");
  await captureScreen(page, "editor-add-sheet");
});

test("editor with an empty tray", async ({ page }) => {
  await openEditor(page);
  await clickButton(page, /^Place Top drawer/);
  await clickButton(page, /^Place Corner shelf/);
  await clickButton(page, /^Place Rail/);
  await captureScreen(page, "editor-refusal");
  await page.getByRole("tab", { name: "Sheet 4" }).click();
  await clickButton(page, /^Place Rail/);
  await captureScreen(page, "editor-empty-tray");
});
