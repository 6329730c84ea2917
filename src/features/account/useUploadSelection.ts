import { useEffect, useState } from 'react';
import type { IdeaFile } from '../../domain/types';
import { useActions, useAppState } from '../../store/hooks';
import { selectLocalFiles, selectUploadCapacity } from '../../store/selectors';

interface UploadSelection {
  files: IdeaFile[];
  capacity: number;
  /** True until the account's own files are counted, and `capacity` is final. */
  isCounting: boolean;
  selectedIds: string[];
  toggleFile: (fileId: string) => void;
}

/** Starts with as many of the most recent local files as the account has room for. */
export function useUploadSelection(): UploadSelection {
  const actions = useActions();
  const files = useAppState(selectLocalFiles);
  const capacity = useAppState(selectUploadCapacity);
  const [isCounting, setIsCounting] = useState(true);
  const [chosenIds, setChosenIds] = useState<string[] | null>(null);

  useEffect(() => {
    actions.syncNow().then(() => setIsCounting(false));
  }, [actions]);

  const selectedIds = (chosenIds ?? files.map(({ id }) => id)).slice(
    0,
    capacity,
  );
  return {
    files,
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
