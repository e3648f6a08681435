/*
 * In a browser the router hides a covered screen with `display: none`. A
 * virtualized list then measures each row as zero high and mounts all of them.
 * On a phone a covered screen keeps its layout, as it does with this rule.
 */
#root [aria-hidden="true"][style*="display: none"] {
  /* biome-ignore lint/complexity/noImportantStyles: overrides an inline style */
  display: flex !important;
  visibility: hidden;
}
