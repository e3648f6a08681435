"worklet";

import type { CutDirection } from "@/core/model/layout";
import type { TickRect } from "./tickRect";

/** Rectangles that no cut in one direction separates, with their joint interval. */
interface Strip<Item> {
  start: number;
  end: number;
  items: Item[];
}

export function flipDirection(direction: CutDirection): CutDirection {
  return direction === "horizontal" ? "vertical" : "horizontal";
}

/** Returns the sides of a `TickRect` that are parallel to cuts in `direction`. */
export function getCutSides(direction: CutDirection) {
  return direction === "horizontal"
    ? ({ startSide: "top", endSide: "bottom" } as const)
    : ({ startSide: "left", endSide: "right" } as const);
}

/** Makes every edge-to-edge cut in `direction` that passes between `items`. */
export function splitIntoStrips<Item extends TickRect>(
  items: Item[],
  direction: CutDirection,
  kerf: number,
): Strip<Item>[] {
  const { startSide, endSide } = getCutSides(direction);
  const sortedItems = items
    .slice()
    .sort((first, second) => first[startSide] - second[startSide]);
  const strips: Strip<Item>[] = [];
  let strip: Strip<Item> | undefined;
  for (const item of sortedItems) {
    if (strip && item[startSide] < strip.end + kerf) {
      strip.items.push(item);
      strip.end = Math.max(strip.end, item[endSide]);
    } else {
      strip = { start: item[startSide], end: item[endSide], items: [item] };
      strips.push(strip);
    }
  }
  return strips;
}

/** `items` must be one strip of the direction opposite to `direction`. */
function findStripClusters<Item extends TickRect>(
  items: Item[],
  direction: CutDirection,
  kerf: number,
): Item[][] {
  if (items.length === 1) return [];
  const strips = splitIntoStrips(items, direction, kerf);
  if (strips.length === 1) return [items];
  const clusters: Item[][] = [];
  for (const strip of strips) {
    clusters.push(
      ...findStripClusters(strip.items, flipDirection(direction), kerf),
    );
  }
  return clusters;
}

/**
 * Lists the groups of `items` that no guillotine cut separates. A possible cut
 * never prevents another, so the order of the cuts does not matter.
 */
export function findClusters<Item extends TickRect>(
  items: Item[],
  kerf: number,
): Item[][] {
  return splitIntoStrips(items, "horizontal", kerf).flatMap((strip) =>
    findStripClusters(strip.items, "vertical", kerf),
  );
}

/** Lists the `pieces` from which no guillotine cut separates `rect`. */
export function listBlockingPieces(
  rect: TickRect,
  pieces: TickRect[],
  kerf: number,
): TickRect[] {
  const cluster = findClusters(pieces.concat(rect), kerf).find((items) =>
    items.includes(rect),
  );
  return cluster ? cluster.filter((item) => item !== rect) : [];
}
