import { formatCount } from '../../components/formatting';
import { TECHNIQUE_RULES } from '../../domain/techniqueRules';
import type {
  Entry,
  Member,
  Round,
  RoundKind,
  TechniqueId,
  VoteResult,
} from '../../domain/types';
import { selectRound } from '../../store/selectors';
import type { AppState } from '../../store/state';

export const ROUND_NAMES: Record<RoundKind, string> = {
  timer: 'Timer',
  silent: 'Silent round',
  vote: 'Vote',
};

export const MIN_VOTE_IDEA_COUNT = 2;

/** Counting ideas suits the techniques that are open lists: those that have silent rounds. */
export function canCountIdeas(techniqueId: TechniqueId): boolean {
  return TECHNIQUE_RULES[techniqueId].sharedRoundKinds.includes('silent');
}

/** The entries written during `round`, by anyone. The server counts those of a shared round. */
export function countRoundIdeas(
  round: Round,
  entries: readonly Entry[],
): number {
  if (!round.isShared) {
    return entries.filter(
      ({ createdAt }) =>
        createdAt >= round.startedAt && createdAt <= round.endsAt,
    ).length;
  }
  const confirmedCount = Object.values(round.entryCounts).reduce(
    (sum, count) => sum + count,
    0,
  );
  const unsentEntries = entries.filter(entry => entry.serverUpdatedAt === null);
  return confirmedCount + (round.hasEnded ? 0 : unsentEntries.length);
}

export function describeIdeaCount(
  ideaCount: number,
  ideaGoal: number | null,
): string {
  if (ideaGoal === null) {
    return formatCount(ideaCount, 'idea');
  }
  return ideaCount >= ideaGoal
    ? `${formatCount(ideaCount, 'idea')} · goal reached`
    : `${ideaCount} of ${ideaGoal} ideas`;
}

/** The members who can write and vote. */
export function listWriters(members: readonly Member[]): Member[] {
  return members.filter(member => member.role !== 'viewer');
}

/** The ideas that got votes and still exist: most votes first, ties in list order. */
export function listVotedIdeas(
  results: readonly VoteResult[],
  entryIds: readonly string[],
): VoteResult[] {
  return entryIds
    .flatMap(entryId =>
      results.filter(
        result => result.entryId === entryId && result.voteCount > 0,
      ),
    )
    .sort((first, second) => first.rank - second.rank);
}

export function selectBallot(
  state: AppState,
  fileId: string,
): readonly string[] {
  return selectRound(state, fileId)?.ballot ?? [];
}

/** Takes back one of the votes for `entryId`. */
export function removeVote(
  ballot: readonly string[],
  entryId: string,
): string[] {
  const removedIndex = ballot.lastIndexOf(entryId);
  return ballot.filter((_, index) => index !== removedIndex);
}
