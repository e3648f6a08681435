import { groupBy } from "@/core/collections";
import { type Box, uniteBoxes } from "./figures";

/** A rectangle that adjacent pieces fill completely. */
export interface PieceBlock {
  box: Box;
  pieceCount: number;
}

function mergeAlongAxis(
  blocks: PieceBlock[],
  axis: "x" | "y",
  maxGap: number,
): PieceBlock[] {
  const length = axis === "x" ? "width" : "height";
  const rows = groupBy(blocks, ({ box }) =>
    axis === "x"
      ? `${box.y} ${box.height.toFixed(3)}`
      : `${box.x} ${box.width.toFixed(3)}`,
  );
  return [...rows.values()].flatMap((row) => {
    const merged: PieceBlock[] = [];
    row.sort((first, second) => first.box[axis] - second.box[axis]);
    for (const { box, pieceCount } of row) {
      const last = merged.at(-1);
      if (last && box[axis] - last.box[axis] - last.box[length] <= maxGap) {
        last.box = uniteBoxes(last.box, box);
        last.pieceCount += pieceCount;
      } else {
        merged.push({ box, pieceCount });
      }
    }
    return merged;
  });
}

/** Merges aligned `boxes` that are at most `maxGap` apart into rows, and equal rows into blocks. */
export function listPieceBlocks(boxes: Box[], maxGap: number): PieceBlock[] {
  const pieces = boxes.map((box) => ({ box, pieceCount: 1 }));
  return mergeAlongAxis(mergeAlongAxis(pieces, "x", maxGap), "y", maxGap);
}
