export function splitIntoPages<Item>(
  items: Item[],
  itemsPerPage: number,
): Item[][] {
  return Array.from(
    { length: Math.ceil(items.length / itemsPerPage) },
    (_, pageIndex) =>
      items.slice(pageIndex * itemsPerPage, (pageIndex + 1) * itemsPerPage),
  );
}
