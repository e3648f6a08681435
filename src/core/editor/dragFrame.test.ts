import {
  buildDraftSheet,
  buildDragScene,
  getCanvasPoint,
  TRAY_TOP,
} from "@test/editor/builders";
import type { Point } from "@/core/drawing/figures";
import {
  computeDragFrame,
  computeEdgeScrollX,
  hasReachedTarget,
} from "./dragFrame";
import { grabTrayPiece } from "./grab";

const scene = buildDragScene(
  buildDraftSheet([
    [0, 0, 600, 400],
    [1000, 0, 600, 400],
  ]),
);
const grab = grabTrayPiece(scene, { widthMm: 200, heightMm: 200 });

function computeFrame(pointer: Point, tabScrollX = 0) {
  return computeDragFrame(scene, grab, pointer, tabScrollX);
}

describe("computeDragFrame", () => {
  it("lists the pieces under the dragged one", () => {
    expect(computeFrame(getCanvasPoint(1300, 200))).toMatchObject({
      conflictIndexes: [1],
      hasError: true,
    });
  });

  it("reports a piece that crosses the sheet's edge", () => {
    expect(computeFrame(getCanvasPoint(2830, 1000))).toMatchObject({
      conflictIndexes: [],
      hasError: true,
    });
  });

  it("finds no conflict between a piece and its own former position", () => {
    const frame = computeDragFrame(
      scene,
      { ...grab, pieceIndex: 1 },
      getCanvasPoint(1300, 200),
      0,
    );

    expect(frame.hasError).toBe(false);
  });

  it.each([
    {
      name: "a tab",
      pointer: { x: 200, y: -20 },
      scrollX: 0,
      expected: { kind: "tab", sheetIndex: 1 },
    },
    {
      name: "a scrolled tab",
      pointer: { x: 200, y: -20 },
      scrollX: 240,
      expected: { kind: "tab", sheetIndex: 3 },
    },
    {
      name: "the tray",
      pointer: { x: 200, y: TRAY_TOP },
      scrollX: 0,
      expected: { kind: "tray" },
    },
    {
      name: "the toolbar",
      pointer: { x: 200, y: TRAY_TOP - 30 },
      scrollX: 0,
      expected: null,
    },
    {
      name: "the canvas beside the sheet",
      pointer: { x: 200, y: 2 },
      scrollX: 0,
      expected: null,
    },
  ])("finds the target over $name", ({ pointer, scrollX, expected }) => {
    expect(computeFrame(pointer, scrollX).target).toEqual(expected);
  });
});

describe("hasReachedTarget", () => {
  const freeFrame = computeFrame(getCanvasPoint(500, 1000));
  const snappedFrame = computeFrame(getCanvasPoint(120, 1000));

  it("is true on reaching an edge", () => {
    expect(hasReachedTarget(freeFrame, snappedFrame)).toBe(true);
  });

  it("is false while sliding along that edge", () => {
    expect(
      hasReachedTarget(snappedFrame, computeFrame(getCanvasPoint(130, 1200))),
    ).toBe(false);
  });
});

describe("computeEdgeScrollX", () => {
  it.each([
    { end: "right", x: 360, expectedIndex: 4 },
    { end: "left", x: 2, expectedIndex: 0 },
  ])(
    "brings the next tab under a pointer at the $end end",
    ({ x, expectedIndex }) => {
      const pointer = { x, y: -20 };
      const scrollX = computeEdgeScrollX(
        computeFrame(pointer, 120),
        scene.tabStrip,
      );

      expect(computeFrame(pointer, scrollX ?? 120).target).toEqual({
        kind: "tab",
        sheetIndex: expectedIndex,
      });
    },
  );

  it("does not scroll in the middle of the tabs", () => {
    expect(
      computeEdgeScrollX(computeFrame({ x: 200, y: -20 }), scene.tabStrip),
    ).toBeNull();
  });
});
