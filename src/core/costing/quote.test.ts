import {
  buildEdgeBandType,
  buildLayout,
  buildLayoutSheet,
  buildMaterial,
  buildPart,
  buildProject,
} from "@test/builders";
import {
  buildDocumentSource,
  type SourceOverrides,
} from "@test/documents/builders";
import fc from "fast-check";
import { computeLayoutCosts } from "./layoutCosts";
import { computeQuote, listQuoteLines } from "./quote";

const price = fc.option(
  fc.integer({ min: 0, max: 99_999 }).map((cents) => cents / 100),
);

function getAreaLine(overrides: SourceOverrides) {
  const material = buildMaterial({ price: 100, priceUnit: "m2" });
  const { option, details, settings } = buildDocumentSource({
    material,
    ...overrides,
  });
  return listQuoteLines(option, details, settings, "area")[0];
}

function buildLines(costs: (number | null)[]) {
  return costs.map((cost, index) => ({
    id: String(index),
    label: "",
    quantityText: "",
    cost,
  }));
}

describe("a quote by whole sheets", () => {
  it("has the total of Results without markup", () => {
    fc.assert(
      fc.property(price, price, price, (sheetPrice, pricePerM, cutCostPerM) => {
        const { option, details, settings } = buildDocumentSource({
          material: buildMaterial({ price: sheetPrice }),
          parts: [
            buildPart({ bands: { top: buildEdgeBandType({ pricePerM }) } }),
          ],
          project: buildProject({ cutCostPerM: cutCostPerM ?? 0 }),
        });
        const { totalCost, isComplete } = computeLayoutCosts(
          option,
          details,
          settings,
        );

        const quote = computeQuote(
          listQuoteLines(option, details, settings, "sheets"),
          null,
        );

        expect(quote).toMatchObject({ totalCost, isComplete });
      }),
    );
  });
});

describe("a quote by parts area", () => {
  it.each([
    { shape: "rect", cost: 24 },
    { shape: "triangle", cost: 12 },
  ] as const)("charges the true area of a $shape", ({ shape, cost }) => {
    expect(getAreaLine({ parts: [buildPart({ shape })] })).toMatchObject({
      cost,
    });
  });

  it("charges pieces that are cut from a remnant", () => {
    const layout = buildLayout({
      sheets: [buildLayoutSheet({ kind: "remnant" })],
    });

    expect(getAreaLine({ layout })).toMatchObject({ cost: 24 });
  });
});

describe("markup", () => {
  it("is rounded into each line, and the lines add up to the total", () => {
    expect(computeQuote(buildLines([10.05, 10.05]), 10)).toMatchObject({
      lines: [{ cost: 11.06 }, { cost: 11.06 }],
      totalCost: 22.12,
    });
  });

  it("leaves a missing price missing", () => {
    expect(computeQuote(buildLines([null]), 10)).toMatchObject({
      lines: [{ cost: null }],
      isComplete: false,
    });
  });
});
