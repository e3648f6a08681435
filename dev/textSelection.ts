/**
 * On a phone a tap selects no text. In a browser it places a caret, which also
 * outlives its field, and Chromium searches the document for it in every frame.
 */
export function limitSelectionToFields(): void {
  document.body.style.userSelect = "none";
  window.addEventListener("focusin", () => {
    if (!document.activeElement?.matches("input, textarea"))
      getSelection()?.removeAllRanges();
  });
}
