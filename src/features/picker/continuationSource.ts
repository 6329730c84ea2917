import { canOpenFile } from '../../domain/access';
import type { IdeaFile } from '../../domain/types';
import type { Continuation } from '../../navigation/routes';
import { selectEntries, selectFile } from '../../store/selectors';
import type { AppState } from '../../store/state';
import { getTechnique } from '../../techniques/registry';
import type { Excerpt } from '../../techniques/types';

export interface ContinuationSource {
  file: IdeaFile;
  /** In the order of the continuation's `entryIds`. */
  excerpts: Excerpt[];
  /** True if the technique hides one of the entries, or it was deleted. */
  hasHiddenEntry: boolean;
}

/** Reads only `listExcerpts`, so an entry that its technique hides is absent. */
export function findContinuationSource(
  state: AppState,
  { fileId, entryIds }: Continuation,
): ContinuationSource | undefined {
  const file = selectFile(state, fileId);
  if (!file || !canOpenFile(file)) {
    return undefined;
  }
  const excerpts = getTechnique(file.technique).listExcerpts({
    file,
    entries: selectEntries(state, fileId),
  });
  return {
    file,
    excerpts: entryIds.flatMap(entryId =>
      excerpts.filter(excerpt => excerpt.entryId === entryId),
    ),
    hasHiddenEntry: entryIds.some(entryId =>
      excerpts.every(excerpt => excerpt.entryId !== entryId),
    ),
  };
}
