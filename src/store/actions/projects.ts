import { LIMITS } from '../../domain/limits';
import { buildProject, type ProjectSource } from '../../domain/projects';
import {
  createRefusal,
  createSuccess,
  SUCCESS,
  type Result,
} from '../../domain/result';
import { resolveTextEdit } from '../../domain/textEdits';
import type { ProjectFields } from '../../domain/types';
import { getUserId } from '../../storage/queries';
import {
  commitProjectDeletion,
  editFile,
  editProject,
  insertProject,
} from '../../sync/localWrites';
import {
  listFieldTexts,
  recoverOrphanedTexts,
  recoverProjectTexts,
} from '../../sync/recovery';
import type { ActionContext } from './context';
import { findOwnFile } from './lookups';

/** Returns the new project's id. */
export function createProject(
  context: ActionContext,
  input: ProjectSource & { fileIds?: readonly string[] },
): Result<string> {
  const { repository, clock } = context;
  const project = buildProject(input, getUserId(repository), clock.getTime());
  if (!project.ok) {
    return project;
  }
  if (repository.projects.countRows() >= LIMITS.projectCount) {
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
  recoverProjectTexts(context, project, 'conflict', unseenTexts);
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
