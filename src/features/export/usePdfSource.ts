import { useState } from 'react';
import { canOpenFile } from '../../domain/access';
import type { VoteResult } from '../../domain/types';
import { useServices } from '../../hooks/useServices';
import { useAppState } from '../../store/hooks';
import {
  selectEntries,
  selectEntrySort,
  selectFile,
} from '../../store/selectors';
import type { PdfSource } from './pdfDocument';

const NO_VOTE_RESULTS: readonly VoteResult[] = [];

/** Undefined once the file is deleted or can't be opened. The identity changes only with the content. */
export function usePdfSource(fileId: string): PdfSource | undefined {
  const { clock } = useServices();
  const [exportedAt] = useState(() => clock.getTime());
  return useAppState(state => {
    const file = selectFile(state, fileId);
    if (!file || !canOpenFile(file)) {
      return undefined;
    }
    return {
      file,
      entries: selectEntries(state, fileId),
      sort: selectEntrySort(state, fileId),
      voteResults: state.roundsByFileId[fileId]?.results ?? NO_VOTE_RESULTS,
      exportedAt,
    };
  });
}
