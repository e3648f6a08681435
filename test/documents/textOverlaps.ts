import type { Box } from "@/core/drawing/figures";

export interface TextBox extends Box {
  text: string;
}

function doOverlap(first: Box, second: Box): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

/** Lists each pair of texts whose boxes overlap. */
export function listOverlaps(boxes: TextBox[]): string[][] {
  return boxes.flatMap((box, index) =>
    boxes
      .slice(index + 1)
      .filter((other) => doOverlap(box, other))
      .map((other) => [box.text, other.text]),
  );
}
