/** Awaited after each item, so that the caller can yield the thread, or abort by rejecting. */
export type ProgressHandler = (fraction: number) => Promise<void>;

export async function mapWithProgress<Item, Result>(
  items: Item[],
  mapItem: (item: Item, index: number) => Result,
  onProgress?: ProgressHandler,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const [index, item] of items.entries()) {
    results.push(mapItem(item, index));
    await onProgress?.((index + 1) / items.length);
  }
  return results;
}
