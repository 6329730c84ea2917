import { isOwner } from '../../domain/access';
import type { Round } from '../../domain/types';
import { useAppState } from '../../store/hooks';
import { selectFile, selectRound } from '../../store/selectors';
import { useEditor, useEntries } from '../../techniques/common/editorContext';
import {
  canCountIdeas,
  countRoundIdeas,
  describeIdeaCount,
} from './roundModel';

/** The open file's round: running, or ended and not yet dismissed. */
export function useRound(): Round | undefined {
  const { fileId } = useEditor();
  return useAppState(state => selectRound(state, fileId));
}

/** Only the owner starts, extends and ends rounds. */
export function useIsFileOwner(): boolean {
  const { fileId } = useEditor();
  return useAppState(state => {
    const file = selectFile(state, fileId);
    return file !== undefined && isOwner(file);
  });
}

/** "4 of 10 ideas", or null where ideas aren't counted. */
export function useIdeaCountText(round: Round): string | null {
  const { technique } = useEditor();
  const ideaCount = useEntries(entries => countRoundIdeas(round, entries));
  return round.kind !== 'vote' && canCountIdeas(technique.id)
    ? describeIdeaCount(ideaCount, round.ideaGoal)
    : null;
}
