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
import { getUserId } from '../../storage/queries';
import {
  summarizeUnsynced,
  type UnsyncedSummary,
} from '../../sync/accountData';
import type { ApiCall } from '../../sync/context';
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
  { engine }: ActionContext,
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
  engine.storeSession(user.value);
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
