export const MAX_PDF_PAGE_COUNT = 500;

/** The sheets of one PDF, by inclusive 1-based numbers. */
export interface SheetRange {
  firstNumber: number;
  lastNumber: number;
  pageCount: number;
}

/**
 * Splits a job into the fewest PDFs within the page limit. `itemCounts` holds
 * each sheet's number of pages or labels.
 */
export function listSheetRanges(
  itemCounts: number[],
  itemsPerPage = 1,
): SheetRange[] {
  const ranges: (Omit<SheetRange, "pageCount"> & { itemCount: number })[] = [];
  for (const [sheetIndex, itemCount] of itemCounts.entries()) {
    const sheetNumber = sheetIndex + 1;
    const last = ranges.at(-1);
    if (
      last &&
      last.itemCount + itemCount <= MAX_PDF_PAGE_COUNT * itemsPerPage
    ) {
      last.lastNumber = sheetNumber;
      last.itemCount += itemCount;
    } else {
      ranges.push({
        firstNumber: sheetNumber,
        lastNumber: sheetNumber,
        itemCount,
      });
    }
  }
  return ranges.map(({ itemCount, ...range }) => ({
    ...range,
    pageCount: Math.ceil(itemCount / itemsPerPage),
  }));
}
