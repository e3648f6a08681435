import { expect, test } from "@playwright/test";
import { clickButton, getButton, openPreview, swipeRowLeft } from "./preview";

const LONG_PRESS_DURATION_MS = 900;

test.use({ permissions: ["clipboard-read", "clipboard-write"] });

test("pasted cells bring their new material into the project", async ({
  page,
}) => {
  await openPreview(page);
  await clickButton(page, "Create project");
  await clickButton(page, "Add set");
  await page.evaluate(() =>
    navigator.clipboard.writeText(
      "Name\tLength\tWidth\tQty\tMaterial\nBack\t716\t796\t2\tHardboard 3mm",
    ),
  );
  await clickButton(page, "Paste");

  await clickButton(page, "Add 2 parts");

  await expect(
    page.getByRole("heading", { name: "Hardboard 3 mm" }),
  ).toBeVisible();
});

test("a part that was swiped away comes back with Undo", async ({ page }) => {
  await openPreview(page, "/?sample=kitchen");
  await clickButton(page, /^Oak kitchen/);
  await swipeRowLeft(page, /^Wall door/);
  await clickButton(page, "Delete Wall door");
  await expect(getButton(page, /^Wall door/)).toBeHidden();

  await clickButton(page, "Undo");

  await expect(getButton(page, /^Wall door/)).toBeVisible();
});

test("a long press selects a part", async ({ page }) => {
  await openPreview(page, "/?sample=kitchen");
  await clickButton(page, /^Oak kitchen/);

  await getButton(page, /^Wall door/).click({ delay: LONG_PRESS_DURATION_MS });

  await expect(
    page.getByRole("checkbox", { name: /^Wall door/ }),
  ).toBeChecked();
});
