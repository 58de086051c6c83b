/**
 * Reorders `items` round-robin: each round takes the next item of every group, in input order.
 * A group skips an item whose `getItemKey` value is already in the result.
 */
export function interleaveGroups<Item>(
  items: readonly Item[],
  getGroupKey: (item: Item) => unknown,
  getItemKey: (item: Item) => unknown = (item) => item,
): Item[] {
  const itemsByKey = new Map<unknown, Item>();
  let pendingItems = items;
  while (pendingItems.length > 0) {
    const roundGroupKeys = new Set<unknown>();
    for (const item of pendingItems) {
      if (roundGroupKeys.has(getGroupKey(item)) || itemsByKey.has(getItemKey(item))) continue;
      roundGroupKeys.add(getGroupKey(item));
      itemsByKey.set(getItemKey(item), item);
    }
    pendingItems = pendingItems.filter((item) => !itemsByKey.has(getItemKey(item)));
  }
  return [...itemsByKey.values()];
}
