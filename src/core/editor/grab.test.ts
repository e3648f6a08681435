import {
  buildDraftSheet,
  buildDragScene,
  getCanvasPoint,
} from "@test/editor/builders";
import { grabPlacedPiece } from "./grab";

/** A 30 mm strip between two panels. */
const scene = buildDragScene(
  buildDraftSheet([
    [0, 0, 2000, 600],
    [0, 604, 2000, 30],
    [0, 638, 2000, 600],
  ]),
);

describe("grabPlacedPiece", () => {
  it.each([
    {
      name: "the strip from its centre",
      xMm: 1000,
      yMm: 619,
      expectedIndex: 1,
    },
    {
      name: "the strip from 12 points beside its end",
      xMm: 1900,
      yMm: 715,
      expectedIndex: 1,
    },
    { name: "a panel from its corner", xMm: 30, yMm: 30, expectedIndex: 0 },
    {
      name: "nothing from empty space",
      xMm: 2500,
      yMm: 1800,
      expectedIndex: undefined,
    },
  ])("picks up $name", ({ xMm, yMm, expectedIndex }) => {
    expect(grabPlacedPiece(scene, getCanvasPoint(xMm, yMm))?.pieceIndex).toBe(
      expectedIndex,
    );
  });

  it("prefers the selected piece to a nearer strip", () => {
    expect(
      grabPlacedPiece({ ...scene, selectedIndex: 2 }, getCanvasPoint(1900, 715))
        ?.pieceIndex,
    ).toBe(2);
  });
});
