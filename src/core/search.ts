import Fuse from "fuse.js";

/** Returns a typo-tolerant filter over `items` that keeps their order. */
export function createFuzzyFilter<Item>(
  items: Item[],
  getText: (item: Item) => string,
) {
  const fuse = new Fuse(items.map(getText), {
    threshold: 0.3,
    ignoreLocation: true,
    ignoreDiacritics: true,
    shouldSort: false,
  });
  return (query: string): Item[] =>
    query.trim() === ""
      ? items
      : fuse.search(query.trim()).map((result) => items[result.refIndex]);
}
