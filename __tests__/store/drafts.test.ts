import { selectDraft, selectEntrySort } from '../../src/store/selectors';
import { createFile, launchPhone } from '../sync/support/scenarios';
import { advanceTime, flushPromises } from '../sync/support/time';

async function setUp() {
  const phone = await launchPhone();
  const fileId = createFile(phone, ['One']);
  await flushPromises();
  return { phone, fileId };
}

test('typing a draft changes no other part of the state', async () => {
  const { phone, fileId } = await setUp();
  const before: object = phone.state;

  phone.actions.setDraft(fileId, 'composer', 'Half');

  const changedKeys = Object.entries(phone.state)
    .filter(([key, value]) => Reflect.get(before, key) !== value)
    .map(([key]) => key);
  expect(changedKeys).toEqual(['drafts']);
});

test('a draft survives a restart after its debounce', async () => {
  const { phone, fileId } = await setUp();
  phone.actions.setDraft(fileId, 'composer', 'Half');

  await advanceTime(500);
  await phone.restart();

  expect(selectDraft(phone.state, fileId, 'composer')).toBe('Half');
});

test('a draft is stored at once when the app goes to the background', async () => {
  const { phone, fileId } = await setUp();
  phone.actions.setDraft(fileId, 'composer', 'Half');

  phone.device.setState({ isForeground: false });
  await phone.restart();

  expect(selectDraft(phone.state, fileId, 'composer')).toBe('Half');
});

test('preferences survive a restart', async () => {
  const { phone, fileId } = await setUp();
  phone.actions.setPreferences({ appearance: 'dark' });
  phone.actions.setEntrySort(fileId, 'score');

  await phone.restart();

  expect(phone.state.preferences.appearance).toBe('dark');
  expect(selectEntrySort(phone.state, fileId)).toBe('score');
});
