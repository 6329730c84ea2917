import type { ApiFile } from '../../../src/api/types';
import { createId } from '../../../src/domain/ids';
import { matchError, matchFieldError, unwrapResult } from '../../api/results';
import {
  addEntry,
  createEntryWrite,
  createFile,
  editEntry,
  getSnapshot,
  getTexts,
  putNewEntry,
  setUpOwnFile,
  setUpSharedFile,
} from '../support/fixtures';
import type { TestServer } from '../support/servers';

type Technique = ApiFile['technique'];

export function defineTechniqueTests(server: TestServer) {
  async function setUpPart() {
    const { owner, fileId } = await setUpOwnFile(server, {
      technique: 'attributes',
    });
    return {
      owner,
      fileId,
      part: await addEntry(owner, fileId, { section: 'part' }),
    };
  }

  test.each<[Technique, (string | null)[]]>([
    ['randomWords', [null]],
    ['sixHats', ['white', 'red', 'yellow', 'black', 'green', 'blue']],
    ['scamper', ['S', 'C', 'A', 'M', 'P', 'E', 'R']],
    ['forced', ['word', 'solution']],
    ['transformation', ['start', 'end', 'stage']],
  ])('%s accepts the sections %j', async (technique, sections) => {
    const { owner, fileId } = await setUpOwnFile(server, { technique });

    await unwrapResult(
      owner.api.putEntryBatch(
        fileId,
        sections.map(section => createEntryWrite({ section })),
      ),
    );

    const { entries } = await getSnapshot(owner, fileId);
    expect(entries.map(({ section }) => section)).toEqual(sections);
  });

  test.each<[Technique, string | null]>([
    ['brainstorm', 'red'],
    ['sixHats', null],
    ['scamper', 's'],
    ['text', null],
  ])('%s refuses the section %p', async (technique, section) => {
    const { owner, fileId } = await setUpOwnFile(server, { technique });

    expect(await putNewEntry(owner, fileId, { section })).toEqual(
      matchFieldError('section'),
    );
  });

  test('an update never changes the section', async () => {
    const { owner, fileId } = await setUpOwnFile(server, {
      technique: 'sixHats',
    });
    const entry = await addEntry(owner, fileId, { section: 'red' });

    const result = await unwrapResult(
      editEntry(owner, entry, { section: 'blue' }),
    );

    expect(result.entry.section).toBe('red');
  });

  test('a child needs a parent', async () => {
    const { owner, fileId } = await setUpPart();

    expect(
      await putNewEntry(owner, fileId, { section: 'improvement' }),
    ).toEqual(matchFieldError('parentId'));
  });

  test('a top-level entry takes no parent', async () => {
    const { owner, fileId, part } = await setUpPart();

    expect(
      await putNewEntry(owner, fileId, { section: 'part', parentId: part.id }),
    ).toEqual(matchFieldError('parentId'));
  });

  test('a parent must belong to the same file', async () => {
    const { owner, part } = await setUpPart();
    const otherFileId = await createFile(owner, { technique: 'attributes' });

    const result = await putNewEntry(owner, otherFileId, {
      section: 'improvement',
      parentId: part.id,
    });

    expect(result).toEqual(matchFieldError('parentId'));
  });

  test('a child of a deleted parent answers entry_deleted', async () => {
    const { owner, fileId, part } = await setUpPart();
    await unwrapResult(owner.api.deleteEntry(fileId, part.id));

    const result = await putNewEntry(owner, fileId, {
      section: 'improvement',
      parentId: part.id,
    });

    expect(result).toEqual(matchError(410, 'entry_deleted'));
  });

  test('deleting a parent deletes its children', async () => {
    const { owner, fileId, part } = await setUpPart();
    await addEntry(owner, fileId, {
      section: 'improvement',
      parentId: part.id,
    });

    await unwrapResult(owner.api.deleteEntry(fileId, part.id));

    expect(await getTexts(owner, fileId)).toEqual([]);
  });

  test('deleting the second word of a link deletes the link note', async () => {
    const { owner, fileId } = await setUpOwnFile(server, {
      technique: 'forced',
    });
    const [parentId, relatedId] = [createId(), createId()];
    await addEntry(owner, fileId, {
      id: parentId,
      section: 'word',
      text: 'Kite',
    });
    await addEntry(owner, fileId, {
      id: relatedId,
      section: 'word',
      text: 'Cup',
    });
    await addEntry(owner, fileId, { section: 'link', parentId, relatedId });

    await unwrapResult(owner.api.deleteEntry(fileId, relatedId));

    expect(await getTexts(owner, fileId)).toEqual(['Kite']);
  });

  test('a segment may have 200 code points and no more', async () => {
    const { owner, fileId } = await setUpOwnFile(server, {
      technique: 'corpse',
    });
    const text = `${'a'.repeat(199)}😀`;

    expect((await putNewEntry(owner, fileId, { text })).ok).toBe(true);
    expect(await putNewEntry(owner, fileId, { text: `${text}a` })).toEqual(
      matchFieldError('text'),
    );
  });

  test('a solo corpse takes consecutive segments', async () => {
    const { owner, fileId } = await setUpOwnFile(server, {
      technique: 'corpse',
    });
    await addEntry(owner, fileId);

    expect((await putNewEntry(owner, fileId)).ok).toBe(true);
  });

  test('a collaborative corpse refuses consecutive segments', async () => {
    const { editor, fileId } = await setUpSharedFile(server, {
      technique: 'corpse',
    });
    await addEntry(editor, fileId);

    expect(await putNewEntry(editor, fileId)).toEqual(
      matchError(409, 'consecutive_segment'),
    );
  });

  test('a collaborative corpse appends each segment last, whatever order it carries', async () => {
    const { owner, editor, fileId } = await setUpSharedFile(server, {
      technique: 'corpse',
    });

    await addEntry(owner, fileId, { text: 'Once', order: 9 });
    await addEntry(editor, fileId, { text: 'upon', order: 5 });
    await addEntry(owner, fileId, { text: 'a time', order: 1 });

    expect(await getTexts(owner, fileId)).toEqual(['Once', 'upon', 'a time']);
  });
}
