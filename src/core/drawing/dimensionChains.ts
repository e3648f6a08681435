import { getBottomMm, getRightMm } from "@/core/layout/rect";
import type { LayoutSheet, Rect } from "@/core/model/layout";
import type { Side } from "@/core/model/part";
import { roundToTick } from "@/core/units/ticks";
import { isHorizontalSide } from "./figures";

/** `count` adjacent lengths of `lengthMm`, which span `startMm` to `endMm` with their kerfs. */
export interface Dimension {
  startMm: number;
  endMm: number;
  lengthMm: number;
  count: number;
}

/** Each value grows with the distance from its side of the sheet. */
const DEPTH_GETTERS: Record<Side, (rect: Rect) => number> = {
  top: (rect) => rect.yMm,
  right: (rect) => -rect.xMm - rect.widthMm,
  bottom: (rect) => -rect.yMm - rect.heightMm,
  left: (rect) => rect.xMm,
};

export function createDimension(startMm: number, lengthMm: number): Dimension {
  return {
    startMm,
    endMm: roundToTick(startMm + lengthMm),
    lengthMm,
    count: 1,
  };
}

function measureRect(rect: Rect, side: Side): Dimension {
  return isHorizontalSide(side)
    ? createDimension(rect.xMm, rect.widthMm)
    : createDimension(rect.yMm, rect.heightMm);
}

/** Measures the `rects` whose middle is visible from `side`, without overlaps and in ascending position. */
export function listChainDimensions(rects: Rect[], side: Side): Dimension[] {
  const getDepth = DEPTH_GETTERS[side];
  const nearestFirst = [...rects].sort(
    (first, second) => getDepth(first) - getDepth(second),
  );
  const chain: Dimension[] = [];
  const skipped: Dimension[] = [];
  for (const rect of nearestFirst) {
    const dimension = measureRect(rect, side);
    const middleMm = (dimension.startMm + dimension.endMm) / 2;
    const isHidden =
      chain.some(
        ({ startMm, endMm }) =>
          startMm < dimension.endMm && dimension.startMm < endMm,
      ) ||
      skipped.some(
        ({ startMm, endMm }) => startMm < middleMm && middleMm < endMm,
      );
    (isHidden ? skipped : chain).push(dimension);
  }
  return chain.sort((first, second) => first.startMm - second.startMm);
}

function omitIfRedundant(
  chain: Dimension[],
  oppositeChain: Dimension[],
): Dimension[] {
  const isRedundant = chain.every(({ startMm, endMm }) =>
    oppositeChain.some(
      (other) => other.startMm === startMm && other.endMm === endMm,
    ),
  );
  return isRedundant ? [] : chain;
}

/** The bottom and right chains cover their own half of the sheet, and only if they add a length. */
export function listSheetChains(sheet: LayoutSheet): Record<Side, Dimension[]> {
  const rects = [
    ...sheet.placements,
    ...sheet.offcuts.filter((offcut) => offcut.reusable),
  ];
  // A rectangle that spans the whole side would hide all others.
  const lowerRects = rects.filter(
    (rect) =>
      getBottomMm(rect) > sheet.heightMm / 2 &&
      rect.widthMm < sheet.cutTree.widthMm,
  );
  const rightRects = rects.filter(
    (rect) =>
      getRightMm(rect) > sheet.widthMm / 2 &&
      rect.heightMm < sheet.cutTree.heightMm,
  );
  const top = listChainDimensions(rects, "top");
  const left = listChainDimensions(rects, "left");
  return {
    top,
    left,
    bottom: omitIfRedundant(listChainDimensions(lowerRects, "bottom"), top),
    right: omitIfRedundant(listChainDimensions(rightRects, "right"), left),
  };
}

/** Merges each run of adjacent equal dimensions for which `isTooShort` holds. */
export function mergeShortDimensions(
  chain: Dimension[],
  kerfMm: number,
  isTooShort: (dimension: Dimension) => boolean,
): Dimension[] {
  const merged: Dimension[] = [];
  for (const dimension of chain) {
    const last = merged.at(-1);
    if (
      last?.lengthMm === dimension.lengthMm &&
      roundToTick(last.endMm + kerfMm) === dimension.startMm &&
      isTooShort(dimension)
    ) {
      last.endMm = dimension.endMm;
      last.count += 1;
    } else {
      merged.push({ ...dimension });
    }
  }
  return merged;
}
