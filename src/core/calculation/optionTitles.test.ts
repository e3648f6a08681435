import { buildLayout, buildPart } from "@test/builders";
import { indexById } from "@/core/collections";
import { computeLayoutMetrics } from "@/core/layout/metrics";
import type { LayoutMetrics } from "@/core/model/layoutOption";
import { getOptionTitles } from "./optionTitles";

const baseMetrics = {
  ...computeLayoutMetrics(buildLayout(), indexById([buildPart()])),
  wasteAreaM2: 1,
  cutCount: 10,
  largestRemnantAreaM2: 1,
};
const noRemnant = { remnantCount: 0, largestRemnantAreaM2: 0 };

describe("getOptionTitles", () => {
  it.each<[string, Partial<LayoutMetrics>[], string[]]>([
    [
      "titles each option by what it is best at",
      [{ wasteAreaM2: 0.5 }, { largestRemnantAreaM2: 2 }, { cutCount: 8 }],
      ["Least waste", "Largest remnant", "Fewest cuts"],
    ],
    [
      "gives no title to a runner-up",
      [
        { wasteAreaM2: 0.5, cutCount: 8, largestRemnantAreaM2: 2 },
        { cutCount: 9 },
        {},
      ],
      ["Least waste", "Option B", "Option C"],
    ],
    [
      "uses each title once in a tie",
      [{}, {}, {}],
      ["Least waste", "Fewest cuts", "Largest remnant"],
    ],
    [
      "promises no remnant where there is none",
      [noRemnant, noRemnant, noRemnant],
      ["Least waste", "Fewest cuts", "Option C"],
    ],
    ["gives no title to an empty layout", [{ pieceCount: 0 }], ["Option A"]],
  ])("%s", (_, options, expectedTitles) => {
    expect(
      getOptionTitles(options.map((option) => ({ ...baseMetrics, ...option }))),
    ).toEqual(expectedTitles);
  });
});
