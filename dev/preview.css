/*
 * In a browser the stack and the drawer hide a screen with `display: none`. A
 * virtualized list then measures each row as zero high and mounts all of them.
 * On a phone a covered screen keeps its layout, as it does with this rule.
 */
#root [style*="display: none"] {
  /* biome-ignore lint/complexity/noImportantStyles: overrides an inline style */
  display: flex !important;
  content-visibility: hidden;
  opacity: 0;
}
