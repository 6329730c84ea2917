import type { ApiFailure } from '../api/result';
import type { Repository } from '../storage/repository';

/** Ends a sync task early. The outbox is intact, so the task can run again. */
export class SyncInterruption extends Error {
  constructor(
    readonly failure: ApiFailure | { kind: 'sessionEnded' | 'storageFailed' },
  ) {
    super(`Sync was interrupted by a failure of kind ${failure.kind}.`);
    this.name = 'SyncInterruption';
  }
}

/**
 * A change must be stored as sent before it leaves. Otherwise, after a restart,
 * later edits would merge into a change that the server may have committed.
 */
export async function persistOutbox(repository: Repository): Promise<void> {
  if (!(await repository.flush())) {
    throw new SyncInterruption({ kind: 'storageFailed' });
  }
}
