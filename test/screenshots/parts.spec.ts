import { expect, type Page, test } from "@playwright/test";
import {
  clickButton,
  fillField,
  openPreview,
  swipeRowLeft,
} from "../e2e/preview";
import { captureScreen } from "./capture";

test.use({ permissions: ["clipboard-read", "clipboard-write"] });

async function openKitchen(page: Page): Promise<void> {
  await openPreview(page, "/?sample=kitchen");
  await clickButton(page, /^Oak kitchen/);
}

async function clickRadio(page: Page, name: string): Promise<void> {
  await page.getByRole("radio", { name, exact: true }).click();
}

test("parts list and editing", async ({ page }) => {
  await openKitchen(page);
  await captureScreen(page, "parts-list");
  await clickButton(page, /^End panel/);
  await captureScreen(page, "parts-edit");
  await clickButton(page, /^Material/);
  await captureScreen(page, "parts-material-picker");
  await clickRadio(page, "Plywood 18 mm");
  await clickButton(page, /^Right groove/);
  await fillField(page, "Depth", "18");
  await clickButton(page, "Save groove");
  await captureScreen(page, "parts-groove");
  await clickButton(page, "Remove groove");
  await clickButton(page, "Save");
  await swipeRowLeft(page, /^Wall door/);
  await captureScreen(page, "parts-swiped");
});

test("new part", async ({ page }) => {
  await openPreview(page);
  await clickButton(page, "Create project");
  await captureScreen(page, "parts-empty");
  await clickButton(page, "Add part");
  await clickButton(page, "Save");
  await captureScreen(page, "parts-invalid");
  await fillField(page, "Width", "600");
  await fillField(page, "Height", "400");
  await clickButton(page, "Band all sides");
  await captureScreen(page, "parts-band-picker");
  await clickRadio(page, "Melamine 0.4 mm");
  await clickButton(page, "Save and add another");
  await expect(page.getByRole("textbox", { name: "Width" })).toBeFocused();
  await captureScreen(page, "parts-add-another");
  await clickRadio(page, "Circle");
  await fillField(page, "Diameter", "400");
  await clickButton(page, /^Edge band/);
  await captureScreen(page, "parts-circle");
  await clickRadio(page, "Triangle");
  await fillField(page, "Height", "300");
  await page.getByRole("switch", { name: "Lock grain" }).click();
  await captureScreen(page, "parts-triangle");
});

test("add set", async ({ page }) => {
  await openKitchen(page);
  await clickButton(page, "Add set");
  await captureScreen(page, "parts-set-empty");
  await fillField(
    page,
    "Part list",
    "600×400×2 Shelf\n564×100×10 Rail\n764×30000×8 Wall shelf\n320×720×4 Wall side\n564×560×5 Bottom",
  );
  await captureScreen(page, "parts-set");
  await clickButton(page, "Add 21 parts");
  await captureScreen(page, "parts-set-remaining");
  await fillField(
    page,
    "Part list",
    "600×400×2 Shelf of the tall cabinet beside the window\n1,200×400 Top\nHinges\n600×400×0\n2x600x400",
  );
  await captureScreen(page, "parts-set-errors");
  const lines = Array.from(
    { length: 2000 },
    (_, index) => `${100 + index}x400x2 Panel ${index + 1}`,
  );
  // `fill` would send two input events for each line.
  await fillField(page, "Part list", "");
  await page.evaluate(
    (text) => navigator.clipboard.writeText(text),
    lines.join("\n"),
  );
  await clickButton(page, /^Paste/);
  await captureScreen(page, "parts-set-long");
});
