// Picks the highest-scoring item of a list.

/** The first of the items with the highest score; `undefined` when `items` is empty. */
export function selectBest<Item>(items: readonly Item[], getScore: (item: Item) => number): Item | undefined {
  const scores = items.map(getScore);
  return items[scores.indexOf(Math.max(...scores))];
}
