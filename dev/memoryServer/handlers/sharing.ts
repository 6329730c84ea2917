import type { ApiFile, ApiMember, GuestRole } from '../../../src/api/types';
import { LIMITS } from '../../../src/domain/limits';
import { findFile, findRole, getAuthorizedFile, getUser } from '../access';
import {
  getTimestamp,
  type CallerContext,
  type ServerContext,
} from '../context';
import { createFieldError, RequestError } from '../errors';
import { acceptInvitation, recordChange } from '../live';
import {
  guestRoleSchema,
  invitationSchema,
  joinSchema,
  parseInput,
} from '../requestSchemas';
import type { FileRow, GuestRow } from '../state';
import { toFile, toMember } from '../views';
import { getOrCreateUser } from './accounts';
import { withdrawBallot } from './rounds';

const JOIN_CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
const JOIN_CODE_LENGTH = 6;

interface NewGuest {
  email: string;
  role: GuestRole;
  isInvited: boolean;
}

export function inviteGuest(
  caller: CallerContext,
  { fileId }: { fileId: string },
  body: unknown,
): ApiMember {
  const { email, role } = parseInput(invitationSchema, body);
  const file = getAuthorizedFile(caller, fileId, 'owner');
  if (email === caller.user.email) {
    throw createFieldError('email', "Must differ from the owner's address.");
  }
  const existingGuest = file.guests.find(
    ({ userId }) => getUser(caller, userId).email === email,
  );
  if (existingGuest) {
    return changeRole(caller, file, existingGuest, role);
  }
  validateRole(file, role);
  const guest = addGuest(caller, file, { email, role, isInvited: true });
  announceInvitation(caller, guest.userId);
  caller.mail.push({
    to: email,
    subject: `${caller.user.displayName || caller.user.email} shared “${file.title}” with you`,
    text: `Open Sparkfold and sign in as ${email} to find it under Shared with me.`,
  });
  return toMember(caller, file, guest);
}

export function setGuestRole(
  caller: CallerContext,
  { fileId, userId }: { fileId: string; userId: string },
  body: unknown,
): ApiMember {
  const { role } = parseInput(guestRoleSchema, body);
  const file = getAuthorizedFile(caller, fileId, 'owner');
  const guest = file.guests.find(other => other.userId === userId);
  if (!guest) {
    throw new RequestError('not_found');
  }
  return changeRole(caller, file, guest, role);
}

export function removeGuest(
  caller: CallerContext,
  { fileId, userId }: { fileId: string; userId: string },
): void {
  const isLeaving = userId === caller.user.id;
  const file = getAuthorizedFile(
    caller,
    fileId,
    isLeaving ? 'member' : 'owner',
  );
  if (userId === file.ownerId) {
    throw createFieldError('userId', "Must be a guest's id, not the owner's.");
  }
  if (findRole(file, userId)) {
    if (!isLeaving) {
      replaceExistingJoinCode(caller, file);
    }
    deleteGuest(caller, file, userId);
  }
}

export function createJoinCode(
  caller: CallerContext,
  { fileId }: { fileId: string },
): { joinCode: string } {
  const file = getAuthorizedFile(caller, fileId, 'owner');
  file.joinCode = generateJoinCode(caller);
  recordChange(caller, file);
  return { joinCode: file.joinCode };
}

export function deleteJoinCode(
  caller: CallerContext,
  { fileId }: { fileId: string },
): void {
  const file = getAuthorizedFile(caller, fileId, 'owner');
  if (file.joinCode) {
    file.joinCode = null;
    recordChange(caller, file);
  }
}

export function joinFile(
  caller: CallerContext,
  _ids: unknown,
  body: unknown,
): ApiFile {
  const { code } = parseInput(joinSchema, body);
  const file = caller.state.files.find(({ joinCode }) => joinCode === code);
  if (!file) {
    throw new RequestError('code_not_found');
  }
  if (findRole(file, caller.user.id)) {
    acceptInvitation(caller, file);
  } else {
    addGuest(caller, file, {
      email: caller.user.email,
      role: file.collaborative ? 'editor' : 'viewer',
      isInvited: false,
    });
  }
  return toFile(caller, file);
}

export function deleteGuest(
  context: ServerContext,
  file: FileRow,
  userId: string,
): void {
  file.guests = file.guests.filter(guest => guest.userId !== userId);
  withdrawBallot(context, file, userId);
  recordChange(context, file, revision => ({
    type: 'guest.removed',
    revision,
    userId,
  }));
}

/** Voids the code after an access change, so that it never grants more than it did. */
export function replaceExistingJoinCode(
  context: ServerContext,
  file: FileRow,
): void {
  file.joinCode &&= generateJoinCode(context);
}

function generateJoinCode({ random }: ServerContext): string {
  return random.createString(JOIN_CODE_ALPHABET, JOIN_CODE_LENGTH);
}

function addGuest(
  context: ServerContext,
  file: FileRow,
  { email, role, isInvited }: NewGuest,
): GuestRow {
  if (file.guests.length >= LIMITS.guestCount) {
    throw new RequestError('guest_limit');
  }
  const addedAt = getTimestamp(context);
  const guest = {
    userId: getOrCreateUser(context, email).id,
    role,
    addedAt,
    invitedAt: isInvited ? addedAt : null,
    isPending: isInvited,
  };
  file.guests.push(guest);
  recordChange(context, file);
  return guest;
}

/** Tells the guest's sockets on the caller's other files that their file list has changed. */
function announceInvitation(caller: CallerContext, guestUserId: string): void {
  for (const { fileId, userId, peer } of caller.subscriptions) {
    if (
      userId === guestUserId &&
      findFile(caller, fileId)?.ownerId === caller.user.id
    ) {
      peer.send({ type: 'file.shared' });
    }
  }
}

function changeRole(
  caller: CallerContext,
  file: FileRow,
  guest: GuestRow,
  role: GuestRole,
): ApiMember {
  if (guest.role !== role) {
    validateRole(file, role);
    guest.role = role;
    if (role === 'viewer') {
      replaceExistingJoinCode(caller, file);
      withdrawBallot(caller, file, guest.userId);
    }
    recordChange(caller, file);
  }
  return toMember(caller, file, guest);
}

function validateRole(file: FileRow, role: GuestRole): void {
  if (role === 'editor' && !file.collaborative) {
    throw createFieldError(
      'role',
      'Must be viewer while collaborative is false.',
    );
  }
}
