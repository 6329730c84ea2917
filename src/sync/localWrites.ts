import { buildFileCopy, type FileSource } from '../domain/copies';
import { createId } from '../domain/ids';
import type {
  Entry,
  EntryFields,
  FileFields,
  IdeaFile,
  Project,
  ProjectFields,
} from '../domain/types';
import { purgeEntry, purgeFile, purgeProject } from '../storage/purge';
import { getUserId, listProjectFiles } from '../storage/queries';
import type { LocalContext } from './context';
import {
  enqueueChange,
  enqueueDeletion,
  enqueueFileCreation,
  getEntryReference,
  getFileReference,
  getProjectReference,
  pickEntryFields,
  pickFileFields,
  pickProjectFields,
} from './outbox';

/** Each function changes a row and, if an account owns it, queues the change. */

function isInAccount({ repository }: LocalContext, fileId: string): boolean {
  return Boolean(repository.files.get(fileId)?.ownerId);
}

export function markFileUpdated(context: LocalContext, fileId: string): void {
  context.repository.files.update(fileId, {
    updatedAt: context.clock.getTime(),
  });
}

export function insertProject(context: LocalContext, project: Project): void {
  context.repository.projects.put(project);
  if (project.ownerId !== null) {
    const reference = getProjectReference(project);
    enqueueChange(context, reference, pickProjectFields(project));
  }
}

/** Moves a local project into the account, since one of its files is there. */
export function uploadProject(
  context: LocalContext,
  projectId: string | null,
): void {
  const project = context.repository.projects.get(projectId ?? '');
  if (project?.ownerId === null) {
    const ownerId = getUserId(context.repository);
    insertProject(context, { ...project, ownerId });
  }
}

/** Replaces a project with a copy that no account owns, and moves its files there. */
export function replaceWithLocalProject(
  { repository }: LocalContext,
  project: Project,
): void {
  const id = createId();
  repository.projects.put({ ...project, id, ownerId: null, isOnServer: false });
  listProjectFiles(repository, project.id).forEach(file =>
    repository.files.update(file.id, { projectId: id }),
  );
  repository.projects.delete(project.id);
  repository.outbox.delete(project.id);
}

export function editProject(
  context: LocalContext,
  project: Project,
  fields: Partial<ProjectFields>,
): void {
  const edited = { ...project, ...fields };
  context.repository.projects.put(edited);
  if (project.ownerId !== null) {
    enqueueChange(
      context,
      getProjectReference(project),
      pickProjectFields(edited),
      pickProjectFields(project),
    );
  }
}

export function commitProjectDeletion(
  context: LocalContext,
  project: Project,
): void {
  purgeProject(context.repository, project.id);
  if (project.ownerId !== null) {
    enqueueDeletion(context, getProjectReference(project));
  }
}

export function insertFileCopy(
  context: LocalContext,
  source: FileSource,
  ownerId: string | null,
  time = context.clock.getTime(),
): IdeaFile {
  const { repository } = context;
  const { file, entries } = buildFileCopy(source, ownerId, time);
  repository.files.put(file);
  entries.forEach(entry => repository.entries.put(entry));
  if (ownerId !== null) {
    uploadProject(context, file.projectId);
    enqueueFileCreation(context, file, entries);
  }
  return file;
}

export function editFile(
  context: LocalContext,
  file: IdeaFile,
  fields: Partial<FileFields>,
): void {
  const edited = { ...file, ...fields };
  context.repository.files.put(edited);
  if (context.repository.files.get(file.id) === file) {
    return;
  }
  markFileUpdated(context, file.id);
  if (file.ownerId !== null) {
    uploadProject(context, edited.projectId);
    enqueueChange(
      context,
      getFileReference(file),
      pickFileFields(edited),
      pickFileFields(file),
    );
  }
}

/** Ends the Undo window of a hidden file. */
export function commitFileDeletion(
  context: LocalContext,
  file: IdeaFile,
): void {
  const { repository } = context;
  if (file.revision !== null || repository.outbox.get(file.id)?.sent) {
    enqueueDeletion(context, getFileReference(file));
  } else {
    purgeFile(repository, file.id);
  }
}

export function insertEntry(context: LocalContext, entry: Entry): void {
  context.repository.entries.put(entry);
  markFileUpdated(context, entry.fileId);
  if (isInAccount(context, entry.fileId)) {
    enqueueChange(context, getEntryReference(entry), pickEntryFields(entry));
  }
}

export function editEntry(
  context: LocalContext,
  entry: Entry,
  fields: Partial<EntryFields>,
): void {
  const edited = { ...entry, ...fields };
  context.repository.entries.put(edited);
  if (context.repository.entries.get(entry.id) === entry) {
    return;
  }
  markFileUpdated(context, entry.fileId);
  if (isInAccount(context, entry.fileId)) {
    enqueueChange(
      context,
      getEntryReference(entry),
      pickEntryFields(edited),
      pickEntryFields(entry),
    );
  }
}

/** Ends the Undo window of a hidden entry. The row stays until the server confirms. */
export function commitEntryDeletion(context: LocalContext, entry: Entry): void {
  const { repository } = context;
  if (entry.serverUpdatedAt !== null || repository.outbox.get(entry.id)?.sent) {
    enqueueDeletion(context, getEntryReference(entry));
  } else {
    purgeEntry(repository, entry);
  }
}
