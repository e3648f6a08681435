import { buildContext, parseSheet } from "@test/optimizer/searchBuilders";
import { createEncodedSheet } from "./encodedSheet";

const context = buildContext([
  [400, 300, 2],
  [200, 300],
]);

function computeHash(text: string): number {
  return createEncodedSheet(context.task, parseSheet(context, text)).hash;
}

describe("a sheet's hash", () => {
  const rowHash = computeHash("400(300:0) 400(300:0) 200(300:1)");

  it.each([
    ["a mirror image", "200(300:1) 400(300:0) 400(300:0)"],
    ["another order of cuts", "1000(300(400:0 400:0 200:1))"],
    ["a moved sliver", "1000(350(400(300:0) 400(300:0) 200(300:1)))"],
  ])("is equal for %s", (_, text) => {
    expect(computeHash(text)).toBe(rowHash);
  });

  it("differs when a piece moves to another strip", () => {
    expect(computeHash("400(300:0 300:0) 200(300:1)")).not.toBe(rowHash);
  });
});
