import type { TaskResult } from "@/core/optimizer/search/messages";
import { equalizeStock } from "./optionSelection";

function buildResult(hash: number, sheetCount: number): TaskResult {
  const score = {
    unplacedArea: 0,
    newStockArea: sheetCount * 1e14,
    remnantStockArea: 0,
    remnantPieceArea: 0,
    value: hash,
  };
  return {
    taskIndex: 0,
    stacks: [],
    hash,
    compactHash: hash,
    score,
    isStockOptimal: false,
  };
}

describe("equalizeStock", () => {
  it("replaces only the results that use more stock than another candidate's", () => {
    const candidates = equalizeStock([
      [buildResult(1, 5), buildResult(2, 3)],
      [buildResult(3, 4), buildResult(4, 3)],
    ]);

    expect(
      candidates.map((candidate) => candidate.map(({ hash }) => hash).join()),
    ).toEqual(["3,2", "3,4"]);
  });
});
