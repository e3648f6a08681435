import type { InputUnit } from "@/core/units/parseLength";
import { FRACTION, LETTER, TIMES } from "../patterns";
import { hasUnit, isInFeet } from "../unitNames";
import { findSize, type SizeMatch } from "./findSize";
import { checkLoneUnit } from "./loneUnit";

/** Returns a message if the text around a size gives it a second reading. */
type Check = (size: SizeMatch, unit: InputUnit) => string | false;

const WORD_BEFORE_PATTERN = new RegExp(`${LETTER} \\(?$`, "i");
const MISTYPED_NUMBER_PATTERN = new RegExp(
  String.raw`\d(?:${LETTER}{1,2}(?: ?${TIMES} ?)?|[.,]?${TIMES})$`,
  "i",
);
const TIMES_AFTER_PATTERN = new RegExp(
  String.raw`^(?:${TIMES}| ${TIMES}(?: |$|-?[\d.,]+(?: |$)))`,
  "i",
);
const FOURTH_NUMBER_PATTERN = new RegExp(`^ ?${TIMES} ?\\d`, "i");
const LONE_FRACTION_PATTERN = new RegExp(`^(?:${FRACTION}|0?\\.\\d+)\\D*$`);

/** A longer side is no plausible length in inches or centimetres. */
const MAX_SIDE_IN_OTHER_UNITS = 300;
const MAX_SIDE_IN_FEET = 12;

export function describeUnclearQuantity(first: string, second: string): string {
  return `Is the quantity ${first} or ${second}? Write “pcs” after it`;
}

export function describeStrayCount(count: string): string {
  return `Is ${count} the quantity? Write the quantity with “pcs”`;
}

const checkMinusSign: Check = ({ prefix, width }) =>
  /^[-−]$/.test(prefix) && `Width “-${width}”: Remove the minus sign`;

/** Only the name in a complete "600×400×2 Box 30x20" may hold another size. */
const checkSecondSize: Check = ({ prefix, thirdNumber, suffix }) => {
  const secondSize = findSize(suffix);
  if (!secondSize) return false;
  const isInName =
    prefix === "" &&
    thirdNumber !== undefined &&
    secondSize.thirdNumber === undefined &&
    WORD_BEFORE_PATTERN.test(secondSize.prefix);
  return !isInName && "This line has two sizes. Put each part on its own line";
};

const checkThousandsSpace: Check = ({ width }) => {
  const match = /^(\d) (\d{3})/.exec(width);
  return (
    match !== null &&
    `${match[0]} can be one number or two. Write ${match[1]}${match[2]}, or put “:” or “pcs” after ${match[1]}`
  );
};

/** `parseLength` itself reports "1.600", which can also mean 1600. */
const checkListNumber: Check = ({ prefix, width, height }, unit) =>
  unit === "mm" &&
  prefix === "" &&
  /^(?:\d\d\.[1-9]\d{2,3}|\d\.[1-9]\d{3})$/.test(width) &&
  /^\d+$/.test(height) &&
  `${width} is ambiguous. Put a space after the list number, or write ${width} mm`;

const checkCommaDelimiter: Check = ({ prefix, text, suffix }) =>
  text.includes(",") &&
  (prefix.endsWith(",") || /^,\S/.test(suffix)) &&
  `A comma in ${text} can be a decimal mark. Put a space after each comma between values`;

const checkWordIn: Check = ({ width, height, thirdNumber, suffix }, unit) =>
  unit !== "in" &&
  thirdNumber === undefined &&
  /\d$/.test(width) &&
  height.endsWith(" in") &&
  /^ [a-z]{2}/.test(suffix) &&
  `“in” can mean inches here. Write " or ${unit} after the size`;

/** Finds a letter typed for a digit, as in "6O0×400". */
const checkMistypedWidth: Check = ({ prefix, width }) =>
  MISTYPED_NUMBER_PATTERN.test(prefix) &&
  `Width “${prefix}${width}”: Enter a number`;

const checkMixedUnits: Check = ({ width, height, thirdNumber = "" }, unit) =>
  unit !== "mm" &&
  /(?:mm|мм)$/i.test(thirdNumber) &&
  [width, height].every(
    (length) =>
      !hasUnit(length) && Number.parseFloat(length) <= MAX_SIDE_IN_OTHER_UNITS,
  ) &&
  `Are ${width} and ${height} in ${unit} or mm? Write their unit`;

/** "24×8'" mixes inches and feet, but "4×8 ft" may not. */
const checkSharedFeet: Check = ({ width, height }, unit) =>
  isInFeet(height) &&
  !hasUnit(width) &&
  Number.parseFloat(width) <= MAX_SIDE_IN_FEET &&
  `Is ${width} in ${unit === "in" ? "inches" : unit} or feet? Write its unit`;

const checkIncompleteSize: Check = (size) => {
  const { text, thirdNumber = "", suffix } = size;
  if (!TIMES_AFTER_PATTERN.test(suffix)) return false;
  if (thirdNumber === "" || !FOURTH_NUMBER_PATTERN.test(suffix)) {
    return "Quantity: Enter a number";
  }
  // "600×400×18 ×2" and "600 × 400 × 18 mm × 2" set the quantity apart.
  const isSetApart =
    /\D/.test(thirdNumber) || (suffix.startsWith(" ") && !text.includes(" "));
  return (
    !isSetApart &&
    "This size has four numbers. Leave out the thickness, or write 600×400×18, 2 pcs"
  );
};

const CHECKS = [
  checkMinusSign,
  checkSecondSize,
  checkThousandsSpace,
  checkListNumber,
  checkCommaDelimiter,
  checkWordIn,
  checkMistypedWidth,
  checkMixedUnits,
  checkLoneUnit,
  checkSharedFeet,
  checkIncompleteSize,
];

export function findSizeAmbiguity(
  size: SizeMatch,
  unit: InputUnit,
): string | null {
  for (const check of CHECKS) {
    const message = check(size, unit);
    if (message) return message;
  }
  return null;
}

const MAX_LEADING_COUNT = 25;
const TYPICAL_SIDE = { min: 50, max: 3000 };

/**
 * By position, "2×600×400" is 400 strips and "3/4×12×36" is 36. Both more likely
 * start with a quantity or a thickness.
 */
export function findOrderAmbiguity(
  width: string,
  height: string,
  quantity: string,
): string | null {
  const isTypicalSide = (text: string) =>
    Number(text) >= TYPICAL_SIDE.min && Number(text) <= TYPICAL_SIDE.max;
  const startsWithCount =
    Number(width) >= 1 &&
    Number(width) <= MAX_LEADING_COUNT &&
    [height, quantity].every(isTypicalSide);
  const startsWithThickness =
    LONE_FRACTION_PATTERN.test(width) && Number(quantity) >= 10;
  return startsWithCount || startsWithThickness
    ? `Is the size ${width}×${height} or ${height}×${quantity}? Write the size first, and “pcs” after the quantity`
    : null;
}
