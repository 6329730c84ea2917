import type {
  ApiEntry,
  ApiSnapshot,
  BatchEntryWrite,
  EntryWrite,
  FileWrite,
  RoundWrite,
} from '../../../src/api/types';
import { createId } from '../../../src/domain/ids';
import { unwrapResult } from '../../api/results';
import { signUp, type Participant } from './participants';
import type { TestServer } from './servers';

export const PAST_TIME = '2024-01-01T00:00:00.000Z';

export function addSeconds(timestamp: string, seconds: number): string {
  return new Date(Date.parse(timestamp) + seconds * 1000).toISOString();
}

export async function createFile(
  owner: Participant,
  write: FileWrite = {},
): Promise<string> {
  const fields = {
    title: 'Café names',
    technique: 'brainstorm',
    ...write,
  } as const;
  return (await unwrapResult(owner.api.putFile(createId(), fields))).id;
}

export function getSnapshot(
  member: Participant,
  fileId: string,
): Promise<ApiSnapshot> {
  return unwrapResult(member.api.getFile(fileId));
}

export async function getTexts(
  member: Participant,
  fileId: string,
): Promise<string[]> {
  return (await getSnapshot(member, fileId)).entries.map(({ text }) => text);
}

export function createEntryWrite(
  fields: Partial<BatchEntryWrite> = {},
): BatchEntryWrite {
  return {
    id: createId(),
    text: 'An idea',
    updatedAt: PAST_TIME,
    baseUpdatedAt: null,
    ...fields,
  };
}

export function putNewEntry(
  author: Participant,
  fileId: string,
  fields: Partial<BatchEntryWrite> = {},
) {
  const { id, ...write } = createEntryWrite(fields);
  return author.api.putEntry(fileId, id, write);
}

export async function addEntry(
  author: Participant,
  fileId: string,
  fields: Partial<BatchEntryWrite> = {},
): Promise<ApiEntry> {
  return (await unwrapResult(putNewEntry(author, fileId, fields))).entry;
}

export async function addEntries(
  author: Participant,
  fileId: string,
  entryCount: number,
): Promise<string[]> {
  const writes = Array.from({ length: entryCount }, () => createEntryWrite());
  await unwrapResult(author.api.putEntryBatch(fileId, writes));
  return writes.map(({ id }) => id);
}

/** Sends a write that is later than `entry` and based on it, unless `fields` says otherwise. */
export function editEntry(
  editor: Participant,
  entry: ApiEntry,
  fields: Partial<EntryWrite>,
) {
  return editor.api.putEntry(entry.fileId, entry.id, {
    baseUpdatedAt: entry.updatedAt,
    updatedAt: addSeconds(entry.updatedAt, 1),
    ...fields,
  });
}

export async function startRound(
  owner: Participant,
  fileId: string,
  kind: RoundWrite['kind'],
  durationSeconds = 600,
): Promise<string> {
  return (
    await unwrapResult(
      owner.api.putRound(fileId, createId(), { kind, durationSeconds }),
    )
  ).id;
}

export async function setUpOwnFile(server: TestServer, write?: FileWrite) {
  const owner = await signUp(server, 'owner');
  return { owner, fileId: await createFile(owner, write) };
}

/** A collaborative file with one editor and one viewer. */
export async function setUpSharedFile(server: TestServer, write?: FileWrite) {
  const [{ owner, fileId }, editor, viewer] = await Promise.all([
    setUpOwnFile(server, { collaborative: true, ...write }),
    signUp(server, 'editor'),
    signUp(server, 'viewer'),
  ]);
  // Joining by code sends no mail, which keeps this much faster than invitations.
  for (const guest of [viewer, editor]) {
    await unwrapResult(
      guest.api.joinFile(await unwrapResult(owner.api.createJoinCode(fileId))),
    );
  }
  await unwrapResult(owner.api.updateGuestRole(fileId, viewer.id, 'viewer'));
  await unwrapResult(owner.api.deleteJoinCode(fileId));
  return { owner, editor, viewer, fileId };
}
