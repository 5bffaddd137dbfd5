/**
 * `Map.groupBy`, which a phone's engine may lack. es-toolkit's `groupBy` fills a plain object,
 * which throws on the key "__proto__" and turns null into a string.
 */
export function groupBy<Item, Key>(
  items: Iterable<Item>,
  keyOf: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Always one of the values: of 10 and 30 it is 30, where es-toolkit's `median` is 20. Of none it is 0. */
export function upperMedian(values: readonly number[]): number {
  return [...values].sort((a, b) => a - b)[values.length >> 1] ?? 0;
}
