/**
 * In a browser, a picker's `Modal` becomes a dialog element, and the dropdown
 * library has no prop that names it. A phone has no such element.
 */
export function nameModalsByHeading(): void {
  new MutationObserver(() => {
    for (const modal of document.querySelectorAll(
      "[role=dialog]:not([aria-label])",
    )) {
      modal.ariaLabel = modal.querySelector("h1")?.textContent ?? null;
    }
  }).observe(document.body, { subtree: true, attributeFilter: ["role"] });
}
