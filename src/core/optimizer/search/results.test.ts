import { buildContext, parseSheet } from "@test/optimizer/searchBuilders";
import { createSolution } from "../model/solution";
import { createResultCodec } from "./results";

describe("encodeResult", () => {
  it("stacks sheets that differ only in their cuts", () => {
    const context = buildContext([[400, 900, 4]]);
    const sheets = ["400(900:0) 400(900:0)", "800(900(400:0 400:0))"].map(
      (text) => parseSheet(context, text),
    );
    const best = createSolution(context, sheets, 0);
    const search = { ...context, taskIndex: 0, minStockArea: 0, best };

    expect(createResultCodec().encodeResult(search, best).stacks).toMatchObject(
      [{ count: 2 }],
    );
  });
});
