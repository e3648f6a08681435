"worklet";

import type { Pattern, PatternStrip } from "./pattern";
import { NO_INDEX, type Sheet } from "./sheet";

interface ArrangedStrip {
  strip: PatternStrip;
  freeLength: number;
}

function compareContents(
  first: PatternStrip[1],
  second: PatternStrip[1],
): number {
  if (typeof first === "number")
    return typeof second === "number" ? first - second : -1;
  if (typeof second === "number") return 1;
  for (let index = 0; index < first.length && index < second.length; index++) {
    const order =
      second[index][0] - first[index][0] ||
      compareContents(first[index][1], second[index][1]);
    if (order !== 0) return order;
  }
  return second.length - first.length;
}

function compareStrips(first: ArrangedStrip, second: ArrangedStrip): number {
  return (
    second.strip[0] - first.strip[0] ||
    first.freeLength - second.freeLength ||
    compareContents(first.strip[1], second.strip[1])
  );
}

function sortStrips(strips: ArrangedStrip[]): PatternStrip[] {
  return strips.sort(compareStrips).map(({ strip }) => strip);
}

/** Orders the strips of `sheet`: wide before narrow, and like strips together. */
export function arrangeSheet({ nodes, typeIndex }: Sheet): Pattern {
  const children = nodes.map((): ArrangedStrip[] => []);
  for (let index = nodes.length - 1; index > 0; index--) {
    const { parentIndex, stripWidth, freeLength, partIndex } = nodes[index];
    const usedLength = nodes[parentIndex].stripWidth - freeLength;
    let content: PatternStrip[1] = partIndex;
    if (partIndex === NO_INDEX) content = sortStrips(children[index]);
    else if (freeLength > 0) content = [[usedLength, partIndex]];
    children[parentIndex].push({ strip: [stripWidth, content], freeLength });
  }
  return {
    typeIndex,
    isRootAlongX: nodes[0].isAlongX,
    strips: sortStrips(children[0]),
  };
}
