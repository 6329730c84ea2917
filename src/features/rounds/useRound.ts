import { isOwner } from '../../domain/access';
import type { Round } from '../../domain/types';
import { useAppState } from '../../store/hooks';
import { selectFile, selectMembers, selectRound } from '../../store/selectors';
import { useEditor, useEntries } from '../../techniques/common/editorContext';
import {
  canCountIdeas,
  countRoundIdeas,
  describeIdeaCount,
  listWriters,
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

/** "4 of 10 ideas" or "2 of 3 voted", or null where ideas aren't counted. */
export function useProgressText(round: Round): string | null {
  const { technique } = useEditor();
  const ideaCount = useEntries(entries => countRoundIdeas(round, entries));
  const writerIds = useAppState(state =>
    listWriters(selectMembers(state, round.fileId)).map(({ userId }) => userId),
  );
  if (round.kind === 'vote') {
    const voterIds = writerIds.filter(id => round.voterIds.includes(id));
    return `${voterIds.length} of ${writerIds.length} voted`;
  }
  return canCountIdeas(technique.id)
    ? describeIdeaCount(ideaCount, round.ideaGoal)
    : null;
}
