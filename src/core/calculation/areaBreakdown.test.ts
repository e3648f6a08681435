import fc from "fast-check";
import { sumBy } from "@/core/collections";
import { formatArea, formatPercent } from "@/core/units/formatNumber";
import { UNITS, type Unit } from "@/core/units/unit";
import { computeAreaBreakdown } from "./areaBreakdown";

const areaArbitrary = fc
  .integer({ min: 1, max: 100_000_000 })
  .map((areaMm2) => areaMm2 / 1_000_000);
const areasArbitrary = fc.tuple(areaArbitrary, areaArbitrary, areaArbitrary);

function computeShares(
  [partsAreaM2, remnantAreaM2, wasteAreaM2]: number[],
  unit: Unit = "mm",
) {
  const { stockAreaM2, parts, remnants, waste } = computeAreaBreakdown(
    {
      stockAreaM2: partsAreaM2 + remnantAreaM2 + wasteAreaM2,
      partsAreaM2,
      remnantAreaM2,
      wasteAreaM2,
    },
    unit,
  );
  return { stockAreaM2, shares: [parts, remnants, waste] };
}

/** Reads "12.34 m²" as 1234. */
function parseDigits(text: string): number {
  return Number(text.replace(/\D/g, ""));
}

describe("computeAreaBreakdown", () => {
  it.each(UNITS)("shows areas that add up to the stock in %s", (unit) => {
    const readArea = (areaM2: number) => parseDigits(formatArea(areaM2, unit));
    fc.assert(
      fc.property(areasArbitrary, (areasM2) => {
        const { stockAreaM2, shares } = computeShares(areasM2, unit);

        expect(sumBy(shares, ({ areaM2 }) => readArea(areaM2))).toBe(
          readArea(stockAreaM2),
        );
      }),
    );
  });

  it("shows percentages that add up to 100", () => {
    fc.assert(
      fc.property(areasArbitrary, (areasM2) => {
        const { shares } = computeShares(areasM2);

        expect(
          sumBy(shares, ({ percent }) => parseDigits(formatPercent(percent))),
        ).toBe(parseDigits("100.0%"));
      }),
    );
  });

  it.each([
    [
      "rounds the parts and the stock to the nearest value",
      [2.404, 3.004, 0.388],
      ["2.40 m²", "3.01 m²", "0.39 m²"],
    ],
    [
      "shows no waste where there is none",
      [1.005, 0.995, 0],
      ["1.01 m²", "0.99 m²", "0.00 m²"],
    ],
    [
      "shows no remnant where there is none",
      [1.004, 0, 0.994],
      ["1.00 m²", "0.00 m²", "1.00 m²"],
    ],
  ])("%s", (_, areasM2, expectedTexts) => {
    const { shares } = computeShares(areasM2);

    expect(shares.map(({ areaM2 }) => formatArea(areaM2, "mm"))).toEqual(
      expectedTexts,
    );
  });
});
