import { buildDraftSheet } from "@test/editor/builders";
import { listSpareStock } from "./spareStock";

const sheet = buildDraftSheet([]);

describe("listSpareStock", () => {
  it.each([
    { name: "a limited supply", supplies: [{ count: 3 }], expectedCounts: [2] },
    {
      name: "a supply that is used up",
      supplies: [{ count: 1 }],
      expectedCounts: [],
    },
    {
      name: "an unlimited supply",
      supplies: [{ count: null }],
      expectedCounts: [null],
    },
    {
      name: "two supplies of one size",
      supplies: [{ count: 1 }, { count: 1 }],
      expectedCounts: [1],
    },
    {
      name: "an inventory sheet of the same size",
      supplies: [{ count: 1, stockItemId: "stock-1" }],
      expectedCounts: [1],
    },
    {
      name: "a supply that the trim consumes",
      supplies: [{ count: 1, widthMm: 20, trimMm: 10 }],
      expectedCounts: [],
    },
  ])(
    "counts what one bought sheet leaves of $name",
    ({ supplies, expectedCounts }) => {
      const spareStock = listSpareStock(
        supplies.map((supply) => ({ ...sheet, ...supply })),
        [sheet],
      );

      expect(spareStock.map(({ count }) => count)).toEqual(expectedCounts);
    },
  );
});
