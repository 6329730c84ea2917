import type { ApiProject, ProjectWrite } from '../api/types';
import { purgeProject } from '../storage/queries';
import type { OutboxItem } from '../storage/rows';
import type { SyncContext } from './context';
import { persistOutbox, SyncInterruption } from './interruption';
import {
  acknowledgeSent,
  getPendingFields,
  listUnparkedItems,
  markSent,
  pickProjectFields,
  rebaseItem,
  requeueSent,
  unparkItems,
} from './outbox';
import { listFieldTexts, recoverTexts } from './recovery';
import { getParkedCause } from './refusals';

function applyRemoteProject(context: SyncContext, remote: ApiProject): void {
  const { repository } = context;
  const item = repository.outbox.get(remote.id);
  if (item) {
    const lost = rebaseItem(context, item, pickProjectFields(remote), true);
    const origin = { ...remote, id: null };
    recoverTexts(context, origin, 'conflict', listFieldTexts(lost));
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
    const origin = { ...project, id: null };
    recoverTexts(context, origin, 'fileGone', listFieldTexts(pendingFields));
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
    reply.value.forEach(remote => applyRemoteProject(context, remote));
    const remoteIds = new Set(reply.value.map(project => project.id));
    repository.projects
      .listAll()
      .filter(project => project.isOnServer && !remoteIds.has(project.id))
      .forEach(project => removeDeletedProject(context, project.id));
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

async function pushProjectChange(
  context: SyncContext,
  item: OutboxItem,
): Promise<void> {
  const { repository } = context;
  const project = repository.projects.get(item.id);
  const write: ProjectWrite = { ...markSent(context, item)?.fields };
  if (project && !project.isOnServer) {
    write.createdAt = new Date(project.createdAt).toISOString();
  }
  await persistOutbox(repository);
  const reply = await context.sendRequest(api =>
    api.putProject(item.id, write),
  );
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

/**
 * Whether a pending write could replace another phone's edit. A project has no
 * revision for the server to check, so the projects are pulled before such a write.
 */
export function hasOverwritingChange(context: SyncContext): boolean {
  return listUnparkedItems(context, null).some(
    ({ id, sent, isDeletion }) =>
      !isDeletion && (sent || context.repository.projects.get(id)?.isOnServer),
  );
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
