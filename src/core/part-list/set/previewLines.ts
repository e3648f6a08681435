import type { LineMessage } from "../types";
import type { PartSet, SetPart } from "./createPartSet";

export type MessageKind = "error" | "header" | "skipped";

export type PreviewLine = { id: string; lineNumber: number } & (
  | { kind: "part"; part: SetPart & { number: number }; needsAnswer: boolean }
  | { kind: MessageKind; message: string }
);

/** Lists how each line was read, in order; part numbers start at `firstPartNumber`. */
export function listPreviewLines(
  partSet: PartSet,
  firstPartNumber: number,
): PreviewLine[] {
  const listMessages = (kind: MessageKind, messages: LineMessage[]) =>
    messages.map((message) => ({ kind, ...message }));
  return [
    ...partSet.parts.map((part, index) => ({
      kind: "part" as const,
      lineNumber: part.lineNumber,
      part: { ...part, number: firstPartNumber + index },
      needsAnswer: partSet.needsAnswer && part.doubtfulQuantity !== null,
    })),
    ...listMessages("error", partSet.errors),
    ...listMessages("header", partSet.headers),
    ...listMessages("skipped", partSet.skippedLines),
  ]
    .sort((first, second) => first.lineNumber - second.lineNumber)
    .map((line) => ({ ...line, id: String(line.lineNumber) }));
}
