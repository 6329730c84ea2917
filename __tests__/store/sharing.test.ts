import { TEST_LOGINS } from '../../dev/testLogins';
import { selectMembers, selectSharedFiles } from '../../src/store/selectors';
import { unwrap } from '../sync/support/phone';
import {
  addGuest,
  createFile,
  launchPhone,
  setUpSharedFile,
} from '../sync/support/scenarios';

test('sharing flushes the file’s outbox first', async () => {
  const owner = await launchPhone('owner');
  const guest = await launchPhone('viewer');
  const fileId = createFile(owner, ['Unsent']);

  const code = unwrap(await owner.actions.createJoinCode(fileId));
  await guest.actions.joinFile(code);

  expect(guest.getTexts(fileId)).toEqual(['Unsent']);
});

test('a code is accepted in lower case, with spaces and a hyphen', async () => {
  const { owner, fileId } = await setUpSharedFile();
  const guest = await launchPhone('outsider');
  const code = unwrap(await owner.actions.createJoinCode(fileId));

  const result = await guest.actions.joinFile(
    ` ${code.toLowerCase().replace(/^.../, '$&-')} `,
  );

  expect(unwrap(result)).toBe(fileId);
  expect(selectSharedFiles(guest.state)).toMatchObject([{ role: 'editor' }]);
});

test('a revoked code is not found', async () => {
  const { owner, fileId } = await setUpSharedFile();
  const guest = await launchPhone('outsider');
  const code = unwrap(await owner.actions.createJoinCode(fileId));
  await owner.actions.revokeJoinCode(fileId);

  expect(await guest.actions.joinFile(code)).toMatchObject({
    message: 'Code not found',
  });
});

test('a fourth guest is refused', async () => {
  const { owner, fileId } = await setUpSharedFile();
  await addGuest(owner, fileId, 'viewer');
  await owner.actions.inviteGuest(fileId, 'third@example.com', 'viewer');
  const code = unwrap(await owner.actions.createJoinCode(fileId));
  const outsider = await launchPhone('outsider');

  expect(await outsider.actions.joinFile(code)).toMatchObject({
    message: 'This file has no free guest places',
  });
});

test('sharing is refused offline', async () => {
  const { owner, fileId } = await setUpSharedFile();
  await owner.setConnected(false);

  expect(await owner.actions.createJoinCode(fileId)).toMatchObject({
    reason: 'offline',
  });
});

test('sharing a local file is refused', async () => {
  const phone = await launchPhone();
  const fileId = createFile(phone);
  await phone.signIn(TEST_LOGINS.owner);

  expect(await phone.actions.createJoinCode(fileId)).toMatchObject({
    reason: 'notUploaded',
  });
});

test('a viewer’s edit is refused on the phone', async () => {
  const { owner, fileId } = await setUpSharedFile();
  const viewer = await addGuest(owner, fileId, 'viewer');

  expect(viewer.actions.addEntry(fileId, { text: 'New' })).toMatchObject({
    reason: 'readOnly',
  });
});

test('an editor cannot delete the owner’s entry', async () => {
  const { editor, fileId, entryId } = await setUpSharedFile();

  expect(editor.actions.deleteEntry(fileId, entryId)).toMatchObject({
    reason: 'notAuthor',
  });
});

test('leaving removes the file without a notice', async () => {
  const { owner, editor, fileId } = await setUpSharedFile();
  editor.actions.watchFile(fileId);

  unwrap(await editor.actions.leaveFile(fileId));
  await owner.actions.syncNow();

  expect(editor.state.files).toEqual({});
  expect(editor.notices).toEqual([]);
  expect(selectMembers(owner.state, fileId)).toHaveLength(1);
});

test.each([
  ['sixHats', 'editor'],
  ['attributes', 'viewer'],
] as const)(
  'an editor brought to a %s file is its %s',
  async (technique, role) => {
    const { owner, editor, fileId } = await setUpSharedFile();
    const nextFileId = createFile(owner, [], technique);

    unwrap(await owner.actions.copyGuests(fileId, nextFileId));
    await editor.actions.syncNow();

    expect(editor.state.files[nextFileId]?.role).toBe(role);
  },
);
