import {
  buildDraftSheet,
  listPinwheelRects,
  type RectTuple,
} from "@test/editor/builders";
import type { CutDirection, CutNode } from "@/core/model/layout";
import { isGuillotine, listNodes, listOffcuts } from "./cutTree";
import { deriveCutTree } from "./deriveCutTree";
import { computeAreaM2 } from "./rect";

function deriveTree(
  rects: RectTuple[],
  direction: CutDirection = "vertical",
): CutNode {
  return deriveCutTree(
    buildDraftSheet(rects),
    { kerfMm: 4, minRemnantMm: 200 },
    direction,
  );
}

function listOffcutSizes(cutTree: CutNode): string[] {
  return listOffcuts(cutTree, 200)
    .sort((first, second) => computeAreaM2(second) - computeAreaM2(first))
    .map(({ widthMm, heightMm }) => `${widthMm} × ${heightMm}`);
}

/** Three arms of a pinwheel; the largest empty rectangle would be the fourth. */
const THREE_ARMS: RectTuple[] = [
  [0, 0, 2400, 300],
  [2404, 0, 396, 1000],
  [0, 304, 300, 1766],
  [304, 304, 2096, 696],
];

describe("deriveCutTree", () => {
  it.each(["horizontal", "vertical"] as const)(
    "keeps the largest remnant when %s cuts are preferred",
    (direction) => {
      expect(
        listOffcutSizes(deriveTree([[0, 0, 600, 400]], direction)),
      ).toEqual(["2800 × 1666", "2196 × 400"]);
    },
  );

  it("does not run a cut through a remnant that spans several columns", () => {
    const cutTree = deriveTree([
      [0, 0, 600, 2070],
      [604, 0, 1000, 400],
      [1608, 0, 1192, 400],
    ]);

    expect(listOffcutSizes(cutTree)).toEqual(["2196 × 1666"]);
  });

  it("shortens a remnant that would obstruct the cuts between the pieces", () => {
    const cutTree = deriveTree(THREE_ARMS);

    expect(isGuillotine(cutTree)).toBe(true);
    expect(listOffcutSizes(cutTree)).toEqual(["2096 × 1066", "396 × 1066"]);
  });

  it.each(["horizontal", "vertical"] as const)(
    "starts with %s cuts when the remnants allow either",
    (direction) => {
      expect(deriveTree([[0, 0, 2700, 2000]], direction)).toMatchObject({
        direction,
      });
    },
  );

  it.each([
    { gapMm: 6, expected: [] },
    { gapMm: 8, expected: [] },
    { gapMm: 9, expected: ["1 × 2070"] },
  ])(
    "leaves offcuts $expected in a gap of $gapMm mm",
    ({ gapMm, expected }) => {
      const cutTree = deriveTree([
        [0, 0, 1400 - gapMm, 2070],
        [1400, 0, 1400, 2070],
      ]);

      expect(listOffcutSizes(cutTree)).toEqual(expected);
    },
  );

  it("makes a pinwheel one cluster the size of its bounding rectangle", () => {
    const nodes = listNodes(deriveTree(listPinwheelRects(600, 400, 4)));

    expect(nodes.filter(({ kind }) => kind === "cluster")).toMatchObject([
      {
        widthMm: 1004,
        heightMm: 1004,
        placementIndexes: expect.arrayContaining([0, 1, 2, 3]),
      },
    ]);
  });
});
