import type {
  ApiFile,
  ApiMember,
  ApiRound,
  ApiSnapshot,
} from '../../src/api/types';
import { compareByOrder } from '../../src/domain/ordering';
import { findRole, getUser, isEntryVisible } from './access';
import { formatTime, type CallerContext } from './context';
import type { FileRow, GuestRow, RoundRow } from './state';

/** Each function returns a response body as the caller may see it. */

type Membership = Omit<GuestRow, 'role'> & Pick<ApiMember, 'role'>;

export function toMember(
  caller: CallerContext,
  file: FileRow,
  { isPending, ...membership }: Membership,
): ApiMember {
  const { email, ...user } = getUser(caller, membership.userId);
  const displayName = isPending ? '' : user.displayName;
  if (caller.user.id === file.ownerId) {
    const localPart = email.slice(0, email.lastIndexOf('@'));
    return { ...membership, displayName: displayName || localPart, email };
  }
  const roleName = membership.role === 'owner' ? 'Owner' : 'Guest';
  return { ...membership, displayName: displayName || roleName };
}

function toOwnerMember(caller: CallerContext, file: FileRow): ApiMember {
  return toMember(caller, file, {
    userId: file.ownerId,
    role: 'owner',
    addedAt: file.createdAt,
    invitedAt: null,
    isPending: false,
  });
}

export function toFile(caller: CallerContext, file: FileRow): ApiFile {
  const role = findRole(file, caller.user.id) ?? 'viewer';
  return {
    id: file.id,
    ownerId: file.ownerId,
    ownerName: toOwnerMember(caller, file).displayName,
    title: file.title,
    problem: file.problem,
    technique: file.technique,
    collaborative: file.collaborative,
    joinCode: role === 'owner' ? file.joinCode : null,
    projectId: role === 'owner' ? file.projectId : null,
    body: file.body,
    createdAt: file.createdAt,
    updatedAt: file.updatedAt,
    role,
    revision: file.revision,
    contentRevision: file.contentRevision,
  };
}

export function toSnapshot(caller: CallerContext, file: FileRow): ApiSnapshot {
  const round = file.rounds.at(-1);
  const listVisibleEntries = (rowById: FileRow['entryRowById']) =>
    Object.values(rowById)
      .filter(row => isEntryVisible(caller, file, row, caller.user.id))
      .map(row => row.entry);
  return {
    file: toFile(caller, file),
    entries: listVisibleEntries(file.entryRowById).sort(compareByOrder),
    deletedEntryIds: listVisibleEntries(file.tombstoneById)
      .map(({ id }) => id)
      .sort(),
    members: [
      toOwnerMember(caller, file),
      ...file.guests.map(guest => toMember(caller, file, guest)),
    ],
    round: round ? toRound(caller, file, round) : null,
  };
}

export function toRound(
  caller: CallerContext,
  file: FileRow,
  round: RoundRow,
): ApiRound {
  const hasEnded = caller.clock.getTime() >= round.endsAt;
  return {
    id: round.id,
    kind: round.kind,
    startedAt: formatTime(round.startedAt),
    endsAt: formatTime(round.endsAt),
    durationSeconds: round.durationSeconds,
    ideaGoal: round.ideaGoal,
    hasEnded,
    entryCounts: countRoundEntries(file, round),
    voterIds: Object.entries(round.ballotByUserId)
      .filter(([, ballot]) => ballot.length > 0)
      .map(([userId]) => userId)
      .sort(),
    ballot: round.ballotByUserId[caller.user.id] ?? [],
    results: hasEnded && round.kind === 'vote' ? rankEntries(round) : null,
  };
}

export function countRoundEntries(
  file: FileRow,
  round: RoundRow,
): ApiRound['entryCounts'] {
  const authorIds = Object.values(file.entryRowById).flatMap(
    ({ entry, roundId }) =>
      roundId === round.id && entry.authorId ? [entry.authorId] : [],
  );
  return countOccurrences(authorIds).map(([userId, count]) => ({
    userId,
    count,
  }));
}

function rankEntries(round: RoundRow): ApiRound['results'] {
  const totals = countOccurrences(
    Object.values(round.ballotByUserId).flat(),
  ).sort(([, firstCount], [, secondCount]) => secondCount - firstCount);
  return totals.map(([entryId, votes]) => ({
    entryId,
    votes,
    rank: totals.findIndex(([, count]) => count === votes) + 1,
  }));
}

/** Sorted by id, since the order of arrival would reveal who voted for what. */
function countOccurrences(ids: string[]): [string, number][] {
  const countById = new Map<string, number>();
  for (const id of [...ids].sort()) {
    countById.set(id, (countById.get(id) ?? 0) + 1);
  }
  return [...countById];
}
