import { buildEdgeBandType, buildPart } from "@test/builders";
import { computeCutSize } from "./resolvedPart";

const band2Mm = buildEdgeBandType({ thicknessMm: 2 });

describe("computeCutSize", () => {
  it("deducts left and right band thickness from the width", () => {
    const part = buildPart({ bands: { left: band2Mm, right: band2Mm } });

    expect(computeCutSize(part)).toEqual({ widthMm: 596, heightMm: 400 });
  });

  it("deducts top and bottom band thickness from the height", () => {
    const part = buildPart({
      bands: { top: band2Mm, bottom: buildEdgeBandType({ thicknessMm: 0.4 }) },
    });

    expect(computeCutSize(part)).toEqual({ widthMm: 600, heightMm: 397.6 });
  });

  it("deducts twice the band thickness from a circle's diameter", () => {
    const part = buildPart({
      shape: "circle",
      widthMm: 400,
      bands: { perimeter: band2Mm },
    });

    expect(computeCutSize(part)).toEqual({ widthMm: 396, heightMm: 396 });
  });

  it("deducts nothing when the project's deduction is off", () => {
    const part = buildPart({
      bands: { left: band2Mm },
      deductBandThickness: false,
    });

    expect(computeCutSize(part).widthMm).toBe(600);
  });

  it("scales the finished size and not the band", () => {
    expect(
      computeCutSize(buildPart({ bands: { left: band2Mm } }), 0.5).widthMm,
    ).toBe(298);
  });
});
