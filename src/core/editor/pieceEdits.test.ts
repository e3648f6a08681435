import { buildEdgeBandType, buildPart } from "@test/builders";
import { buildDraftSheet } from "@test/editor/builders";
import type { DraftSheet } from "@/core/layout/draftSheet";
import { movePiece, rotatePiece, scalePiece } from "./pieceEdits";

const CONTEXT = { sheetIndex: 0, kerfMm: 4 };

function buildPiece(
  sheet: DraftSheet,
  overrides: Parameters<typeof buildPart>[0] = {},
) {
  return {
    part: buildPart({ name: "Door", ...overrides }),
    placement: sheet.placements[0],
  };
}

describe("rotatePiece", () => {
  it("swaps the sides and keeps the top left corner", () => {
    const sheet = buildDraftSheet([[100, 50, 600, 400]]);

    expect(rotatePiece([sheet], buildPiece(sheet))[0].placements).toMatchObject(
      [{ xMm: 100, yMm: 50, widthMm: 400, heightMm: 600, rotated: false }],
    );
  });

  it("moves a piece that would cross the trim line back inside", () => {
    const sheet = buildDraftSheet([[100, 1660, 600, 400]], { trimMm: 10 });

    expect(rotatePiece([sheet], buildPiece(sheet))[0].placements[0].yMm).toBe(
      1460,
    );
  });

  it("refuses a locked piece", () => {
    const sheet = buildDraftSheet([[0, 0, 600, 400]]);

    expect(() =>
      rotatePiece([sheet], buildPiece(sheet, { grainLocked: true })),
    ).toThrow("its grain is locked");
  });
});

describe("scalePiece", () => {
  it("scales the finished size of one piece, then deducts its bands", () => {
    const sheet = buildDraftSheet([
      [0, 0, 598, 400],
      [700, 0, 598, 400],
    ]);
    const piece = buildPiece(sheet, { bands: { left: buildEdgeBandType() } });

    expect(scalePiece([sheet], piece, 0.5)[0].placements).toMatchObject([
      { widthMm: 298, heightMm: 200, scale: 0.5 },
      { widthMm: 598, heightMm: 400, scale: 1 },
    ]);
  });
});

describe("movePiece", () => {
  const source = buildDraftSheet([[0, 0, 600, 400]]);
  const narrowSheet = buildDraftSheet([], { widthMm: 500, heightMm: 700 });

  function moveToSheet(target: DraftSheet, piece = buildPiece(source)) {
    return movePiece(
      [source, target],
      piece,
      { kind: "tab", sheetIndex: 1 },
      CONTEXT,
    )[1].placements.at(-1);
  }

  it("returns the same sheets for a drop at the piece's own position", () => {
    const sheets = [source];

    expect(
      movePiece(
        sheets,
        buildPiece(source),
        { kind: "position", xMm: 0, yMm: 0 },
        CONTEXT,
      ),
    ).toBe(sheets);
  });

  it("uses the smallest empty area of another sheet", () => {
    expect(moveToSheet(buildDraftSheet([[0, 0, 1000, 1600]]))).toMatchObject({
      xMm: 0,
      yMm: 1604,
    });
  });

  it("rotates an unlocked piece that fits another sheet only rotated", () => {
    expect(moveToSheet(narrowSheet)).toMatchObject({
      widthMm: 400,
      heightMm: 600,
    });
  });

  it("never rotates a locked piece to make it fit", () => {
    expect(
      moveToSheet(narrowSheet, buildPiece(source, { grainLocked: true })),
    ).toMatchObject({ widthMm: 600, heightMm: 400 });
  });

  it("centres the piece on a sheet without room", () => {
    expect(moveToSheet(buildDraftSheet([[0, 0, 2800, 2070]]))).toMatchObject({
      xMm: 1100,
      yMm: 835,
    });
  });

  it("refuses a sheet of another material", () => {
    expect(() =>
      moveToSheet(buildDraftSheet([], { materialId: "glass" })),
    ).toThrow("sheet 2 is a different material");
  });
});
