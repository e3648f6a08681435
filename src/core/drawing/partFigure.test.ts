import { buildEdgeBandType, buildPart } from "@test/builders";
import { createBandPath, createGroovePath, fitFigure } from "./partFigure";

const FIGURE = { width: 60, height: 40 };

describe("fitFigure", () => {
  it.each([
    ["keeps the proportions", 600, 400, { width: 60, height: 40 }],
    ["widens a narrow part to its label", 600, 10, { width: 60, height: 15 }],
    [
      "draws a part without a size as a square",
      Number.NaN,
      Number.NaN,
      { width: 60, height: 60 },
    ],
  ])("%s", (_title, widthMm, heightMm, expected) => {
    const part = buildPart({ widthMm, heightMm });

    expect(fitFigure(part, 60, { width: 15, height: 15 })).toEqual(expected);
  });
});

describe("createBandPath", () => {
  it("draws only the banded side", () => {
    const part = buildPart({ bands: { bottom: buildEdgeBandType() } });

    expect(createBandPath(part, FIGURE, 1)).toBe("M0 39L60 39");
  });
});

describe("createGroovePath", () => {
  it("measures a groove's centre line from its side", () => {
    const part = buildPart({
      grooves: [{ side: "right", offsetMm: 145, widthMm: 10, depthMm: 8 }],
    });

    expect(createGroovePath(part, FIGURE)).toBe("M45 0L45 40");
  });
});
