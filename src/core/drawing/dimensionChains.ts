import type { Rect } from "@/core/model/layout";
import type { Side } from "@/core/model/part";
import { roundToTick } from "@/core/units/ticks";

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

export function isHorizontalSide(side: Side): boolean {
  return side === "top" || side === "bottom";
}

export function createDimension(startMm: number, lengthMm: number): Dimension {
  return {
    startMm,
    endMm: roundToTick(startMm + lengthMm),
    lengthMm,
    count: 1,
  };
}

/** Measures the `rects` nearest to `side`, without overlaps and in ascending position. */
export function listChainDimensions(rects: Rect[], side: Side): Dimension[] {
  const getDepth = DEPTH_GETTERS[side];
  const chain: Dimension[] = [];
  for (const rect of [...rects].sort(
    (first, second) => getDepth(first) - getDepth(second),
  )) {
    const dimension = isHorizontalSide(side)
      ? createDimension(rect.xMm, rect.widthMm)
      : createDimension(rect.yMm, rect.heightMm);
    const isHidden = chain.some(
      ({ startMm, endMm }) =>
        startMm < dimension.endMm && dimension.startMm < endMm,
    );
    if (!isHidden) chain.push(dimension);
  }
  return chain.sort((first, second) => first.startMm - second.startMm);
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
