import type { ReactElement } from 'react';
import { formatCount } from '../../components/formatting';
import { Banner, ScreenFooter } from '../../components/ui';
import { CloudSlashIcon, HandPointingIcon } from '../../components/ui/icons';
import { LIMITS } from '../../domain/limits';
import { useAppState } from '../../store/hooks';
import { useEditor, useEntries } from '../../techniques/common/editorContext';
import { EditorList } from '../../techniques/common/EditorList';
import { BallotRow } from './BallotRow';
import { selectBallot } from './roundModel';

function renderRow(entryId: string): ReactElement {
  return <BallotRow entryId={entryId} />;
}

/** The ideas without their stars and authors, which would bias a vote. */
export function VoteBallot(): ReactElement {
  const { canEdit } = useEditor();
  const entryIds = useEntries(entries => entries.map(entry => entry.id));
  return (
    <>
      <EditorList rowKeys={entryIds} renderRow={renderRow} />
      {canEdit && (
        <ScreenFooter>
          <BallotStatus />
        </ScreenFooter>
      )}
    </>
  );
}

function BallotStatus(): ReactElement {
  const { fileId } = useEditor();
  const isConnected = useAppState(state => state.isConnected);
  const remainingCount = useAppState(
    state => LIMITS.voteCount - selectBallot(state, fileId).length,
  );
  if (!isConnected) {
    return (
      <Banner
        severity="warning"
        icon={CloudSlashIcon}
        title="Voting needs a connection"
        message="The votes you’ve cast still count."
      />
    );
  }
  return (
    <Banner
      icon={HandPointingIcon}
      title={
        remainingCount === 0
          ? 'All your votes are in'
          : `${formatCount(remainingCount, 'vote')} left`
      }
      message={
        remainingCount === 0
          ? 'You can change them until time is up.'
          : 'You can repeat a vote.'
      }
    />
  );
}
