import type { Unit } from "@/core/units/unit";
import { type PartValues, parsePartCells } from "./parsePartCells";
import { splitPartLine } from "./splitPartLine";

/** Line numbers are 1-based and count blank lines. */
export interface ParsedPart extends PartValues {
  lineNumber: number;
}

export interface LineError {
  lineNumber: number;
  message: string;
}

export interface ParsedPartList {
  parts: ParsedPart[];
  errors: LineError[];
}

export function splitLines(text: string): string[] {
  return text.split(/\r\n|[\n\r\u2028\u2029]/);
}

/** Every line that is not blank gives one part or one error. */
export function parsePartList(text: string, unit: Unit): ParsedPartList {
  const parts: ParsedPart[] = [];
  const errors: LineError[] = [];
  for (const [index, line] of splitLines(text).entries()) {
    if (line.trim() === "") continue;
    const lineNumber = index + 1;
    const cells = splitPartLine(line);
    const result = cells.success ? parsePartCells(cells.value, unit) : cells;
    if (result.success) parts.push({ ...result.value, lineNumber });
    else errors.push({ lineNumber, message: result.message });
  }
  return { parts, errors };
}
