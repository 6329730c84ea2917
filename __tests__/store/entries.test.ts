import { unwrap } from '../sync/support/phone';
import { buildTexts, createFile, launchPhone } from '../sync/support/scenarios';
import { flushPromises } from '../sync/support/time';

async function setUp(texts: string[]) {
  const phone = await launchPhone();
  const fileId = createFile(phone, texts);
  return { phone, fileId, entryId: phone.getEntries(fileId)[0]?.id! };
}

async function setUpLinkedWords() {
  const phone = await launchPhone();
  const { addEntry } = phone.actions;
  const fileId = createFile(phone, [], 'forced');
  const parentId = unwrap(addEntry(fileId, { text: 'Cup', section: 'word' }));
  const relatedId = unwrap(addEntry(fileId, { text: 'Sun', section: 'word' }));
  addEntry(fileId, { text: 'Warm', section: 'link', parentId, relatedId });
  return { phone, fileId, relatedId };
}

test('adding stops at the limit and reports what was added', async () => {
  const { phone, fileId } = await setUp(buildTexts(98));

  const { entryIds, refusal } = phone.actions.addEntries(
    fileId,
    ['A', 'B', 'C'].map(text => ({ text })),
  );

  expect(entryIds).toHaveLength(2);
  expect(refusal?.reason).toBe('entryLimit');
  expect(phone.getTexts(fileId).slice(-2)).toEqual(['A', 'B']);
});

test('scoring one entry keeps the identity of the others', async () => {
  const { phone, fileId, entryId } = await setUp(buildTexts(100));
  const before = phone.getEntries(fileId);

  phone.actions.updateEntry(fileId, entryId, { score: 5 });

  const changed = phone.getEntries(fileId).filter(row => !before.includes(row));
  expect(changed).toEqual([{ ...before[0], score: 5 }]);
});

test('blank text leaves an entry as it was', async () => {
  const { phone, fileId, entryId } = await setUp(['One']);

  const result = phone.actions.updateEntry(fileId, entryId, { text: ' ' });

  expect(result).toMatchObject({ reason: 'emptyText' });
  expect(phone.getTexts(fileId)).toEqual(['One']);
});

test('a move survives a restart', async () => {
  const { phone, fileId, entryId } = await setUp(['A', 'B', 'C']);

  phone.actions.moveEntry(fileId, entryId, 1);
  await phone.restart();

  expect(phone.getTexts(fileId)).toEqual(['B', 'A', 'C']);
});

test('a move counts its index among the entries of its section', async () => {
  const phone = await launchPhone();
  const fileId = createFile(phone, [], 'transformation');
  const { entryIds } = phone.actions.addEntries(fileId, [
    { text: 'Start', section: 'start' },
    { text: 'A', section: 'stage' },
    { text: 'End', section: 'end' },
    { text: 'B', section: 'stage' },
  ]);

  phone.actions.moveEntry(fileId, entryIds[1]!, 1);

  const stages = phone
    .getEntries(fileId)
    .filter(({ section }) => section === 'stage');
  expect(stages.map(stage => stage.text)).toEqual(['B', 'A']);
});

test('deleting a word hides its links', async () => {
  const { phone, fileId, relatedId } = await setUpLinkedWords();

  phone.actions.deleteEntry(fileId, relatedId);

  expect(phone.getTexts(fileId)).toEqual(['Cup']);
});

test('Undo brings a word back with its links', async () => {
  const { phone, fileId, relatedId } = await setUpLinkedWords();
  phone.actions.deleteEntry(fileId, relatedId);

  phone.actions.undoDeleteEntry(relatedId);

  expect(phone.getTexts(fileId)).toEqual(['Cup', 'Sun', 'Warm']);
});

test('a deletion stands after a restart inside its Undo window', async () => {
  const { phone, fileId, entryId } = await setUp(['One', 'Two']);
  phone.actions.deleteEntry(fileId, entryId);

  await phone.restart();

  expect(phone.getTexts(fileId)).toEqual(['Two']);
});

test('a note moves to another section of a full synced file', async () => {
  const phone = await launchPhone('owner');
  const fileId = createFile(phone, [], 'sixHats');
  const { entryIds } = phone.actions.addEntries(
    fileId,
    buildTexts(100).map(text => ({ text, section: 'white' })),
  );
  await flushPromises();

  unwrap(phone.actions.moveEntryToSection(fileId, entryIds[0]!, 'red'));
  await flushPromises();

  const entries = (await launchPhone('owner')).getEntries(fileId);
  expect(entries).toHaveLength(100);
  expect(entries[99]).toMatchObject({ text: 'Idea 1', section: 'red' });
});
