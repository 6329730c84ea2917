import { findRole } from '../access';
import { formatTime, type CallerContext } from '../context';
import { closeSockets, recordChange } from '../live';
import { findKeys, type FileRow } from '../state';
import { isLinkedTo, markEntriesDeleted } from './entryDeletion';
import { eraseFile } from './files';
import { deleteGuest } from './sharing';

export function deleteAccount(caller: CallerContext): void {
  const { state, user } = caller;
  closeSockets(caller, ({ userId }) => userId === user.id);
  for (const file of state.files) {
    if (file.ownerId === user.id) {
      eraseFile(caller, file);
    } else {
      eraseCallerFromFile(caller, file);
    }
  }
  for (const tombstones of [
    state.ownerIdByDeletedFileId,
    state.ownerIdByDeletedProjectId,
  ]) {
    for (const id of findKeys(tombstones, user.id)) {
      delete tombstones[id];
    }
  }
  for (const token of findKeys(state.userIdByToken, user.id)) {
    state.userIdByToken[token] = null;
  }
  state.projects = state.projects.filter(({ ownerId }) => ownerId !== user.id);
  state.signInCodes = state.signInCodes.filter(
    ({ email }) => email !== user.email,
  );
  state.users = state.users.filter(({ id }) => id !== user.id);
}

function eraseCallerFromFile(caller: CallerContext, file: FileRow): void {
  const userId = caller.user.id;
  const rows = Object.values(file.entryRowById);
  const ownRows = rows.filter(({ entry }) => entry.authorId === userId);
  const votedRounds = file.rounds.filter(
    round => round.ballotByUserId[userId]?.length,
  );
  if (findRole(file, userId)) {
    deleteGuest(caller, file, userId);
  } else if (ownRows.length === 0 && votedRounds.length === 0) {
    return;
  }

  for (const round of votedRounds) {
    delete round.ballotByUserId[userId];
  }
  const otherRows = rows.filter(row => !ownRows.includes(row));
  for (const row of ownRows) {
    const { id, updatedAt } = row.entry;
    if (otherRows.some(({ entry }) => isLinkedTo(entry, id))) {
      row.entry = {
        ...row.entry,
        text: '',
        authorId: null,
        sourceFileTitle: null,
        updatedAt: formatTime(Date.parse(updatedAt) + 1),
      };
    } else {
      markEntriesDeleted(file, [id]);
    }
  }
  recordChange(caller, file);
}
