import { createId } from '../../../src/domain/ids';
import { matchError, matchFieldError, unwrapResult } from '../../api/results';
import {
  getSnapshot,
  putNewEntry,
  setUpOwnFile,
  setUpSharedFile,
} from '../support/fixtures';
import { createEmail, signIn, signUp } from '../support/participants';
import type { TestServer } from '../support/servers';

type SharedFile = Awaited<ReturnType<typeof setUpSharedFile>>;

const CODE_NOT_FOUND = matchError(404, 'code_not_found', {
  message: 'Code not found',
});
const GUEST_LIMIT = matchError(409, 'guest_limit', {
  message: 'This file has no free guest places',
});

export function defineSharingTests(server: TestServer) {
  async function setUpJoinCode() {
    const [sharedFile, outsider] = await Promise.all([
      setUpSharedFile(server),
      signUp(server, 'outsider'),
    ]);
    const code = await unwrapResult(
      sharedFile.owner.api.createJoinCode(sharedFile.fileId),
    );
    return { ...sharedFile, outsider, code };
  }

  test('an invited address without an account has the file at first sign-in', async () => {
    const { owner, fileId } = await setUpOwnFile(server);
    const email = createEmail('viewer');
    const member = await unwrapResult(
      owner.api.inviteGuest(fileId, email.toUpperCase(), 'viewer'),
    );

    const viewer = await signIn(server, email);

    expect(member).toMatchObject({ userId: viewer.id, email, role: 'viewer' });
    expect(await unwrapResult(viewer.api.listFiles())).toMatchObject([
      { id: fileId, role: 'viewer', ownerName: 'Owner' },
    ]);
  });

  test('a repeated invitation sends no second mail', async () => {
    const { owner, fileId } = await setUpOwnFile(server, {
      title: 'Café names',
    });
    const email = createEmail('viewer');

    await unwrapResult(owner.api.inviteGuest(fileId, email, 'viewer'));
    await unwrapResult(owner.api.inviteGuest(fileId, email, 'viewer'));

    expect(server.getMail().filter(({ to }) => to === email)).toMatchObject([
      { subject: 'Owner shared “Café names” with you' },
    ]);
  });

  test('the owner cannot invite their own address', async () => {
    const { owner, fileId } = await setUpOwnFile(server);

    expect(await owner.api.inviteGuest(fileId, owner.email, 'viewer')).toEqual(
      matchFieldError('email'),
    );
  });

  test('the editor role cannot be granted while collaborative is off', async () => {
    const { owner, viewer, fileId } = await setUpSharedFile(server);
    await unwrapResult(owner.api.putFile(fileId, { collaborative: false }));

    expect(
      await owner.api.inviteGuest(fileId, createEmail('editor'), 'editor'),
    ).toEqual(matchFieldError('role'));
    expect(
      await owner.api.updateGuestRole(fileId, viewer.id, 'editor'),
    ).toEqual(matchFieldError('role'));
  });

  test('a fourth invitation is refused', async () => {
    const { owner, fileId } = await setUpSharedFile(server);
    await unwrapResult(
      owner.api.inviteGuest(fileId, createEmail('viewer'), 'viewer'),
    );

    expect(
      await owner.api.inviteGuest(fileId, createEmail('viewer'), 'viewer'),
    ).toEqual(GUEST_LIMIT);
  });

  test('a guest sees the members but neither their addresses nor the join code', async () => {
    const { owner, editor, viewer, fileId } = await setUpJoinCode();

    const { file, members } = await getSnapshot(viewer, fileId);

    const times = { addedAt: expect.any(String), invitedAt: null };
    expect(file.joinCode).toBeNull();
    expect(members).toEqual([
      { userId: owner.id, displayName: 'Owner', role: 'owner', ...times },
      { userId: viewer.id, displayName: 'Viewer', role: 'viewer', ...times },
      { userId: editor.id, displayName: 'Editor', role: 'editor', ...times },
    ]);
  });

  test('a promoted viewer can write', async () => {
    const { owner, viewer, fileId } = await setUpSharedFile(server);

    await unwrapResult(owner.api.updateGuestRole(fileId, viewer.id, 'editor'));

    expect((await putNewEntry(viewer, fileId)).ok).toBe(true);
  });

  test('changing the role of a non-member is not found', async () => {
    const { owner, fileId } = await setUpOwnFile(server);

    expect(
      await owner.api.updateGuestRole(fileId, createId(), 'viewer'),
    ).toEqual(matchError(404, 'not_found'));
  });

  test('a guest who leaves no longer lists the file', async () => {
    const { viewer, fileId } = await setUpSharedFile(server);

    await unwrapResult(viewer.api.removeGuest(fileId, viewer.id));

    expect(await unwrapResult(viewer.api.listFiles())).toEqual([]);
  });

  test('an editor still lists the file while collaborative is off', async () => {
    const { owner, editor, fileId } = await setUpSharedFile(server);

    await unwrapResult(owner.api.putFile(fileId, { collaborative: false }));

    expect(await unwrapResult(editor.api.listFiles())).toMatchObject([
      { id: fileId, role: 'editor', collaborative: false },
    ]);
  });

  test('a join code has 6 characters, without O, 0, I and 1', async () => {
    const { owner, fileId, code } = await setUpJoinCode();

    expect(code).toMatch(/^[A-HJ-NP-Z2-9]{6}$/);
    expect((await getSnapshot(owner, fileId)).file.joinCode).toBe(code);
  });

  test.each([
    [true, 'editor'],
    [false, 'viewer'],
  ])(
    'with collaborative %p, a code grants the role %s',
    async (collaborative, role) => {
      const { owner, fileId } = await setUpOwnFile(server, { collaborative });
      const outsider = await signUp(server, 'outsider');
      const code = await unwrapResult(owner.api.createJoinCode(fileId));

      expect(await unwrapResult(outsider.api.joinFile(code))).toMatchObject({
        id: fileId,
        role,
        joinCode: null,
      });
    },
  );

  test('letter case, spaces and hyphens in a code are ignored', async () => {
    const { outsider, code } = await setUpJoinCode();

    const result = await outsider.api.joinFile(
      ` ${code.slice(0, 3)}-${code.slice(3)} `.toLowerCase(),
    );

    expect(result.ok).toBe(true);
  });

  test('a member who joins again keeps their role', async () => {
    const { owner, viewer, code } = await setUpJoinCode();

    expect((await unwrapResult(viewer.api.joinFile(code))).role).toBe('viewer');
    expect((await unwrapResult(owner.api.joinFile(code))).role).toBe('owner');
  });

  test('two people who race for the last guest slot leave exactly 3 guests', async () => {
    const { owner, outsider, fileId, code } = await setUpJoinCode();
    const secondOutsider = await signUp(server, 'outsider');

    const results = await Promise.all(
      [outsider, secondOutsider].map(({ api }) => api.joinFile(code)),
    );

    const { members } = await getSnapshot(owner, fileId);
    expect(results.filter(({ ok }) => !ok)).toEqual([GUEST_LIMIT]);
    expect(members.filter(({ role }) => role !== 'owner')).toHaveLength(3);
  });

  test.each<[string, (file: SharedFile) => Promise<unknown>]>([
    [
      'making a new code',
      ({ owner, fileId }) => owner.api.createJoinCode(fileId),
    ],
    [
      'deleting the code',
      ({ owner, fileId }) => owner.api.deleteJoinCode(fileId),
    ],
    ['deleting the file', ({ owner, fileId }) => owner.api.deleteFile(fileId)],
    [
      'removing a guest',
      ({ owner, editor, fileId }) => owner.api.removeGuest(fileId, editor.id),
    ],
    [
      'demoting a guest',
      ({ owner, editor, fileId }) =>
        owner.api.updateGuestRole(fileId, editor.id, 'viewer'),
    ],
    [
      'switching collaborative',
      ({ owner, fileId }) =>
        owner.api.putFile(fileId, { collaborative: false }),
    ],
  ])('%s voids the old code', async (_name, changeFile) => {
    const { outsider, code, ...sharedFile } = await setUpJoinCode();

    await changeFile(sharedFile);

    expect(await outsider.api.joinFile(code)).toEqual(CODE_NOT_FOUND);
  });

  test('removing a guest creates no code where there was none', async () => {
    const { owner, editor, fileId } = await setUpSharedFile(server);

    await unwrapResult(owner.api.removeGuest(fileId, editor.id));

    expect((await getSnapshot(owner, fileId)).file.joinCode).toBeNull();
  });
}
