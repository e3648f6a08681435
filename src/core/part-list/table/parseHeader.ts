import { TIMES } from "../patterns";
import { parseUnitName } from "../unitNames";
import type { Column } from "./columnNames";
import { type ColumnTitle, parseColumnTitle } from "./columnTitles";
import { splitCells, splitSpacedCells } from "./splitCells";

type Columns = Partial<Record<Column, ColumnTitle & { index: number }>>;

export interface Header {
  delimiter: string;
  titles: string[];
  /** `width`, `height` and `thickness` are the part's, whatever their titles. */
  columns: Columns;
  /** True if the part's height comes from a column titled "Length". */
  hasLength: boolean;
}

const DELIMITERS = ["\t", ";", ",", "|"];
/** Rules a row out cheaply: it has a size, or two cells that start with a digit. */
const DATA_ROW_PATTERN = new RegExp(
  String.raw`\d ?${TIMES} ?\d|\d \d|(?:^|[\t;,|])[ "]{0,9}\d.*?[\t;,|][ "]{0,9}\d`,
  "i",
);
/** There are too few columns to make a header of this many words. */
const MIN_PROSE_WORD_COUNT = 40;
/** A word with the unit that follows it, as in "Width (mm)". */
const SPACED_TITLE_PATTERN = /\S+(?: [([]\S+| (?:mm|cm|мм|см)(?!\S))?/g;

function findColumns(titles: string[]): Columns {
  const cells = titles.flatMap((text, index) => {
    const title = parseColumnTitle(text);
    return title ? { ...title, index } : [];
  });
  const hasBands = cells.some(({ column }) => column.startsWith("band"));
  const columns: Columns = {};
  for (const cell of cells.sort(
    (a, b) => a.rank - b.rank || a.index - b.index,
  )) {
    // A cut size has the bands deducted already, and they would be deducted again.
    if (!(cell.isCutSize && hasBands)) columns[cell.column] ??= cell;
  }
  return columns;
}

function createHeader(titles: string[], delimiter: string): Header | null {
  if (titles.length < 2) return null;
  const { length, width, height, depth, size, ...others } = findColumns(titles);
  const partHeight = length ?? height ?? depth;
  const [partWidth, thirdSide] = [width, height, depth].filter(
    (cell) => cell && cell !== partHeight,
  );
  if (!partWidth || !partHeight) {
    return size && others.quantity && delimiter !== " "
      ? { delimiter, titles, columns: { ...others, size }, hasLength: false }
      : null;
  }
  const thickness = others.thickness ?? thirdSide;
  return {
    delimiter,
    titles,
    columns: { ...others, width: partWidth, height: partHeight, thickness },
    hasLength: length !== undefined,
  };
}

export function listUnusedTitles({ titles, columns }: Header): string[] {
  const usedIndexes = Object.values(columns).map((cell) => cell?.index);
  return titles.filter((title, index) => title && !usedIndexes.includes(index));
}

export function splitRowCells(
  text: string,
  { delimiter, titles }: Header,
): string[] {
  return delimiter === " "
    ? splitSpacedCells(text, titles.length)
    : splitCells(text, delimiter);
}

/** Returns `header` with the units of a row such as ";cm;cm;pcs", or null for any other row. */
export function applyUnitsRow(header: Header, text: string): Header | null {
  if (/\d/.test(text)) return null;
  const units = splitRowCells(text, header).map(parseUnitName);
  const titles = header.titles.map((title, index) =>
    units[index] ? `${title} (${units[index]})` : title,
  );
  return units.some(Boolean) ? createHeader(titles, header.delimiter) : null;
}

function parseSpacedHeader(text: string): Header | null {
  const words = text.match(SPACED_TITLE_PATTERN) ?? [];
  const header =
    createHeader(text.trim().split(/\s{2,}/), " ") ??
    (words.length < MIN_PROSE_WORD_COUNT ? createHeader(words, " ") : null);
  // A sentence can mention width and height too.
  const isSentence =
    header && listUnusedTitles(header).length * 3 >= header.titles.length;
  return isSentence ? null : header;
}

/** Returns null unless `text` names the columns of a part's size. */
export function parseHeader(text: string): Header | null {
  if (DATA_ROW_PATTERN.test(text)) return null;
  for (const delimiter of DELIMITERS.filter((mark) => text.includes(mark))) {
    const header = createHeader(splitCells(text, delimiter), delimiter);
    if (header) return header;
  }
  return parseSpacedHeader(text);
}
