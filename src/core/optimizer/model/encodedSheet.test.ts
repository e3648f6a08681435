import { buildContext, parseSheet } from "@test/optimizer/searchBuilders";
import { createEncodedSheet, isSameLayout } from "./encodedSheet";

const context = buildContext([
  [400, 300, 2],
  [200, 300],
]);

function compareSheets(firstText: string, secondText: string): boolean {
  const [first, second] = [firstText, secondText].map((text) =>
    createEncodedSheet(context.task, parseSheet(context, text)),
  );
  return isSameLayout(first, second);
}

describe("isSameLayout", () => {
  const row = "400(300:0) 400(300:0) 200(300:1)";

  it.each([
    ["a mirror image", row, "200(300:1) 400(300:0) 400(300:0)"],
    ["another order of cuts", row, "1000(300(400:0 400:0 200:1))"],
    ["a moved sliver", row, "1000(350(400(300:0) 400(300:0) 200(300:1)))"],
    [
      "strips of other widths that draw the same",
      "450:1 400(300:0)",
      "450:1 550(300(400:0))",
    ],
  ])("holds for %s", (_, firstText, secondText) => {
    expect(compareSheets(firstText, secondText)).toBe(true);
  });

  it("fails when a piece moves to another strip", () => {
    expect(compareSheets(row, "400(300:0 300:0) 200(300:1)")).toBe(false);
  });
});
