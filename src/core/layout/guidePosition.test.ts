import { resolvePosition } from "./guidePosition";

/** Three identical sheets, a sheet without steps, and a last sheet. */
const STACKS = [
  { sheetIndex: 0, sheetCount: 3, stepCount: 5 },
  { sheetIndex: 3, sheetCount: 1, stepCount: 0 },
  { sheetIndex: 4, sheetCount: 1, stepCount: 2 },
];

function createPosition([sheetIndex, stepIndex]: number[]) {
  return { sheetIndex, stepIndex };
}

function resolveIndexes(indexes: number[]) {
  const position = createPosition(indexes);
  return resolvePosition(position, STACKS, (stack) => stack.stepCount);
}

describe("resolvePosition", () => {
  it.each([
    { position: [0, 0], previous: null, next: [0, 1] },
    { position: [0, 5], previous: [0, 4], next: [3, 0] },
    { position: [3, 0], previous: [0, 5], next: [4, 0] },
    { position: [4, 0], previous: [3, 0], next: [4, 1] },
    { position: [4, 2], previous: [4, 1], next: null },
  ])(
    "puts $position between $previous and $next",
    ({ position, previous, next }) => {
      expect(resolveIndexes(position)).toMatchObject({
        previousPosition: previous && createPosition(previous),
        nextPosition: next && createPosition(next),
      });
    },
  );

  it.each([
    { position: [0, 4], expected: null },
    { position: [0, 5], expected: [0, 0] },
    { position: [4, 2], expected: null },
  ])("repeats from $expected at $position", ({ position, expected }) => {
    expect(resolveIndexes(position).repeatPosition).toEqual(
      expected && createPosition(expected),
    );
  });

  it("clamps a position beyond the layout to the last step", () => {
    expect(resolveIndexes([9, 9])).toMatchObject({
      stack: STACKS[2],
      stepIndex: 2,
    });
  });
});
