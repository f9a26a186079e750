/** Hermes has no `Map.groupBy`. */
export function groupBy<Item, Key>(
  items: readonly Item[],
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

/** A copy of `items` with `nextItem` at the index of `previousItem`. */
export function replaceItem<Item>(
  items: readonly Item[],
  previousItem: Item,
  nextItem: Item,
): Item[] {
  const nextItems = items.slice();
  nextItems[items.indexOf(previousItem)] = nextItem;
  return nextItems;
}

/** Orders by code unit, which is chronological for ISO dates and timestamps. */
export function compareStrings(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}
