import { findSignInCode } from '../../../dev/mail';
import { TEST_LOGINS } from '../../../dev/testLogins';
import { createApiClient, type ApiClient } from '../../../src/api/client';
import type { Network } from '../../../src/services/network';
import { unwrapResult } from '../../api/results';
import type { TestServer } from './servers';

type Role = keyof typeof TEST_LOGINS;

export interface Participant {
  id: string;
  email: string;
  token: string;
  api: ApiClient;
}

let emailCount = 0;

/** An address that no other test uses, so that tests can share a server. */
export function createEmail(role: Role): string {
  emailCount += 1;
  return TEST_LOGINS[role].email.replace('@', `-${emailCount}@`);
}

export function createClient(
  network: Network,
  token: string | null = null,
): ApiClient {
  return createApiClient({ network, token, clock: { getTime: Date.now } });
}

export async function requestCode(
  server: TestServer,
  email: string,
): Promise<string> {
  await unwrapResult(
    createClient(server.createNetwork()).requestSignInCode(email),
  );
  return findSignInCode(server.getMail(), email) ?? '';
}

/** Starts a new session, as a new device does. */
export async function signIn(
  server: TestServer,
  email: string,
): Promise<Participant> {
  const network = server.createNetwork();
  const code = await requestCode(server, email);
  const { token, user } = await unwrapResult(
    createClient(network).verifySignInCode(email, code),
  );
  return {
    id: user.id,
    email: user.email,
    token,
    api: createClient(network, token),
  };
}

/** Creates an account that is named for `role`. */
export async function signUp(
  server: TestServer,
  role: Role,
): Promise<Participant> {
  const participant = await signIn(server, createEmail(role));
  await unwrapResult(
    participant.api.updateAccount(TEST_LOGINS[role].displayName),
  );
  return participant;
}
