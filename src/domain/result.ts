import { LIMITS } from './limits';

const REFUSAL_MESSAGES = {
  fileLimit: `The basic edition holds ${LIMITS.fileCount} files, and they’re all in use.`,
  entryLimit: `A file holds ${LIMITS.entryCount} entries. Delete one to make room.`,
  projectLimit: `You can have ${LIMITS.projectCount} projects. Delete one to make room.`,
  guestLimit: 'This file has no free guest places',
  voteLimit: `You have used all ${LIMITS.voteCount} of your votes.`,
  emptyText: 'Write something first.',
  textTooLong: 'That text is too long.',
  invalidInput: 'That doesn’t look right. Check it and try again.',
  notFound: 'That is no longer here.',
  undoExpired: 'It’s too late to undo that.',
  readOnly: 'You can read this file but not change it.',
  notOwner: 'Only the owner can do that.',
  notAuthor: 'You can only remove what you wrote.',
  collaborationOff: 'Collaboration is off',
  consecutiveSegment: 'Waiting for another writer',
  roundConflict: 'That round has ended, or another one is running.',
  signInRequired: 'Sign in to do that.',
  notUploaded: 'Upload this file to your account first.',
  invalidCode: 'That code is wrong or has expired.',
  codeNotFound: 'Code not found',
  updateRequired: 'Update Sparkfold to open this file.',
  offline: 'That needs a connection. Try again when you’re online.',
  rateLimited: 'Too many tries. Wait a little, then try again.',
  mailUnavailable: 'We couldn’t send the e-mail. Try again in a moment.',
  serverUnavailable: 'We couldn’t reach the server. Try again in a moment.',
  storageFailed: 'This phone couldn’t save that. Try again.',
} as const;

export type RefusalReason = keyof typeof REFUSAL_MESSAGES;

export interface Refusal {
  ok: false;
  reason: RefusalReason;
  /** Ready to show to the user. */
  message: string;
}

export type Result<Value = void> = { ok: true; value: Value } | Refusal;

export const SUCCESS: Result = { ok: true, value: undefined };

export function createSuccess<Value>(value: Value): Result<Value> {
  return { ok: true, value };
}

export function createRefusal(
  reason: RefusalReason,
  message: string = REFUSAL_MESSAGES[reason],
): Refusal {
  return { ok: false, reason, message };
}

export function discardValue(result: Result<unknown>): Result {
  return result.ok ? SUCCESS : result;
}
