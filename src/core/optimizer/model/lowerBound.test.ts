import { buildSizedPart } from "@test/optimizer/builders";
import { buildContext } from "@test/optimizer/searchBuilders";
import { computeMinStockArea } from "./lowerBound";

describe("computeMinStockArea on 1000 × 1000 sheets", () => {
  it.each([
    ["rounds the area up", buildSizedPart(100, 100, 101), 2],
    ["allows an exact fit", buildSizedPart(500, 250, 16), 2],
    [
      "gives a sheet to each piece over half its size",
      buildSizedPart(501, 501, 3),
      3,
    ],
    [
      "counts two pieces a side when three are too wide",
      buildSizedPart(334, 334, 9),
      3,
    ],
  ])("%s", (_, part, sheetCount) => {
    const { task } = buildContext([], { parts: [part] });

    expect(computeMinStockArea(task)).toBe(
      sheetCount * task.sheetTypes[0].stockArea,
    );
  });
});
