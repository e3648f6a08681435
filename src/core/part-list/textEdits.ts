import { splitLines, splitRows } from "./rows";
import type { ParsedPartList } from "./types";

/** Keeps the invalid lines of `text`, each below its header so that it still parses. */
export function extractInvalidLines(
  text: string,
  { errors, headers }: Pick<ParsedPartList, "errors" | "headers">,
): string {
  const errorLineNumbers = new Set(errors.map((error) => error.lineNumber));
  const headersByLineNumber = new Map(
    headers.map((header) => [header.lineNumber, header]),
  );
  const keptTexts: string[] = [];
  let pendingNoteTexts: string[] = [];
  let pendingHeaderTexts: string[] = [];
  for (const row of splitRows(text)) {
    const header = headersByLineNumber.get(row.lineNumber);
    if (header?.scope === "note") {
      pendingNoteTexts = [row.text];
    } else if (header?.scope === "units") {
      pendingHeaderTexts.push(row.text);
    } else if (header) {
      pendingHeaderTexts = [row.text];
    } else if (errorLineNumbers.has(row.lineNumber)) {
      keptTexts.push(...pendingNoteTexts, ...pendingHeaderTexts, row.text);
      pendingNoteTexts = [];
      pendingHeaderTexts = [];
    }
  }
  return keptTexts.join("\n");
}

/** Starts `addedText` on a line of its own. */
export function appendLines(text: string, addedText: string): string {
  return text.trim() === "" ? addedText : `${text.trimEnd()}\n${addedText}`;
}

/**
 * Returns the number of the last line if one keystroke at its end turned
 * `previousText` into `text`, and null after any other edit, such as a paste.
 */
export function findTypedLineNumber(
  previousText: string,
  text: string,
): number | null {
  const isKeystroke =
    text.slice(0, -1) === previousText || previousText.slice(0, -1) === text;
  return isKeystroke ? splitLines(text).length : null;
}
