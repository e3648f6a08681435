import { expect, type Page } from "@playwright/test";

/** Opens `path`, such as "/?sample=kitchen", and waits for the first screen. */
export async function openPreview(page: Page, path = "/"): Promise<void> {
  await page.goto(path);
  await page.getByRole("heading").first().waitFor();
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true });
}

/** The app ignores touches for a moment after a screen or an overlay changes. */
export async function waitUntilTouchable(page: Page): Promise<void> {
  await expect(page.getByTestId("touch-blocker")).toHaveCount(0);
}

export async function clickButton(
  page: Page,
  name: string | RegExp,
): Promise<void> {
  const button = getButton(page, name);
  // A bottom sheet keeps its buttons until it has slid out.
  await expect(button).toHaveCount(1);
  await waitUntilTouchable(page);
  await button.click();
}

export async function fillField(
  page: Page,
  label: string,
  text: string,
): Promise<void> {
  await page.getByRole("textbox", { name: label, exact: true }).fill(text);
}

/** Drags the row that holds the button `name` to the left. */
export async function swipeRowLeft(
  page: Page,
  name: string | RegExp,
): Promise<void> {
  const box = await getButton(page, name).boundingBox();
  if (!box) throw new Error(`Button ${name} has no bounding box`);
  await waitUntilTouchable(page);
  const y = box.y + box.height / 2;
  await page.mouse.move(box.x + box.width * 0.7, y);
  await page.mouse.down();
  await page.mouse.move(box.x + box.width * 0.3, y, { steps: 4 });
  await page.mouse.up();
}
