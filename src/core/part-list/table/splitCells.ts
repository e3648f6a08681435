import Papa from "papaparse";
import { LENGTH, TIMES } from "../patterns";
import { collapseWhitespace } from "../rows";

const LENGTH_CELL_PATTERN = new RegExp(`^-?${LENGTH}$`, "i");
const SPACED_LENGTH_PATTERN = new RegExp(`(?<![^ ])(${LENGTH})(?![^ ])`, "i");
const TIMES_PATTERN = new RegExp(`(\\d) ?${TIMES} ?(?=\\d)`, "gi");
/** Spreadsheets and CSV writers put an apostrophe before text that looks like a formula. */
const FORMULA_ESCAPE_PATTERN = /^'(?=[-=+@\t\r])/;
/** papaparse sees an opening quote only directly after the delimiter. */
const QUOTE_PADDING_PATTERN = /([,;]) (?="[^",;][^"]*" ?(?:[,;]|$))/g;
const IRREGULAR_TEXT_PATTERN = /^'|[^\S ]| {2}/;

export function isLengthCell(cell: string): boolean {
  return LENGTH_CELL_PATTERN.test(cell);
}

function cleanCell(cell: string): string {
  return IRREGULAR_TEXT_PATTERN.test(cell)
    ? collapseWhitespace(cell.replace(FORMULA_ESCAPE_PATTERN, ""))
    : cell.trim();
}

export function splitCells(text: string, delimiter: string): string[] {
  // Most rows have no quotes, and setting papaparse up for each is slow.
  if (!text.includes('"')) return text.split(delimiter).map(cleanCell);
  const unpaddedText = text.replace(QUOTE_PADDING_PATTERN, "$1");
  const { data } = Papa.parse<string[]>(unpaddedText, {
    delimiter,
    newline: "\r",
  });
  return (data[0] ?? []).map(cleanCell);
}

/**
 * Splits columns that are aligned with spaces. Without alignment, each length
 * and each run of words is a cell.
 */
export function splitSpacedCells(text: string, columnCount: number): string[] {
  const alignedCells = text.trim().split(/\s{2,}/);
  if (alignedCells.length === columnCount) return alignedCells;
  return (
    collapseWhitespace(text)
      .replace(TIMES_PATTERN, "$1 ")
      // Two spaces keep "2 600" from being read as one number.
      .replace(/ (?=\d{3})/g, "  ")
      .split(SPACED_LENGTH_PATTERN)
      .map(collapseWhitespace)
      .filter(Boolean)
  );
}
