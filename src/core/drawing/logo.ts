/** The logo's saw blade, centred in a 100 × 100 view box. */
export const BLADE_PATH =
  "M50.56 18.71Q58.41 13.17 67.63 15.78L64.08 22.05Q73.56 20.46 80.74 26.81L74.82 30.93Q84.04 33.61 87.75 42.45L80.64 43.58Q87.78 50.00 87.29 59.57L80.39 57.51Q84.04 66.39 79.44 74.81L74.12 69.95Q73.56 79.54 65.76 85.12L63.07 78.44Q58.41 86.83 48.96 88.49L49.44 81.29Q41.59 86.83 32.37 84.22L35.92 77.95Q26.44 79.54 19.26 73.19L25.18 69.07Q15.96 66.39 12.25 57.55L19.36 56.42Q12.22 50.00 12.71 40.43L19.61 42.49Q15.96 33.61 20.56 25.19L25.88 30.05Q26.44 20.46 34.24 14.88L36.93 21.56Q41.59 13.17 51.04 11.51L50.56 18.71Z";

/** The three pieces and the offcut inside the blade. */
export const LOGO_PANELS = [
  { x: 30.5, y: 34.5, width: 15, height: 31, isOffcut: false },
  { x: 47.9, y: 34.5, width: 21.6, height: 16, isOffcut: false },
  { x: 47.9, y: 52.9, width: 11.2, height: 12.6, isOffcut: false },
  { x: 61.5, y: 52.9, width: 8, height: 12.6, isOffcut: true },
];
