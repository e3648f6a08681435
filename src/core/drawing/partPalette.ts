/** The colours differ in lightness and hue, for colour-blind readers. */
const PART_PALETTE = [
  { light: "#B1D5F6", dark: "#93B9DE", edge: "#3F719F" },
  { light: "#FBE7A3", dark: "#DFCA85", edge: "#94761A" },
  { light: "#86C9B4", dark: "#6BAF9A", edge: "#276855" },
  { light: "#B0A6E4", dark: "#968BCE", edge: "#584BA3" },
  { light: "#DAF1EA", dark: "#BCD6CE", edge: "#4F8878" },
  { light: "#D0BC8A", dark: "#B39F6D", edge: "#735F2B" },
];

export function getPaletteIndex(partNumber: number): number {
  return (partNumber - 1) % PART_PALETTE.length;
}

export function getPartColors(partNumber: number, scheme: "light" | "dark") {
  const colors = PART_PALETTE[getPaletteIndex(partNumber)];
  return { fill: colors[scheme], edge: colors.edge };
}
