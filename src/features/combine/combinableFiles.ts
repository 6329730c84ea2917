import { canOpenFile } from '../../domain/access';
import type { IdeaFile } from '../../domain/types';
import { selectFile, selectFiles } from '../../store/selectors';
import type { AppState } from '../../store/state';

/** The files that the user can open: those of `fileOrder` in that order, then the rest in Home's. */
export function selectCombinableFiles(
  state: AppState,
  fileOrder: readonly string[],
): IdeaFile[] {
  const orderedFiles = fileOrder.flatMap(id => selectFile(state, id) ?? []);
  return [...new Set([...orderedFiles, ...selectFiles(state)])].filter(
    canOpenFile,
  );
}
