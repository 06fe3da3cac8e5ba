export function median(values: number[]): number {
  return Float64Array.from(values).sort()[(values.length - 1) >> 1] ?? 0;
}

/** The first item with the highest score. */
export function maxBy<Item>(
  items: Iterable<Item>,
  score: (item: Item) => number,
): Item | undefined {
  let best: Item | undefined;
  let bestScore = -Infinity;
  for (const item of items) {
    const itemScore = score(item);
    if (itemScore > bestScore) {
      best = item;
      bestScore = itemScore;
    }
  }
  return best;
}

export function sumBy<Item>(
  items: Item[],
  amount: (item: Item) => number,
): number {
  return items.reduce((sum, item) => sum + amount(item), 0);
}

/** The share of the items that pass, from 0 to 1. */
export function shareOf<Item>(
  items: Item[],
  passes: (item: Item) => unknown,
): number {
  return (
    items.length && items.filter(item => passes(item)).length / items.length
  );
}

/** The first item of each key, in order. */
export function uniqueBy<Item>(
  items: Item[],
  key: (item: Item) => string,
): Item[] {
  const seen = new Set<string>();
  return items.filter(item => seen.size < seen.add(key(item)).size);
}
