import type { IdeaFile } from '../../domain/types';
import type { AppState } from '../../store/state';
import { listMergeSources, listResultKeys } from './mergeModel';
import { useSelection, type ToggleKeys } from './useSelection';

export interface MergeSelection {
  selectedKeys: ReadonlySet<string>;
  expandedFileIds: ReadonlySet<string>;
  toggleSelection: ToggleKeys;
  toggleExpansion: ToggleKeys;
}

/** Starts with `initialFiles` expanded, and their results selected. */
export function useMergeSelection(
  state: AppState,
  initialFiles: readonly IdeaFile[],
): MergeSelection {
  const [selectedKeys, toggleSelection] = useSelection(() =>
    listResultKeys(listMergeSources(initialFiles, state.entriesByFileId)),
  );
  const [expandedFileIds, toggleExpansion] = useSelection(() =>
    initialFiles.map(({ id }) => id),
  );
  return { selectedKeys, expandedFileIds, toggleSelection, toggleExpansion };
}
