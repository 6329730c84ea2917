import {
  createRefusal,
  createSuccess,
  discardValue,
  SUCCESS,
  type Result,
} from '../../domain/result';
import { isKnownTechnique, TECHNIQUE_RULES } from '../../domain/techniqueRules';
import type { GuestRole } from '../../domain/types';
import { normalizeCode, validateEmail } from '../../domain/validation';
import { getUserId } from '../../storage/queries';
import { removeFileKeepingText } from '../../sync/fileRemoval';
import type { ActionContext } from './context';
import { runFileRequest } from './fileRequest';
import { findOwnFile } from './lookups';

const JOIN_CODE_PATTERN = /^[A-HJ-NP-Z2-9]{6}$/;

export function setCollaborative(
  context: ActionContext,
  fileId: string,
  collaborative: boolean,
): Promise<Result> {
  return runFileRequest(
    context,
    fileId,
    api => api.putFile(fileId, { collaborative }),
    ({ joinCode }) =>
      context.repository.files.update(fileId, { collaborative, joinCode }),
  ).then(discardValue);
}

/** Voids the previous code, and returns the new one. */
export function createJoinCode(
  context: ActionContext,
  fileId: string,
): Promise<Result<string>> {
  return runFileRequest(
    context,
    fileId,
    api => api.createJoinCode(fileId),
    joinCode => context.repository.files.update(fileId, { joinCode }),
  );
}

export function revokeJoinCode(
  context: ActionContext,
  fileId: string,
): Promise<Result> {
  return runFileRequest(
    context,
    fileId,
    api => api.deleteJoinCode(fileId),
    () => context.repository.files.update(fileId, { joinCode: null }),
  );
}

export async function inviteGuest(
  context: ActionContext,
  fileId: string,
  emailInput: string,
  role: GuestRole,
): Promise<Result> {
  const email = validateEmail(emailInput);
  if (!email.ok) {
    return email;
  }
  if (email.value === context.repository.getSetting('session')?.user.email) {
    return createRefusal('invalidInput', 'That’s your own address.');
  }
  return runFileRequest(context, fileId, api =>
    api.inviteGuest(fileId, email.value, role),
  ).then(discardValue);
}

export function setGuestRole(
  context: ActionContext,
  fileId: string,
  userId: string,
  role: GuestRole,
): Promise<Result> {
  return runFileRequest(context, fileId, api =>
    api.updateGuestRole(fileId, userId, role),
  ).then(discardValue);
}

export function removeGuest(
  context: ActionContext,
  fileId: string,
  userId: string,
): Promise<Result> {
  return runFileRequest(context, fileId, api =>
    api.removeGuest(fileId, userId),
  );
}

export function leaveFile(
  context: ActionContext,
  fileId: string,
): Promise<Result> {
  const { repository } = context;
  const userId = getUserId(repository) ?? '';
  return runFileRequest(
    context,
    fileId,
    api => api.removeGuest(fileId, userId),
    () => {
      const file = repository.files.get(fileId);
      if (file) {
        removeFileKeepingText(context, file);
      }
    },
  );
}

/** Returns the id of the file, once it is on the phone. */
export async function joinFile(
  { engine, repository }: ActionContext,
  codeInput: string,
): Promise<Result<string>> {
  const code = normalizeCode(codeInput);
  const accountSync = engine.getOnlineSync();
  if (!JOIN_CODE_PATTERN.test(code)) {
    return createRefusal('codeNotFound');
  }
  if (!accountSync.ok) {
    return accountSync;
  }
  const file = await accountSync.value.runRequest(api => api.joinFile(code));
  if (!file.ok) {
    return file;
  }
  if (!isKnownTechnique(file.value.technique)) {
    return createRefusal('updateRequired');
  }
  await accountSync.value.pullJoinedFile(file.value);
  if (!repository.files.get(file.value.id)) {
    return createRefusal('serverUnavailable');
  }
  repository.setSetting('pendingJoinCode', null);
  return createSuccess(file.value.id);
}

/**
 * Invites the guests of one own file to another. Editors stay editors if the
 * target's technique allows it. Safe to repeat after a failure.
 */
export async function copyGuests(
  context: ActionContext,
  sourceFileId: string,
  targetFileId: string,
): Promise<Result> {
  const source = findOwnFile(context, sourceFileId);
  const target = findOwnFile(context, targetFileId);
  if (!source.ok) {
    return source;
  }
  if (!target.ok) {
    return target;
  }
  const hasEditors =
    source.value.collaborative &&
    TECHNIQUE_RULES[target.value.technique].canCollaborate;
  let result = hasEditors
    ? await setCollaborative(context, targetFileId, true)
    : SUCCESS;
  for (const { email, role } of source.value.members) {
    if (result.ok && email !== null && role !== 'owner') {
      const guestRole = hasEditors ? role : 'viewer';
      result = await inviteGuest(context, targetFileId, email, guestRole);
    }
  }
  return result;
}
