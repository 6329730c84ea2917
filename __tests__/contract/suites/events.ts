import type { ApiEntry, LiveEvent } from '../../../src/api/types';
import { compareByOrder } from '../../../src/domain/ordering';
import { unwrapResult } from '../../api/results';
import {
  addEntries,
  addEntry,
  editEntry,
  getSnapshot,
  setUpOwnFile,
  setUpSharedFile,
} from '../support/fixtures';
import { signIn } from '../support/participants';
import type { TestServer } from '../support/servers';
import { subscribe } from '../support/sockets';

type SharedFile = Awaited<ReturnType<typeof setUpSharedFile>>;

function applyEvents(entries: ApiEntry[], events: LiveEvent[]): ApiEntry[] {
  const entryById = new Map(entries.map(entry => [entry.id, entry]));
  for (const event of events) {
    if (event.type === 'entry.upsert') {
      event.entries.forEach(entry => entryById.set(entry.id, entry));
    } else if (event.type === 'entry.delete') {
      event.entryIds.forEach(entryId => entryById.delete(entryId));
    }
  }
  return [...entryById.values()].sort(compareByOrder);
}

export function defineEventTests(server: TestServer) {
  test('a write reaches every member, the writer included', async () => {
    const { owner, editor, viewer, fileId } = await setUpSharedFile(server);
    const sockets = await Promise.all(
      [owner, editor, viewer].map(member => subscribe(member, fileId)),
    );

    const entry = await addEntry(editor, fileId);

    for (const socket of sockets) {
      expect(await socket.waitForEvent('entry.upsert')).toEqual({
        type: 'entry.upsert',
        revision: socket.readyRevision + 1,
        entries: [entry],
      });
    }
  });

  test('ready carries the epoch that responses carry', async () => {
    const { owner, fileId } = await setUpOwnFile(server);
    const network = server.createNetwork();
    const { headers } = await network.fetch(
      new Request(`${network.baseUrl}/files`, {
        headers: { Authorization: `Bearer ${owner.token}` },
      }),
    );

    const { databaseEpoch } = await (
      await subscribe(owner, fileId)
    ).waitForEvent('ready');

    expect(databaseEpoch).toBe(headers.get('Database-Epoch'));
  });

  test('a batch is one event', async () => {
    const { owner, fileId } = await setUpOwnFile(server);
    const socket = await subscribe(owner, fileId);

    const entryIds = await addEntries(owner, fileId, 3);

    const { entries } = await socket.waitForEvent('entry.upsert');
    expect(entries.map(({ id }) => id)).toEqual(entryIds);
  });

  test('a write that is not applied sends no event', async () => {
    const { owner, fileId } = await setUpOwnFile(server);
    const entry = await addEntry(owner, fileId);
    const socket = await subscribe(owner, fileId);

    await unwrapResult(
      editEntry(owner, entry, { text: 'Stale', baseUpdatedAt: null }),
    );
    await unwrapResult(owner.api.putFile(fileId, { title: 'Renamed' }));

    await socket.waitForEvent('file.changed');
    expect(socket.events.map(({ type }) => type)).toEqual([
      'ready',
      'file.changed',
    ]);
  });

  test('a deletion names the entry and its children', async () => {
    const { owner, fileId } = await setUpOwnFile(server, { technique: 'qa' });
    const question = await addEntry(owner, fileId, { section: 'question' });
    const answer = await addEntry(owner, fileId, {
      section: 'answer',
      parentId: question.id,
    });
    const socket = await subscribe(owner, fileId);

    await unwrapResult(owner.api.deleteEntry(fileId, question.id));

    expect(await socket.waitForEvent('entry.delete')).toEqual({
      type: 'entry.delete',
      revision: 4,
      entryIds: [question.id, answer.id],
    });
  });

  test('an old snapshot plus the events equals a fresh snapshot', async () => {
    const { owner, editor, viewer, fileId } = await setUpSharedFile(server);
    const editedEntry = await addEntry(owner, fileId);
    const deletedEntry = await addEntry(owner, fileId);
    const socket = await subscribe(viewer, fileId);
    const oldSnapshot = await getSnapshot(viewer, fileId);

    await addEntries(editor, fileId, 5);
    await unwrapResult(
      editEntry(editor, editedEntry, { score: 3, order: 9.5 }),
    );
    await unwrapResult(owner.api.deleteEntry(fileId, deletedEntry.id));

    const { file, entries } = await getSnapshot(viewer, fileId);
    await socket.waitForRevision(file.revision);
    expect(applyEvents(oldSnapshot.entries, socket.events)).toEqual(entries);
  });

  test.each<[string, (file: SharedFile) => Promise<unknown>]>([
    [
      'a new title',
      ({ owner, fileId }) => owner.api.putFile(fileId, { title: 'Renamed' }),
    ],
    [
      'a new role',
      ({ owner, editor, fileId }) =>
        owner.api.updateGuestRole(fileId, editor.id, 'viewer'),
    ],
    [
      "a member's new name",
      ({ editor }) => editor.api.updateAccount('Renamed'),
    ],
  ])('%s sends file.changed', async (_name, changeFile) => {
    const sharedFile = await setUpSharedFile(server);
    const socket = await subscribe(sharedFile.viewer, sharedFile.fileId);

    await changeFile(sharedFile);

    expect(await socket.waitForEvent('file.changed')).toEqual({
      type: 'file.changed',
      revision: socket.readyRevision + 1,
    });
  });

  test('a ping is answered with the current revision', async () => {
    const { owner, fileId } = await setUpOwnFile(server);
    const socket = await subscribe(owner, fileId);
    await addEntry(owner, fileId);

    socket.sendPing();

    expect(await socket.waitForEvent('pong')).toEqual({
      type: 'pong',
      revision: 2,
    });
  });

  test('a newcomer and a member who is already there learn of each other', async () => {
    const { owner, editor, fileId } = await setUpSharedFile(server);
    const ownerSocket = await subscribe(owner, fileId);

    const editorSocket = await subscribe(editor, fileId);

    expect(await ownerSocket.waitForEvent('presence')).toEqual({
      type: 'presence',
      userId: editor.id,
      isOnline: true,
    });
    expect(await editorSocket.waitForEvent('presence')).toEqual({
      type: 'presence',
      userId: owner.id,
      isOnline: true,
    });
  });

  test('a member who disconnects is reported offline', async () => {
    const { owner, editor, fileId } = await setUpSharedFile(server);
    const ownerSocket = await subscribe(owner, fileId);
    const editorSocket = await subscribe(editor, fileId);

    editorSocket.close();

    const event = await ownerSocket.waitForEvent(
      'presence',
      ({ isOnline }) => !isOnline,
    );
    expect(event.userId).toBe(editor.id);
  });

  test('the remaining members hear of a removed guest', async () => {
    const { owner, editor, viewer, fileId } = await setUpSharedFile(server);
    const socket = await subscribe(viewer, fileId);

    await unwrapResult(owner.api.removeGuest(fileId, editor.id));

    expect((await socket.waitForEvent('guest.removed')).userId).toBe(editor.id);
  });

  test.each<
    [string, LiveEvent['type'], (file: SharedFile) => Promise<unknown>]
  >([
    [
      'removal',
      'guest.removed',
      ({ owner, editor, fileId }) => owner.api.removeGuest(fileId, editor.id),
    ],
    [
      'collaborative off',
      'file.changed',
      ({ owner, fileId }) =>
        owner.api.putFile(fileId, { collaborative: false }),
    ],
  ])(
    "%s closes an editor's socket after %s, and no later write reaches it",
    async (_name, lastEventType, endAccess) => {
      const sharedFile = await setUpSharedFile(server);
      const socket = await subscribe(sharedFile.editor, sharedFile.fileId);

      await endAccess(sharedFile);
      await addEntry(sharedFile.owner, sharedFile.fileId);

      await socket.waitForClose();
      expect(socket.events.map(({ type }) => type)).toEqual([
        'ready',
        lastEventType,
      ]);
    },
  );

  test('deleting the file tells each guest that they were removed', async () => {
    const { owner, viewer, fileId } = await setUpSharedFile(server);
    const socket = await subscribe(viewer, fileId);

    await unwrapResult(owner.api.deleteFile(fileId));

    await socket.waitForClose();
    expect(socket.events.at(-1)).toMatchObject({
      type: 'guest.removed',
      userId: viewer.id,
    });
  });

  test("signing out closes that device's socket only", async () => {
    const { owner, fileId } = await setUpOwnFile(server);
    const secondDevice = await signIn(server, owner.email);
    const firstSocket = await subscribe(owner, fileId);
    const secondSocket = await subscribe(secondDevice, fileId);

    await unwrapResult(owner.api.signOut());
    await firstSocket.waitForClose();
    const entry = await addEntry(secondDevice, fileId);

    expect((await secondSocket.waitForEvent('entry.upsert')).entries).toEqual([
      entry,
    ]);
  });
}
