import { formatNumber } from "@/core/units/formatNumber";
import type { InputUnit } from "@/core/units/parseLength";
import { isTotalLabel } from "./keywords";
import { createFailure } from "./lineResult";
import { parsePartCells } from "./parsePartCells";
import { parseUnitNote } from "./parseUnitNote";
import { splitRows } from "./rows";
import {
  applyUnitsRow,
  type Header,
  listUnusedTitles,
  parseHeader,
  splitRowCells,
} from "./table/parseHeader";
import { findSkipReason, parseTableRow } from "./table/parseTableRow";
import { splitPlainRow } from "./table/splitPlainRow";
import { findTextLimitMessage, MAX_LINE_LENGTH } from "./textLimits";
import { findSize } from "./typed/findSize";
import { removeLineDecorations } from "./typed/lineDecorations";
import { splitTypedLine } from "./typed/splitTypedLine";
import type { LineResult, ParsedPartList, PartValues } from "./types";

type RowResult = LineResult<PartValues> | { skipReason: string };

/** Excel's "sep=;" line, a Markdown fence and a rule such as "|---|---|". */
const FORMATTING_PATTERN =
  /^\s*(?:"?sep=.?"?[\s,;]*|```[a-z]*\s*|[-=_+|:,;][-=_+|:,;\s]*)$/i;

function parseRowWithoutHeader(text: string, unit: InputUnit): RowResult {
  const line = removeLineDecorations(text);
  if (line.trim() === "") return { skipReason: "No part on this line" };
  const plainCells = splitPlainRow(line);
  if (plainCells?.success && isTotalLabel(plainCells.value.name))
    return { skipReason: "Total" };
  const cells = plainCells ?? splitTypedLine(line, unit);
  return cells.success ? parsePartCells(cells.value, unit) : cells;
}

function parseRow(
  text: string,
  header: Header | null,
  unit: InputUnit,
): RowResult {
  if (text.length > MAX_LINE_LENGTH) {
    return createFailure(
      `A line can have up to ${formatNumber(MAX_LINE_LENGTH)} characters`,
    );
  }
  if (!header) return parseRowWithoutHeader(text, unit);

  const cells = splitRowCells(text, header);
  if (cells.length === 1) {
    // A part may be typed below a pasted table.
    return findSize(text)
      ? parseRowWithoutHeader(text, unit)
      : createFailure("This line does not have the columns of the header");
  }
  const skipReason = findSkipReason(cells, header);
  return skipReason ? { skipReason } : parseTableRow(cells, header, unit);
}

function describeHeader(header: Header): string {
  const unusedTitles = listUnusedTitles(header);
  const notes = [
    header.hasLength && "Length is read as the height.",
    !header.columns.quantity && "No quantity column.",
    unusedTitles.length > 0 && `Not used: ${unusedTitles.join(", ")}`,
  ];
  return notes.filter(Boolean).join(" ") || "All columns are used";
}

/**
 * Reads typed lines, chat messages, spreadsheet cells and CSV. A header applies
 * to the rows up to the next header. docs/part-lists.md has the rules.
 */
export function parsePartList(text: string, unit: InputUnit): ParsedPartList {
  const list: ParsedPartList = {
    parts: [],
    errors: [],
    headers: [],
    skippedLines: [],
  };
  const limitMessage = findTextLimitMessage(text);
  if (limitMessage)
    return { ...list, errors: [{ lineNumber: 1, message: limitMessage }] };

  const rows = splitRows(text).filter(
    (row) =>
      row.text.length > MAX_LINE_LENGTH || !FORMATTING_PATTERN.test(row.text),
  );
  const headers = rows.map((row) =>
    row.text.length > MAX_LINE_LENGTH ? null : parseHeader(row.text),
  );
  const firstHeaderIndex = headers.findIndex(Boolean);
  let currentHeader: Header | null = null;
  let currentUnit = unit;

  for (const [index, { lineNumber, text: rowText }] of rows.entries()) {
    const headerAbove = headers[index - 1];
    const header =
      headers[index] ?? (headerAbove && applyUnitsRow(headerAbove, rowText));
    if (header) {
      currentHeader = header;
      list.headers.push({
        lineNumber,
        message: describeHeader(header),
        scope: headers[index] ? "titles" : "units",
      });
      continue;
    }
    const noteUnit =
      rowText.length <= MAX_LINE_LENGTH &&
      parseUnitNote(removeLineDecorations(rowText));
    if (noteUnit) {
      currentUnit = noteUnit;
      list.headers.push({
        lineNumber,
        message: `Sizes below are read in ${noteUnit === "in" ? "inches" : noteUnit}`,
        scope: "note",
      });
      continue;
    }

    const result =
      index < firstHeaderIndex
        ? { skipReason: "Above the header" }
        : parseRow(rowText, currentHeader, currentUnit);
    if ("skipReason" in result)
      list.skippedLines.push({ lineNumber, message: result.skipReason });
    else if (result.success) list.parts.push({ lineNumber, ...result.value });
    else list.errors.push({ lineNumber, message: result.message });
  }
  return list;
}
