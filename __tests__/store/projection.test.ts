import { Table } from '../../src/storage/table';
import type { Actions } from '../../src/store/createAppStore';
import { unwrap, type Phone } from '../sync/support/phone';
import {
  buildTexts,
  createFile,
  createProjects,
  launchPhone,
} from '../sync/support/scenarios';
import { flushPromises } from '../sync/support/time';

type Edit = (actions: Actions, fileId: string, entryId: string) => unknown;

const EDITS: [string, Edit][] = [
  ['adding', (actions, fileId) => actions.addEntry(fileId, { text: 'New' })],
  ['scoring', (actions, ...ids) => actions.updateEntry(...ids, { score: 5 })],
  ['moving', (actions, ...ids) => actions.moveEntry(...ids, 2)],
  ['deleting', (actions, ...ids) => actions.deleteEntry(...ids)],
  ['a draft', (actions, fileId) => actions.setDraft(fileId, 'composer', 'A')],
  ['watching', (actions, fileId) => actions.watchFile(fileId)()],
  [
    'a preference',
    (actions, fileId) => actions.setPreferences({ lastOpenedFileId: fileId }),
  ],
];

afterEach(() => {
  jest.restoreAllMocks();
});

/** Adds files, projects, drafts, timers and outbox items that the edited file has nothing to do with. */
async function addUnrelatedRows(phone: Phone, fileCount: number) {
  for (let index = 0; index < fileCount; index += 1) {
    const fileId = createFile(phone, buildTexts(10));
    const timer = { kind: 'timer', durationSeconds: 60 } as const;
    phone.actions.setDraft(fileId, 'composer', 'Half');
    unwrap(await phone.actions.startRound(fileId, timer));
  }
  createProjects(phone, fileCount);
  await flushPromises();
}

async function countRowReads(phone: Phone, edit: Edit, otherFileCount: number) {
  const fileId = createFile(phone, buildTexts(3));
  await flushPromises();
  phone.network.holdResponses();
  await addUnrelatedRows(phone, otherFileCount);
  const spies = (['get', 'listAll', 'listByFile'] as const).map(method =>
    jest.spyOn(Table.prototype, method),
  );

  edit(phone.actions, fileId, phone.getEntries(fileId)[0]!.id);
  await flushPromises();

  const results = spies.flatMap(({ mock }) => mock.results);
  jest.restoreAllMocks();
  return results.flatMap(({ value }) => value).length;
}

test.each(EDITS)('%s reads no row of another file', async (_, edit) => {
  const expectedCount = await countRowReads(
    await launchPhone('owner'),
    edit,
    0,
  );

  const readCount = await countRowReads(await launchPhone('outsider'), edit, 9);

  expect(readCount).toBe(expectedCount);
});

test.each(EDITS)(
  'the state after %s equals the state that a restart loads',
  async (_, edit) => {
    const phone = await launchPhone();
    const fileId = createFile(phone, buildTexts(3));
    await addUnrelatedRows(phone, 1);
    edit(phone.actions, fileId, phone.getEntries(fileId)[0]!.id);
    await phone.actions.syncNow();
    const expectedState = phone.state;

    await phone.restart();

    expect(phone.state).toEqual(expectedState);
  },
);
