import { expect, type Locator, type Page, test } from "@playwright/test";
import {
  getCanvas,
  holdDrag,
  locateCenter,
  locateSheetPoint,
  openEditor,
} from "./editorCanvas";
import { clickButton, getButton } from "./preview";

function getTab(page: Page, name: string) {
  return page.getByRole("tab", { name });
}

async function holdWallDoorOver(page: Page, target: Locator) {
  await holdDrag(
    page,
    await locateSheetPoint(page, 1800, 200),
    await locateCenter(target),
  );
}

async function expectVisibleSheet(
  page: Page,
  tabName: string,
  partsText: string,
) {
  await expect(getTab(page, tabName)).toHaveAttribute("aria-selected", "true");
  await expect(getCanvas(page)).toHaveAccessibleName(
    new RegExp(`^Cutting map with ${partsText}`),
  );
}

test("a part dragged to another sheet is undone, redone and saved", async ({
  page,
}) => {
  await openEditor(page);

  await holdWallDoorOver(page, getTab(page, "Sheet 2"));
  await page.mouse.up();
  await expectVisibleSheet(page, "Sheet 2", "2 parts");

  await clickButton(page, "Undo");
  await expectVisibleSheet(page, "Sheet 1", "14 parts");

  await clickButton(page, "Redo");
  await expectVisibleSheet(page, "Sheet 2", "2 parts");

  await clickButton(page, "Save");
  await clickButton(page, /^Oak kitchen.*Edited/);
  await clickButton(page, "View results");
  await expect(getCanvas(page)).toHaveAccessibleName(
    /^Cutting map with 13 parts/,
  );
});

test("a part dragged to the tray and back snaps one kerf from its neighbour", async ({
  page,
}) => {
  await openEditor(page);

  const cardCenter = await locateCenter(getButton(page, /^Place Top drawer/));
  await holdDrag(page, await locateSheetPoint(page, 2084, 1100), cardCenter);
  await page.mouse.up();
  await expectVisibleSheet(page, "Sheet 1", "13 parts");

  await holdDrag(page, cardCenter, await locateSheetPoint(page, 2260, 330));
  await page.mouse.up();

  await expectVisibleSheet(page, "Sheet 1", "14 parts");
  await expect(getButton(page, /^Top drawer X 2164 · Y 10/)).toBeVisible();
});

test("holding a part at the end of the tabs scrolls to the last sheet", async ({
  page,
}) => {
  await openEditor(page);

  await holdWallDoorOver(page, getButton(page, "Add sheet"));

  await expect(page.getByText("To sheet 4")).toBeVisible();
});
