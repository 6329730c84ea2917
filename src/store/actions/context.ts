import { isOwner } from '../../domain/access';
import { createRefusal, createSuccess, type Result } from '../../domain/result';
import type { IdeaFile } from '../../domain/types';
import { getVisibleFile } from '../../storage/queries';
import type { ApiCall, LocalContext } from '../../sync/context';
import type { RuntimeStore } from '../../sync/runtimeState';
import type { SyncEngine } from '../../sync/syncEngine';
import type { UndoWindow } from '../undoWindow';

export interface ActionContext extends LocalContext {
  undoWindow: UndoWindow;
  engine: SyncEngine;
  runtime: RuntimeStore;
}

export function findOwnFile(
  { repository }: LocalContext,
  fileId: string,
): Result<IdeaFile> {
  const file = getVisibleFile(repository, fileId);
  if (!file) {
    return createRefusal('notFound');
  }
  return isOwner(file) ? createSuccess(file) : createRefusal('notOwner');
}

/** Runs an online-only request on a synced file, after flushing its outbox. */
export async function runFileRequest<Value>(
  { repository, engine }: ActionContext,
  fileId: string,
  call: ApiCall<Value>,
  onSuccess?: (value: Value) => void,
): Promise<Result<Value>> {
  const accountSync = engine.getOnlineSync();
  const file = getVisibleFile(repository, fileId);
  if (!accountSync.ok) {
    return accountSync;
  }
  if (!file || file.ownerId === null) {
    return createRefusal(file ? 'notUploaded' : 'notFound');
  }
  return accountSync.value.runFileRequest(fileId, call, onSuccess);
}
