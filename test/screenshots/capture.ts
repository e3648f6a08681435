import { expect, type Locator, type Page } from "@playwright/test";
import { listAccessibilityViolations } from "../e2e/audit";

const VIEWPORTS = {
  small: { width: 360, height: 640 },
  tablet: { width: 820, height: 1180 },
  phone: { width: 390, height: 844 },
};
const ANIMATION_DURATION_MS = 350;

/** SCREENSHOT_SIZES=phone,small limits the run to those viewports. */
const requestedSizes =
  process.env.SCREENSHOT_SIZES?.split(",") ?? Object.keys(VIEWPORTS);

interface CaptureOptions {
  scrollTarget?: Locator;
  /** Restores state that a change of viewport resets. */
  afterResize?(): Promise<void>;
}

/**
 * Writes screenshots/NAME.SIZE.SCHEME.png for each viewport and colour scheme,
 * then audits the screen. A violation fails the test without stopping it.
 */
export async function captureScreen(
  page: Page,
  name: string,
  { scrollTarget, afterResize }: CaptureOptions = {},
): Promise<void> {
  for (const [size, viewport] of Object.entries(VIEWPORTS)) {
    if (!requestedSizes.includes(size)) continue;
    await page.setViewportSize(viewport);
    await afterResize?.();
    for (const colorScheme of ["dark", "light"] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await scrollTarget?.evaluate((element) =>
        element.scrollIntoView({ block: "center" }),
      );
      await page.screenshot({
        path: `screenshots/${name}.${size}.${colorScheme}.png`,
      });
    }
  }
  await page.setViewportSize(VIEWPORTS.phone);
  expect.soft(await listAccessibilityViolations(page), name).toEqual([]);
}
