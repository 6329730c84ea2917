import { LIMITS } from '../../domain/limits';
import {
  createRefusal,
  createSuccess,
  SUCCESS,
  type Result,
} from '../../domain/result';
import type { User } from '../../domain/types';
import {
  normalizeCode,
  validateDisplayName,
  validateEmail,
} from '../../domain/validation';
import type { Unsubscribe } from '../../services/device';
import {
  getUserId,
  listFileEntries,
  listOwnFiles,
} from '../../storage/queries';
import {
  summarizeUnsynced,
  type UnsyncedSummary,
} from '../../sync/accountData';
import type { ApiCall } from '../../sync/context';
import { uploadProject } from '../../sync/localWrites';
import { enqueueFileCreation } from '../../sync/outbox';
import { toRefusal } from '../../sync/refusals';
import type { ActionContext } from './context';

export type SignInOutcome =
  | { status: 'signedIn'; user: User }
  /** Follow with `confirmAccountSwitch` or `cancelAccountSwitch`. */
  | { status: 'differentUser'; unsynced: UnsyncedSummary };

interface SignOutOptions {
  /** Keeps files with unsynced changes as local copies, and drafts as Recovered text. */
  keepLocalCopies: boolean;
}

async function sendAnonymousRequest<Value>(
  { engine, runtime }: ActionContext,
  call: ApiCall<Value>,
): Promise<Result<Value>> {
  if (!runtime.getState().isConnected) {
    return createRefusal('offline');
  }
  const result = await call(engine.createClient(null));
  return result.ok ? result : toRefusal(result.failure);
}

/** Also retries a failed local write, and the rows that the server refused. */
export function syncNow({ engine }: ActionContext): Promise<void> {
  return engine.syncNow();
}

/** Receives live updates for a synced file until the returned function is called. */
export function watchFile(
  { engine }: ActionContext,
  fileId: string,
): Unsubscribe {
  return engine.liveUpdates.watchFile(fileId);
}

export async function requestSignInCode(
  context: ActionContext,
  emailInput: string,
): Promise<Result> {
  const email = validateEmail(emailInput);
  return email.ok
    ? sendAnonymousRequest(context, api => api.requestSignInCode(email.value))
    : email;
}

export async function verifySignInCode(
  context: ActionContext,
  emailInput: string,
  codeInput: string,
): Promise<Result<SignInOutcome>> {
  const { engine, repository } = context;
  const email = validateEmail(emailInput);
  const code = normalizeCode(codeInput);
  if (!email.ok) {
    return email;
  }
  if (!/^\d{6}$/.test(code)) {
    return createRefusal('invalidCode');
  }
  const session = await sendAnonymousRequest(context, api =>
    api.verifySignInCode(email.value, code),
  );
  if (!session.ok) {
    return session;
  }
  const previousUserId = getUserId(repository);
  if (previousUserId !== null && previousUserId !== session.value.user.id) {
    const unsynced = getUnsyncedSummary(context);
    if (Object.values(unsynced).some(count => count > 0)) {
      engine.pendingSession = session.value;
      return createSuccess({ status: 'differentUser', unsynced });
    }
    await engine.signOut(false);
  }
  const user = await engine.startSession(session.value);
  return user.ok
    ? createSuccess({ status: 'signedIn', user: user.value })
    : user;
}

export async function confirmAccountSwitch(
  context: ActionContext,
  options: SignOutOptions,
): Promise<Result<User>> {
  const { engine } = context;
  const session = engine.pendingSession;
  if (!session) {
    return createRefusal('signInRequired');
  }
  engine.pendingSession = undefined;
  await signOut(context, options);
  return engine.startSession(session);
}

export function cancelAccountSwitch({ engine }: ActionContext): void {
  if (engine.pendingSession) {
    engine.createClient(engine.pendingSession.token).signOut();
    engine.pendingSession = undefined;
  }
}

export async function updateDisplayName(
  { engine, repository }: ActionContext,
  nameInput: string,
): Promise<Result> {
  const name = validateDisplayName(nameInput);
  const accountSync = engine.getOnlineSync();
  if (!name.ok) {
    return name;
  }
  if (!accountSync.ok) {
    return accountSync;
  }
  const user = await accountSync.value.runRequest(api =>
    api.updateAccount(name.value),
  );
  if (!user.ok) {
    return user;
  }
  const { id, email, displayName } = user.value;
  const session = { user: { id, email, displayName }, isExpired: false };
  repository.setSetting('session', session);
  return SUCCESS;
}

/** Ends every Undo window first, so that those deletions are counted and sent. */
export function getUnsyncedSummary(context: ActionContext): UnsyncedSummary {
  context.undoWindow.commitAll();
  return summarizeUnsynced(context);
}

/** Works offline. */
export async function signOut(
  { engine }: ActionContext,
  { keepLocalCopies }: SignOutOptions,
): Promise<Result> {
  await engine.signOut(keepLocalCopies);
  return SUCCESS;
}

/** Nothing leaves the phone until the server confirms. */
export function deleteAccount({ engine }: ActionContext): Promise<Result> {
  return engine.deleteAccount();
}

/** Moves local files, with their projects, into the account: all of them, or none. */
export function uploadLocalFiles(
  context: ActionContext,
  fileIds: readonly string[],
): Result {
  const { repository, undoWindow } = context;
  const ownerId = getUserId(repository);
  if (ownerId === null) {
    return createRefusal('signInRequired');
  }
  const ownFiles = listOwnFiles(repository);
  const accountFiles = ownFiles.filter(file => file.ownerId !== null);
  const files = ownFiles.filter(
    file => file.ownerId === null && fileIds.includes(file.id),
  );
  if (accountFiles.length + files.length > LIMITS.fileCount) {
    return createRefusal('fileLimit');
  }
  undoWindow.commitAll();
  for (const file of files) {
    const entries = listFileEntries(repository, file.id);
    repository.files.update(file.id, { ownerId });
    uploadProject(context, file.projectId);
    enqueueFileCreation(context, file, entries);
  }
  return SUCCESS;
}
