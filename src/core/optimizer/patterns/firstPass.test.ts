import { buildSupply } from "@test/optimizer/builders";
import { buildContext, parseSheet } from "@test/optimizer/searchBuilders";
import { createSolution } from "../model/solution";
import { fillUnusedSheets, runFirstPass } from "./firstPass";

describe("the first pass", () => {
  it("repeats a pattern as often as the demand allows", () => {
    const { sheets } = runFirstPass(buildContext([[500, 500, 13]]), 0);

    expect(sheets.map((sheet) => sheets.indexOf(sheet))).toEqual([0, 0, 0, 3]);
  });

  it("gives an unused sheet to an unplaced piece", () => {
    const supplies = [buildSupply({ widthMm: 1000, heightMm: 1000, count: 2 })];
    const context = buildContext([[600, 1000, 3]], { supplies });
    const unplacedArea = 2 * context.task.partTypes[0].area;
    const best = createSolution(
      context,
      [parseSheet(context, "600:0")],
      unplacedArea,
    );
    const search = { ...context, taskIndex: 0, minStockArea: 0, best };

    fillUnusedSheets(search);

    expect(search.best.sheets).toHaveLength(2);
  });
});
