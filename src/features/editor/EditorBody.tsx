import type { ReactElement } from 'react';
import { useAppState } from '../../store/hooks';
import { selectRound } from '../../store/selectors';
import { useEditor } from '../../techniques/common/editorContext';
import { VoteBallot } from '../rounds/VoteBallot';
import { VoteResults } from '../rounds/VoteResults';

/** The technique's own editor, unless a vote has taken its place. */
export function EditorBody(): ReactElement {
  const { fileId, technique } = useEditor();
  const vote = useAppState(state => {
    const round = selectRound(state, fileId);
    return round?.kind === 'vote' ? round : undefined;
  });
  if (!vote) {
    return <technique.Body />;
  }
  return vote.hasEnded ? <VoteResults round={vote} /> : <VoteBallot />;
}
