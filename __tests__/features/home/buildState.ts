import { buildFileCopy, type FileSource } from '../../../src/domain/copies';
import type { IdeaFile } from '../../../src/domain/types';
import type { AppState } from '../../../src/store/state';

export interface FileFixture extends Partial<IdeaFile> {
  entries?: FileSource['entries'];
  texts?: string[];
}

/** A signed-out state whose files have the ids "file-0", "file-1"…, newest first. */
export function buildState(
  fixtures: FileFixture[],
  overrides: Partial<AppState> = {},
): AppState {
  const contents = fixtures.map(({ texts = [], entries, ...fields }, index) => {
    const source = {
      technique: fields.technique ?? 'brainstorm',
      title: `File ${index}`,
      entries: entries ?? texts.map(text => ({ text })),
    };
    const copy = buildFileCopy(source, null, fixtures.length - index);
    return { ...copy, file: { ...copy.file, id: `file-${index}`, ...fields } };
  });
  return {
    files: Object.fromEntries(contents.map(({ file }) => [file.id, file])),
    entriesByFileId: Object.fromEntries(
      contents.map(({ file, entries }) => [file.id, entries]),
    ),
    projects: {},
    roundsByFileId: {},
    drafts: {},
    recoveredTexts: [],
    preferences: {
      appearance: 'system',
      lastOpenedFileId: null,
      sortByFileId: {},
      pendingJoinCode: null,
    },
    session: null,
    clockOffsetMs: 0,
    isConnected: true,
    syncStatus: { state: 'savedLocally', cause: null, pendingCount: 0 },
    syncStatusByFileId: {},
    parkedCauses: {},
    onlineUserIdsByFileId: {},
    downloadProgress: null,
    ...overrides,
  };
}
