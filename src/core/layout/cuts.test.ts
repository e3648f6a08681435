import { buildLayoutSheet } from "@test/builders";
import { listCuts, listSplitCuts } from "./cuts";

const KERF_MM = 4;

function listCutPositions(
  intervals: [xMm: number, widthMm: number][],
): number[] {
  const region = { xMm: 0, yMm: 0, widthMm: 1000, heightMm: 500 };
  const children = intervals.map(([xMm, widthMm]) => ({
    ...region,
    xMm,
    widthMm,
  }));
  return listSplitCuts(region, "vertical", children, KERF_MM).map(
    (cut) => cut.positionMm,
  );
}

describe("listSplitCuts", () => {
  it("makes one cut between children that are one kerf apart", () => {
    expect(
      listCutPositions([
        [0, 400],
        [404, 596],
      ]),
    ).toEqual([400]);
  });

  it("cuts off a residual that is narrower than the kerf", () => {
    expect(listCutPositions([[0, 998]])).toEqual([998]);
  });

  it("makes two cuts in a gap that is wider than the kerf", () => {
    expect(
      listCutPositions([
        [0, 400],
        [406, 594],
      ]),
    ).toEqual([400, 402]);
  });
});

describe("listCuts", () => {
  it("runs each cut across its own region only", () => {
    expect(
      listCuts(buildLayoutSheet(), KERF_MM).map((cut) => cut.lengthMm),
    ).toEqual([2070, 600]);
  });

  it("includes four trim cuts", () => {
    const sheet = buildLayoutSheet({
      trimMm: 10,
      cutTree: {
        kind: "piece",
        placementIndex: 0,
        xMm: 10,
        yMm: 10,
        widthMm: 2780,
        heightMm: 2050,
      },
    });

    expect(listCuts(sheet, KERF_MM).map((cut) => cut.lengthMm)).toEqual([
      2800, 2800, 2050, 2050,
    ]);
  });
});
