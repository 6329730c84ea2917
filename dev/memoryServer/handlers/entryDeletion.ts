import type { ApiEntry } from '../../../src/api/types';
import { getAuthorizedFile, isEntryVisible } from '../access';
import type { CallerContext } from '../context';
import { RequestError } from '../errors';
import { recordChange } from '../live';
import type { FileRow } from '../state';
import { recordEntryChange } from './entryEvents';

export function deleteEntry(
  caller: CallerContext,
  { fileId, entryId }: { fileId: string; entryId: string },
): void {
  const userId = caller.user.id;
  const file = getAuthorizedFile(caller, fileId, 'write');
  const target = file.entryRowById[entryId];
  if (!target || !isEntryVisible(caller, file, target, userId)) {
    return;
  }
  if (userId !== file.ownerId && userId !== target.entry.authorId) {
    throw new RequestError('not_owner');
  }
  const rows = Object.values(file.entryRowById).filter(
    row => row === target || isLinkedTo(row.entry, entryId),
  );
  const entryIds = rows.map(row => row.entry.id);
  const hasVotes = file.rounds
    .flatMap(round => Object.values(round.ballotByUserId).flat())
    .some(id => entryIds.includes(id));

  markEntriesDeleted(file, entryIds);
  recordEntryChange(caller, file, 'entry.delete', rows);
  // Ballots and results changed too, and only a snapshot carries those.
  if (hasVotes) {
    recordChange(caller, file);
  }
}

export function isLinkedTo(entry: ApiEntry, entryId: string): boolean {
  return entry.parentId === entryId || entry.relatedId === entryId;
}

/** Replaces the entries with tombstones, and deletes their votes. */
export function markEntriesDeleted(file: FileRow, entryIds: string[]): void {
  for (const { entry, roundId } of Object.values(file.entryRowById)) {
    if (entryIds.includes(entry.id)) {
      delete file.entryRowById[entry.id];
      file.tombstoneById[entry.id] = { entry: { ...entry, text: '' }, roundId };
    }
  }
  for (const { ballotByUserId } of file.rounds) {
    for (const [userId, ballot] of Object.entries(ballotByUserId)) {
      ballotByUserId[userId] = ballot.filter(id => !entryIds.includes(id));
    }
  }
}
