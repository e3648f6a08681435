"worklet";

import type { Pattern, PatternStrip } from "./pattern";
import { NO_INDEX, type Sheet } from "./sheet";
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
  strips.sort(compareStrips);
  let remnantIndex = 0;
  for (let index = 1; index < strips.length; index++) {
    if (strips[index].remnantArea >= strips[remnantIndex].remnantArea)
      remnantIndex = index;
  }
  const remnantStrip = strips.splice(remnantIndex, 1)[0];
  strips.push(remnantStrip);
  return remnantStrip.remnantArea;
}

/**
 * Orders the strips of `sheet` as a saw operator would: from wide to narrow,
 * like strips side by side, and the one with the largest remnant last, which
 * moves that remnant towards the far corner. No offcut changes its size.
 */
export function arrangeSheet(
  { minRemnantSide }: Task,
  { nodes, typeIndex }: Sheet,
): Pattern {
  const childLists = nodes.map((): ArrangedStrip[] => []);
  for (let index = nodes.length - 1; index > 0; index--) {
    const { parentIndex, stripWidth, freeLength, partIndex } = nodes[index];
    const children = childLists[index];
    const siblings = childLists[parentIndex];
    const isReusable =
      freeLength >= minRemnantSide && stripWidth >= minRemnantSide;
    let remnantArea = isReusable ? freeLength * stripWidth : 0;
    let content: Content = partIndex;
    if (partIndex !== NO_INDEX) {
      if (freeLength > 0)
        content = [[nodes[parentIndex].stripWidth - freeLength, partIndex]];
    } else if (
      freeLength > 0 ||
      children.length > 1 ||
      children[0].freeLength > 0
    ) {
      remnantArea = Math.max(remnantArea, sortStrips(children));
      content = children.map((child) => child.strip);
    } else if (children[0].children.length > 0) {
      // No cut separates a strip from a child that fills it, so both dissolve.
      siblings.push(...children[0].children);
      continue;
    } else {
      content = children[0].strip[1];
    }
    siblings.push({
      strip: [stripWidth, content],
      freeLength,
      remnantArea,
      children,
    });
  }
  sortStrips(childLists[0]);
  const strips = childLists[0].map((child) => child.strip);
  return { typeIndex, isRootAlongX: nodes[0].isAlongX, strips };
}
