import { MAX_LINE_LENGTH } from "./textLimits";

/** One line, or several if a quoted cell holds line breaks. */
export interface Row {
  lineNumber: number;
  text: string;
}

const MAX_LINES_PER_ROW = 10;
const BLANK_PATTERN = /^[\s,;|"]*$/;
const CLOSED_CELL_PATTERN = /(^|[\t;,|])"(?:[^"]|"")*"(?=[\t;,|]|$)/g;
const OPEN_CELL_PATTERN = /(?:^|[\t;,|])"/;
const INVISIBLE_PATTERN =
  /[\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]|\ufe0f/g;
const FULL_WIDTH_PATTERN = /[\uff01-\uff5e]/g;
const SCRIPT_FRACTION_PATTERN = /[⁰¹²³⁴-⁹]{1,4}[⁄/][₀-₉]{1,3}/g;

export function splitLines(text: string): string[] {
  return text.split(/\r\n|[\n\r\u2028\u2029]/);
}

function hasOpenCell(text: string): boolean {
  return (
    text.includes('"') &&
    OPEN_CELL_PATTERN.test(text.replace(CLOSED_CELL_PATTERN, "$1"))
  );
}

/** A quote that never closes is plain text, so its row has one line. */
function countRowLines(lines: string[], startIndex: number): number {
  for (let lineCount = 1; lineCount <= MAX_LINES_PER_ROW; lineCount += 1) {
    const text = lines.slice(startIndex, startIndex + lineCount).join("\n");
    if (text.length > MAX_LINE_LENGTH) break;
    if (!hasOpenCell(text)) return lineCount;
  }
  return 1;
}

/** Lists the rows that are not blank, without their invisible characters. */
export function splitRows(text: string): Row[] {
  const lines = splitLines(
    text
      .replace(INVISIBLE_PATTERN, "")
      .replace(FULL_WIDTH_PATTERN, (character) => character.normalize("NFKC"))
      // The space keeps "1³⁄₁₆" from becoming 13/16.
      .replace(
        SCRIPT_FRACTION_PATTERN,
        (fraction) => ` ${fraction.normalize("NFKC")}`,
      ),
  );
  const rows: Row[] = [];
  let index = 0;
  while (index < lines.length) {
    const endIndex = index + countRowLines(lines, index);
    const rowText = lines.slice(index, endIndex).join("\n");
    if (!BLANK_PATTERN.test(rowText)) {
      rows.push({ lineNumber: index + 1, text: rowText });
    }
    index = endIndex;
  }
  return rows;
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, " ").trim();
}
