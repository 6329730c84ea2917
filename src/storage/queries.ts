import { isOwner } from '../domain/access';
import { findDependents, listVisibleEntries } from '../domain/entries';
import { omitKey } from '../domain/records';
import type { Entry, IdeaFile, Round } from '../domain/types';
import type { Repository } from './repository';
import type { Draft } from './rows';

export function getUserId(repository: Repository): string | null {
  return repository.getSetting('session')?.user.id ?? null;
}

export function getVisibleFile(
  repository: Repository,
  fileId: string,
): IdeaFile | undefined {
  const file = repository.files.get(fileId);
  return file?.deletedAt === null ? file : undefined;
}

export function listOwnFiles(repository: Repository): IdeaFile[] {
  return repository.files
    .listAll()
    .filter(file => file.deletedAt === null && isOwner(file));
}

export function listAccountFiles(repository: Repository): IdeaFile[] {
  return repository.files.listAll().filter(file => file.ownerId !== null);
}

export function listProjectFiles(
  repository: Repository,
  projectId: string,
): IdeaFile[] {
  return repository.files
    .listAll()
    .filter(file => file.projectId === projectId);
}

/** True if the file is in a project of the account that the server doesn't have yet. */
export function isInUnconfirmedProject(
  repository: Repository,
  file: IdeaFile,
): boolean {
  const project = repository.projects.get(file.projectId ?? '');
  return !!project && project.ownerId !== null && !project.isOnServer;
}

export function listFileEntries(
  repository: Repository,
  fileId: string,
): Entry[] {
  return listVisibleEntries(repository.entries.listByFile(fileId));
}

export function listWithDependents(
  repository: Repository,
  entry: Entry,
): Entry[] {
  const entries = repository.entries.listByFile(entry.fileId);
  return [entry, ...findDependents(entries, entry.id)];
}

export function getRound(
  repository: Repository,
  fileId: string,
): Round | undefined {
  return repository.rounds.listByFile(fileId)[0];
}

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
