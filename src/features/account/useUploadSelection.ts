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
import {
  useLimitedSelection,
  type LimitedSelection,
} from '../combine/useLimitedSelection';

interface UploadSelection extends LimitedSelection<string> {
  files: IdeaFile[];
  /** The local files that the account already has a version of. */
  duplicateIds: string[];
  capacity: number;
  /** True until the account's own files are counted, and `capacity` is final. */
  isCounting: boolean;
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

  useEffect(() => {
    actions.syncNow().then(() => setIsCounting(false));
  }, [actions]);

  const fileIds = files.map(file => file.id);
  const missingIds = fileIds.filter(id => !duplicateIds.includes(id));
  const selection = useLimitedSelection(fileIds, missingIds, capacity);
  return { ...selection, files, duplicateIds, capacity, isCounting };
}
