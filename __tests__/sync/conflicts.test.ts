import { UNDO_WINDOW_MS } from '../../src/domain/limits';
import { unwrap } from './support/phone';
import { setUpTwoPhones } from './support/scenarios';
import { advanceTime, flushPromises, HOUR_MS } from './support/time';

test.each([
  { reconnectsFirst: 'earlier', holder: 'later' },
  { reconnectsFirst: 'later', holder: 'earlier' },
] as const)(
  'the later of two offline edits wins when the $reconnectsFirst reconnects first',
  async ({ reconnectsFirst, holder }) => {
    const { first, second, fileId, entryId } = await setUpTwoPhones();
    const phones = { earlier: first, later: second };
    await first.setConnected(false);
    await second.setConnected(false);
    first.actions.updateEntry(fileId, entryId, { text: '124' });
    await advanceTime(1000);
    second.actions.updateEntry(fileId, entryId, { text: '125' });

    await phones[reconnectsFirst].setConnected(true);
    await phones[holder].setConnected(true);
    await phones[reconnectsFirst].actions.syncNow();

    expect(first.getTexts(fileId)).toEqual(['125']);
    expect(second.getTexts(fileId)).toEqual(['125']);
    expect(phones[holder].getRecoveredTexts()).toEqual(['124']);
    expect(phones[holder].notices).toMatchObject([
      { type: 'textRecovered', cause: 'conflict' },
    ]);
  },
);

test('an offline score joins a later edit of the text', async () => {
  const { first, second, fileId, entryId } = await setUpTwoPhones();
  await second.setConnected(false);
  second.actions.updateEntry(fileId, entryId, { score: 4 });
  await advanceTime(1000);
  first.actions.updateEntry(fileId, entryId, { text: 'New' });
  await flushPromises();

  await second.setConnected(true);
  await first.actions.syncNow();

  expect(first.getEntries(fileId)).toMatchObject([{ text: 'New', score: 4 }]);
  expect(second.getEntries(fileId)).toEqual(first.getEntries(fileId));
  expect(second.notices).toEqual([]);
});

test('an edit during an upload reaches the server, and only then shows as saved', async () => {
  const { first, second, fileId, entryId } = await setUpTwoPhones();
  const releaseFirst = first.network.holdResponses();
  first.actions.updateEntry(fileId, entryId, { text: 'AA' });
  await flushPromises();
  first.actions.updateEntry(fileId, entryId, { text: 'AAA' }, { text: 'AA' });

  const releaseSecond = first.network.holdResponses();
  releaseFirst();
  await flushPromises();
  const intermediateState = first.getStatus(fileId).state;
  releaseSecond();
  await flushPromises();
  await second.actions.syncNow();

  expect(intermediateState).toBe('saving');
  expect(first.getStatus(fileId).state).toBe('saved');
  expect(second.getTexts(fileId)).toEqual(['AAA']);
  expect(first.notices).toEqual([]);
});

describe.each([HOUR_MS, -HOUR_MS])('with a clock off by %i ms', clockOffset => {
  test('the latest of three alternating edits wins each time', async () => {
    const { first, second, fileId, entryId } = await setUpTwoPhones();
    first.device.setState({ clockOffset });

    for (const [index, phone] of [first, second, first].entries()) {
      phone.actions.updateEntry(fileId, entryId, { text: `Edit ${index}` });
      await advanceTime(1000);

      expect(phone.getTexts(fileId)).toEqual([`Edit ${index}`]);
    }
    await second.actions.syncNow();

    expect(second.getTexts(fileId)).toEqual(['Edit 2']);
  });

  test('an earlier offline edit loses', async () => {
    const { first, second, fileId, entryId } = await setUpTwoPhones();
    await first.setConnected(false);
    first.device.setState({ clockOffset });
    first.actions.updateEntry(fileId, entryId, { text: 'Earlier' });
    await advanceTime(1000);
    second.actions.updateEntry(fileId, entryId, { text: 'Later' });
    await advanceTime(1000);

    await first.setConnected(true);

    expect(first.getTexts(fileId)).toEqual(['Later']);
  });
});

test('an entry deleted remotely stays deleted, and its pending text is recovered', async () => {
  const { first, second, fileId, entryId } = await setUpTwoPhones();
  await second.setConnected(false);
  first.actions.deleteEntry(fileId, entryId);
  await advanceTime(UNDO_WINDOW_MS);
  second.actions.updateEntry(fileId, entryId, { text: 'Edited' });

  await second.setConnected(true);
  await first.actions.syncNow();

  expect([first.getTexts(fileId), second.getTexts(fileId)]).toEqual([[], []]);
  expect(second.state.recoveredTexts).toMatchObject([
    { text: 'Edited', cause: 'entryDeleted' },
  ]);
});

test('an answer and its draft are recovered when the question was deleted remotely', async () => {
  const { first, second, fileId } = await setUpTwoPhones([], 'qa');
  const parentId = unwrap(
    first.actions.addEntry(fileId, { text: 'Why?', section: 'question' }),
  );
  await flushPromises();
  await second.actions.syncNow();
  await second.setConnected(false);
  second.actions.addEntry(fileId, { text: 'So', section: 'answer', parentId });
  second.actions.setDraft(fileId, `answer:${parentId}`, 'Also');
  first.actions.deleteEntry(fileId, parentId);
  await advanceTime(UNDO_WINDOW_MS);

  await second.setConnected(true);

  expect(second.getTexts(fileId)).toEqual([]);
  expect(second.getRecoveredTexts().sort()).toEqual(['Also', 'So']);
});

test('text that arrived while its field was being typed in is recovered', async () => {
  const { first, second, fileId, entryId } = await setUpTwoPhones();
  first.actions.updateEntry(fileId, entryId, { text: 'Unseen' });
  await flushPromises();
  await second.actions.syncNow();

  second.actions.updateEntry(
    fileId,
    entryId,
    { text: 'Typed' },
    { text: '123' },
  );

  expect(second.getTexts(fileId)).toEqual(['Typed']);
  expect(second.getRecoveredTexts()).toEqual(['Unseen']);
});

test('text typed into an entry that has just been deleted remotely is recovered', async () => {
  const { first, second, fileId, entryId } = await setUpTwoPhones();
  first.actions.deleteEntry(fileId, entryId);
  await advanceTime(UNDO_WINDOW_MS);
  await second.actions.syncNow();

  second.actions.updateEntry(fileId, entryId, { text: 'New' }, { text: '123' });

  expect(second.getRecoveredTexts()).toEqual(['New']);
});

test('a pending body wins over a later remote one, which is recovered', async () => {
  const { first, second, fileId } = await setUpTwoPhones([], 'text');
  await second.setConnected(false);
  second.actions.updateFile(fileId, { body: 'Pending' });
  await advanceTime(1000);
  first.actions.updateFile(fileId, { body: 'Remote' });
  await flushPromises();

  await second.setConnected(true);
  await first.actions.syncNow();

  expect(first.state.files[fileId]?.body).toBe('Pending');
  expect(second.getRecoveredTexts()).toEqual(['Remote']);
});

test('edits to the title and the problem on two phones both stand', async () => {
  const { first, second, fileId } = await setUpTwoPhones();
  first.actions.updateFile(fileId, { title: 'Tea' });
  second.actions.updateFile(fileId, { problem: 'Why?' });

  await flushPromises();
  await Promise.all([first.actions.syncNow(), second.actions.syncNow()]);

  for (const phone of [first, second]) {
    expect(phone.state.files[fileId]).toMatchObject({
      title: 'Tea',
      problem: 'Why?',
    });
    expect(phone.notices).toEqual([]);
  }
});

test('a field that is saved unchanged does not revert a remote edit', async () => {
  const { first, second, fileId, entryId } = await setUpTwoPhones();
  first.actions.updateEntry(fileId, entryId, { text: 'Remote' });
  first.actions.updateFile(fileId, { title: 'Remote' });
  await flushPromises();
  await second.actions.syncNow();

  const loaded = { text: '123', title: 'Café names' };
  second.actions.updateEntry(fileId, entryId, { text: '123 ' }, loaded);
  second.actions.updateFile(fileId, { title: 'Café names ' }, loaded);

  expect(second.getTexts(fileId)).toEqual(['Remote']);
  expect(second.state.files[fileId]?.title).toBe('Remote');
});
