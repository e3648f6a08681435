const MAX_CLICK_DISTANCE = 10;

/** A mouse drag ends in a click, whereas a finger's drag ends in no tap. */
export function suppressClicksAfterDrags(): void {
  let start = { x: 0, y: 0 };
  window.addEventListener(
    "pointerdown",
    ({ x, y }) => {
      start = { x, y };
    },
    { capture: true },
  );
  window.addEventListener(
    "click",
    (event) => {
      const isKeyboardClick = event.detail === 0;
      const distance = Math.hypot(event.x - start.x, event.y - start.y);
      if (!isKeyboardClick && distance > MAX_CLICK_DISTANCE)
        event.stopPropagation();
    },
    { capture: true },
  );
}
