import {
  AMOUNT,
  ANY_PIECES_WORD,
  INCH_MARK,
  LENGTH,
  LETTER,
  TIMES,
  WORD_END,
} from "../patterns";

/** Two or three numbers in a row, and the text around them. */
export interface SizeMatch {
  prefix: string;
  text: string;
  width: string;
  height: string;
  /** The quantity or the thickness. */
  thirdNumber: string | undefined;
  suffix: string;
}

/** In "600×400×2 in oak", the word "in" belongs to the name. */
const THIRD_NUMBER = `${AMOUNT}(?:${INCH_MARK}|(?: ?(?:mm|cm|мм|см|inches|inch)|in)${WORD_END}| in$)?`;
const NUMBER_START = String.raw`(?=[\d.≈~¼-¾⅐-⅞])(?<!\d[.,/⁄]?)`;
/** A word may touch the size, but a letter or two, as in "40O", are a typo. */
const NUMBER_END = String.raw`(?![.,/⁄]?\d)(?:${WORD_END}|(?=${ANY_PIECES_WORD}|${LETTER}{3}))`;

function createSizePattern(separator: string): RegExp {
  return new RegExp(
    `${NUMBER_START}(${LENGTH})${separator}(${LENGTH})(?:${separator}(${THIRD_NUMBER}))?${NUMBER_END}`,
    "i",
  );
}

const SIZE_PATTERN = createSizePattern(`(?: ?${TIMES} ?| (?:by|на) )`);
const SPACED_SIZE_PATTERN = new RegExp(
  `(?<![^ ])${createSizePattern(" ").source}`,
  "i",
);

function matchSize(line: string, pattern: RegExp): SizeMatch | null {
  const match = pattern.exec(line);
  if (!match) return null;
  const [text, width, height, thirdNumber] = match;
  return {
    prefix: line.slice(0, match.index),
    text,
    width,
    height,
    thirdNumber,
    suffix: line.slice(match.index + text.length),
  };
}

/** Finds the first size of the form "600×400" or "600×400×2". */
export function findSize(line: string): SizeMatch | null {
  return matchSize(line, SIZE_PATTERN);
}

/** Finds the first size of the form "600 400" or "600 400 2". */
export function findSpacedSize(line: string): SizeMatch | null {
  return matchSize(line, SPACED_SIZE_PATTERN);
}
