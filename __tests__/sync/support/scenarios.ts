import {
  createMemoryServer,
  type MemoryServer,
} from '../../../dev/memoryServer';
import { TEST_LOGINS } from '../../../dev/testLogins';
import type { GuestRole, TechniqueId } from '../../../src/domain/types';
import { Phone, unwrap } from './phone';
import { advanceTime, flushPromises, installFakeTimers } from './time';

/** Importing this module gives each test fake timers and a fresh server. */

export let server: MemoryServer;
let phones: Phone[];

beforeEach(() => {
  installFakeTimers();
  server = createMemoryServer({ seed: 1 });
  phones = [];
});

afterEach(() => {
  phones.forEach(phone => phone.terminate());
  jest.useRealTimers();
});

export async function launchPhone(login?: keyof typeof TEST_LOGINS) {
  const phone = new Phone(server);
  phones.push(phone);
  await phone.launch();
  if (login) {
    await phone.signIn(TEST_LOGINS[login]);
  }
  return phone;
}

/** A new phone, restored from a system backup of `source`. */
export async function launchRestoredPhone(source: Phone) {
  await flushPromises();
  const phone = new Phone(server, source.device.exportDatabase());
  phones.push(phone);
  await phone.launch();
  return phone;
}

export function buildTexts(count: number) {
  return Array.from({ length: count }, (_, index) => `Idea ${index + 1}`);
}

export function createFile(
  phone: Phone,
  texts: string[] = [],
  technique: TechniqueId = 'brainstorm',
) {
  return unwrap(
    phone.actions.createFile({
      technique,
      title: 'Café names',
      entries: texts.map(text => ({ text })),
    }),
  );
}

/** One account on two phones, with one synced file. */
export async function setUpTwoPhones(texts = ['123'], technique?: TechniqueId) {
  const first = await launchPhone('owner');
  const fileId = createFile(first, texts, technique);
  await flushPromises();
  const second = await launchPhone('owner');
  await advanceTime(1000);
  return { first, second, fileId, entryId: first.getEntries(fileId)[0]?.id! };
}

export async function addGuest(owner: Phone, fileId: string, role: GuestRole) {
  const { email } = TEST_LOGINS[role];
  unwrap(await owner.actions.inviteGuest(fileId, email, role));
  return launchPhone(role);
}

/** A collaborative file with an owner and an editor. */
export async function setUpSharedFile(
  texts = ['123'],
  technique?: TechniqueId,
) {
  const owner = await launchPhone('owner');
  const fileId = createFile(owner, texts, technique);
  unwrap(await owner.actions.setCollaborative(fileId, true));
  const editor = await addGuest(owner, fileId, 'editor');
  await advanceTime(1000);
  return { owner, editor, fileId, entryId: owner.getEntries(fileId)[0]?.id! };
}

/** As `setUpSharedFile`, with the file open on both phones. */
export async function setUpLiveFile(texts?: string[], technique?: TechniqueId) {
  const scenario = await setUpSharedFile(texts, technique);
  scenario.owner.actions.watchFile(scenario.fileId);
  const unwatch = scenario.editor.actions.watchFile(scenario.fileId);
  await flushPromises();
  return { ...scenario, unwatch };
}

/** Offline edits on two phones have left `second` with 101 entries, one of them parked. */
export async function setUpFileOverEntryLimit() {
  const { first, second, fileId } = await setUpTwoPhones(buildTexts(99));
  await second.setConnected(false);
  second.actions.addEntry(fileId, { text: 'Parked' });
  first.actions.addEntry(fileId, { text: 'Idea 100' });
  await flushPromises();
  await second.setConnected(true);
  return { first, second, fileId };
}

export function createProjects(phone: Phone, count: number) {
  return buildTexts(count).map(title =>
    unwrap(phone.actions.createProject({ title })),
  );
}
