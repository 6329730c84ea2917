import { useState } from 'react';

export interface LimitedSelection<Item> {
  selectedItems: Item[];
  /** False for an unselected item once `maxCount` items are selected. */
  canToggleItem: (item: Item) => boolean;
  toggleItem: (item: Item) => void;
}

/** At most `maxCount` of `items`. Until the first toggle, it follows `defaultItems` and `maxCount`. */
export function useLimitedSelection<Item>(
  items: readonly Item[],
  defaultItems: readonly Item[],
  maxCount: number,
): LimitedSelection<Item> {
  const [chosenItems, setChosenItems] = useState<Item[] | null>(null);
  const selectedItems = (chosenItems ?? defaultItems)
    .filter(item => items.includes(item))
    .slice(0, maxCount);
  return {
    selectedItems,
    canToggleItem: item =>
      selectedItems.includes(item) || selectedItems.length < maxCount,
    toggleItem: item =>
      setChosenItems(
        selectedItems.includes(item)
          ? selectedItems.filter(other => other !== item)
          : [...selectedItems, item],
      ),
  };
}
