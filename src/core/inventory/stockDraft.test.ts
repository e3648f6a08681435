import { buildStockItem } from "@test/builders";
import { resolveStockDraft } from "./stockDraft";

describe("resolveStockDraft", () => {
  it.each([
    { widthMm: 2500, heightMm: 1250, expected: true },
    { widthMm: 1250, heightMm: 2500, expected: false },
  ])(
    "runs the grain of $widthMm × $heightMm along the longer side by default",
    ({ expected, ...size }) => {
      const draft = { ...buildStockItem(size), grainAlongWidth: null };

      expect(resolveStockDraft(draft).grainAlongWidth).toBe(expected);
    },
  );
});
