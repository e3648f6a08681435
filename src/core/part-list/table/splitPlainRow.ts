import { createCellFailure, createFailure, createSuccess } from "../lineResult";
import { ANY_PIECES_WORD, TIMES } from "../patterns";
import { findOrderAmbiguity } from "../typed/ambiguities";
import { findSize } from "../typed/findSize";
import type { LineResult, PartCells } from "../types";
import { isLengthCell, splitCells } from "./splitCells";

const MARKED_QUANTITY_PATTERN = new RegExp(
  String.raw`^(?:\d+ ?(?:${ANY_PIECES_WORD}|${TIMES})|${TIMES} ?\d+)$`,
  "i",
);
/** In "412,5 300 2", spaces separate the values. */
const DECIMAL_COMMA_PATTERN = /\d,\d{1,3} \d{1,5}(?![\d/])|\d \d{1,5},\d/;
/** Matches an empty cell, a typo such as "56O" and a spreadsheet error such as "#REF!". */
const DAMAGED_NUMBER_PATTERN = /^(?:[-?]*|\d\S*|#\S+!|#?n\/a|nan)$/i;
/** "720, 2" looks like a height and a quantity, whereas "24, 12" can be inches. */
const MIN_TYPICAL_HEIGHT_MM = 100;

function findDelimiter(text: string): string | undefined {
  const delimiter = ["\t", ";", "|"].find((mark) => text.trim().includes(mark));
  if (delimiter || !text.includes(",")) return delimiter;
  if (/\d, \d/.test(text) && /\d,\d/.test(text)) return ", ";
  return DECIMAL_COMMA_PATTERN.test(text) ? undefined : ",";
}

/** The numbers at `index` are the size, unless a third one next to them is damaged. */
function splitRowWithTwoNumbers(
  cells: string[],
  index: number,
  textCells: string[],
): LineResult<PartCells> {
  const [width, height, nextCell = ""] = cells.slice(index);
  const previousCell = cells[index - 1] ?? "";
  const quantity = textCells.find((cell) => MARKED_QUANTITY_PATTERN.test(cell));
  const nameCells = textCells.filter((cell) => cell !== quantity);
  const name = nameCells.join(" ");
  if (quantity) return createSuccess({ width, height, quantity, name });

  const isPreviousCellName =
    !DAMAGED_NUMBER_PATTERN.test(previousCell) &&
    (nameCells.length === 1 ||
      Number.parseFloat(width) < MIN_TYPICAL_HEIGHT_MM);
  if (index > 0 && !isPreviousCellName && /^\d\d?$/.test(height)) {
    return createCellFailure(
      "Width",
      previousCell,
      "Enter a number, or add the quantity after the size",
    );
  }
  // Between the size and a name, as in "600;400;two;Shelf", a cell is the quantity.
  const isNextCellQuantity =
    DAMAGED_NUMBER_PATTERN.test(nextCell) ||
    (index === 0 && nameCells.length > 1);
  return createSuccess({
    width,
    height,
    quantity: isNextCellQuantity ? nextCell : "",
    name,
  });
}

/**
 * Splits cells without a header: width, height and quantity, with the name first
 * or last. Returns null unless two adjacent cells hold lengths.
 */
export function splitPlainRow(text: string): LineResult<PartCells> | null {
  const delimiter = findDelimiter(text);
  if (!delimiter) return null;
  const cells = splitCells(text.replace(/^\|/, ""), delimiter);
  const isLength = cells.map(isLengthCell);
  const index = isLength.findIndex(
    (_, cellIndex) => isLength[cellIndex] && isLength[cellIndex + 1],
  );
  if (index === -1) return null;

  const [width, height, thirdCell] = cells.slice(index);
  const hasThirdNumber = isLength[index + 2] === true;
  // In "Shelf 600x400, 18, 2", the adjacent numbers are not the size.
  const hasTypedSize = cells.some((cell, cellIndex) => {
    const size = isLength[cellIndex] ? null : findSize(cell);
    return size && (!hasThirdNumber || size.text === cell);
  });
  if (hasTypedSize) return null;

  const numberCount = isLength.filter(Boolean).length;
  if (numberCount > (hasThirdNumber ? 3 : 2)) {
    return createFailure(
      `This row has ${numberCount} numbers. Add a header row that names the columns, such as Width, Height, Qty`,
    );
  }
  const textCells = cells.filter(
    (cell, cellIndex) => cell && !isLength[cellIndex],
  );
  if (hasThirdNumber) {
    const ambiguity = findOrderAmbiguity(width, height, thirdCell);
    if (ambiguity) return createFailure(ambiguity);
    const name = textCells.join(" ");
    return createSuccess({
      width,
      height,
      quantity: thirdCell,
      name,
      isQuantityPositional: true,
    });
  }

  return splitRowWithTwoNumbers(cells, index, textCells);
}
