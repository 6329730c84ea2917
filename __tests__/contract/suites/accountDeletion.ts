import { createId } from '../../../src/domain/ids';
import { matchError, unwrapResult } from '../../api/results';
import {
  addEntry,
  getSnapshot,
  getTexts,
  setUpOwnFile,
  setUpSharedFile,
} from '../support/fixtures';
import { signIn, signUp } from '../support/participants';
import type { TestServer } from '../support/servers';
import { subscribe } from '../support/sockets';

export function defineAccountDeletionTests(server: TestServer) {
  test('every session of the account answers account_deleted', async () => {
    const owner = await signUp(server, 'owner');
    const secondDevice = await signIn(server, owner.email);

    await unwrapResult(owner.api.deleteAccount());

    expect(await owner.api.deleteAccount()).toEqual(
      matchError(401, 'account_deleted'),
    );
    expect(await secondDevice.api.listFiles()).toEqual(
      matchError(401, 'account_deleted'),
    );
  });

  test('the address can sign up again, as a new and empty account', async () => {
    const { owner } = await setUpOwnFile(server);
    await unwrapResult(owner.api.putProject(createId(), { title: 'Café' }));
    await unwrapResult(owner.api.deleteAccount());

    const { id, api } = await signIn(server, owner.email);

    expect(id).not.toBe(owner.id);
    expect(await unwrapResult(api.listFiles())).toEqual([]);
    expect(await unwrapResult(api.listProjects())).toEqual({
      projects: [],
      deletedProjectIds: [],
    });
  });

  test("the owner's files are gone for their guests", async () => {
    const { owner, editor, fileId } = await setUpSharedFile(server);

    await unwrapResult(owner.api.deleteAccount());

    expect(await unwrapResult(editor.api.listFiles())).toEqual([]);
    expect(await editor.api.getFile(fileId)).toEqual(
      matchError(404, 'not_found'),
    );
  });

  test("guests are told, and every socket of the owner's file closes", async () => {
    const { owner, editor, fileId } = await setUpSharedFile(server);
    const ownerSocket = await subscribe(owner, fileId);
    const editorSocket = await subscribe(editor, fileId);

    await unwrapResult(owner.api.deleteAccount());

    await Promise.all([
      ownerSocket.waitForClose(),
      editorSocket.waitForClose(),
    ]);
    expect(editorSocket.events).toContainEqual(
      expect.objectContaining({ type: 'guest.removed', userId: editor.id }),
    );
  });

  test("a guest's membership and entries leave other people's files", async () => {
    const { owner, editor, viewer, fileId } = await setUpSharedFile(server);
    await addEntry(owner, fileId, { text: 'By the owner' });
    await addEntry(editor, fileId, { text: 'By the editor' });

    await unwrapResult(editor.api.deleteAccount());

    const { members } = await getSnapshot(owner, fileId);
    expect(members.map(({ userId }) => userId)).toEqual([owner.id, viewer.id]);
    expect(await getTexts(owner, fileId)).toEqual(['By the owner']);
  });

  test('entries also leave a file that the guest had already left', async () => {
    const { owner, editor, fileId } = await setUpSharedFile(server);
    await addEntry(editor, fileId);
    await unwrapResult(editor.api.removeGuest(fileId, editor.id));

    await unwrapResult(editor.api.deleteAccount());

    expect(await getTexts(owner, fileId)).toEqual([]);
  });

  test("an entry with another author's child stays, without its text and author", async () => {
    const { owner, editor, fileId } = await setUpSharedFile(server, {
      technique: 'qa',
    });
    const question = await addEntry(editor, fileId, { section: 'question' });
    const answer = await addEntry(owner, fileId, {
      section: 'answer',
      parentId: question.id,
    });

    await unwrapResult(editor.api.deleteAccount());

    expect((await getSnapshot(owner, fileId)).entries).toEqual([
      expect.objectContaining({ id: question.id, text: '', authorId: null }),
      answer,
    ]);
  });
}
