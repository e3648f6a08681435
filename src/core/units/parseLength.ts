import { MAX_DIMENSION_MM } from "@/core/model/limits";
import {
  INTEGER_PATTERN,
  NOT_A_NUMBER,
  type ParseResult,
  parseNumber,
} from "./parseNumber";
import { roundToTick } from "./ticks";
import { MM_PER_INCH } from "./unit";

const MM_PER_UNIT = {
  mm: 1,
  cm: 10,
  dm: 100,
  m: 1000,
  in: MM_PER_INCH,
  ft: 304.8,
  yd: 914.4,
};
/** A unit that input can have; output has only the two of `Unit`. */
export type InputUnit = keyof typeof MM_PER_UNIT;

const UNIT_SUFFIXES: [InputUnit, RegExp][] = [
  ["mm", / ?(?:mm|мм)\.?$/],
  ["cm", / ?(?:cm|см)\.?$/],
  ["dm", / ?dm\.?$/],
  ["m", / ?[mм]\.?$/],
  ["in", / ?(?:"|in\.?|inch|inches)$/],
  ["yd", / ?yds?\.?$/],
];
const FEET_PATTERN = /^([^']+?) ?(?:'|ft\.?|feet|foot)[ -]*(.*)$/;
/** The Swiss "1'200" is 1200, since no length has 200 inches after its feet. */
const APOSTROPHE_GROUPED_PATTERN = /^\d{1,2}'\d{3}(?!\d)/;
/** Bounds the time that the patterns can spend on pasted text. */
const MAX_TEXT_LENGTH = 100;
const FRACTION_PATTERN = /^(?:(\d+)(?: ?- ?| ))?(\d+) ?\/ ?(0*[1-9]\d*)$/;
/** Without a space before its fraction, "1³⁄₁₆" would normalize to "13/16". */
const FRACTION_START_PATTERN = /[¼-¾⅐-⅟]|[⁰¹²³⁴-⁹]+/g;

/** Maps typographic fractions and quotes, and Unicode spaces to ASCII. */
function normalizeLengthText(text: string): string {
  return text
    .replace(FRACTION_START_PATTERN, " $&")
    .normalize("NFKC")
    .replaceAll("⁄", "/")
    .replace(/[‐-–]/g, "-")
    .replace(/[′‘’]/g, "'")
    .replace(/''|[“”]/g, '"')
    .replace(/\s+/g, " ")
    .replace(/^ ?[≈~]/, "")
    .trim()
    .toLowerCase();
}

function parseAmount(
  text: string,
  unit: InputUnit,
  maxMm: number,
): ParseResult {
  const fraction = FRACTION_PATTERN.exec(text);
  if (!fraction) {
    // Three decimals are usual in inches and metres, but rare in millimetres.
    return parseNumber(text, {
      ambiguousMarks: unit === "mm" ? ".," : ",",
      maxGroupedValue: unit === "m" ? 0 : maxMm,
    });
  }
  if (unit !== "in" && unit !== "ft") {
    return {
      success: false,
      message: `Fractions are for inches. Write ${text}" or a decimal`,
    };
  }
  const [, whole = "0", numerator, denominator] = fraction;
  // "231/2" is a mistyped "23 1/2", whereas "5/4" is a lumber thickness.
  if (numerator.length > 1 && Number(numerator) >= Number(denominator)) {
    return {
      success: false,
      message: `${text} is ambiguous. Put a space before the fraction`,
    };
  }
  return {
    success: true,
    value: Number(whole) + Number(numerator) / Number(denominator),
  };
}

function parseTerm(
  text: string,
  defaultUnit: InputUnit,
  maxMm: number,
): ParseResult {
  const suffix = UNIT_SUFFIXES.find(([, pattern]) => pattern.test(text));
  const unit = suffix ? suffix[0] : defaultUnit;
  const amount = parseAmount(
    suffix ? text.replace(suffix[1], "") : text,
    unit,
    maxMm,
  );
  return amount.success
    ? { success: true, value: roundToTick(amount.value * MM_PER_UNIT[unit]) }
    : amount;
}

/**
 * Parses a length to millimetres. A unit in `text` overrides `unit`. `maxMm`
 * only resolves ambiguity: as a kerf, "3.175" cannot mean 3175.
 */
export function parseLength(
  text: string,
  unit: InputUnit,
  maxMm = MAX_DIMENSION_MM,
): ParseResult {
  if (text.length > MAX_TEXT_LENGTH) return NOT_A_NUMBER;
  // Most lengths in a long list are plain integers.
  if (INTEGER_PATTERN.test(text)) {
    return {
      success: true,
      value: roundToTick(Number(text) * MM_PER_UNIT[unit]),
    };
  }
  const normalizedText = normalizeLengthText(text);
  const feetMatch = FEET_PATTERN.exec(normalizedText);
  if (!feetMatch) return parseTerm(normalizedText, unit, maxMm);
  if (APOSTROPHE_GROUPED_PATTERN.test(normalizedText)) {
    return parseTerm(normalizedText.replace("'", ""), unit, maxMm);
  }

  const feet = parseTerm(feetMatch[1], "ft", maxMm);
  if (!feet.success) return feet;
  const inches = parseTerm(feetMatch[2] || "0", "in", maxMm);
  if (!inches.success) return inches;
  return { success: true, value: roundToTick(feet.value + inches.value) };
}
