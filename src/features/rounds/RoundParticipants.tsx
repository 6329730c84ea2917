import type { ReactElement } from 'react';
import { formatCount } from '../../components/formatting';
import { getMemberIdentity } from '../../components/members';
import { Avatar, Chip, ChipGroup } from '../../components/ui';
import type { Round } from '../../domain/types';
import { useAppState } from '../../store/hooks';
import { selectMembers, selectUserId } from '../../store/selectors';
import { listWriters } from './roundModel';

function describeProgress(round: Round, userId: string): string {
  if (round.kind === 'vote') {
    return round.voterIds.includes(userId) ? 'voted' : 'deciding';
  }
  return formatCount(round.entryCounts[userId] ?? 0, 'idea');
}

/** The other writers' progress, without their text or ballots. */
export function RoundParticipants({
  round,
}: {
  round: Round;
}): ReactElement | null {
  const members = useAppState(state => selectMembers(state, round.fileId));
  const ownUserId = useAppState(selectUserId);
  const writers = listWriters(members).filter(
    ({ userId }) => userId !== ownUserId,
  );
  if (writers.length === 0) {
    return null;
  }
  return (
    <ChipGroup>
      {writers.map(({ userId }) => {
        const { name, accent } = getMemberIdentity(members, userId);
        return (
          <Chip
            key={userId}
            leading={<Avatar name={name} accent={accent} size={22} />}
            label={`${name} · ${describeProgress(round, userId)}`}
          />
        );
      })}
    </ChipGroup>
  );
}
