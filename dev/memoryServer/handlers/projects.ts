import type {
  ApiProject,
  ApiProjectList,
  ProjectWrite,
} from '../../../src/api/types';
import { LIMITS } from '../../../src/domain/limits';
import { clampToPresent, type CallerContext } from '../context';
import { RequestError, requireField } from '../errors';
import { recordChange } from '../live';
import { parseInput, projectSchema } from '../requestSchemas';
import { findKeys } from '../state';

export function listProjects({ state, user }: CallerContext): ApiProjectList {
  const projects = state.projects
    .filter(({ ownerId }) => ownerId === user.id)
    .map(project => ({ ...project }))
    .sort(
      (first, second) =>
        Date.parse(first.createdAt) - Date.parse(second.createdAt),
    );
  const deletedProjectIds = findKeys(
    state.ownerIdByDeletedProjectId,
    user.id,
  ).sort();
  return { projects, deletedProjectIds };
}

export function putProject(
  caller: CallerContext,
  { projectId }: { projectId: string },
  body: unknown,
): ApiProject {
  const write = parseInput(projectSchema, body);
  const existingProject = findOwnProject(caller, projectId);
  if (projectId in caller.state.ownerIdByDeletedProjectId) {
    throw new RequestError('project_deleted');
  }
  if (existingProject && hasStaleBase(write, existingProject)) {
    throw new RequestError('project_conflict');
  }
  const project = existingProject ?? createProject(caller, projectId, write);
  project.title = write.title ?? project.title;
  project.problem = write.problem ?? project.problem;
  return { ...project };
}

export function deleteProject(
  caller: CallerContext,
  { projectId }: { projectId: string },
): void {
  const { state, user } = caller;
  if (!findOwnProject(caller, projectId)) {
    return;
  }
  state.projects = state.projects.filter(({ id }) => id !== projectId);
  state.ownerIdByDeletedProjectId[projectId] = user.id;
  for (const file of state.files) {
    if (file.projectId === projectId) {
      file.projectId = null;
      recordChange(caller, file);
    }
  }
}

function hasStaleBase(
  { baseTitle, baseProblem }: ProjectWrite,
  stored: ApiProject,
): boolean {
  return (
    (baseTitle !== undefined && baseTitle !== stored.title) ||
    (baseProblem !== undefined && baseProblem !== stored.problem)
  );
}

function createProject(
  caller: CallerContext,
  projectId: string,
  write: ProjectWrite,
): ApiProject {
  const title = requireField('title', write.title);
  if (listProjects(caller).projects.length >= LIMITS.projectCount) {
    throw new RequestError('project_limit');
  }
  const project = {
    id: projectId,
    ownerId: caller.user.id,
    title,
    problem: '',
    createdAt: clampToPresent(caller, write.createdAt),
  };
  caller.state.projects.push(project);
  return project;
}

function findOwnProject(
  { state, user }: CallerContext,
  projectId: string,
): ApiProject | undefined {
  const project = state.projects.find(({ id }) => id === projectId);
  const ownerId =
    project?.ownerId ?? state.ownerIdByDeletedProjectId[projectId];
  if (ownerId && ownerId !== user.id) {
    throw new RequestError('no_access');
  }
  return project;
}
