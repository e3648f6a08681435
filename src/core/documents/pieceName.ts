import { formatPartName } from "@/core/model/displayNames";
import type { ResolvedPart } from "@/core/model/resolvedPart";

/** Names a piece at a placement's `scale`, with what its size alone does not tell: "Gusset (triangle)". */
export function formatPieceName(part: ResolvedPart, scale: number): string {
  const notes = [];
  if (part.shape === "triangle") notes.push("triangle");
  if (scale !== 1) notes.push("resized");
  const name = formatPartName(part);
  return notes.length === 0 ? name : `${name} (${notes.join(", ")})`;
}
