import { LETTER, TIMES } from "../patterns";

const TIME = String.raw`\d{1,2}:\d{2}(?::\d{2})?(?:\s?[ap]\.?m\.?)?`;
const DATE = String.raw`\d{1,4}[./-]\d{1,2}[./-]\d{1,4}`;
const TIMESTAMP = String.raw`(?:${DATE},?\s${TIME}|${TIME}(?:,?\s${DATE})?)`;
/** A name or a phone number, but not a size. */
const SENDER = String.raw`(?:(?!\d ?${TIMES} ?\d)[^:\t]){1,60}`;

/** In the order in which they surround a part. */
const DECORATION_PATTERNS = [
  // "Anna, [12.03.2026 14:05]"
  String.raw`^${SENDER}, \[${TIMESTAMP}\]:?`,
  // "[12.03.26, 14:05] Anna:" and "12/03/2026, 14:05 - Anna:"
  String.raw`^(?:\[${TIMESTAMP}\]|${TIMESTAMP}(?=\s|$)(?: [-–])?)(?:${SENDER}:)?`,
  String.raw`\s\[?${TIMESTAMP}\]?$`,
  // A dash that touches a digit is a minus sign.
  String.raw`^\s{0,20}(?:[-–—*+>](?=\s|${LETTER})|[•·◦▪●‣✓✔✅☐☑])(?: \[[ x]\])?`,
  // "1)", "1.", "#1" and "№ 1"
  String.raw`^(?:\d{1,4}\.?\)|\d{1,4}[.:](?=\s|${LETTER})|(?:#|№|no\.) ?\d{1,4}[.:)]?(?=\s))`,
].map((source) => new RegExp(`${source} *`, "i"));

/** Removes a chat's timestamp and sender, a bullet and a list number. */
export function removeLineDecorations(line: string): string {
  return DECORATION_PATTERNS.reduce(
    (text, pattern) => text.replace(pattern, ""),
    line.replace(/^ +/, ""),
  );
}
