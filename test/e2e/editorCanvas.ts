import type { Locator, Page } from "@playwright/test";
import { getCenter, type Point } from "@/core/drawing/figures";
import { createCanvasView } from "@/core/editor/canvasView";
import { openPreview, waitUntilTouchable } from "./preview";

const SHEET_SIZE = { widthMm: 2800, heightMm: 2070 };

export function getCanvas(page: Page): Locator {
  return page.getByRole("img", { name: /^Cutting map/ });
}

export async function openEditor(page: Page): Promise<void> {
  await openPreview(page, "/projects/kitchen/editor?sample=editableKitchen");
  await getCanvas(page).waitFor();
}

async function getBox(locator: Locator) {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} has no bounding box`);
  return box;
}

export async function locateCenter(locator: Locator): Promise<Point> {
  return getCenter(await getBox(locator));
}

/** Converts a position on the fitted sheet to page coordinates. */
export async function locateSheetPoint(
  page: Page,
  xMm: number,
  yMm: number,
): Promise<Point> {
  await waitUntilTouchable(page);
  const box = await getBox(getCanvas(page));
  const { originX, originY, scale } = createCanvasView(SHEET_SIZE, box);
  return { x: box.x + originX + xMm * scale, y: box.y + originY + yMm * scale };
}

/** Drags without releasing the button. */
export async function holdDrag(
  page: Page,
  from: Point,
  to: Point,
): Promise<void> {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, { steps: 12 });
}
