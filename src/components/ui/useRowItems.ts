import { useMemo, useState } from 'react';

export interface RowItem {
  key: string;
  index: number;
  isLast: boolean;
}

/** An item keeps its identity while its position stands, so appending a row renders no other. */
export function useRowItems(rowKeys: readonly string[]): RowItem[] {
  const [itemsByKey] = useState(() => new Map<string, RowItem>());
  return useMemo(
    () =>
      rowKeys.map((key, index) => {
        const isLast = index === rowKeys.length - 1;
        const knownItem = itemsByKey.get(key);
        const item =
          knownItem?.index === index && knownItem.isLast === isLast
            ? knownItem
            : { key, index, isLast };
        itemsByKey.set(key, item);
        return item;
      }),
    [itemsByKey, rowKeys],
  );
}
