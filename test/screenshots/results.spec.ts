import { expect, type Page, test } from "@playwright/test";
import {
  clickButton,
  getButton,
  openPreview,
  waitUntilTouchable,
} from "../e2e/preview";
import { captureScreen } from "./capture";
import { pinchOpen } from "./pinch";

function getMap(page: Page) {
  return page.getByRole("img", { name: /^Cutting map/ });
}

async function openResults(page: Page, projectName: RegExp): Promise<void> {
  await clickButton(page, projectName);
  await clickButton(page, "View results");
  await page.getByRole("heading", { name: "Results" }).waitFor();
}

async function returnToProjects(page: Page): Promise<void> {
  await clickButton(page, "Back");
  await clickButton(page, "Back");
}

function getHeading(page: Page, name: string) {
  return page.getByRole("heading", { name, exact: true });
}

test("calculation", async ({ page }) => {
  await openPreview(page, "/?sample=kitchen&fault=stalled-round");
  await clickButton(page, /^Oak kitchen/);
  await clickButton(page, "Calculate");
  await page.getByRole("heading", { name: "Best so far" }).waitFor();
  await captureScreen(page, "calculation");
});

test("results", async ({ page }) => {
  await openPreview(page, "/?sample=workshop");
  await captureScreen(page, "projects-workshop");
  await openResults(page, /^Oak kitchen/);
  await captureScreen(page, "results");
  await getMap(page).click({ position: { x: 30, y: 30 } });
  await page.getByRole("dialog").waitFor();
  await captureScreen(page, "results-piece");
  await clickButton(page, "Close");
  await clickButton(page, "Parts on this sheet");
  await captureScreen(page, "results-sheet-parts");
  await clickButton(page, "Close");
  await clickButton(page, /^Efficiency/);
  await captureScreen(page, "results-efficiency");
  await clickButton(page, "Close");
  await captureScreen(page, "results-area", {
    scrollTarget: getHeading(page, "Edge banding"),
  });
  await captureScreen(page, "results-costs", {
    scrollTarget: getHeading(page, "Costs"),
  });
  await returnToProjects(page);
  await openResults(page, /^Display cabinet/);
  await captureScreen(page, "results-shapes");
});

async function pinchMap(page: Page) {
  await waitUntilTouchable(page);
  // Otherwise the browser takes the pinch, to zoom the page.
  await getMap(page).evaluate((map) =>
    map.style.setProperty("touch-action", "none"),
  );
  await getMap(page).scrollIntoViewIfNeeded();
  await pinchOpen(getMap(page));
}

test("map zoom", async ({ page }) => {
  await openPreview(page, "/?sample=calculatedKitchen");
  await openResults(page, /^Oak kitchen/);
  await page.getByRole("tab", { name: "Sheet 2" }).click();
  const afterResize = async () => {
    await getButton(page, "Show whole sheet").waitFor({ state: "hidden" });
    await pinchMap(page);
    await getButton(page, "Show whole sheet").waitFor();
  };
  await captureScreen(page, "results-zoomed", { afterResize });
  await clickButton(page, "Full screen");
  await captureScreen(page, "results-full-screen");
  await captureScreen(page, "results-full-screen-zoomed", { afterResize });
});

test("results edge cases", async ({ page }) => {
  await openPreview(page, "/?sample=layoutEdgeCases");
  await openResults(page, /^Lockers/);
  await captureScreen(page, "results-remnant");
  await page
    .getByRole("tab", { name: /^Sheets \d/ })
    .first()
    .click();
  await captureScreen(page, "results-identical-sheets");
  await captureScreen(page, "results-no-prices", {
    scrollTarget: getHeading(page, "Costs"),
  });
  await returnToProjects(page);

  await openResults(page, /^Tokens/);
  await captureScreen(page, "results-9999-pieces");
  await returnToProjects(page);

  await openResults(page, /^Oversize/);
  await captureScreen(page, "results-nothing-placed");
  await returnToProjects(page);

  await openResults(page, /^Worktop/);
  await captureScreen(page, "results-one-option");
  await clickButton(page, /parts not placed/);
  await captureScreen(page, "results-unplaced");
});

test("results of a draft", async ({ page }) => {
  await openPreview(page, "/?sample=kitchen");
  await clickButton(page, /^Oak kitchen/);
  await expect(page).toHaveURL(/parts/);
  await openPreview(page, page.url().replace("parts", "results"));
  await captureScreen(page, "results-draft");
});
