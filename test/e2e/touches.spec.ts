import { expect, test } from "@playwright/test";
import { locateCenter } from "./editorCanvas";
import {
  clickButton,
  fillField,
  getButton,
  openPreview,
  waitUntilTouchable,
} from "./preview";

test("a double tap in a picker does not press the control beneath", async ({
  page,
}) => {
  await openPreview(page, "/?sample=kitchen");
  await clickButton(page, /^Oak kitchen/);
  await clickButton(page, "Add part");
  await fillField(page, "Width", "600");
  await fillField(page, "Height", "400");
  const { x, y } = await locateCenter(getButton(page, "Swap width and height"));
  await clickButton(page, /^Material/);
  await page.getByRole("radio", { name: /^MDF/ }).waitFor();
  await waitUntilTouchable(page);

  await page.mouse.dblclick(x, y);

  await expect(page.getByRole("textbox", { name: "Width" })).toHaveValue("600");
});

test("a search in a scrolled list shows its first match", async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 400 });
  await openPreview(page, "/materials");
  await getButton(page, /^Acrylic/).hover();
  await page.mouse.wheel(0, 400);
  await expect(getButton(page, /^Acrylic/)).not.toBeInViewport();

  await page.getByRole("searchbox").fill("mm");

  await expect(getButton(page, /^Acrylic/)).toBeInViewport();
});
