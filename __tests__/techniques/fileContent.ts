import { buildEntry } from '../../src/domain/entries';
import type { NewEntry, TechniqueId } from '../../src/domain/types';
import type { Excerpt, FileContent } from '../../src/techniques/types';

/** Each entry's id is its text, so that `parentId` can name its parent. */
export function createFileContent(
  technique: TechniqueId,
  inputs: NewEntry[],
): FileContent {
  const fileId = 'file';
  return {
    file: {
      id: fileId,
      technique,
      title: 'Title',
      problem: '',
      body: '',
      projectId: null,
      ownerId: null,
      ownerName: '',
      role: 'owner',
      collaborative: false,
      joinCode: null,
      members: [],
      createdAt: 0,
      updatedAt: 0,
      deletedAt: null,
      revision: null,
      contentRevision: 0,
    },
    entries: inputs.map((input, order) => ({
      ...buildEntry(input, { fileId, authorId: null, order, createdAt: 0 }),
      id: input.text,
    })),
  };
}

export function formatExcerpts(excerpts: Excerpt[]) {
  return excerpts.map(({ context, text }) =>
    context ? `${context}: ${text}` : text,
  );
}
