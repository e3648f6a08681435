import { listSheetRanges } from "./sheetRanges";

describe("listSheetRanges", () => {
  it("keeps 500 pages in one PDF", () => {
    expect(listSheetRanges(Array(500).fill(1))).toEqual([
      { firstNumber: 1, lastNumber: 500, pageCount: 500 },
    ]);
  });

  it("keeps the pages of a sheet together", () => {
    expect(listSheetRanges([...Array(499).fill(1), 2])).toEqual([
      { firstNumber: 1, lastNumber: 499, pageCount: 499 },
      { firstNumber: 500, lastNumber: 500, pageCount: 2 },
    ]);
  });

  it("splits a sheet whose labels alone exceed the limit", () => {
    expect(listSheetRanges([10_522], 21)).toMatchObject([
      { pageCount: 500, itemRange: { firstNumber: 1, lastNumber: 10_500 } },
      { pageCount: 2, itemRange: { firstNumber: 10_501, lastNumber: 10_522 } },
    ]);
  });

  it("lets the labels of several sheets share pages", () => {
    expect(listSheetRanges([5000, 5000, 5000], 21)).toEqual([
      { firstNumber: 1, lastNumber: 2, pageCount: 477 },
      { firstNumber: 3, lastNumber: 3, pageCount: 239 },
    ]);
  });
});
