export const MAX_PDF_PAGE_COUNT = 500;

/** Inclusive 1-based numbers. */
export interface NumberRange {
  firstNumber: number;
  lastNumber: number;
}

/** The sheets of one PDF. */
export interface SheetRange extends NumberRange {
  pageCount: number;
  /** The items in this PDF, if its one sheet has too many for a single file. */
  itemRange?: NumberRange;
}

type SheetGroup = NumberRange & { itemCount: number };

/** Formats as "4" or "1–3". */
export function formatRange(
  { firstNumber, lastNumber }: NumberRange,
  separator = "–",
): string {
  return firstNumber === lastNumber
    ? `${firstNumber}`
    : `${firstNumber}${separator}${lastNumber}`;
}

/** Returns all of `items` if there is no `range`. */
export function selectRange<Item>(items: Item[], range?: NumberRange): Item[] {
  return range ? items.slice(range.firstNumber - 1, range.lastNumber) : items;
}

/** Only a group of one sheet can exceed `maxItemCount`. */
function groupSheets(itemCounts: number[], maxItemCount: number): SheetGroup[] {
  const groups: SheetGroup[] = [];
  for (const [sheetIndex, itemCount] of itemCounts.entries()) {
    const number = sheetIndex + 1;
    const last = groups.at(-1);
    if (last && last.itemCount + itemCount <= maxItemCount) {
      last.lastNumber = number;
      last.itemCount += itemCount;
    } else {
      groups.push({ firstNumber: number, lastNumber: number, itemCount });
    }
  }
  return groups;
}

/**
 * Splits a job into PDFs within the page limit. `itemCounts` holds each sheet's
 * number of pages or labels.
 */
export function listSheetRanges(
  itemCounts: number[],
  itemsPerPage = 1,
): SheetRange[] {
  const maxItemCount = MAX_PDF_PAGE_COUNT * itemsPerPage;
  const ranges: SheetRange[] = [];
  for (const { itemCount, ...group } of groupSheets(itemCounts, maxItemCount)) {
    for (let start = 0; start < itemCount; start += maxItemCount) {
      const end = Math.min(itemCount, start + maxItemCount);
      ranges.push({
        ...group,
        pageCount: Math.ceil((end - start) / itemsPerPage),
        itemRange:
          itemCount > maxItemCount
            ? { firstNumber: start + 1, lastNumber: end }
            : undefined,
      });
    }
  }
  return ranges;
}
