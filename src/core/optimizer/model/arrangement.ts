"worklet";

import type { Pattern, PatternStrip } from "./pattern";
import { NO_INDEX, type Sheet, type StripNode } from "./sheet";
import type { Task } from "./task";

type Content = PatternStrip[1];

interface ArrangedStrip {
  strip: PatternStrip;
  freeLength: number;
  /** Area of the largest reusable offcut inside the strip. */
  remnantArea: number;
  children: ArrangedStrip[];
}

function compareContents(first: Content, second: Content): number {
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

/** Sorts `strips` in place and returns the area of their largest remnant. */
function sortStrips(strips: ArrangedStrip[]): number {
  // On Hermes, checking a long row of equal pieces is far faster than sorting it.
  const isSorted = strips.every(
    (strip, index) =>
      index === 0 || compareStrips(strips[index - 1], strip) <= 0,
  );
  if (!isSorted) strips.sort(compareStrips);
  let remnantIndex = 0;
  for (let index = 1; index < strips.length; index++) {
    if (strips[index].remnantArea >= strips[remnantIndex].remnantArea)
      remnantIndex = index;
  }
  const remnantStrip = strips.splice(remnantIndex, 1)[0];
  strips.push(remnantStrip);
  return remnantStrip.remnantArea;
}

function createPieceStrip(width: number, partIndex: number): ArrangedStrip {
  return {
    strip: [width, partIndex],
    freeLength: 0,
    remnantArea: 0,
    children: [],
  };
}

function createStrip(
  width: number,
  length: number,
  children: ArrangedStrip[],
  minRemnantSide: number,
): ArrangedStrip {
  let remnantArea =
    children.length > 1 ? sortStrips(children) : children[0].remnantArea;
  let freeLength = length;
  const content: PatternStrip[] = [];
  for (const { strip } of children) {
    content.push(strip);
    freeLength -= strip[0];
  }
  if (freeLength >= minRemnantSide && width >= minRemnantSide)
    remnantArea = Math.max(remnantArea, freeLength * width);
  return { strip: [width, content], freeLength, remnantArea, children };
}

/** Undoes the moves of `sortStrips`, which only a strip with a remnant has. */
function restoreWidthOrder(strips: ArrangedStrip[]): PatternStrip[] {
  const restoredStrips: ArrangedStrip[] = [];
  for (const arranged of strips) {
    const { strip, remnantArea, children } = arranged;
    restoredStrips.push(
      remnantArea > 0
        ? { ...arranged, strip: [strip[0], restoreWidthOrder(children)] }
        : arranged,
    );
  }
  return restoredStrips.sort(compareStrips).map(({ strip }) => strip);
}

function listFirstStageStrips(
  nodes: StripNode[],
  minRemnantSide: number,
): ArrangedStrip[] {
  const childLists = nodes.map((): ArrangedStrip[] => []);
  for (let index = nodes.length - 1; index > 0; index--) {
    const node = nodes[index];
    const length = nodes[node.parentIndex].stripWidth;
    const children = childLists[index];
    const siblings = childLists[node.parentIndex];
    if (node.partIndex !== NO_INDEX)
      children.push(createPieceStrip(length - node.freeLength, node.partIndex));

    // No cut separates a strip from a child of its full length, so both dissolve.
    const { 0: firstWidth, 1: firstContent } = children[0].strip;
    if (firstWidth < length)
      siblings.push(
        createStrip(node.stripWidth, length, children, minRemnantSide),
      );
    else if (typeof firstContent === "number")
      siblings.push(createPieceStrip(node.stripWidth, firstContent));
    else siblings.push(...children[0].children);
  }
  sortStrips(childLists[0]);
  return childLists[0];
}

/**
 * Orders the strips of `sheet` as a saw operator would: from wide to narrow,
 * like strips side by side, and the one with the largest remnant last, which
 * moves that remnant towards the far corner. No offcut gets smaller.
 * `patternByWidth` has the same order without the exception for remnants.
 */
export function arrangeSheet(
  { minRemnantSide }: Task,
  { nodes, typeIndex }: Sheet,
): { pattern: Pattern; patternByWidth: Pattern } {
  const strips = listFirstStageStrips(nodes, minRemnantSide);
  const root = { typeIndex, isRootAlongX: nodes[0].isAlongX };
  return {
    pattern: { ...root, strips: strips.map(({ strip }) => strip) },
    patternByWidth: { ...root, strips: restoreWidthOrder(strips) },
  };
}
