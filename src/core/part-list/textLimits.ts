import { MAX_PART_COUNT } from "@/core/model/limits";
import { formatNumber } from "@/core/units/formatNumber";

const MAX_TEXT_BYTE_COUNT = 1024 * 1024;
/** Leaves room for the headers, hardware rows and chat lines around the parts. */
const MAX_FILLED_LINE_COUNT = 5 * MAX_PART_COUNT;
export const MAX_LINE_LENGTH = 2000;

/** Names the limit that `text` exceeds, without parsing it. */
export function findTextLimitMessage(text: string): string | null {
  if (
    text.length > MAX_TEXT_BYTE_COUNT ||
    new TextEncoder().encode(text).length > MAX_TEXT_BYTE_COUNT
  ) {
    return "A list can have up to 1 MB of text.";
  }
  const lineCount = text.match(/[^\s,;].*/g)?.length ?? 0;
  return lineCount > MAX_FILLED_LINE_COUNT
    ? `This list has ${formatNumber(lineCount)} lines. A project can have up to ${formatNumber(MAX_PART_COUNT)} parts.`
    : null;
}
