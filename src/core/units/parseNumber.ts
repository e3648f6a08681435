export type ParseResult =
  { success: true; value: number } | { success: false; message: string };

export const NOT_A_NUMBER: ParseResult = {
  success: false,
  message: "Enter a number",
};

export const INTEGER_PATTERN = /^\d+$/;
const DECIMAL_PATTERN = /^(?:\d+(?:[.,]\d*)?|[.,]\d+)$/;
const SPACE_GROUPED_PATTERN = /^\d{1,3}(?: \d{3})+(?:[.,]\d+)?$/;
const COMMA_GROUPED_PATTERN = /^\d{1,3}(?:,\d{3})+\.\d+$/;
const POINT_GROUPED_PATTERN = /^\d{1,3}(?:\.\d{3})+,\d+$/;
const AMBIGUOUS_PATTERN = /^([1-9]\d{0,2})([.,])(\d{3})$/;

function removeDigitGrouping(text: string): string {
  if (SPACE_GROUPED_PATTERN.test(text)) return text.replaceAll(" ", "");
  if (COMMA_GROUPED_PATTERN.test(text)) return text.replaceAll(",", "");
  if (POINT_GROUPED_PATTERN.test(text)) return text.replaceAll(".", "");
  return text;
}

interface ParseNumberOptions {
  /** Marks that may be either a decimal mark or a thousands separator. */
  ambiguousMarks?: string;
  /** A reading as thousands above this value is ruled out. */
  maxGroupedValue?: number;
}

/** Parses a non-negative number with a decimal point or a decimal comma. */
export function parseNumber(
  text: string,
  {
    ambiguousMarks = ",",
    maxGroupedValue = Number.POSITIVE_INFINITY,
  }: ParseNumberOptions = {},
): ParseResult {
  if (INTEGER_PATTERN.test(text)) return { success: true, value: Number(text) };
  const digits = removeDigitGrouping(text.normalize("NFKC").trim());
  if (!DECIMAL_PATTERN.test(digits)) return NOT_A_NUMBER;

  const value = Number(digits.replace(",", "."));
  const match = AMBIGUOUS_PATTERN.exec(digits);
  if (match && ambiguousMarks.includes(match[2])) {
    const groupedValue = Number(match[1] + match[3]);
    const decimalText = match[3].endsWith("0") ? `${value}` : `${value}0`;
    if (groupedValue <= maxGroupedValue) {
      return {
        success: false,
        message: `${digits} is ambiguous. Write ${groupedValue} or ${decimalText}`,
      };
    }
  }
  return { success: true, value };
}
