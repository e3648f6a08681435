import { buildSupply } from "@test/optimizer/builders";
import {
  buildContext,
  parseSheet,
  runPhase,
} from "@test/optimizer/searchBuilders";
import { startStockAnnealing } from "../annealing/stockAnnealing";
import { startValueAnnealing } from "../annealing/valueAnnealing";
import type { Sheet } from "../model/sheet";
import { startColumnGeneration } from "../patterns/columnGeneration";
import {
  startStockRepacking,
  startValueRepacking,
} from "../patterns/repacking";
import {
  computeCorrectionFactors,
  startValueCorrection,
} from "../patterns/valueCorrection";

function repeatSheet(sheet: Sheet, count: number): Sheet[] {
  return new Array<Sheet>(count).fill(sheet);
}

describe("stock phases", () => {
  it.each([
    ["value correction", startValueCorrection],
    ["column generation", startColumnGeneration],
    ["repacking", startStockRepacking],
    ["annealing", startStockAnnealing],
  ])("%s mixes two parts to save a sheet", (_, startPhase) => {
    const context = buildContext([
      [400, 1000, 6],
      [300, 1000, 12],
    ]);
    const sheets = [
      ...repeatSheet(parseSheet(context, "400:0 400:0"), 3),
      ...repeatSheet(parseSheet(context, "300:1 300:1 300:1"), 4),
    ];

    expect(runPhase(startPhase, context, sheets).sheets).toHaveLength(6);
  });

  describe.each([
    ["repacking", startStockRepacking],
    ["annealing", startStockAnnealing],
  ])("%s", (_, startPhase) => {
    it("swaps a sheet for a smaller type", () => {
      const supplies = [500, 1000].map((widthMm) =>
        buildSupply({ widthMm, heightMm: 1000 }),
      );
      const context = buildContext([[400, 1000]], { supplies });

      const { sheets } = runPhase(startPhase, context, [
        parseSheet(context, "400:0", 1),
      ]);

      expect(sheets).toMatchObject([{ typeIndex: 0 }]);
    });

    it("places more area on exhausted stock", () => {
      const supplies = [
        buildSupply({ widthMm: 1000, heightMm: 1000, count: 1 }),
      ];
      const context = buildContext(
        [
          [600, 1000],
          [500, 1000, 2],
        ],
        { supplies },
      );

      const { sheets } = runPhase(startPhase, context, [
        parseSheet(context, "600:0"),
      ]);

      expect(sheets).toMatchObject([{ freeArea: 0 }]);
    });
  });

  it("value correction favours the part on the emptier sheet", () => {
    const context = buildContext([
      [500, 1000, 2],
      [850, 1000],
    ]);
    const sheets = [
      parseSheet(context, "500:0 500:0"),
      parseSheet(context, "850:1"),
    ];

    const factors = computeCorrectionFactors(context.task, sheets);

    expect(factors.map((factor) => factor > 1)).toEqual([false, true]);
  });
});

describe.each([
  ["repacking", startValueRepacking],
  ["annealing", startValueAnnealing],
])("objective %s", (_, startPhase) => {
  it("gathers slivers into a remnant", () => {
    const context = buildContext([[350, 1000, 2]], { objective: "waste" });
    const sheet = parseSheet(context, "500(1000(350:0)) 500(1000(350:0))");

    const [best] = runPhase(startPhase, context, [sheet]).sheets;

    expect(best.reusableArea).toBe(best.freeArea);
  });

  it("saves a cut on every sheet of a stack and keeps the stack whole", () => {
    const context = buildContext([[800, 900, 5]], { objective: "cuts" });
    const sheet = parseSheet(context, "900(900(800:0))");

    const { sheets } = runPhase(startPhase, context, repeatSheet(sheet, 5));

    expect(
      [...new Set(sheets)].map((best) => best.value > sheet.value),
    ).toEqual([true]);
  });
});
