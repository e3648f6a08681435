import {
  buildContext,
  formatNodes,
  parseSheet,
} from "@test/optimizer/searchBuilders";

describe("arrangeSheet", () => {
  it.each([
    [
      "orders strips from wide to narrow",
      "100:0 300:1 200:2",
      "300:1 200:2 100:0",
    ],
    ["puts like parts side by side", "100:0 100:1 100:0", "100:0 100:0 100:1"],
    [
      "puts the fuller of two equally wide strips first",
      "100(850:0) 100(900:1)",
      "100(900:1) 100(850:0)",
    ],
    [
      "moves the strip with the largest remnant last",
      "600(300:0) 300(700:1) 100:2",
      "300(700:1) 100:2 600(300:0)",
    ],
    [
      "dissolves a stage without a cut",
      "400(1000(300:0 100:1)) 200:2",
      "300:0 200:2 100:1",
    ],
    [
      "joins offcuts that a needless cut separates",
      "600(1000(500:0))",
      "500:0",
    ],
    ["dissolves a strip that one piece fills", "400(1000:0)", "400:0"],
  ])("%s", (_, text, expectedText) => {
    const context = buildContext([[100, 100]]);

    expect(formatNodes(context, parseSheet(context, text).nodes)).toBe(
      expectedText,
    );
  });
});
