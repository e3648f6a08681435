import { test } from "@playwright/test";
import { clickButton, openPreview } from "../e2e/preview";
import { captureScreen } from "./capture";

test("app settings", async ({ page }) => {
  await openPreview(page, "/settings");
  await captureScreen(page, "settings");
  await page.getByRole("radio", { name: "inches" }).click();
  await clickButton(page, /^Currency symbol/);
  await captureScreen(page, "settings-currency");
  await page.getByRole("radio", { name: "$" }).click();
  await clickButton(page, /^Appearance/);
  await captureScreen(page, "settings-appearance");
});
