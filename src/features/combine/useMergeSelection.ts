import { useMemo, useState } from 'react';
import type { AppState } from '../../store/state';
import {
  listFileOrder,
  listMergeSources,
  listResultKeys,
  type MergeSource,
} from './mergeModel';
import { useSelection, type ToggleKeys } from './useSelection';

export interface MergeSelection {
  sources: MergeSource[];
  selectedKeys: ReadonlySet<string>;
  expandedFileIds: ReadonlySet<string>;
  toggleSelection: ToggleKeys;
  toggleExpansion: ToggleKeys;
}

/** Starts with the files of `initialFileIds` first and expanded, and their results selected. */
export function useMergeSelection(
  state: AppState,
  initialFileIds: readonly string[],
): MergeSelection {
  // Fixed at mount, so that a remote edit doesn't move a row under the user's finger.
  const [fileOrder] = useState(() => listFileOrder(state, initialFileIds));
  const sources = useMemo(
    () => listMergeSources(state, fileOrder),
    [fileOrder, state],
  );
  const [selectedKeys, toggleSelection] = useSelection(() =>
    listResultKeys(
      sources.filter(({ file }) => initialFileIds.includes(file.id)),
    ),
  );
  const [expandedFileIds, toggleExpansion] = useSelection(() => initialFileIds);
  return {
    sources,
    selectedKeys,
    expandedFileIds,
    toggleSelection,
    toggleExpansion,
  };
}
