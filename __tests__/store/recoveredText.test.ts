import { UNDO_WINDOW_MS } from '../../src/domain/limits';
import { unwrap } from '../sync/support/phone';
import { setUpTwoPhones } from '../sync/support/scenarios';
import { advanceTime } from '../sync/support/time';

async function setUpConflict() {
  const { first: phone, fileId, entryId } = await setUpTwoPhones(['Lost']);
  phone.actions.updateEntry(fileId, entryId, { text: 'Won' }, { text: 'Old' });
  return { phone, fileId, recoveredId: phone.state.recoveredTexts[0]!.id };
}

test('Recovered text survives a restart', async () => {
  const { phone } = await setUpConflict();

  await phone.restart();

  expect(phone.getRecoveredTexts()).toEqual(['Lost']);
});

test('dismissing removes it', async () => {
  const { phone, recoveredId } = await setUpConflict();

  phone.actions.dismissRecoveredText(recoveredId);

  expect(phone.getRecoveredTexts()).toEqual([]);
});

test('an entry’s text is added back as a new entry', async () => {
  const { phone, fileId, recoveredId } = await setUpConflict();

  phone.actions.restoreRecoveredText(recoveredId);

  expect(phone.getTexts(fileId)).toEqual(['Won', 'Lost']);
  expect(phone.getRecoveredTexts()).toEqual([]);
});

test('a body is added back below the current one', async () => {
  const { first: phone, fileId } = await setUpTwoPhones([], 'text');
  phone.actions.updateFile(fileId, { body: 'Lost' });
  phone.actions.updateFile(fileId, { body: 'Won' }, { body: '' });

  phone.actions.restoreRecoveredText(phone.state.recoveredTexts[0]!.id);

  expect(phone.state.files[fileId]?.body).toBe('Won\n\nLost');
});

test('text whose file is gone is added to a new file', async () => {
  const { phone, fileId, recoveredId } = await setUpConflict();
  phone.actions.deleteFile(fileId);
  await advanceTime(UNDO_WINDOW_MS);

  const newFileId = unwrap(phone.actions.restoreRecoveredText(recoveredId));

  expect(phone.state.files[newFileId]).toMatchObject({
    technique: 'text',
    title: 'Recovered from Café names',
    body: 'Lost',
  });
});
