export function groupBy<Item, Key>(
  items: Iterable<Item>,
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Keeps the first item for each key, in order. */
export function dedupeBy<Item>(items: Iterable<Item>, getKey: (item: Item) => unknown): Item[] {
  return [...groupBy(items, getKey).values()].map((group) => group[0]);
}

export function sumValues(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** Returns `[0, 1, …, length - 1]`. */
export function createRange(length: number): number[] {
  return Array.from({ length }, (_, index) => index);
}
