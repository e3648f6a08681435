import { PART_DEFAULTS, type PartInput } from "@/core/model/part";
import {
  type LineError,
  type ParsedPart,
  type ParsedPartList,
  splitLines,
} from "./parsePartList";

/** The values that every part of a set shares. */
export type SetOptions = Pick<PartInput, "materialId" | "grainLocked">;

export type PreviewLine = { id: string; lineNumber: number } & (
  | { kind: "part"; part: PartInput & { number: number } }
  | { kind: "error"; message: string }
);

export function createSetPart(
  { widthMm, heightMm, quantity, name }: ParsedPart,
  options: SetOptions,
): PartInput {
  return { ...PART_DEFAULTS, ...options, widthMm, heightMm, quantity, name };
}

/** Lists parts and errors in line order; part numbers start at `firstPartNumber`. */
export function listPreviewLines(
  { parts, errors }: ParsedPartList,
  options: SetOptions,
  firstPartNumber: number,
): PreviewLine[] {
  const partLines = parts.map((part, index) => ({
    kind: "part" as const,
    lineNumber: part.lineNumber,
    part: { ...createSetPart(part, options), number: firstPartNumber + index },
  }));
  const errorLines = errors.map((error) => ({
    kind: "error" as const,
    ...error,
  }));
  return [...partLines, ...errorLines]
    .sort((first, second) => first.lineNumber - second.lineNumber)
    .map((line) => ({ ...line, id: String(line.lineNumber) }));
}

export function extractInvalidLines(text: string, errors: LineError[]): string {
  const lines = splitLines(text);
  return errors.map(({ lineNumber }) => lines[lineNumber - 1]).join("\n");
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
