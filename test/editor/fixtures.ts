import type { EditorFixture } from "./renderEditor";

/** Each piece covers 400 mm along x and 600 mm along y. One Shelf is in the tray. */
export const THREE_SHEETS: EditorFixture = {
  parts: [
    { name: "Shelf", quantity: 4 },
    { name: "Door", materialId: "oak-chipboard", grainLocked: true },
  ],
  sheets: [
    [
      ["Shelf", 0, 0],
      ["Shelf", 1000, 0],
    ],
    [["Shelf", 0, 0]],
    [["Door", 0, 0]],
  ],
};

export const THREE_HUNDRED_PIECES: EditorFixture = {
  parts: [{ name: "Tile", widthMm: 130, heightMm: 130, quantity: 300 }],
  sheets: [
    Array.from({ length: 300 }, (_, index) => [
      "Tile",
      (index % 20) * 134,
      Math.floor(index / 20) * 134,
    ]),
  ],
};
