import type { ApiProject, ProjectWrite } from '../api/types';
import type { Project, ProjectFields } from '../domain/types';
import { purgeProject } from '../storage/purge';
import { listProjectFiles } from '../storage/queries';
import type { OutboxItem, SentChange } from '../storage/rows';
import type { SyncContext } from './context';
import { pickReplacedFields } from './databaseEpoch';
import { persistOutbox, SyncInterruption } from './interruption';
import { replaceWithLocalProject } from './localWrites';
import {
  acknowledgeSent,
  enqueueChange,
  getFileReference,
  getPendingFields,
  listUnparkedItems,
  markSent,
  pickProjectFields,
  rebaseItem,
  requeueSent,
  unparkItems,
} from './outbox';
import { recoverProjectTexts } from './recovery';
import { getParkedCause } from './refusals';

/** Files that were sent while the server refused their project are in none there. */
function enqueueProjectMembership(
  context: SyncContext,
  projectId: string,
): void {
  listProjectFiles(context.repository, projectId)
    .filter(file => file.ownerId !== null)
    .forEach(file =>
      enqueueChange(
        context,
        getFileReference(file),
        { projectId },
        { projectId: null },
      ),
    );
}

function applyRemoteProject(context: SyncContext, remote: ApiProject): void {
  const { repository } = context;
  const stored = repository.projects.get(remote.id);
  // A phone that was restored from another's backup shares the ids of its local projects.
  if (stored?.ownerId === null) {
    replaceWithLocalProject(context, stored);
  } else if (stored && !stored.isOnServer) {
    enqueueProjectMembership(context, stored.id);
  }
  const item = repository.outbox.get(remote.id);
  if (stored?.isOnServer && repository.getSetting('areProjectsUnverified')) {
    const replaced = pickReplacedFields(
      pickProjectFields(stored),
      pickProjectFields(remote),
      item,
    );
    recoverProjectTexts(context, stored, 'serverRestored', replaced);
  }
  if (item) {
    const lost = rebaseItem(context, item, pickProjectFields(remote), true);
    recoverProjectTexts(context, remote, 'conflict', lost);
  }
  if (!item?.isDeletion) {
    repository.projects.put({
      ...remote,
      ...getPendingFields(repository.outbox.get(remote.id)),
      createdAt: Date.parse(remote.createdAt),
      isOnServer: true,
    });
  }
}

function removeDeletedProject(context: SyncContext, projectId: string): void {
  const { repository } = context;
  const project = repository.projects.get(projectId);
  if (project) {
    const pendingFields = getPendingFields(repository.outbox.get(projectId));
    recoverProjectTexts(context, project, 'fileGone', pendingFields);
  }
  purgeProject(repository, projectId);
  repository.outbox.delete(projectId);
  unparkItems(context, null);
}

export async function pullProjects(context: SyncContext): Promise<void> {
  const { repository } = context;
  const reply = await context.sendRequest(api => api.listProjects());
  if (!reply.ok) {
    throw new SyncInterruption(reply.error);
  }
  repository.transact(() => {
    const { projects, deletedProjectIds } = reply.value;
    projects.forEach(remote => applyRemoteProject(context, remote));
    repository.setSetting('areProjectsUnverified', false);
    const remoteIds = new Set(projects.map(project => project.id));
    const missingProjects = repository.projects
      .listAll()
      .filter(project => project.isOnServer && !remoteIds.has(project.id));
    for (const project of missingProjects) {
      if (deletedProjectIds.includes(project.id)) {
        removeDeletedProject(context, project.id);
      } else {
        // The server was restored from a backup that lacks it.
        replaceWithLocalProject(context, project);
      }
    }
  });
}

async function pushProjectDeletion(
  context: SyncContext,
  projectId: string,
): Promise<void> {
  await persistOutbox(context.repository);
  await context.sendRequest(api => api.deleteProject(projectId));
  context.repository.transact(() => removeDeletedProject(context, projectId));
}

/** Each field has its previous value as its base, which is null for a creation. */
function buildProjectWrite(
  project: Project,
  { fields, previous }: SentChange,
): ProjectWrite {
  const write: ProjectWrite = { ...fields };
  const base: Partial<ProjectFields> = previous;
  if ('title' in fields) {
    write.baseTitle = base.title ?? null;
  }
  if ('problem' in fields) {
    write.baseProblem = base.problem ?? null;
  }
  if (!project.isOnServer) {
    write.createdAt = new Date(project.createdAt).toISOString();
  }
  return write;
}

async function pushProjectChange(
  context: SyncContext,
  item: OutboxItem,
): Promise<void> {
  const { repository } = context;
  const project = repository.projects.get(item.id);
  const sent = markSent(context, item);
  if (!project || !sent) {
    return;
  }
  await persistOutbox(repository);
  const reply = await context.sendRequest(api =>
    api.putProject(item.id, buildProjectWrite(project, sent)),
  );
  if (!reply.ok && reply.error.code === 'project_conflict') {
    // The pull reconciles the change, and the retry sends what is left of it.
    await pullProjects(context);
    throw new SyncInterruption(reply.error);
  }
  repository.transact(() => {
    if (reply.ok) {
      acknowledgeSent(context, item.id);
      applyRemoteProject(context, reply.value);
    } else if (reply.error.code === 'project_deleted') {
      removeDeletedProject(context, item.id);
    } else {
      requeueSent(context, item.id, getParkedCause(reply.error.code));
    }
  });
}

export async function pushProjects(context: SyncContext): Promise<void> {
  for (const { id } of listUnparkedItems(context, null)) {
    const item = context.repository.outbox.get(id);
    if (item?.isDeletion) {
      await pushProjectDeletion(context, id);
    } else if (item) {
      await pushProjectChange(context, item);
    }
  }
}
