import { test } from "@playwright/test";
import { clickButton, getButton, openPreview } from "../e2e/preview";
import { captureScreen } from "./capture";

const SCREEN_PATHS = [
  ["projects", "/"],
  ["parts", "/projects/kitchen/parts"],
  ["part-form", "/projects/kitchen/part-form"],
  ["results", "/projects/kitchen/results"],
  ["editor", "/projects/kitchen/editor"],
  ["guide", "/projects/kitchen/guide"],
  ["inventory", "/inventory"],
  ["materials", "/materials"],
];

const CALCULATION_STATES = [
  ["stalled-worker", "Calculating"],
  ["worker", "The calculation failed"],
  ["write", "Couldn’t save the layouts"],
];

test("database that does not open", async ({ page }) => {
  await openPreview(page, "/?fault=open");
  await getButton(page, "Share database file").waitFor();
  await captureScreen(page, "faults-open");
});

for (const [name, path] of SCREEN_PATHS) {
  test(`${name} while loading and after a failed read`, async ({ page }) => {
    await openPreview(page, `${path}?fault=stalled-read`);
    await page.getByRole("progressbar", { name: "Loading" }).waitFor();
    await captureScreen(page, `faults-${name}-loading`);
    await openPreview(page, `${path}?fault=read`);
    await getButton(page, "Try again").waitFor();
    await captureScreen(page, `faults-${name}-read`);
  });
}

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
