import { AxeBuilder } from "@axe-core/playwright";
import type { Page } from "@playwright/test";

const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR =
  "button, input, textarea, [role=button], [role=link], [role=checkbox], [role=radio], [role=switch], [role=tab]";

/** Axe's default rules include one for the name of each kind of control. */
async function listAxeViolations(page: Page): Promise<string[]> {
  // The legacy mode runs in the page itself instead of opening a second one.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ["violations"] })
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html}`),
  );
}

async function listSmallTargets(page: Page): Promise<string[]> {
  const controls = await page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll((elements: HTMLElement[]) =>
      elements.map((element) => ({
        name: element.ariaLabel ?? element.textContent,
        width: element.offsetWidth,
        height: element.offsetHeight,
      })),
    );
  return controls
    .filter(({ width, height }) => Math.min(width, height) < MIN_TARGET_SIZE)
    .map(
      ({ name, width, height }) => `target: ${name} is ${width} × ${height}`,
    );
}

/** Describes each axe violation and each visible control below 44 × 44. */
export async function listAccessibilityViolations(
  page: Page,
): Promise<string[]> {
  return [
    ...(await listAxeViolations(page)),
    ...(await listSmallTargets(page)),
  ];
}
