import { useEffect, useState } from 'react';
import type { IdeaFile } from '../../domain/types';
import { useActions, useAppState } from '../../store/hooks';
import {
  selectLocalFiles,
  selectOwnFiles,
  selectUploadCapacity,
} from '../../store/selectors';
import type { AppState } from '../../store/state';
import { haveSameOrigin } from '../backup/restoreModel';

interface UploadSelection {
  files: IdeaFile[];
  /** The local files that the account already has a version of. */
  duplicateIds: string[];
  capacity: number;
  /** True until the account's own files are counted, and `capacity` is final. */
  isCounting: boolean;
  selectedIds: string[];
  toggleFile: (fileId: string) => void;
}

function selectDuplicateIds(state: AppState): string[] {
  const accountFiles = selectOwnFiles(state).filter(
    file => file.ownerId !== null,
  );
  return selectLocalFiles(state)
    .filter(file => accountFiles.some(other => haveSameOrigin(file, other)))
    .map(file => file.id);
}

/** Starts with the most recent local files that the account lacks and has room for. */
export function useUploadSelection(): UploadSelection {
  const actions = useActions();
  const files = useAppState(selectLocalFiles);
  const duplicateIds = useAppState(selectDuplicateIds);
  const capacity = useAppState(selectUploadCapacity);
  const [isCounting, setIsCounting] = useState(true);
  const [chosenIds, setChosenIds] = useState<string[] | null>(null);

  useEffect(() => {
    actions.syncNow().then(() => setIsCounting(false));
  }, [actions]);

  const missingIds = files
    .map(file => file.id)
    .filter(id => !duplicateIds.includes(id));
  const selectedIds = (chosenIds ?? missingIds).slice(0, capacity);
  return {
    files,
    duplicateIds,
    capacity,
    isCounting,
    selectedIds,
    toggleFile: fileId =>
      setChosenIds(
        selectedIds.includes(fileId)
          ? selectedIds.filter(id => id !== fileId)
          : [...selectedIds, fileId],
      ),
  };
}
