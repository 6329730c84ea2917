import type { ApiErrorCode, ApiFile, ApiUser } from '../../src/api/types';
import { canEditEntries, canOpenFile } from '../../src/domain/access';
import type { CallerContext, ServerContext } from './context';
import { RequestError } from './errors';
import type { EntryRow, FileRow, GuestRow, RoundRow } from './state';

type Permission = 'member' | 'read' | 'write' | 'owner';

export function authenticateToken(
  context: ServerContext,
  token: string,
): CallerContext {
  const userId = context.state.userIdByToken[token];
  if (typeof userId !== 'string') {
    throw new RequestError(
      userId === null ? 'account_deleted' : 'not_authenticated',
    );
  }
  return { ...context, user: getUser(context, userId), token };
}

export function getUser({ state }: ServerContext, userId: string): ApiUser {
  const user = state.users.find(({ id }) => id === userId);
  if (!user) {
    throw new Error(`No user has userId ${userId}`);
  }
  return user;
}

export function findRole(
  file: FileRow,
  userId: string,
): ApiFile['role'] | undefined {
  return file.ownerId === userId
    ? 'owner'
    : file.guests.find(guest => guest.userId === userId)?.role;
}

export function findPendingGuest(
  file: FileRow,
  userId: string,
): GuestRow | undefined {
  return file.guests.find(guest => guest.userId === userId && guest.isPending);
}

export function findRefusal(
  file: FileRow,
  userId: string,
  permission: Permission,
): ApiErrorCode | null {
  const role = findRole(file, userId);
  if (!role) {
    return 'no_access';
  }
  if (role === 'owner' || permission === 'member') {
    return null;
  }
  if (permission === 'owner') {
    return 'not_owner';
  }
  const access = { role, collaborative: file.collaborative };
  if (!canOpenFile(access)) {
    return 'collaboration_off';
  }
  return permission === 'write' && !canEditEntries(access) ? 'read_only' : null;
}

export function findFile(
  { state }: ServerContext,
  fileId: string,
): FileRow | undefined {
  return state.files.find(({ id }) => id === fileId);
}

export function isFileDeleted(
  { state }: ServerContext,
  fileId: string,
): boolean {
  return fileId in state.ownerIdByDeletedFileId;
}

/** Looks a file up and checks the caller's permission. */
export function getAuthorizedFile(
  caller: CallerContext,
  fileId: string,
  permission: Permission,
): FileRow {
  const file = findFile(caller, fileId);
  if (!file) {
    throw new RequestError(
      isFileDeleted(caller, fileId) ? 'file_deleted' : 'not_found',
    );
  }
  const refusal = findRefusal(file, caller.user.id, permission);
  if (refusal) {
    throw new RequestError(refusal);
  }
  return file;
}

export function listMemberFiles({ state, user }: CallerContext): FileRow[] {
  return state.files.filter(file => findRole(file, user.id));
}

export function findRunningRound(
  { clock }: ServerContext,
  file: FileRow,
): RoundRow | undefined {
  const round = file.rounds.at(-1);
  return round && clock.getTime() < round.endsAt ? round : undefined;
}

/** An entry created in a silent round is visible only to its author until the round ends. */
export function isEntryVisible(
  context: ServerContext,
  file: FileRow,
  row: EntryRow,
  userId: string,
): boolean {
  const round = findRunningRound(context, file);
  return (
    round?.kind !== 'silent' ||
    row.roundId !== round.id ||
    row.entry.authorId === userId
  );
}
