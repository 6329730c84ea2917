import type { FileWrite } from '../../../src/api/types';
import { createId } from '../../../src/domain/ids';
import { matchError, matchFieldError, unwrapResult } from '../../api/results';
import {
  createFile,
  getSnapshot,
  PAST_TIME,
  putNewEntry,
  setUpOwnFile,
} from '../support/fixtures';
import { signUp, type Participant } from '../support/participants';
import type { TestServer } from '../support/servers';
import { subscribe } from '../support/sockets';

const NEW_FILE = { title: 'Café names', technique: 'brainstorm' } as const;

function createFiles(owner: Participant, fileCount: number) {
  return Promise.all(
    Array.from({ length: fileCount }, () =>
      owner.api.putFile(createId(), NEW_FILE),
    ),
  );
}

export function defineFileTests(server: TestServer) {
  test('a new file has its defaults, at revision 1', async () => {
    const owner = await signUp(server, 'owner');
    const fileId = createId();

    const file = await unwrapResult(
      owner.api.putFile(fileId, {
        ...NEW_FILE,
        baseContentRevision: 0,
        createdAt: PAST_TIME,
      }),
    );

    expect(file).toEqual({
      ...NEW_FILE,
      id: fileId,
      ownerId: owner.id,
      ownerName: 'Owner',
      problem: '',
      body: '',
      collaborative: false,
      joinCode: null,
      projectId: null,
      createdAt: PAST_TIME,
      updatedAt: expect.any(String),
      role: 'owner',
      revision: 1,
      contentRevision: 1,
    });
  });

  test('the snapshot of a new file lists its owner as the only member', async () => {
    const { owner, fileId } = await setUpOwnFile(server, {
      createdAt: PAST_TIME,
    });

    const snapshot = await getSnapshot(owner, fileId);

    expect(snapshot).toEqual({
      file: (await unwrapResult(owner.api.listFiles()))[0],
      entries: [],
      deletedEntryIds: [],
      members: [
        {
          userId: owner.id,
          displayName: 'Owner',
          email: owner.email,
          role: 'owner',
          addedAt: PAST_TIME,
          invitedAt: null,
        },
      ],
      round: null,
    });
  });

  test("the list holds no other account's files", async () => {
    await setUpOwnFile(server);
    const outsider = await signUp(server, 'outsider');

    expect(await unwrapResult(outsider.api.listFiles())).toEqual([]);
  });

  test('the title is trimmed, while the problem and body are stored as sent', async () => {
    const text = ' سلام 카페 😀\r\n<b>&</b> ';
    const { owner, fileId } = await setUpOwnFile(server, {
      title: '  Names ',
      problem: text,
      body: text,
    });

    const { file } = await getSnapshot(owner, fileId);

    expect(file).toMatchObject({ title: 'Names', problem: text, body: text });
  });

  test('length limits count code points', async () => {
    const write = {
      title: '😀'.repeat(80),
      problem: '😀'.repeat(1_000),
      body: '😀'.repeat(20_000),
    };
    const { owner, fileId } = await setUpOwnFile(server);

    expect(await unwrapResult(owner.api.putFile(fileId, write))).toMatchObject(
      write,
    );
  });

  test.each<[string, string, FileWrite]>([
    ['no title', 'title', { title: undefined }],
    ['no technique', 'technique', { technique: undefined }],
    ['a blank title', 'title', { title: ' ' }],
    ['a title of 81', 'title', { title: 'a'.repeat(81) }],
    ['a problem of 1,001', 'problem', { problem: 'a'.repeat(1_001) }],
    ['a body of 20,001', 'body', { body: 'a'.repeat(20_001) }],
    ['a NUL', 'problem', { problem: 'a\0b' }],
    ['a malformed date', 'createdAt', { createdAt: 'yesterday' }],
    [
      'collaborative on a solo technique',
      'collaborative',
      { technique: 'forced', collaborative: true },
    ],
  ])(
    'a new file with %s is refused, naming %s',
    async (_name, field, write) => {
      const { api } = await signUp(server, 'owner');

      expect(await api.putFile(createId(), { ...NEW_FILE, ...write })).toEqual(
        matchFieldError(field),
      );
    },
  );

  test('a malformed id is refused', async () => {
    const { api } = await signUp(server, 'owner');

    expect(await api.getFile('not-a-uuid')).toEqual(matchFieldError('fileId'));
  });

  test('an unknown id is not found', async () => {
    const { api } = await signUp(server, 'owner');

    expect(await api.getFile(createId())).toEqual(matchError(404, 'not_found'));
  });

  test('an edit to a file that the server lacks does not create it', async () => {
    const { api } = await signUp(server, 'owner');

    const result = await api.putFile(createId(), {
      ...NEW_FILE,
      baseContentRevision: 3,
    });

    expect(result).toEqual(matchError(404, 'not_found'));
  });

  test('an update changes only the fields that it carries, and never the technique', async () => {
    const { owner, fileId } = await setUpOwnFile(server, {
      problem: 'A problem',
    });

    const file = await unwrapResult(
      owner.api.putFile(fileId, {
        title: 'Renamed',
        technique: 'qa',
        baseContentRevision: 1,
      }),
    );

    expect(file).toMatchObject({
      title: 'Renamed',
      problem: 'A problem',
      technique: 'brainstorm',
      revision: 2,
      contentRevision: 2,
    });
  });

  test('an update that changes nothing keeps the revision', async () => {
    const { owner, fileId } = await setUpOwnFile(server, NEW_FILE);

    expect(
      await unwrapResult(owner.api.putFile(fileId, NEW_FILE)),
    ).toMatchObject({ revision: 1, contentRevision: 1 });
  });

  test('switching collaborative keeps contentRevision', async () => {
    const { owner, fileId } = await setUpOwnFile(server);

    const file = await unwrapResult(
      owner.api.putFile(fileId, { collaborative: true }),
    );

    expect(file).toMatchObject({
      collaborative: true,
      revision: 2,
      contentRevision: 1,
    });
  });

  test('a stale baseContentRevision conflicts and changes nothing', async () => {
    const { owner, fileId } = await setUpOwnFile(server);
    await unwrapResult(
      owner.api.putFile(fileId, { body: 'First', baseContentRevision: 1 }),
    );

    const result = await owner.api.putFile(fileId, {
      body: 'Second',
      baseContentRevision: 1,
    });

    expect(result).toEqual(matchError(409, 'file_conflict'));
    expect((await getSnapshot(owner, fileId)).file.body).toBe('First');
  });

  test('text conflicts unless its baseDatabaseEpoch is the current one', async () => {
    const { owner, fileId } = await setUpOwnFile(server);
    const { databaseEpoch } = await (
      await subscribe(owner, fileId)
    ).waitForEvent('ready');
    const putBody = (baseDatabaseEpoch: string) =>
      owner.api.putFile(fileId, { body: 'Text', baseDatabaseEpoch });

    expect(await putBody('an earlier epoch')).toEqual(
      matchError(409, 'file_conflict'),
    );
    expect((await putBody(databaseEpoch)).ok).toBe(true);
  });

  test('12 concurrent creations leave exactly 10 files', async () => {
    const owner = await signUp(server, 'owner');

    const results = await createFiles(owner, 12);

    expect(results.filter(({ ok }) => !ok)).toEqual(
      Array(2).fill(matchError(409, 'file_limit')),
    );
    expect(await unwrapResult(owner.api.listFiles())).toHaveLength(10);
  });

  test('an existing file can be updated at the limit', async () => {
    const { owner, fileId } = await setUpOwnFile(server);
    await createFiles(owner, 9);

    expect((await owner.api.putFile(fileId, { title: 'Renamed' })).ok).toBe(
      true,
    );
  });

  test('a deleted file does not count towards the limit', async () => {
    const { owner, fileId } = await setUpOwnFile(server);
    await createFiles(owner, 9);

    await unwrapResult(owner.api.deleteFile(fileId));
    await createFile(owner);

    expect(await unwrapResult(owner.api.listFiles())).toHaveLength(10);
  });

  test('deletion can be repeated', async () => {
    const { owner, fileId } = await setUpOwnFile(server);
    await unwrapResult(owner.api.deleteFile(fileId));

    expect((await owner.api.deleteFile(fileId)).ok).toBe(true);
  });

  test('deletion is final: a stale read or write answers file_deleted', async () => {
    const { owner, fileId } = await setUpOwnFile(server);

    await unwrapResult(owner.api.deleteFile(fileId));

    expect([
      await owner.api.putFile(fileId, NEW_FILE),
      await putNewEntry(owner, fileId),
      await owner.api.getFile(fileId),
    ]).toEqual(Array(3).fill(matchError(410, 'file_deleted')));
  });
}
