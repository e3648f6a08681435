/*
 * In a browser the stack and the drawer hide a screen with `display: none`. A
 * virtualized list then measures each row as zero high and mounts all of them.
 * On a phone a covered screen keeps its layout, as it does with this rule.
 */
#root [aria-hidden="true"][style*="display: none"],
#root [style*="display: none"]:has(> [aria-hidden="true"]) {
  /* biome-ignore lint/complexity/noImportantStyles: overrides an inline style */
  display: flex !important;
  visibility: hidden;
}
