// Thins a list evenly.

/** At most `maxCount` evenly spaced items, the first and the last among them. */
export function selectSpread<Item>(items: readonly Item[], maxCount: number): Item[] {
  const step = Math.max(1, (items.length - 1) / (maxCount - 1));
  const indexes = new Set(Array.from({ length: maxCount }, (_, position) => Math.round(position * step)));
  return items.filter((_, index) => indexes.has(index));
}
