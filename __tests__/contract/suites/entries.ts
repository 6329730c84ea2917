import type { EntryWrite } from '../../../src/api/types';
import { createId } from '../../../src/domain/ids';
import { matchError, matchFieldError, unwrapResult } from '../../api/results';
import {
  addEntries,
  addEntry,
  addSeconds,
  createFile,
  editEntry,
  getSnapshot,
  getTexts,
  PAST_TIME,
  putNewEntry,
  setUpOwnFile,
  setUpSharedFile,
} from '../support/fixtures';
import type { TestServer } from '../support/servers';

export function defineEntryTests(server: TestServer) {
  async function setUpEntry(fields?: Partial<EntryWrite>) {
    const { owner, fileId } = await setUpOwnFile(server);
    return { owner, fileId, entry: await addEntry(owner, fileId, fields) };
  }

  test('a new entry has its defaults, and raises the revision', async () => {
    const { owner, fileId } = await setUpOwnFile(server);
    const id = createId();

    const result = await unwrapResult(
      putNewEntry(owner, fileId, {
        id,
        text: 'Bean There',
        createdAt: PAST_TIME,
      }),
    );

    expect(result).toEqual({
      applied: true,
      revision: 2,
      entry: {
        id,
        fileId,
        authorId: owner.id,
        section: null,
        parentId: null,
        relatedId: null,
        text: 'Bean There',
        score: 0,
        selected: false,
        resolved: false,
        order: 1,
        sourceFileTitle: null,
        createdAt: PAST_TIME,
        updatedAt: PAST_TIME,
      },
    });
  });

  test('every field is stored as sent', async () => {
    const fields = {
      text: ' سلام 咖啡 😀\n"<i>" ',
      score: 5,
      selected: true,
      resolved: true,
      order: 0.1 + 0.2,
      sourceFileTitle: 'Menu',
    };
    const { owner, fileId } = await setUpEntry(fields);

    expect((await getSnapshot(owner, fileId)).entries).toMatchObject([fields]);
  });

  test('a snapshot lists entries by order', async () => {
    const { owner, fileId } = await setUpEntry({ text: 'Second', order: 2 });
    await addEntry(owner, fileId, { text: 'First', order: -1.5 });

    expect(await getTexts(owner, fileId)).toEqual(['First', 'Second']);
  });

  test.each<[string, string, Partial<EntryWrite>]>([
    ['no text', 'text', { text: undefined }],
    ['empty text', 'text', { text: '' }],
    ['only white space', 'text', { text: ' \n\u3000' }],
    ['text of 2,001', 'text', { text: 'a'.repeat(2_001) }],
    ['a NUL', 'text', { text: 'a\0b' }],
    ['a score of 6', 'score', { score: 6 }],
    ['a fractional score', 'score', { score: 1.5 }],
    ['an order of 1e300', 'order', { order: 1e300 }],
    ['no updatedAt', 'updatedAt', { updatedAt: undefined }],
  ])(
    'a new entry with %s is refused, naming %s',
    async (_name, field, fields) => {
      const { owner, fileId } = await setUpOwnFile(server);

      expect(await putNewEntry(owner, fileId, fields)).toEqual(
        matchFieldError(field),
      );
    },
  );

  test('an update changes only the fields that it carries', async () => {
    const { owner, entry } = await setUpEntry({ selected: true });

    const result = await unwrapResult(editEntry(owner, entry, { score: 4 }));

    expect(result).toEqual({
      applied: true,
      revision: 3,
      entry: { ...entry, score: 4, updatedAt: addSeconds(entry.updatedAt, 1) },
    });
  });

  test("an update keeps the entry's author", async () => {
    const { owner, editor, fileId } = await setUpSharedFile(server);
    const entry = await addEntry(owner, fileId);

    const result = await unwrapResult(
      editEntry(editor, entry, { text: 'Edited' }),
    );

    expect(result.entry).toMatchObject({ text: 'Edited', authorId: owner.id });
  });

  test.each<[string, Partial<EntryWrite>]>([
    ['an earlier updatedAt', { updatedAt: addSeconds(PAST_TIME, -1) }],
    ['an equal updatedAt', { updatedAt: PAST_TIME }],
    ['a stale baseUpdatedAt', { baseUpdatedAt: addSeconds(PAST_TIME, -1) }],
    ['a null baseUpdatedAt', { baseUpdatedAt: null }],
  ])(
    'a write with %s returns the stored entry, unchanged',
    async (_name, fields) => {
      const { owner, entry } = await setUpEntry();

      const result = await unwrapResult(
        editEntry(owner, entry, { text: 'Stale', ...fields }),
      );

      expect(result).toEqual({ applied: false, revision: 2, entry });
    },
  );

  test('a repeated creation makes no duplicate', async () => {
    const { owner, fileId, entry } = await setUpEntry();

    const result = await unwrapResult(
      putNewEntry(owner, fileId, { id: entry.id }),
    );

    expect(result.applied).toBe(false);
    expect((await getSnapshot(owner, fileId)).entries).toEqual([entry]);
  });

  test('a future updatedAt is clamped, and stays above the stored one', async () => {
    const updatedAt = addSeconds(new Date().toISOString(), 3_600);
    const { owner, entry } = await setUpEntry({ updatedAt });

    const result = await unwrapResult(
      editEntry(owner, entry, { score: 1, updatedAt }),
    );

    expect(Date.parse(result.entry.updatedAt)).toBeGreaterThan(
      Date.parse(entry.updatedAt),
    );
    expect(Date.parse(result.entry.updatedAt)).toBeLessThanOrEqual(
      Date.now() + 1,
    );
  });

  test('an entry id is scoped to its file', async () => {
    const { owner, fileId, entry } = await setUpEntry({ text: 'Original' });
    const otherFileId = await createFile(owner);

    await addEntry(owner, otherFileId, { id: entry.id, text: 'Other' });

    expect(await getTexts(owner, fileId)).toEqual(['Original']);
    expect(await getTexts(owner, otherFileId)).toEqual(['Other']);
  });

  test('concurrent creations stop at 100 entries', async () => {
    const { owner, fileId } = await setUpOwnFile(server);
    await addEntries(owner, fileId, 98);

    const results = await Promise.all(
      Array.from({ length: 4 }, () => putNewEntry(owner, fileId)),
    );

    expect(results.filter(({ ok }) => !ok)).toEqual(
      Array(2).fill(matchError(409, 'entry_limit')),
    );
    expect(await getTexts(owner, fileId)).toHaveLength(100);
  });

  test('an existing entry can be updated at the limit', async () => {
    const { owner, fileId, entry } = await setUpEntry();
    await addEntries(owner, fileId, 99);

    expect(
      (await unwrapResult(editEntry(owner, entry, { score: 1 }))).applied,
    ).toBe(true);
  });

  test('a deleted entry does not count towards the limit', async () => {
    const { owner, fileId, entry } = await setUpEntry();
    await addEntries(owner, fileId, 99);

    await unwrapResult(owner.api.deleteEntry(fileId, entry.id));

    expect((await putNewEntry(owner, fileId)).ok).toBe(true);
  });

  test('a repeated deletion succeeds and keeps the revision', async () => {
    const { owner, fileId, entry } = await setUpEntry();
    await unwrapResult(owner.api.deleteEntry(fileId, entry.id));

    await unwrapResult(owner.api.deleteEntry(fileId, entry.id));

    expect(await getSnapshot(owner, fileId)).toMatchObject({
      entries: [],
      file: { revision: 3 },
    });
  });

  test('the snapshot names a deleted entry', async () => {
    const { owner, fileId, entry } = await setUpEntry();

    await unwrapResult(owner.api.deleteEntry(fileId, entry.id));

    expect((await getSnapshot(owner, fileId)).deletedEntryIds).toEqual([
      entry.id,
    ]);
  });

  test('deletion is final: a later write answers entry_deleted', async () => {
    const { owner, fileId, entry } = await setUpEntry();

    await unwrapResult(owner.api.deleteEntry(fileId, entry.id));

    expect(await editEntry(owner, entry, { text: 'Back' })).toEqual(
      matchError(410, 'entry_deleted'),
    );
  });

  test('an editor deletes only their own entries', async () => {
    const { owner, editor, fileId } = await setUpSharedFile(server);
    const ownerEntry = await addEntry(owner, fileId);
    const editorEntry = await addEntry(editor, fileId);

    expect(await editor.api.deleteEntry(fileId, ownerEntry.id)).toEqual(
      matchError(403, 'not_owner'),
    );
    expect((await editor.api.deleteEntry(fileId, editorEntry.id)).ok).toBe(
      true,
    );
  });

  test("the owner deletes an editor's entry", async () => {
    const { owner, editor, fileId } = await setUpSharedFile(server);
    const entry = await addEntry(editor, fileId);

    await unwrapResult(owner.api.deleteEntry(fileId, entry.id));

    expect(await getTexts(editor, fileId)).toEqual([]);
  });
}
