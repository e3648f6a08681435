import { ANY_PIECES_WORD, LENGTH, LETTER, TIMES } from "../patterns";
import type { SizeMatch } from "./findSize";

const COUNT = String.raw`(\d{1,9}(?:[.,]\d{1,3}| 000)?)`;
const TOKEN_START = String.raw`(?<!${LETTER}|\d[.,/]?)`;
const TOKEN_END = String.raw`(?=[ ,;)]|\.?$)`;
const QUANTITY_LABEL =
  "(?:quantity|qty|qté|anzahl|menge|cantidad|cant|ilość|количество|кол-во|кол)";

/** Matches "2 pcs", "2x", "2 @", "qty: 2" and "x2". */
const MARKED_QUANTITY_PATTERN = new RegExp(
  String.raw`${TOKEN_START}(?:${COUNT} ?(?:${ANY_PIECES_WORD}(?: of| по| @)?|${TIMES}${TOKEN_END}(?! \d)|@)|(?:${QUANTITY_LABEL}[.:= ]{0,3}|(?<!\d )${TIMES} ?)${COUNT}(?: ?${ANY_PIECES_WORD}|${TOKEN_END}))`,
  "gi",
);
/** "(2)" is a quantity only beside the size. */
const BRACKETS_BEFORE_PATTERN = /\((\d{1,4})\) ?$/;
const BRACKETS_AFTER_PATTERN = /^ ?\((\d{1,4})\)/;

/** Matches "2 x 600x400" and "2x 600 x 400", whose spacing sets the count apart. */
const LEADING_COUNT_PATTERN = new RegExp(
  String.raw`^(\D{0,200}? )?(\d{1,2})(?: ?${TIMES} (?=(${LENGTH})${TIMES}(\d+))|${TIMES} (?=(${LENGTH}) ${TIMES} (\d+)))`,
  "i",
);

/**
 * Rewrites "2 x 600x400" as "2 pcs 600x400". Returns null for "24 x 12x2", where
 * the spacing and the values suggest different quantities.
 */
export function markLeadingCount(line: string): string | null {
  const match = LEADING_COUNT_PATTERN.exec(line);
  if (!match) return line;
  const [text, name = "", count, ...lengths] = match;
  const isSmallest = lengths
    .filter(Boolean)
    .every((length) => Number(count) < Number.parseFloat(length));
  return isSmallest ? `${name}${count} pcs ${line.slice(text.length)}` : null;
}

/** Takes the numbers that are marked as a quantity out of the text around `size`. */
export function extractMarkedQuantities(size: SizeMatch) {
  const quantities: string[] = [];
  const removeQuantities = (text: string) =>
    text.replace(MARKED_QUANTITY_PATTERN, (_, leadingCount, trailingCount) => {
      quantities.push(leadingCount ?? trailingCount);
      return "";
    });
  const suffix = removeQuantities(
    size.suffix.replace(BRACKETS_AFTER_PATTERN, " $1 pcs"),
  );
  // In "Shelf (2) 600×400×4", it is part of the name.
  const hasQuantity =
    quantities.length > 0 || /^\d+$/.test(size.thirdNumber ?? "");
  const prefix = removeQuantities(
    hasQuantity
      ? size.prefix
      : size.prefix.replace(BRACKETS_BEFORE_PATTERN, "$1 pcs "),
  );
  return { quantities, prefix, suffix };
}
