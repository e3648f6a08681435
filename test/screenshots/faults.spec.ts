import { test } from "@playwright/test";
import { clickButton, openPreview } from "../e2e/preview";
import { captureScreen } from "./capture";

const PROJECTS_STATES = [
  ["open", "Couldn’t open your data"],
  ["read", "Couldn’t load this screen"],
];

const CALCULATION_STATES = [
  ["stalled-worker", "Calculating"],
  ["worker", "The calculation failed"],
  ["write", "Couldn’t save the layouts"],
];

for (const [fault, heading] of PROJECTS_STATES) {
  test(`projects with the fault ${fault}`, async ({ page }) => {
    await openPreview(page, `/?fault=${fault}`);
    await page.getByRole("heading", { name: heading, exact: true }).waitFor();
    await captureScreen(page, `faults-projects-${fault}`);
  });
}

test("projects with the fault stalled-read", async ({ page }) => {
  await openPreview(page, "/?fault=stalled-read");
  await page.getByRole("progressbar", { name: "Loading" }).waitFor();
  await captureScreen(page, "faults-projects-stalled-read");
});

test("projects with the fault write", async ({ page }) => {
  await openPreview(page, "/?sample=kitchen&fault=write");
  await clickButton(page, "New project");
  await captureScreen(page, "faults-projects-write");
});

for (const [fault, heading] of CALCULATION_STATES) {
  test(`calculation with the fault ${fault}`, async ({ page }) => {
    await openPreview(page, `/?sample=kitchen&fault=${fault}`);
    await clickButton(page, /^Oak kitchen/);
    await clickButton(page, "Calculate");
    await page.getByRole("heading", { name: heading }).waitFor();
    await captureScreen(page, `faults-calculation-${fault}`);
  });
}

test("render error", async ({ page }) => {
  await openPreview(page, "/?sample=damagedProject");
  await clickButton(page, /^Damaged project/);
  await clickButton(page, /results/i);
  await captureScreen(page, "faults-render");
});

test("link to a deleted project", async ({ page }) => {
  await openPreview(page, "/projects/deleted/results");
  await captureScreen(page, "faults-not-found");
});
