import { expect, type Page, test } from "@playwright/test";
import { clickButton, getButton, openPreview } from "../e2e/preview";
import { captureScreen } from "./capture";

async function advanceSteps(page: Page, stepCount: number): Promise<void> {
  for (let index = 0; index < stepCount; index += 1) {
    await clickButton(page, "Next");
  }
}

async function advanceToLastCut(page: Page): Promise<void> {
  while (await getButton(page, "Next").isVisible()) await advanceSteps(page, 1);
}

test("guide steps", async ({ page }) => {
  const errors: Error[] = [];
  page.on("pageerror", (error) => errors.push(error));
  await openPreview(page, "/projects/kitchen/guide?sample=editableKitchen");
  await getButton(page, "Next").waitFor();
  await captureScreen(page, "guide-overview");
  await advanceSteps(page, 1);
  await captureScreen(page, "guide-trim");
  await advanceSteps(page, 5);
  await captureScreen(page, "guide-strip");
  await advanceSteps(page, 7);
  await captureScreen(page, "guide-part");
  await clickButton(page, "All steps");
  await captureScreen(page, "guide-list");
  await clickButton(page, /^Step 14,/);
  await clickButton(page, "Close");
  await page.getByRole("heading", { name: "Projects" }).waitFor();
  expect(errors).toEqual([]);
});

test("guide special sheets", async ({ page }) => {
  await openPreview(page, "/projects/fittings/guide?sample=cuttingGuide");
  await getButton(page, "Next").waitFor();
  await captureScreen(page, "guide-stack");
  await advanceToLastCut(page);
  await captureScreen(page, "guide-stack-end");
  await clickButton(page, "Next sheet");
  await captureScreen(page, "guide-not-guillotine");
  await clickButton(page, "Next sheet");
  await captureScreen(page, "guide-no-cuts");

  await openPreview(page, "/projects/draft/guide");
  await captureScreen(page, "guide-draft");

  await openPreview(page, "/projects/tokens/guide");
  await advanceSteps(page, 12);
  await captureScreen(page, "guide-dense");
});

test("guide in inches", async ({ page }) => {
  await openPreview(page, "/settings?sample=editableKitchen");
  await page.getByRole("radio", { name: "inches" }).click();
  await openPreview(page, "/projects/kitchen/guide");
  await getButton(page, "Next").waitFor();
  await captureScreen(page, "guide-inches-overview");
  await advanceSteps(page, 9);
  await captureScreen(page, "guide-inches");
});
