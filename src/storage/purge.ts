import { omitKey } from '../domain/records';
import type { Entry } from '../domain/types';
import { listProjectFiles, listWithDependents } from './queries';
import type { Repository } from './repository';
import type { Draft } from './rows';

/** Removes an entry, its dependents, and their outbox items and drafts. */
export function purgeEntry(repository: Repository, entry: Entry): void {
  for (const { id } of listWithDependents(repository, entry)) {
    repository.entries.delete(id);
    repository.outbox.delete(id);
  }
  deleteEntryDrafts(repository, entry);
}

/** Returns the drafts that it deleted. */
export function deleteEntryDrafts(
  repository: Repository,
  entry: Pick<Entry, 'id' | 'fileId'>,
): Draft[] {
  const drafts = repository.drafts
    .listByFile(entry.fileId)
    .filter(draft => draft.slotKey.includes(entry.id));
  drafts.forEach(({ id }) => repository.drafts.delete(id));
  return drafts;
}

/** Removes a file and everything that belongs to it, except its Recovered text. */
export function purgeFile(repository: Repository, fileId: string): void {
  repository.files.delete(fileId);
  repository.entries.deleteByFile(fileId);
  repository.rounds.deleteByFile(fileId);
  repository.outbox.deleteByFile(fileId);
  repository.drafts.deleteByFile(fileId);
  const sortByFileId = repository.getSetting('sortByFileId');
  repository.setSetting('sortByFileId', omitKey(sortByFileId, fileId));
  if (repository.getSetting('lastOpenedFileId') === fileId) {
    repository.setSetting('lastOpenedFileId', null);
  }
}

/** Removes a project. Its files stay, as they do on the server. */
export function purgeProject(repository: Repository, projectId: string): void {
  repository.projects.delete(projectId);
  listProjectFiles(repository, projectId).forEach(file =>
    repository.files.update(file.id, { projectId: null }),
  );
}
