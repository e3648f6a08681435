import {
  buildDraftSheet,
  buildDragScene,
  TRAY_TOP,
} from "@test/editor/builders";
import { isolateWorklet } from "@test/optimizer/isolateWorklet";
import fc from "fast-check";
import type { Point } from "@/core/drawing/figures";
import { computeDragFrame } from "./dragFrame";
import { findPieceIndex, grabPlacedPiece, grabTrayPiece } from "./grab";

const worklets = {
  computeDragFrame,
  findPieceIndex,
  grabPlacedPiece,
  grabTrayPiece,
};
const sheet = buildDraftSheet([
  [0, 0, 1200, 900],
  [1204, 0, 30, 1500],
  [0, 904, 800, 800],
]);
const pointArbitrary = fc.record({
  x: fc.nat(390),
  y: fc.integer({ min: -100, max: TRAY_TOP + 50 }),
});

function simulateDrag(
  functions: typeof worklets,
  from: Point,
  to: Point,
  isGridEnabled: boolean,
) {
  const scene = buildDragScene(sheet, { isEnabled: isGridEnabled, stepMm: 10 });
  const grab =
    functions.grabPlacedPiece({ ...scene, selectedIndex: 1 }, from) ??
    functions.grabTrayPiece(scene, { widthMm: 300, heightMm: 200 });
  return [
    functions.findPieceIndex(scene, from),
    functions.computeDragFrame(scene, grab, to, 0),
  ];
}

describe("the serialized drag worklets", () => {
  it("give the same frames as the direct calls", () => {
    const isolatedWorklets = isolateWorklet(worklets);
    fc.assert(
      fc.property(pointArbitrary, pointArbitrary, fc.boolean(), (...drag) => {
        expect(simulateDrag(isolatedWorklets, ...drag)).toEqual(
          simulateDrag(worklets, ...drag),
        );
      }),
      { unbiased: true },
    );
  });
});
