import { buildDraftSheet, type RectTuple } from "@test/editor/builders";
import { convertMmToTicks } from "@/core/units/ticks";
import { createSheetSpace } from "./draftSheet";
import { snapRect } from "./snapping";
import { convertRectToMm, convertRectToTicks } from "./tickRect";

const NEIGHBOUR: RectTuple = [500, 500, 600, 400];

/** Snaps a 300 × 200 piece with a 4 mm kerf, a 10 mm trim and a 50 mm radius. */
function snapPosition(
  [xMm, yMm]: number[],
  neighbours: RectTuple[],
  gridStepMm?: number,
): number[] {
  const { rect } = snapRect(
    convertRectToTicks({ xMm, yMm, widthMm: 300, heightMm: 200 }),
    createSheetSpace(buildDraftSheet(neighbours, { trimMm: 10 }), 4),
    {
      isGridEnabled: gridStepMm !== undefined,
      step: convertMmToTicks(gridStepMm ?? 1),
      radius: convertMmToTicks(50),
    },
  );
  const position = convertRectToMm(rect);
  return [position.xMm, position.yMm];
}

describe("snapRect", () => {
  it.each([
    { name: "the near trim lines", position: [35, -20], expected: [10, 10] },
    {
      name: "the far trim lines",
      position: [2520, 1830],
      expected: [2490, 1860],
    },
    {
      name: "one kerf after a neighbour",
      position: [1080, 600],
      expected: [1104, 600],
    },
    {
      name: "one kerf before a neighbour",
      position: [650, 270],
      expected: [650, 296],
    },
    {
      name: "a neighbour's top edge",
      position: [1120, 520],
      expected: [1104, 500],
    },
    {
      name: "whole millimetres in open space",
      position: [1500.4, 1200.6],
      expected: [1500, 1201],
    },
  ])("snaps to $name", ({ position, expected }) => {
    expect(snapPosition(position, [NEIGHBOUR])).toEqual(expected);
  });

  it("prefers a valid position to a nearer one that is too close to another piece", () => {
    expect(
      snapPosition([1100, 800], [NEIGHBOUR, [500, 904, 602, 400]]),
    ).toEqual([1106, 800]);
  });

  it.each([
    { stepMm: 10, expected: [1110, 520] },
    { stepMm: 12.7, expected: [1104.9, 520.7] },
  ])(
    "rounds to a grid of $stepMm mm and ignores neighbours",
    ({ stepMm, expected }) => {
      expect(snapPosition([1106, 516], [NEIGHBOUR], stepMm)).toEqual(expected);
    },
  );
});
