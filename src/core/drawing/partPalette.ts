/** The colours differ in lightness and hue, for colour-blind readers. */
const PART_PALETTE = [
  { light: "#B1D5F6", dark: "#93B9DE", print: "#DCECFB", edge: "#3F719F" },
  { light: "#FBE7A3", dark: "#DFCA85", print: "#FDF4D6", edge: "#94761A" },
  { light: "#86C9B4", dark: "#6BAF9A", print: "#C9E7DD", edge: "#276855" },
  { light: "#B0A6E4", dark: "#968BCE", print: "#DBD7F3", edge: "#584BA3" },
  { light: "#DAF1EA", dark: "#BCD6CE", print: "#EEF9F6", edge: "#4F8878" },
  { light: "#D0BC8A", dark: "#B39F6D", print: "#EAE1CA", edge: "#735F2B" },
];

export function getPaletteIndex(partNumber: number): number {
  return (partNumber - 1) % PART_PALETTE.length;
}

export function getPartColors(
  partNumber: number,
  scheme: "light" | "dark" | "print",
) {
  const colors = PART_PALETTE[getPaletteIndex(partNumber)];
  return { fill: colors[scheme], edge: colors.edge };
}
