/** The text of a part's values, before any of it is parsed. */
export interface PartCells {
  width: string;
  height: string;
  quantity: string;
  name: string;
}

export type LineResult<Value> =
  { success: true; value: Value } | { success: false; message: string };

/** Bounds the time that the patterns can spend on one line. */
const MAX_LINE_LENGTH = 1000;

/** Includes the Latin and the Cyrillic letter x. */
const SEPARATOR = "[×*xXхХ]";
const DIGIT = String.raw`[\d¼-¾⅐-⅞]`;
const IMPERIAL_MARK = `['"′″‘’“”]|ft|feet|foot`;
const UNIT = String.raw`(?:mm|cm|m|мм|см|м|inches|inch|in)\.?`;
/** Finds where a length ends; `parseLength` decides whether it is valid. */
const LENGTH = `(?:${DIGIT}|${IMPERIAL_MARK}|[ .,/⁄≈~-])*(?:${DIGIT}|${IMPERIAL_MARK})(?: ?${UNIT})?`;

const SIZE_PATTERN = new RegExp(
  `^(${LENGTH}) ?${SEPARATOR} ?(${LENGTH})(?=${SEPARATOR}|[,;]?(?: |$)) ?(.*)$`,
  "i",
);
const QUANTITY_PATTERN = new RegExp(
  String.raw`^${SEPARATOR}(?: |(?=-?\d)|$)(\S*?)(?: |$|(?=${SEPARATOR}\d))(.*)$`,
);
/**
 * Matches what follows a third number that is a length: "18 × 2", "1 1/2" or
 * "18 mm".
 */
const THICKNESS_PATTERN = new RegExp(
  String.raw`^(?:${SEPARATOR} ?\d+|\d+/(?:2|4|8|16|32|64)"?|[¼-¾⅐-⅞]"?|mm|мм)(?: |$)`,
);
const LEADING_DIGIT_PATTERN = new RegExp(`^${DIGIT}`);
/** Three digits after a space would be a thousands group, as in "1 200". */
const TRAILING_COUNT_PATTERN = /\d[ ,-]* \d{1,2}$/;
const NAME_PREFIX_PATTERN = /^[-–—,;:](?: |$)/;

/** Splits a line of the form `W×H×qty name`; quantity and name are optional. */
export function splitPartLine(line: string): LineResult<PartCells> {
  if (line.length > MAX_LINE_LENGTH) {
    return {
      success: false,
      message: `A line can have up to ${MAX_LINE_LENGTH} characters`,
    };
  }
  const sizeMatch = SIZE_PATTERN.exec(line.replace(/\s+/g, " ").trim());
  if (!sizeMatch) {
    return { success: false, message: "Start with a size, such as 600×400" };
  }

  const [, width, height, remainder] = sizeMatch;
  const quantityMatch = QUANTITY_PATTERN.exec(remainder);
  const quantity = quantityMatch?.[1] ?? "1";
  const name = (quantityMatch?.[2] ?? remainder).replace(
    NAME_PREFIX_PATTERN,
    "",
  );

  if (quantityMatch && THICKNESS_PATTERN.test(quantityMatch[2])) {
    return {
      success: false,
      message: "The third number is the quantity. Leave out the thickness",
    };
  }
  if (
    !quantityMatch &&
    (LEADING_DIGIT_PATTERN.test(name) || TRAILING_COUNT_PATTERN.test(height))
  ) {
    return { success: false, message: "Put × before the quantity" };
  }
  return { success: true, value: { width, height, quantity, name } };
}
