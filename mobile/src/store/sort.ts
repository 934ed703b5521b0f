// Orders records by a timestamp. Timestamps carry different offsets, so they cannot be compared as text.
export function sortNewestFirst<Item>(items: Iterable<Item>, getTimestamp: (item: Item) => string): Item[] {
  return Array.from(items, (item) => ({ item, timeMs: Date.parse(getTimestamp(item)) }))
    .sort((first, second) => second.timeMs - first.timeMs)
    .map(({ item }) => item);
}
