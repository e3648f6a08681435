import type { InputUnit } from "@/core/units/parseLength";
import { createFailure } from "../lineResult";
import { LENGTH, LETTER, TIMES } from "../patterns";
import { collapseWhitespace } from "../rows";
import type { LineResult, PartCells } from "../types";
import { describeUnclearQuantity, findSizeAmbiguity } from "./ambiguities";
import { assignLengths } from "./assignLengths";
import { findSize, findSpacedSize } from "./findSize";
import { markLeadingCount } from "./markedQuantity";
import { readQuantity } from "./readQuantity";

const EXAMPLE_SIZES = {
  mm: "600×400",
  cm: "60×40",
  dm: "6×4",
  m: "0.6×0.4",
  in: "24×16",
  ft: "4×2",
  yd: "2×1",
};

const DIAMETER_PATTERN = new RegExp(`(?<!${LETTER})[ø⌀∅] ?(${LENGTH})`, "i");
/** A program that writes "1 200" uses a no-break or thin space, which nobody types. */
const THOUSANDS_SPACE_PATTERN =
  /(?<!\S)(\d)[\u00a0\u2009\u202f](?=\d{3}(?![\d\u00a0]))/g;
/** Numbers with an empty cell between them are not a size. */
const EMPTY_CELL_PATTERN = /\d\t{2,9}\d/;

/** In millimetres, "600×400/2" ends in a quantity rather than a fraction. */
const SLASH_QUANTITY_PATTERN = new RegExp(
  String.raw`(${TIMES} ?\d{3,5})/(?=\d)`,
  "i",
);

function normalizeLine(line: string, unit: InputUnit): string {
  const text = collapseWhitespace(line.replace(THOUSANDS_SPACE_PATTERN, "$1"));
  const unquotedText = text.replace(/^"([^"]+)"$/, "$1");
  return unit === "mm"
    ? unquotedText.replace(SLASH_QUANTITY_PATTERN, "$1 / ")
    : unquotedText;
}

/** Splits free text: a size, with a quantity and a name on either side of it. */
export function splitTypedLine(
  line: string,
  unit: InputUnit,
): LineResult<PartCells> {
  const text = normalizeLine(line, unit);
  const markedText = markLeadingCount(text.replace(DIAMETER_PATTERN, "$1×$1"));
  if (markedText === null) {
    return createFailure(
      describeUnclearQuantity("the first number", "the last"),
    );
  }
  const size =
    findSize(markedText) ??
    (EMPTY_CELL_PATTERN.test(line) ? null : findSpacedSize(markedText));
  if (!size)
    return createFailure(`No size found. Write it as ${EXAMPLE_SIZES[unit]}`);
  const ambiguity = findSizeAmbiguity(size, unit);
  if (ambiguity) return createFailure(ambiguity);

  const cells = readQuantity(size, unit);
  if (!cells.success) return cells;
  const shape = DIAMETER_PATTERN.test(text) ? "circle" : undefined;
  return assignLengths({ ...cells.value, shape }, unit);
}
