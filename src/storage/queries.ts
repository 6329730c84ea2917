import { isOwner } from '../domain/access';
import { findDependents, listVisibleEntries } from '../domain/entries';
import type { Entry, IdeaFile, Round } from '../domain/types';
import type { Repository } from './repository';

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
