import { type Page, test } from "@playwright/test";
import { clickButton, fillField, openPreview } from "../e2e/preview";
import { captureScreen } from "./capture";

const EXPORTED_LIST = `Length,Width,Qty,Material,Label,Enabled,Top band,Left band,Notes
720,560,2,Plywood,Side,true,ABS 2 mm,,
716,396,2,Walnut veneer MDF 19 mm,Door,true,Walnut,Walnut,
764,540,3,Plywood,Shelf,true,ABS 2 mm,,
764,540,1,Plywood,Spare shelf,false,,,
716,796,1,Hardboard 3 mm,Back,true,,,`;

async function openKitchen(page: Page): Promise<void> {
  await openPreview(page, "/?sample=kitchen");
  await clickButton(page, /^Oak kitchen/);
}

test("an exported list", async ({ page }) => {
  await openKitchen(page);
  await clickButton(page, "Add set");
  await fillField(page, "Part list", EXPORTED_LIST);
  await captureScreen(page, "import-mappings");
  await clickButton(page, /^Walnut, Which band/);
  await captureScreen(page, "import-band-picker");
  await page.getByRole("radio", { name: "New band" }).click();
  await fillField(page, "Thickness", "0.6");
  await clickButton(page, "Save");
  await clickButton(page, /^Hardboard/);
  await page.getByRole("radio", { name: "New material" }).click();
  await captureScreen(page, "import-new-material");
  await clickButton(page, "Save");
  await page.getByRole("heading", { name: "Bands in this list" }).hover();
  await page.mouse.wheel(0, 2000);
  await captureScreen(page, "import-preview");
});

test("options for the whole set", async ({ page }) => {
  await openKitchen(page);
  await clickButton(page, "Add set");
  await fillField(
    page,
    "Part list",
    "1. Top 900x560x18\n2. Shelf 864x540 - 3 pcs\n3. Plinth 864x100x18",
  );
  await captureScreen(page, "import-question");
  await clickButton(page, "Thickness");
  await clickButton(page, /^Bands/);
  await clickButton(page, /^Bottom band/);
  await captureScreen(page, "import-set-bands");
  await clickButton(page, "Done");
  await captureScreen(page, "import-answered");
});

test("selecting parts", async ({ page }) => {
  await openKitchen(page);
  await clickButton(page, "Select parts");
  await page.getByRole("checkbox", { name: /^Base door/ }).click();
  await page.getByRole("checkbox", { name: /^Wall door/ }).click();
  await captureScreen(page, "selection");
  await clickButton(page, "Edit");
  await captureScreen(page, "selection-edit");
  await clickButton(page, "Close");
  await clickButton(page, "Multiply");
  await captureScreen(page, "selection-multiply");
  await clickButton(page, "Close");
  await clickButton(page, "Delete");
  await captureScreen(page, "selection-undo");
});

test("copying from a project", async ({ page }) => {
  await openPreview(page, "/?sample=kitchen");
  await clickButton(page, "New project");
  await clickButton(page, "Copy from a project");
  await captureScreen(page, "copy-projects");
  await clickButton(page, "Oak kitchen");
  await page.getByRole("checkbox", { name: /^Wall door/ }).click();
  await captureScreen(page, "copy-parts");
});
