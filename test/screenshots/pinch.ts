import type { Locator } from "@playwright/test";
import { locateCenter } from "../e2e/editorCanvas";

/** Moves two touch points apart from the centre of `target`. */
export async function pinchOpen(target: Locator): Promise<void> {
  const { x, y } = await locateCenter(target);
  const page = target.page();
  const session = await page.context().newCDPSession(page);
  for (const [index, spread] of [20, 30, 40, 60, 80, 100, 120].entries()) {
    await session.send("Input.dispatchTouchEvent", {
      type: index === 0 ? "touchStart" : "touchMove",
      touchPoints: [
        { id: 0, x: x - spread, y },
        { id: 1, x: x + spread, y },
      ],
    });
  }
  await session.send("Input.dispatchTouchEvent", {
    type: "touchEnd",
    touchPoints: [],
  });
}
