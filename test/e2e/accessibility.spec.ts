import { expect, type Page, test } from "@playwright/test";
import { listAccessibilityViolations } from "./audit";
import { getButton, openPreview } from "./preview";

/** Each screen's path, and a button that shows once it has loaded. */
const MAIN_SCREENS = [
  ["/", "New project"],
  ["/projects/kitchen/parts", "Add part"],
  ["/projects/kitchen/sheets", "View results"],
  ["/projects/kitchen/part-form", "Save"],
  ["/projects/kitchen/results", "Start cutting guide"],
  ["/projects/kitchen/editor", "Rotate"],
  ["/projects/kitchen/guide", "Next"],
  ["/inventory", "Add stock", "inventory"],
  ["/materials", "New material"],
  ["/settings", "Back up"],
];

async function listViolationsInScheme(
  page: Page,
  colorScheme: "light" | "dark",
) {
  await page.emulateMedia({ colorScheme });
  return listAccessibilityViolations(page);
}

for (const [path, buttonName, sampleName = "editableKitchen"] of MAIN_SCREENS) {
  test(`${path} has no accessibility violation`, async ({ page }) => {
    await openPreview(page, `${path}?sample=${sampleName}`);
    await getButton(page, buttonName).waitFor();

    expect(await listViolationsInScheme(page, "light")).toEqual([]);
    expect(await listViolationsInScheme(page, "dark")).toEqual([]);
  });
}
