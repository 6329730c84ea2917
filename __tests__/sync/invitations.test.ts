import { TEST_LOGINS } from '../../dev/testLogins';
import { unwrap } from './support/phone';
import {
  createFile,
  launchPhone,
  setUpLiveFile,
  setUpSharedFile,
} from './support/scenarios';
import { advanceTime, flushPromises } from './support/time';

const { email } = TEST_LOGINS.editor;

/** A second file of the owner's, which the editor has no access to yet. */
async function setUpNextFile() {
  const { owner, editor } = await setUpSharedFile();
  return { owner, editor, fileId: createFile(owner, ['Next']) };
}

test('a guest in the owner’s file gets the next file and a notice at once', async () => {
  const { owner, editor, fileId } = await setUpLiveFile();
  await owner.actions.updateDisplayName('Ana');
  const nextFileId = createFile(owner, ['Next']);

  unwrap(await owner.actions.copyGuests(fileId, nextFileId));
  await flushPromises();

  expect(editor.getTexts(nextFileId)).toEqual(['Next']);
  expect(editor.notices).toEqual([
    {
      type: 'fileShared',
      fileId: nextFileId,
      fileTitle: 'Café names',
      ownerName: 'Ana',
    },
  ]);
});

test('a guest with no file open gets one notice, at the next sync', async () => {
  const { owner, editor, fileId } = await setUpNextFile();
  await owner.actions.inviteGuest(fileId, email, 'viewer');

  await editor.actions.syncNow();
  owner.actions.addEntry(fileId, { text: 'More' });
  await flushPromises();
  await editor.restart();

  expect(editor.notices).toMatchObject([{ type: 'fileShared', fileId }]);
});

test('the first download gives no notice', async () => {
  await setUpSharedFile();

  const phone = await launchPhone('editor');

  expect(phone.notices).toEqual([]);
});

test('a first download that finishes after a restart gives no notice', async () => {
  const { fileId } = await setUpSharedFile();
  const phone = await launchPhone();
  phone.network.addFault({ kind: 'hang' }, { path: new RegExp(fileId) });
  await phone.signIn(TEST_LOGINS.editor);
  await advanceTime(1000);

  await phone.restart();

  expect(phone.getTexts(fileId)).toEqual(['123']);
  expect(phone.notices).toEqual([]);
});

test('joining with a code gives no notice on any of the user’s phones', async () => {
  const { owner, editor, fileId } = await setUpNextFile();
  const otherPhone = await launchPhone('editor');
  const code = unwrap(await owner.actions.createJoinCode(fileId));
  await advanceTime(1000);

  unwrap(await editor.actions.joinFile(code));
  await otherPhone.actions.syncNow();

  expect(otherPhone.getTexts(fileId)).toEqual(['Next']);
  expect([editor.notices, otherPhone.notices]).toEqual([[], []]);
});

test('an invited guest who joins with a code gets no notice', async () => {
  const { owner, editor, fileId } = await setUpNextFile();
  await owner.actions.inviteGuest(fileId, email, 'viewer');
  const code = unwrap(await owner.actions.createJoinCode(fileId));

  unwrap(await editor.actions.joinFile(code));
  await flushPromises();

  expect(editor.notices).toEqual([]);
});

test('an own file from another phone gives no notice', async () => {
  const phone = await launchPhone('owner');
  await advanceTime(1000);
  createFile(await launchPhone('owner'));
  await flushPromises();

  await phone.actions.syncNow();

  expect(phone.notices).toEqual([]);
});
