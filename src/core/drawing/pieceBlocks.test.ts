import { listPieceBlocks } from "./pieceBlocks";

function buildBox(x: number, y: number) {
  return { x, y, width: 10, height: 10 };
}

describe("listPieceBlocks", () => {
  const fullRows = [
    buildBox(0, 0),
    buildBox(11, 0),
    buildBox(0, 11),
    buildBox(11, 11),
  ];

  it("merges equal rows into one block", () => {
    expect(listPieceBlocks(fullRows, 1)).toEqual([
      { box: { x: 0, y: 0, width: 21, height: 21 }, pieceCount: 4 },
    ]);
  });

  it("keeps a shorter row out of the block", () => {
    expect(listPieceBlocks([...fullRows, buildBox(0, 22)], 1)).toMatchObject([
      { pieceCount: 4 },
      { pieceCount: 1 },
    ]);
  });

  it("keeps boxes apart across more than maxGap", () => {
    expect(listPieceBlocks([buildBox(0, 0), buildBox(12, 0)], 1)).toHaveLength(
      2,
    );
  });
});
