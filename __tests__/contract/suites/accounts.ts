import { createApiClient } from '../../../src/api/client';
import { matchError, matchFieldError, unwrapResult } from '../../api/results';
import {
  createClient,
  createEmail,
  requestCode,
  signIn,
  signUp,
} from '../support/participants';
import type { TestServer } from '../support/servers';

const HOUR_MS = 3_600_000;

export function defineAccountTests(server: TestServer) {
  const verifyCode = (email: string, code: string) =>
    createClient(server.createNetwork()).verifySignInCode(email, code);

  async function sendWrongCodes(
    email: string,
    code: string,
    attemptCount: number,
  ) {
    const wrongCode = code === '000000' ? '000001' : '000000';
    return Promise.all(
      Array.from({ length: attemptCount }, () => verifyCode(email, wrongCode)),
    );
  }

  test('the first sign-in creates an account without a name', async () => {
    const email = createEmail('owner');
    const code = await requestCode(server, email);

    const { user } = await unwrapResult(verifyCode(email, code));

    expect(user).toEqual({
      id: expect.any(String),
      email,
      displayName: '',
      createdAt: expect.stringMatching(
        /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/,
      ),
      deletionRequestedAt: null,
    });
  });

  test('an address is trimmed and lower-cased', async () => {
    const owner = await signUp(server, 'owner');

    const secondDevice = await signIn(server, ` ${owner.email.toUpperCase()} `);

    expect(secondDevice).toMatchObject({ id: owner.id, email: owner.email });
  });

  test('a malformed address is refused', async () => {
    const result = await createClient(server.createNetwork()).requestSignInCode(
      'owner@',
    );

    expect(result).toEqual(matchFieldError('email'));
  });

  test('a code may be pasted with a space in it', async () => {
    const email = createEmail('owner');
    const code = await requestCode(server, email);

    const result = await verifyCode(
      email,
      `${code.slice(0, 3)} ${code.slice(3)}`,
    );

    expect(result.ok).toBe(true);
  });

  test('a code works only once', async () => {
    const email = createEmail('owner');
    const code = await requestCode(server, email);
    await unwrapResult(verifyCode(email, code));

    expect(await verifyCode(email, code)).toEqual(
      matchError(401, 'invalid_code'),
    );
  });

  test('a code works only for its own address', async () => {
    const code = await requestCode(server, createEmail('owner'));

    expect(await verifyCode(createEmail('outsider'), code)).toEqual(
      matchError(401, 'invalid_code'),
    );
  });

  test('a code survives 4 wrong attempts', async () => {
    const email = createEmail('owner');
    const code = await requestCode(server, email);

    const results = await sendWrongCodes(email, code, 4);

    expect(results).toEqual(Array(4).fill(matchError(401, 'invalid_code')));
    expect((await verifyCode(email, code)).ok).toBe(true);
  });

  test('a code is void after 5 concurrent wrong attempts', async () => {
    const email = createEmail('owner');
    const code = await requestCode(server, email);

    await sendWrongCodes(email, code, 5);

    expect(await verifyCode(email, code)).toEqual(
      matchError(401, 'invalid_code'),
    );
  });

  test('requesting another code leaves the earlier one valid', async () => {
    const email = createEmail('owner');
    const firstCode = await requestCode(server, email);

    await requestCode(server, email);

    expect((await verifyCode(email, firstCode)).ok).toBe(true);
  });

  test.each([null, 'unknown-token'])(
    'token %p is not authenticated',
    async token => {
      const result = await createClient(
        server.createNetwork(),
        token,
      ).listFiles();

      expect(result).toEqual(matchError(401, 'not_authenticated'));
    },
  );

  test('signing out ends only the session of that device', async () => {
    const owner = await signUp(server, 'owner');
    const secondDevice = await signIn(server, owner.email);

    await unwrapResult(owner.api.signOut());

    expect(await owner.api.getAccount()).toEqual(
      matchError(401, 'not_authenticated'),
    );
    expect((await secondDevice.api.getAccount()).ok).toBe(true);
  });

  test('a display name is trimmed, and may have 40 code points', async () => {
    const { api } = await signUp(server, 'owner');
    const name = '😀'.repeat(40);

    await unwrapResult(api.updateAccount(` ${name} `));

    expect((await unwrapResult(api.getAccount())).displayName).toBe(name);
  });

  test.each([
    ['blank', ' '],
    ['41 code points long', 'a'.repeat(41)],
  ])('a display name that is %s is refused', async (_name, displayName) => {
    const { api } = await signUp(server, 'owner');

    expect(await api.updateAccount(displayName)).toEqual(
      matchFieldError('displayName'),
    );
  });

  test('an error response tells the client its clock offset too', async () => {
    const onClockOffset = jest.fn();
    const clock = { getTime: () => Date.now() + HOUR_MS };
    const network = server.createNetwork();

    await createApiClient({
      network,
      clock,
      token: null,
      onClockOffset,
    }).getAccount();

    expect(onClockOffset.mock.calls[0][0] / HOUR_MS).toBeCloseTo(-1);
  });
}
