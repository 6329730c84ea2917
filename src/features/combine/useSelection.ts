import { useCallback, useState } from 'react';

/** Selects all of `keys`, or deselects them if all are selected already. */
export type ToggleKeys = (keys: readonly string[]) => void;

export function useSelection(
  getInitialKeys: () => readonly string[] = () => [],
): [selectedKeys: ReadonlySet<string>, toggleKeys: ToggleKeys] {
  const [selectedKeys, setSelectedKeys] = useState(
    () => new Set(getInitialKeys()),
  );
  const toggleKeys = useCallback<ToggleKeys>(keys => {
    setSelectedKeys(current => {
      const next = new Set(current);
      const shouldDeselect = keys.every(key => current.has(key));
      keys.forEach(key => (shouldDeselect ? next.delete(key) : next.add(key)));
      return next;
    });
  }, []);
  return [selectedKeys, toggleKeys];
}
