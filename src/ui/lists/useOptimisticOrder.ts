import { useState } from 'react';

import { sortByKeys } from '../../domain/sortByKeys';

/**
 * Returns `items` in their latest order, and a function that sets the order. A new order applies
 * synchronously, and lasts until `items` has it too or `saveOrder` rejects.
 */
export function useOptimisticOrder<Item>(
  items: Item[],
  getKey: (item: Item) => string,
  saveOrder: (orderedItems: Item[]) => Promise<unknown>,
): [Item[], (orderedItems: Item[]) => void] {
  const [pendingKeys, setPendingKeys] = useState<string[] | null>(null);
  const displayedItems = pendingKeys ? sortByKeys(items, pendingKeys, getKey) : items;
  const isOrderSaved = displayedItems.every((item, index) => item === items[index]);
  if (pendingKeys && isOrderSaved) setPendingKeys(null);

  function setOrder(orderedItems: Item[]): void {
    setPendingKeys(orderedItems.map(getKey));
    saveOrder(orderedItems).catch(() => setPendingKeys(null));
  }

  return [displayedItems, setOrder];
}
