import { buildContext, formatNodes } from "@test/optimizer/searchBuilders";
import { GENERATOR } from "../parameters";
import type { SearchContext } from "../search/context";
import { createMissingDemands } from "./demand";
import { generatePattern } from "./generator";
import { createWindow } from "./window";

function fillSheet(
  context: SearchContext,
  knapsackNodeLimit = GENERATOR.knapsackNodeLimit,
) {
  const demands = createMissingDemands(context.task, []);
  const { sheet } = generatePattern(
    context,
    createWindow(demands, context.clock),
    {
      typeIndex: 0,
      isRootAlongX: true,
      initialPartCount: 1,
      knapsackNodeLimit,
      offcutCredit: 0,
      deadlineMs: null,
    },
  );
  return { text: formatNodes(context, sheet.nodes), demands };
}

describe("generatePattern", () => {
  it("fills a sheet with a grid of equal pieces", () => {
    expect(fillSheet(buildContext([[500, 500, 9]])).text).toBe(
      "500(500:0 500:0) 500(500:0 500:0)",
    );
  });

  it("stacks narrow pieces across a strip", () => {
    const context = buildContext([
      [900, 600],
      [300, 400, 3],
    ]);

    expect(fillSheet(context).text).toBe("900(600:0 400(300:1 300:1 300:1))");
  });

  it.each([
    [0, "900(400:0 350:1)"],
    [30, "900(400:0 300:2 300:2)"],
  ])(
    "with knapsackNodeLimit=%i fills a strip as %s",
    (knapsackNodeLimit, expectedText) => {
      const context = buildContext([
        [900, 400],
        [900, 350],
        [900, 300, 2],
      ]);

      expect(fillSheet(context, knapsackNodeLimit).text).toBe(expectedText);
    },
  );

  it("leaves the demands unchanged", () => {
    expect(fillSheet(buildContext([[500, 500, 9]])).demands).toMatchObject([
      { remaining: 9 },
    ]);
  });
});
