import { buildLayout, buildLayoutSheet, buildPart } from "@test/builders";
import { indexById } from "@/core/collections";
import { computeLayoutMetrics } from "./metrics";

const partsById = indexById([buildPart()]);

describe("computeLayoutMetrics", () => {
  it("divides parts area by stock area for efficiency", () => {
    expect(
      computeLayoutMetrics(buildLayout(), partsById).efficiencyPct,
    ).toBeCloseTo(4.14);
  });

  it("leaves remnants out of net efficiency", () => {
    expect(
      computeLayoutMetrics(buildLayout(), partsById).netEfficiencyPct,
    ).toBeCloseTo(95.74);
  });

  it("counts the kerf as waste", () => {
    expect(
      computeLayoutMetrics(buildLayout(), partsById).wasteAreaM2,
    ).toBeCloseTo(0.004 * (2.07 + 0.6), 8);
  });

  it("counts a triangle with its true area", () => {
    const triangles = indexById([buildPart({ shape: "triangle" })]);

    expect(
      computeLayoutMetrics(buildLayout(), triangles).partsAreaM2,
    ).toBeCloseTo(0.12);
  });

  it("does not count a used remnant as a new sheet", () => {
    const layout = buildLayout({
      sheets: [buildLayoutSheet({ kind: "remnant" })],
    });

    expect(computeLayoutMetrics(layout, partsById)).toMatchObject({
      newSheetCount: 0,
      usedRemnantCount: 1,
    });
  });

  it("counts the cuts of each sheet that shares a cut tree", () => {
    const sheet = buildLayoutSheet();
    const layout = buildLayout({ sheets: [sheet, { ...sheet }] });

    expect(computeLayoutMetrics(layout, partsById)).toMatchObject({
      cutCount: 4,
      cutLengthM: 5.34,
    });
  });

  it("gives an efficiency of zero without sheets", () => {
    expect(
      computeLayoutMetrics(buildLayout({ sheets: [] }), partsById)
        .efficiencyPct,
    ).toBe(0);
  });
});
