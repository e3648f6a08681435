import {
  buildEdgeBandType,
  buildLayoutSheet,
  buildMaterial,
  buildPart,
  buildPlacement,
  buildProject,
} from "@test/builders";
import type { Material } from "@/core/model/catalog";
import type { LayoutSheet } from "@/core/model/layout";
import { computeLayoutCosts } from "./layoutCosts";

function computeCosts({
  part = buildPart(),
  pieceCount = 1,
  scale = 1,
  material = buildMaterial(),
  project = buildProject(),
  sheets = [{}] as Partial<LayoutSheet>[],
  cutLengthM = 0,
}) {
  const placements = Array.from({ length: pieceCount }, () =>
    buildPlacement({ scale }),
  );
  return computeLayoutCosts(
    {
      cutLengthM,
      sheets: sheets.map((sheet) => buildLayoutSheet({ placements, ...sheet })),
    },
    {
      project,
      parts: [part],
      catalog: { materials: [material], edgeBandTypes: [] },
    },
    { bandAllowancePct: 10 },
  );
}

/** Builds a part with 1 m of band. */
function buildBandedPart(band: Parameters<typeof buildEdgeBandType>[0] = {}) {
  return buildPart({ widthMm: 1000, bands: { top: buildEdgeBandType(band) } });
}

describe("edge banding", () => {
  const band = buildEdgeBandType();

  it.each([
    { lengthM: 45, rollLengthM: 50, rollCount: 1 },
    { lengthM: 46, rollLengthM: 50, rollCount: 2 },
    { lengthM: 100, rollLengthM: 10, rollCount: 11 },
  ])(
    "needs $rollCount rolls of $rollLengthM m for $lengthM m",
    ({ lengthM, rollLengthM, rollCount }) => {
      const costs = computeCosts({
        part: buildBandedPart({ rollLengthM }),
        pieceCount: lengthM,
      });

      expect(costs.bandLines[0].rollCount).toBe(rollCount);
    },
  );

  it("charges for the length with its allowance", () => {
    const costs = computeCosts({
      part: buildBandedPart({ pricePerM: 0.5 }),
      pieceCount: 60,
    });

    expect(costs.bandLines[0].cost).toBe(33);
  });

  it.each([
    [
      "finished sides",
      { part: buildPart({ bands: { top: band, left: band } }) },
      1.1,
    ],
    [
      "a circle's perimeter",
      {
        part: buildPart({
          shape: "circle",
          widthMm: 1000,
          heightMm: 1000,
          bands: { perimeter: band },
        }),
      },
      1.1 * Math.PI,
    ],
    [
      "a resized piece at its real size",
      { part: buildBandedPart(), scale: 0.5 },
      0.55,
    ],
    [
      "placed pieces only",
      { part: { ...buildBandedPart(), quantity: 9 } },
      1.1,
    ],
  ])("measures %s", (_title, input, lengthM) => {
    expect(computeCosts(input).bandLines[0].lengthM).toBeCloseTo(lengthM, 5);
  });

  it("totals each band type separately", () => {
    const part = buildPart({
      bands: { top: band, left: buildEdgeBandType({ id: "band-2" }) },
    });

    expect(
      computeCosts({ part }).bandLines.map((line) => line.lengthM),
    ).toEqual([expect.closeTo(0.66), expect.closeTo(0.44)]);
  });

  it("uses the allowance of a cut project's snapshot", () => {
    const project = buildProject({
      catalogSnapshot: {
        materials: [],
        edgeBandTypes: [],
        bandAllowancePct: 0,
      },
    });

    expect(
      computeCosts({ part: buildBandedPart(), project }).bandLines[0].lengthM,
    ).toBe(1);
  });
});

describe("grooves", () => {
  it("totals the grooves of one cross-section", () => {
    const groove = { offsetMm: 20, widthMm: 4, depthMm: 8 };
    const part = buildPart({
      grooves: [
        { ...groove, side: "top" },
        { ...groove, side: "left" },
      ],
    });

    expect(computeCosts({ part, pieceCount: 5 }).grooveLines).toEqual([
      { widthMm: 4, depthMm: 8, grooveCount: 10, lengthM: 5 },
    ]);
  });
});

describe("material", () => {
  const material = buildMaterial({ price: 80 });

  it.each<[Material["priceUnit"], number]>([
    ["sheet", 10],
    ["m2", 57.96],
    ["ft2", 623.88],
  ])("applies a price per %s", (priceUnit, totalCost) => {
    expect(
      computeCosts({ material: buildMaterial({ price: 10, priceUnit }) })
        .totalCost,
    ).toBe(totalCost);
  });

  it("prices half a standard sheet at half the sheet price", () => {
    expect(
      computeCosts({ material, sheets: [{ widthMm: 1400 }] }).totalCost,
    ).toBe(40);
  });

  it("charges for a new sheet from inventory", () => {
    expect(
      computeCosts({ material, sheets: [{ stockItemId: "stock-1" }] })
        .totalCost,
    ).toBe(80);
  });

  it("needs no price for a remnant", () => {
    const costs = computeCosts({
      sheets: [{ kind: "remnant", stockItemId: "stock-1" }],
    });

    expect(costs).toMatchObject({ totalCost: 0, isComplete: true });
  });

  it("lists the sheets to buy by size, without inventory sheets", () => {
    const costs = computeCosts({
      sheets: [{}, { widthMm: 1400 }, {}, { stockItemId: "stock-1" }],
    });

    expect(costs.sheetPurchases).toMatchObject([
      { widthMm: 2800, sheetCount: 2 },
      { widthMm: 1400, sheetCount: 1 },
    ]);
  });
});

describe("total cost", () => {
  it("adds up the rounded lines", () => {
    const costs = computeCosts({
      material: buildMaterial({ price: 1.005 }),
      part: buildBandedPart({ pricePerM: 0.05 }),
      project: buildProject({ cutCostPerM: 0.5 }),
      cutLengthM: 0.25,
    });

    expect(costs).toMatchObject({
      materialLines: [{ cost: 1.01 }],
      bandLines: [{ cost: 0.06 }],
      cuttingCost: 0.13,
      totalCost: 1.2,
    });
  });

  it.each([
    ["material", {}],
    [
      "band",
      { material: buildMaterial({ price: 80 }), part: buildBandedPart() },
    ],
  ])("is incomplete when a %s has no price", (_title, input) => {
    expect(computeCosts(input).isComplete).toBe(false);
  });

  it("is complete with a price of 0", () => {
    expect(
      computeCosts({ material: buildMaterial({ price: 0 }) }).isComplete,
    ).toBe(true);
  });
});
