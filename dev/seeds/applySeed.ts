import type { Result } from '../../src/domain/result';
import { createAppStore, type Actions } from '../../src/store/createAppStore';
import { findSignInCode, type MailMessage } from '../mail';
import type { StandInDevice } from '../standIns/standInDevice';
import type {
  Seed,
  SeededFile,
  SeedEntry,
  SeedFile,
  SeedUser,
} from './seedTypes';

const MINUTE_MS = 60_000;

type ReadMail = () => MailMessage[] | Promise<MailMessage[]>;

/** Throws the message of a refusal. */
export function getValue<Value>(result: Result<Value>): Value {
  if (!result.ok) {
    throw new Error(result.message);
  }
  return result.value;
}

/** Syncs, calls `run` and syncs again, with no screens. The app must be closed. */
export async function runHeadless<Value>(
  device: StandInDevice,
  run: (actions: Actions) => Value | Promise<Value>,
): Promise<Value> {
  const appStore = await createAppStore(device.services);
  try {
    await appStore.actions.syncNow();
    const value = await run(appStore.actions);
    await appStore.actions.syncNow();
    return value;
  } finally {
    await appStore.dispose();
    device.terminateApp();
  }
}

async function signIn(
  actions: Actions,
  { email, displayName }: SeedUser,
  readMail: ReadMail,
): Promise<void> {
  getValue(await actions.requestSignInCode(email));
  const code = findSignInCode(await readMail(), email);
  if (!code) {
    throw new Error(`No sign-in code was mailed to ${email}`);
  }
  getValue(await actions.verifySignInCode(email, code));
  getValue(await actions.updateDisplayName(displayName));
}

function createFile(actions: Actions, file: SeedFile): string {
  const { technique, title, problem, body, entries = [] } = file;
  const fileId = getValue(
    actions.createFile({ technique, title, problem, body }),
  );
  const idsByText = new Map<string | undefined, string>();

  function addEntries(siblings: SeedEntry[], parentId?: string): void {
    const siblingIds = siblings.map(entry => {
      const relatedId = idsByText.get(entry.relatedText);
      const result = actions.addEntry(fileId, {
        ...entry,
        parentId,
        relatedId,
      });
      const entryId = getValue(result);
      idsByText.set(entry.text, entryId);
      return entryId;
    });
    siblings.forEach(({ children = [] }, index) =>
      addEntries(children, siblingIds[index]),
    );
  }

  addEntries(
    entries.map(entry => (typeof entry === 'string' ? { text: entry } : entry)),
  );
  return fileId;
}

async function seedFile(
  device: StandInDevice,
  actions: Actions,
  file: SeedFile,
): Promise<SeededFile> {
  const { clockOffset } = device.getState();
  const ageMs = (file.ageMinutes ?? 0) * MINUTE_MS;
  let id: string;
  try {
    device.setState({ clockOffset: clockOffset - ageMs });
    id = createFile(actions, file);
  } finally {
    device.setState({ clockOffset });
  }
  if (file.guestRole === 'editor') {
    getValue(await actions.setCollaborative(id, true));
  }
  const joinCode = file.guestRole
    ? getValue(await actions.createJoinCode(id))
    : '';
  return { id, joinCode };
}

/** Sets up a phone through the store's own actions, so the data is always valid. */
export function applySeed(
  device: StandInDevice,
  { user, files = [], joinCodes = [] }: Seed,
  readMail: ReadMail,
): Promise<SeededFile[]> {
  return runHeadless(device, async actions => {
    if (user) {
      await signIn(actions, user, readMail);
    }
    const seededFiles = [];
    for (const file of files) {
      seededFiles.push(await seedFile(device, actions, file));
    }
    for (const joinCode of joinCodes) {
      getValue(await actions.joinFile(joinCode));
    }
    return seededFiles;
  });
}
