import { createRefusal, type Result } from '../../domain/result';
import { getVisibleFile } from '../../storage/queries';
import type { ApiCall } from '../../sync/context';
import type { ActionContext } from './context';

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
