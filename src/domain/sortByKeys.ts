/** Ignores a key without an item. Items that `orderedKeys` omits move to the end. */
export function sortByKeys<Item>(
  items: readonly Item[],
  orderedKeys: readonly string[],
  getKey: (item: Item) => string,
): Item[] {
  return [
    ...orderedKeys.flatMap((key) => items.filter((item) => getKey(item) === key)),
    ...items.filter((item) => !orderedKeys.includes(getKey(item))),
  ];
}
