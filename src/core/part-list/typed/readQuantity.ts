import type { InputUnit } from "@/core/units/parseLength";
import { INTEGER_PATTERN } from "@/core/units/parseNumber";
import { createFailure, createSuccess } from "../lineResult";
import {
  ANY_PIECES_WORD,
  FRACTION,
  LETTER,
  PIECES_WORD,
  TIMES,
} from "../patterns";
import { collapseWhitespace } from "../rows";
import type { LineResult, PartCells } from "../types";
import {
  describeStrayCount,
  describeUnclearQuantity,
  findOrderAmbiguity,
} from "./ambiguities";
import type { SizeMatch } from "./findSize";
import { extractMarkedQuantities } from "./markedQuantity";

const PUNCTUATION = "[-–—,;:=|@ ]";
const OUTER_PUNCTUATION_PATTERN = new RegExp(
  `^(?:${PUNCTUATION}|[./](?= |$)){1,9}|${PUNCTUATION}{1,9}$`,
  "g",
);
const PIECES_SUFFIX_PATTERN = new RegExp(
  `^(?: ${PIECES_WORD}|${ANY_PIECES_WORD})`,
  "i",
);
/** Matches the "2" of "600×400 - 2", but not the "18" of "600×400 18 mm". */
const COUNT_AFTER_PATTERN = new RegExp(
  String.raw`^(?:${PUNCTUATION}{1,3}| / ?)(\d{1,9}(?:[.,]\d{1,3})?)(?=[ ,;]|\.?$)(?! (?:mm|мм))`,
  "i",
);
/** Matches the "2" of "2 Shelves 600×400", "Shelf 2 1200×400" and "Shelf, 2, 600×400". */
const COUNT_BEFORE_PATTERN =
  /^\(?(\d{1,4})[-–—,;|) ]| (\d{1,4}) $|(?:[,;|]| [-–—]) ?(\d{1,4}) ?[-–—,;|] ?$/;
/** Matches the count in "Shelf - 2", "Shelf (2)", "2units" and "two pcs", but not "2nd". */
const STRAY_COUNT_AFTER_PATTERN = new RegExp(
  [
    String.raw`(?:[,;:=|(]| [-–—]) ?(\d{1,3})\)?\.?$`,
    String.raw`^${PUNCTUATION}{1,3}(\d{1,3})(?!st|nd|rd|th|mm|мм)${LETTER}{2}`,
    `(${LETTER}{1,9}) (?:pcs|шт)\\.?$`,
  ].join("|"),
  "i",
);
/** In "600×400×4 Panel X2", the "X2" may be a quantity or part of the name. */
const TIMES_IN_NAME_PATTERN = new RegExp(
  String.raw`${LETTER}{3} (?:${TIMES} ?\d|\d{1,4} ?${TIMES})`,
  "i",
);
const MIXED_NUMBER_PATTERN = new RegExp(`^\\d+ ${FRACTION}`);
const PLAIN_NUMBER_PATTERN = /^[\d.,]+$/;
/** Beside a marked quantity, a smaller third number is a second quantity. */
const MIN_PLAIN_THICKNESS_MM = 3;

function joinName(prefix: string, suffix: string): string {
  return collapseWhitespace(
    [prefix, suffix]
      .map((text) => text.replace(OUTER_PUNCTUATION_PATTERN, ""))
      .join(" ")
      .replace(/\( ?\)/g, ""),
  );
}

function createCells(
  { width, height, prefix, suffix }: SizeMatch,
  values: Pick<PartCells, "quantity" | "thickness" | "isQuantityPositional">,
): LineResult<PartCells> {
  return createSuccess({
    width,
    height,
    name: joinName(prefix, suffix),
    ...values,
  });
}

/** Reads "600×400×2 Shelf". */
function readPositionalQuantity(size: SizeMatch, quantity: string) {
  const { width, height, text, suffix } = size;
  if (PIECES_SUFFIX_PATTERN.test(suffix)) {
    const name = suffix.replace(PIECES_SUFFIX_PATTERN, "");
    return createCells({ ...size, suffix: name }, { quantity });
  }
  // A number is a name in "600×400×2 12", but not in "600×400×18 - 2" or "600 400 18 2".
  const count = COUNT_AFTER_PATTERN.exec(suffix);
  if (
    count &&
    (!/^ (?!000)\d/.test(suffix) || text.endsWith(`${height} ${quantity}`))
  ) {
    return createFailure(describeUnclearQuantity(quantity, count[1]));
  }
  const ambiguity = findOrderAmbiguity(width, height, quantity);
  return ambiguity
    ? createFailure(ambiguity)
    : createCells(size, { quantity, isQuantityPositional: true });
}

/** Reads "600×400", "600×400 - 2" and "600×400×18 mm 2". */
function readUnmarkedQuantity(size: SizeMatch) {
  const { prefix, thirdNumber: thickness, suffix } = size;
  if (thickness && MIXED_NUMBER_PATTERN.test(thickness)) {
    return createFailure(
      `${thickness} can be a thickness or start with the quantity. Write the quantity with “pcs”`,
    );
  }
  const countAfter = COUNT_AFTER_PATTERN.exec(suffix);
  if (countAfter) {
    const [countText, quantity] = countAfter;
    const name = suffix.slice(countText.length);
    const secondCount = COUNT_AFTER_PATTERN.exec(name);
    return secondCount
      ? createFailure(describeUnclearQuantity(quantity, secondCount[1]))
      : createCells(
          { ...size, suffix: name },
          { quantity, thickness, isQuantityPositional: !thickness },
        );
  }
  const strayCount =
    COUNT_BEFORE_PATTERN.exec(prefix) ?? STRAY_COUNT_AFTER_PATTERN.exec(suffix);
  const count = strayCount?.slice(1).find(Boolean);
  return count
    ? createFailure(describeStrayCount(count))
    : createCells(size, { quantity: "", thickness });
}

/** Finds the quantity around `size`; the remaining text is the name. */
export function readQuantity(
  size: SizeMatch,
  unit: InputUnit,
): LineResult<PartCells> {
  const { thirdNumber = "" } = size;
  const { quantities, prefix, suffix } = extractMarkedQuantities(size);
  if (quantities.length === 0) {
    return PLAIN_NUMBER_PATTERN.test(thirdNumber)
      ? readPositionalQuantity(size, thirdNumber)
      : readUnmarkedQuantity(size);
  }
  const isThirdNumberCount =
    INTEGER_PATTERN.test(thirdNumber) &&
    (TIMES_IN_NAME_PATTERN.test(size.suffix) ||
      Number(thirdNumber) <
        (unit === "mm"
          ? MIN_PLAIN_THICKNESS_MM
          : Number.parseFloat(size.width)));
  const counts = isThirdNumberCount ? [thirdNumber, ...quantities] : quantities;
  if (counts.length > 1) {
    return createFailure(
      `This line has two quantities, ${counts[0]} and ${counts[1]}. Remove one, or give a thickness its unit`,
    );
  }
  return createCells(
    { ...size, prefix, suffix },
    { quantity: quantities[0], thickness: size.thirdNumber },
  );
}
