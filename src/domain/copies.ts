import { buildEntry, getLinkedIds, isErased } from './entries';
import { createId } from './ids';
import type {
  Entry,
  FileFields,
  IdeaFile,
  NewEntry,
  TechniqueId,
} from './types';

/** `id` matters only as the target of another source entry's `parentId` or `relatedId`. */
export type EntrySource = NewEntry & { id?: string; createdAt?: number };

export interface FileSource extends Partial<FileFields> {
  technique: TechniqueId;
  title: string;
  createdAt?: number;
  /** In list order. */
  entries?: readonly EntrySource[];
}

const ERASED_TEXT = 'Removed';

/** Builds a file and its entries with new ids, and no guests, join code or authors. */
export function buildFileCopy(
  source: FileSource,
  ownerId: string | null,
  time: number,
): { file: IdeaFile; entries: Entry[] } {
  const file: IdeaFile = {
    id: createId(),
    ownerId,
    ownerName: '',
    technique: source.technique,
    title: source.title,
    problem: source.problem ?? '',
    body: source.body ?? '',
    projectId: source.projectId ?? null,
    role: 'owner',
    collaborative: false,
    joinCode: null,
    members: [],
    createdAt: source.createdAt ?? time,
    updatedAt: time,
    deletedAt: null,
    revision: null,
    contentRevision: 0,
  };
  const newIds = new Map<string | null | undefined, string>();
  const copies = (source.entries ?? []).map((entry, index) => {
    const copy = buildEntry(
      isErased(entry) ? { ...entry, text: ERASED_TEXT } : entry,
      {
        fileId: file.id,
        authorId: null,
        order: index + 1,
        createdAt: entry.createdAt ?? time,
      },
    );
    newIds.set(entry.id ?? copy.id, copy.id);
    return copy;
  });
  const entries = copies.map(copy =>
    getLinkedIds(copy).length === 0
      ? copy
      : {
          ...copy,
          parentId: newIds.get(copy.parentId) ?? null,
          relatedId: newIds.get(copy.relatedId) ?? null,
        },
  );
  return { file, entries };
}
