"worklet";

/** Returns the first `maxCount` of `items` that differ from each other. */
export function takeDistinct<Item>(
  items: Item[],
  maxCount: number,
  isSame: (first: Item, second: Item) => boolean,
): Item[] {
  const distinctItems: Item[] = [];
  for (const item of items) {
    if (!distinctItems.some((other) => isSame(item, other)))
      distinctItems.push(item);
  }
  return distinctItems.slice(0, maxCount);
}
