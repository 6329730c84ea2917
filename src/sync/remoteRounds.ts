import type { ApiRound } from '../api/types';
import type { Round } from '../domain/types';
import { getRound } from '../storage/queries';
import type { LocalContext } from './context';

function toEntryCounts(counts: ApiRound['entryCounts']): Round['entryCounts'] {
  return Object.fromEntries(counts.map(({ userId, count }) => [userId, count]));
}

export function applyRemoteRound(
  { repository }: LocalContext,
  fileId: string,
  remote: ApiRound | null,
): void {
  const stored = getRound(repository, fileId);
  // A timer on this phone gives way only to a shared round that is running.
  if (stored && !stored.isShared && (!remote || remote.hasEnded)) {
    return;
  }
  if (stored && stored.id !== remote?.id) {
    repository.rounds.delete(stored.id);
  }
  if (!remote) {
    return;
  }
  // Of a round that this phone missed, only a vote leaves something to show.
  const isMissed = remote.hasEnded && remote.kind !== 'vote';
  repository.rounds.put({
    id: remote.id,
    fileId,
    kind: remote.kind,
    isShared: true,
    startedAt: Date.parse(remote.startedAt),
    endsAt: Date.parse(remote.endsAt),
    durationSeconds: remote.durationSeconds,
    ideaGoal: remote.ideaGoal,
    hasEnded: remote.hasEnded,
    isDismissed: stored?.id === remote.id ? stored.isDismissed : isMissed,
    entryCounts: toEntryCounts(remote.entryCounts),
    voterIds: remote.voterIds,
    ballot: remote.ballot,
    results: (remote.results ?? []).map(({ entryId, votes, rank }) => ({
      entryId,
      voteCount: votes,
      rank,
    })),
  });
}

export function applyRoundProgress(
  { repository }: LocalContext,
  fileId: string,
  progress: Partial<Pick<ApiRound, 'entryCounts' | 'voterIds'>>,
): void {
  const round = getRound(repository, fileId);
  if (round?.isShared && progress.entryCounts) {
    repository.rounds.update(round.id, {
      entryCounts: toEntryCounts(progress.entryCounts),
      voterIds: progress.voterIds ?? round.voterIds,
    });
  }
}
