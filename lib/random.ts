/** Returns a number in [0, 1), like `Math.random`. */
export type RandomSource = () => number;

/** `min` and `max` are inclusive. */
export function pickInteger(min: number, max: number, random: RandomSource): number {
  return min + Math.floor(random() * (max - min + 1));
}

export function pickItem<Item>(items: readonly Item[], random: RandomSource): Item {
  return items[pickInteger(0, items.length - 1, random)];
}

export function shuffleItems<Item>(items: readonly Item[], random: RandomSource): Item[] {
  return items
    .map((item) => ({ item, sortKey: random() }))
    .sort((a, b) => a.sortKey - b.sortKey)
    .map(({ item }) => item);
}
