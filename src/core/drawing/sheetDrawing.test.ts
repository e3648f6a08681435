import { buildLayoutSheet, buildPart, buildPlacement } from "@test/builders";
import { indexById } from "@/core/collections";
import type { LayoutSheet } from "@/core/model/layout";
import { findPieceAt } from "./hitTest";
import { SCREEN_LABEL_METRICS } from "./labelFit";
import { createMapView } from "./projection";
import { drawFills, drawPieces } from "./sheetDrawing";
import { listPieceLabels, listRemnantLabels } from "./sheetLabels";
import { listSheetStacks } from "./sheetStacks";

const partsById = indexById([buildPart()]);
const fullScaleView = {
  scale: 1,
  originX: 0,
  originY: 0,
  width: 300,
  height: 200,
};

describe("drawPieces", () => {
  it("skips pieces outside the viewport", () => {
    const placements = [buildPlacement(), buildPlacement({ xMm: 604 })];

    expect(drawPieces(placements, partsById, fullScaleView)).toHaveLength(1);
  });

  it("keeps a piece visible that is smaller than the inset", () => {
    const [piece] = drawPieces(
      [buildPlacement({ widthMm: 1 })],
      partsById,
      fullScaleView,
    );

    expect(piece.box.width).toBeGreaterThan(0);
  });
});

describe("drawFills", () => {
  it("merges the pieces into one path for each palette colour", () => {
    const parts = Array.from({ length: 60 }, (_, index) =>
      buildPart({ id: `part-${index}`, number: index + 1 }),
    );
    const placements = parts.map(({ id }) => buildPlacement({ partId: id }));

    const fills = drawFills(
      drawPieces(placements, indexById(parts), fullScaleView),
    );

    expect(fills.map(({ pathData }) => pathData.match(/M/g)?.length)).toEqual([
      10, 10, 10, 10, 10, 10,
    ]);
  });
});

describe("sheet labels", () => {
  it("centres a label on the visible part of its piece", () => {
    const pieces = drawPieces([buildPlacement()], partsById, fullScaleView);

    const [{ center }] = listPieceLabels(
      pieces,
      fullScaleView,
      "mm",
      SCREEN_LABEL_METRICS,
    );

    expect(center).toEqual({
      x: expect.closeTo(150, 0),
      y: expect.closeTo(100, 0),
    });
  });

  function listLastRemnantNumbers(sheets: LayoutSheet[], width = 340) {
    const stacks = listSheetStacks(sheets);
    const { sheet, remnants } = stacks[stacks.length - 1];
    const view = createMapView(sheet, { width, height: width });
    return listRemnantLabels(remnants, view, "mm", SCREEN_LABEL_METRICS).map(
      ({ lines }) => lines[0].text,
    );
  }

  it("continues remnant numbers on the second sheet", () => {
    const sheets = [buildLayoutSheet(), buildLayoutSheet({ kind: "remnant" })];

    expect(listLastRemnantNumbers(sheets)).toEqual(["R3", "R4"]);
  });

  it("numbers a remnant once for each sheet of a stack", () => {
    const sheets = Array.from({ length: 3 }, () => buildLayoutSheet());

    expect(listLastRemnantNumbers(sheets)).toEqual([
      "R1, R3, R5",
      "R2, R4, R6",
    ]);
  });

  it("abbreviates the remnant numbers of a stack where they do not fit", () => {
    const sheets = Array.from({ length: 3 }, () => buildLayoutSheet());

    expect(listLastRemnantNumbers(sheets, 60)).toContain("R2…");
  });
});

describe("findPieceAt", () => {
  const pieces = {
    panel: { xMm: 0, yMm: 0, widthMm: 200, heightMm: 100 },
    longStrip: { xMm: 0, yMm: 102, widthMm: 200, heightMm: 4 },
    shortStrip: { xMm: 0, yMm: 108, widthMm: 80, heightMm: 4 },
  };

  it.each([
    ["the piece under the point", 100, 50, pieces.panel],
    ["a strip within 22 points", 150, 125, pieces.longStrip],
    ["the strip whose centre line is nearest", 5, 104, pieces.longStrip],
    ["nothing on waste", 150, 127, null],
  ])("finds %s", (_title, x, y, expected) => {
    expect(findPieceAt(Object.values(pieces), { x, y }, fullScaleView)).toBe(
      expected,
    );
  });
});

describe("listSheetStacks", () => {
  const sheet = buildLayoutSheet();

  it("stacks adjacent sheets that differ only in piece instances", () => {
    const copy = buildLayoutSheet({
      placements: [buildPlacement({ instance: 1 })],
    });

    expect(listSheetStacks([sheet, copy])).toMatchObject([
      { sheetIndex: 0, sheetCount: 2 },
    ]);
  });

  it.each([
    ["part", { placements: [buildPlacement({ partId: "part-2" })] }],
    ["position", { placements: [buildPlacement({ xMm: 1 })] }],
    ["stock item", { stockItemId: "stock-1" }],
    ["offcut list", { offcuts: [] }],
  ])("separates sheets with a different %s", (_title, overrides) => {
    expect(listSheetStacks([sheet, buildLayoutSheet(overrides)])).toHaveLength(
      2,
    );
  });
});
