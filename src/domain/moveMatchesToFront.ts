/** A stable partition: the matching items and the others both keep their order. */
export function moveMatchesToFront<Item>(
  items: readonly Item[],
  isMatch: (item: Item) => boolean,
): Item[] {
  return [...items.filter(isMatch), ...items.filter((item) => !isMatch(item))];
}
