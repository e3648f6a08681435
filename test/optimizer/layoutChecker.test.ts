import {
  buildLayout,
  buildLayoutSheet,
  buildPart,
  buildPlacement,
} from "@test/builders";
import type { CalculationInput } from "@/core/calculation/types";
import type { LayoutSheet } from "@/core/model/layout";
import { buildCalculationInput, buildSupply } from "./builders";
import { checkLayout } from "./layoutChecker";

function checkVariant(
  input: Partial<CalculationInput>,
  sheet: Partial<LayoutSheet>,
): void {
  checkLayout(
    buildCalculationInput({ parts: [buildPart()], ...input }),
    buildLayout({ sheets: [buildLayoutSheet(sheet)] }),
  );
}

describe("checkLayout", () => {
  it("accepts a valid layout", () => {
    expect(() => checkVariant({}, {})).not.toThrow();
  });

  it.each<[string, Partial<CalculationInput>, Partial<LayoutSheet>]>([
    ["not one kerf apart", { kerfMm: 5 }, {}],
    ["does not cover the trimmed sheet", {}, { trimMm: 10 }],
    ["placements differ", {}, { placements: [buildPlacement({ xMm: 1 })] }],
    ["offcuts differ", { minRemnantMm: 700 }, {}],
    ["break cutMode=length", { cutMode: "length" }, {}],
    [
      "locked piece is rotated",
      { parts: [buildPart({ grainLocked: true })] },
      {},
    ],
    [
      "does not have its cut size",
      { parts: [buildPart({ widthMm: 601 })] },
      {},
    ],
    ["on another material", { parts: [buildPart({ materialId: "oak" })] }, {}],
    ["do not add up", { parts: [buildPart({ quantity: 2 })] }, {}],
    ["than are in stock", { supplies: [buildSupply({ count: 0 })] }, {}],
  ])("reports: %s", (message, input, sheet) => {
    expect(() => checkVariant(input, sheet)).toThrow(message);
  });
});
