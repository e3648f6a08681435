import type { InputUnit } from "@/core/units/parseLength";
import { indexKeywords, normalizeKeyword } from "../keywords";
import { TIMES } from "../patterns";
import { COLUMN_BY_KEYWORD, type Column } from "./columnNames";
import { splitCells, splitSpacedCells } from "./splitCells";

interface HeaderCell {
  column: Column;
  index: number;
  unit: InputUnit | undefined;
  /** Of two cells that name one column, the lower rank is used. */
  rank: number;
  isCutSize: boolean;
}

type Columns = Partial<Record<Column, HeaderCell>>;

export interface Header {
  delimiter: string;
  titles: string[];
  /** `width`, `height` and `thickness` are the part's, whatever their titles. */
  columns: Columns;
  /** True if the part's height comes from a column titled "Length". */
  hasLength: boolean;
}

export const UNIT_BY_KEYWORD = indexKeywords<InputUnit>({
  mm: "mm, мм, millimeters, millimetres",
  cm: "cm, см, centimeters, centimetres",
  m: "m, м, meters, metres",
  in: "in, inch, inches, zoll",
  ft: "ft, feet",
});

const KEYWORDS = [...COLUMN_BY_KEYWORD.keys()];
const MAX_COLUMN_COUNT = 100;
const DELIMITERS = ["\t", ";", ",", "|"];
/** Rules a row out cheaply: it has a size, or two cells that start with a digit. */
const DATA_ROW_PATTERN = new RegExp(
  String.raw`\d ?${TIMES} ?\d|\d \d|(?:^|[\t;,|])[ "]{0,9}\d.*?[\t;,|][ "]{0,9}\d`,
  "i",
);
const REMARK_PATTERN = /[([,].*/;
const UNIT_SUFFIX_PATTERN = /(?: (?:in|en|в))?[ _([,/]([^ _([,/]{1,12})$/i;
const QUALIFIER_PATTERN = /^(?:finished|finish|final|part|panel|total|fertig)/;
const CUT_SIZE_PATTERN = /^(?:cutting|cut|raw)|raw$/;
/** A word with the unit that follows it, as in "Width (mm)". */
const SPACED_TITLE_PATTERN = /\S+(?: [([]\S+| (?:mm|cm|мм|см)(?!\S))?/g;

function parseHeaderCell(title: string, index: number): HeaderCell[] {
  const text = title
    .replace(/([a-z])(Mm|Cm|In)$/, "$1 $2")
    .replace(/["″”]/, " in");
  const suffix = UNIT_SUFFIX_PATTERN.exec(text);
  const unit = UNIT_BY_KEYWORD.get(normalizeKeyword(suffix?.[1] ?? ""));
  const name = unit ? text.slice(0, suffix?.index) : text;
  const fullKeyword = normalizeKeyword(name);
  const bareKeyword = normalizeKeyword(name.replace(REMARK_PATTERN, ""));
  const candidates = [
    fullKeyword,
    fullKeyword.replace(QUALIFIER_PATTERN, ""),
    bareKeyword,
    bareKeyword.replace(QUALIFIER_PATTERN, ""),
    bareKeyword.replace(CUT_SIZE_PATTERN, ""),
  ];
  for (const [candidateIndex, keyword] of candidates.entries()) {
    const column = COLUMN_BY_KEYWORD.get(keyword);
    if (!column) continue;
    const rank = candidateIndex * KEYWORDS.length + KEYWORDS.indexOf(keyword);
    return [
      {
        column,
        index,
        unit,
        rank,
        isCutSize: CUT_SIZE_PATTERN.test(fullKeyword),
      },
    ];
  }
  return [];
}

function findColumns(titles: string[]): Columns {
  const cells = titles.flatMap(parseHeaderCell);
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
  if (titles.length < 2 || titles.length > MAX_COLUMN_COUNT) return null;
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
  const units = splitRowCells(text, header).map((cell) =>
    UNIT_BY_KEYWORD.get(normalizeKeyword(cell)),
  );
  const titles = header.titles.map((title, index) =>
    units[index] ? `${title} (${units[index]})` : title,
  );
  return units.some(Boolean) ? createHeader(titles, header.delimiter) : null;
}

/** Returns null unless `text` names the columns of a part's size. */
export function parseHeader(text: string): Header | null {
  if (DATA_ROW_PATTERN.test(text)) return null;
  for (const delimiter of DELIMITERS.filter((mark) => text.includes(mark))) {
    const header = createHeader(splitCells(text, delimiter), delimiter);
    if (header) return header;
  }
  const alignedTitles = text.trim().split(/\s{2,}/);
  const header =
    createHeader(alignedTitles, " ") ??
    createHeader(text.match(SPACED_TITLE_PATTERN) ?? [], " ");
  // A sentence can mention width and height too.
  const isSentence =
    header && listUnusedTitles(header).length * 3 >= header.titles.length;
  return isSentence ? null : header;
}
