import { buildPart } from "@test/builders";
import { listBandedEdges, SIDES } from "./part";
import { applyPartChanges, findSharedValues } from "./partChanges";
import { createBandChanges } from "./partDraft";

describe("applyPartChanges", () => {
  it.each([
    ["rect", ["top"], ["top"]],
    ["triangle", SIDES, []],
    ["circle", ["top"], []],
    ["circle", SIDES, ["perimeter"]],
  ] as const)(
    "gives a %s with a band on %j the edges %j",
    (shape, sides, expectedEdges) => {
      const part = applyPartChanges(
        buildPart({ shape }),
        createBandChanges(sides, "band-1"),
      );

      expect(listBandedEdges(part)).toEqual(expectedEdges);
    },
  );
});

describe("findSharedValues", () => {
  it("omits a value on which the parts differ", () => {
    const { materialId, grainLocked } = findSharedValues([
      buildPart(),
      buildPart({ grainLocked: true }),
    ]);

    expect([materialId, grainLocked]).toEqual(["material-1", undefined]);
  });
});
