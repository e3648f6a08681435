import { buildContext, parseSheet } from "@test/optimizer/searchBuilders";

describe("a sheet's value", () => {
  it.each([
    ["stock", "one large offcut", "400(500:0 500:0)", "400(500:0) 400(500:0)"],
    ["waste", "a reusable offcut", "100(600:0 400:1)", "100(600:0) 100(400:1)"],
    [
      "cuts",
      "a shared trimming cut",
      "800(900(400:0 400:0))",
      "400(900:0) 400(900:0)",
    ],
    ["remnant", "the larger remnant", "300(600:0)", "1000(600(300:0))"],
  ] as const)(
    "for the objective %s prefers %s",
    (objective, _, betterText, worseText) => {
      const context = buildContext([[100, 100]], { objective });

      expect(parseSheet(context, betterText).value).toBeGreaterThan(
        parseSheet(context, worseText).value,
      );
    },
  );
});
