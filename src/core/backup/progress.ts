/** Takes a `fraction` from 0 to 1. It may yield the thread, or reject to cancel. */
export type ProgressListener = (fraction: number) => Promise<void>;

export async function mapWithProgress<Item, Result>(
  items: Item[],
  mapItem: (item: Item, index: number) => Result,
  onProgress?: ProgressListener,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const [index, item] of items.entries()) {
    results.push(mapItem(item, index));
    await onProgress?.((index + 1) / items.length);
  }
  return results;
}
