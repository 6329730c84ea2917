import type { ApiSession, ApiUser } from '../../../src/api/types';
import { findPendingGuest, listMemberFiles } from '../access';
import {
  getTimestamp,
  type CallerContext,
  type ServerContext,
} from '../context';
import { RequestError } from '../errors';
import { closeSockets, recordChange } from '../live';
import {
  accountSchema,
  parseInput,
  signInCodeSchema,
  signInSchema,
} from '../requestSchemas';

const CODE_LENGTH = 6;
const CODE_LIFETIME_MINUTES = 10;
const MAX_WRONG_ATTEMPTS = 5;

export function requestSignInCode(
  context: ServerContext,
  _ids: unknown,
  body: unknown,
): void {
  const { email } = parseInput(signInCodeSchema, body);
  const code = context.random.createString('0123456789', CODE_LENGTH);
  context.state.signInCodes.push({
    email,
    code,
    expiresAt: context.clock.getTime() + CODE_LIFETIME_MINUTES * 60_000,
    wrongAttemptCount: 0,
  });
  context.mail.push({
    to: email,
    subject: `${code} is your Sparkfold code`,
    text: `Your sign-in code is ${code}. It works once, for the next ${CODE_LIFETIME_MINUTES} minutes.`,
  });
}

export function signIn(
  context: ServerContext,
  _ids: unknown,
  body: unknown,
): ApiSession {
  const { state, clock } = context;
  const { email, code } = parseInput(signInSchema, body);
  const validRows = state.signInCodes.filter(
    row =>
      row.email === email &&
      row.expiresAt > clock.getTime() &&
      row.wrongAttemptCount < MAX_WRONG_ATTEMPTS,
  );
  const matchingRow = validRows.find(row => row.code === code);
  if (!matchingRow) {
    for (const row of validRows) {
      row.wrongAttemptCount += 1;
    }
    throw new RequestError('invalid_code');
  }
  state.signInCodes = state.signInCodes.filter(row => row !== matchingRow);
  return createSession(context, email);
}

export function updateAccount(
  caller: CallerContext,
  _ids: unknown,
  body: unknown,
): ApiUser {
  renameUser(caller, parseInput(accountSchema, body).displayName);
  return { ...caller.user };
}

export function renameUser(caller: CallerContext, displayName: string): void {
  if (caller.user.displayName !== displayName) {
    caller.user.displayName = displayName;
    // The name is part of each snapshot that lists the user, except as a pending guest.
    listMemberFiles(caller)
      .filter(file => !findPendingGuest(file, caller.user.id))
      .forEach(file => recordChange(caller, file));
  }
}

export function createSession(
  context: ServerContext,
  email: string,
): ApiSession {
  const user = getOrCreateUser(context, email);
  const token = context.random.createUuid();
  context.state.userIdByToken[token] = user.id;
  return { token, user: { ...user } };
}

export function revokeToken(context: ServerContext, token: string): void {
  delete context.state.userIdByToken[token];
  closeSockets(context, subscription => subscription.token === token);
}

export function getOrCreateUser(
  context: ServerContext,
  email: string,
): ApiUser {
  let user = context.state.users.find(other => other.email === email);
  if (!user) {
    user = {
      id: context.random.createUuid(),
      email,
      displayName: '',
      createdAt: getTimestamp(context),
      deletionRequestedAt: null,
    };
    context.state.users.push(user);
  }
  return user;
}
