import type { FileSource } from '../../domain/copies';
import { createId } from '../../domain/ids';
import { LIMITS } from '../../domain/limits';
import {
  createRefusal,
  createSuccess,
  SUCCESS,
  type Result,
} from '../../domain/result';
import { resolveTextEdit } from '../../domain/textEdits';
import type { Project, ProjectFields } from '../../domain/types';
import { validateFileText, validateSourceTexts } from '../../domain/validation';
import { getUserId } from '../../storage/queries';
import {
  commitProjectDeletion,
  editFile,
  editProject,
  insertFileCopy,
  insertProject,
} from '../../sync/localWrites';
import {
  listFieldTexts,
  recoverOrphanedTexts,
  recoverTexts,
} from '../../sync/recovery';
import { findOwnFile, type ActionContext } from './context';
import { reserveFileSlots } from './files';

export interface ProjectSource {
  title: string;
  problem?: string;
  createdAt?: number;
}

export interface ImportSource {
  /** A file's `projectId` refers to the `id` of one of `projects`. */
  files: readonly FileSource[];
  projects: readonly (ProjectSource & { id: string })[];
}

function buildProject(
  { repository, clock }: ActionContext,
  source: ProjectSource,
): Result<Project> {
  const text = validateFileText(source);
  if (!text.ok) {
    return text;
  }
  return createSuccess({
    id: createId(),
    ownerId: getUserId(repository),
    title: text.value.title ?? source.title,
    problem: text.value.problem ?? '',
    createdAt: source.createdAt ?? clock.getTime(),
    isOnServer: false,
  });
}

/** Returns the new project's id. */
export function createProject(
  context: ActionContext,
  input: ProjectSource & { fileIds?: readonly string[] },
): Result<string> {
  const project = buildProject(context, input);
  if (!project.ok) {
    return project;
  }
  if (context.repository.projects.listAll().length >= LIMITS.projectCount) {
    return createRefusal('projectLimit');
  }
  const fileIds = input.fileIds ?? [];
  const refusal = fileIds
    .map(fileId => findOwnFile(context, fileId))
    .find(result => !result.ok);
  if (refusal) {
    return refusal;
  }
  insertProject(context, project.value);
  fileIds.forEach(fileId => setFileProject(context, fileId, project.value.id));
  return createSuccess(project.value.id);
}

/** `previous` holds what each edited field last loaded or saved. */
export function updateProject(
  context: ActionContext,
  projectId: string,
  changes: Partial<ProjectFields>,
  previous: Partial<ProjectFields> = {},
): Result {
  const project = context.repository.projects.get(projectId);
  const edit = resolveTextEdit(project ?? {}, changes, previous);
  if (!edit.ok) {
    return edit;
  }
  const { fields, unseenTexts } = edit.value;
  if (!project) {
    recoverOrphanedTexts(context, null, listFieldTexts(fields));
    return createRefusal('notFound');
  }
  const origin = { ...project, id: null };
  recoverTexts(context, origin, 'conflict', listFieldTexts(unseenTexts));
  editProject(context, project, fields);
  return SUCCESS;
}

/** The project's files stay. */
export function deleteProject(
  context: ActionContext,
  projectId: string,
): Result {
  const project = context.repository.projects.get(projectId);
  if (!project) {
    return createRefusal('notFound');
  }
  commitProjectDeletion(context, project);
  return SUCCESS;
}

/** Puts an own file in a project, or in none for null. */
export function setFileProject(
  context: ActionContext,
  fileId: string,
  projectId: string | null,
): Result {
  const file = findOwnFile(context, fileId);
  if (!file.ok) {
    return file;
  }
  if (projectId !== null && !context.repository.projects.get(projectId)) {
    return createRefusal('notFound');
  }
  editFile(context, file.value, { projectId });
  return SUCCESS;
}

/**
 * Adds copies of all the files and projects, or of none, and returns the new
 * file ids. Only the file limit refuses an import. Entries and projects over
 * their limits are stored, and are parked if the server refuses them.
 */
export function importCopies(
  context: ActionContext,
  input: ImportSource,
): Result<string[]> {
  const projectsBySourceId = new Map<string, Project>();
  for (const source of input.projects) {
    const project = buildProject(context, source);
    if (!project.ok) {
      return project;
    }
    projectsBySourceId.set(source.id, project.value);
  }
  const sources: FileSource[] = [];
  for (const file of input.files) {
    const source = validateSourceTexts(file);
    if (!source.ok) {
      return source;
    }
    const projectId = projectsBySourceId.get(file.projectId ?? '')?.id ?? null;
    sources.push({ ...source.value, projectId });
  }
  const slots = reserveFileSlots(context, sources.length);
  if (!slots.ok) {
    return slots;
  }
  projectsBySourceId.forEach(project => insertProject(context, project));
  const ownerId = getUserId(context.repository);
  // Files are listed newest first, so descending times keep the order of `input.files`.
  const time = context.clock.getTime();
  return createSuccess(
    sources.map(
      (source, index) =>
        insertFileCopy(context, source, ownerId, time - index).id,
    ),
  );
}
