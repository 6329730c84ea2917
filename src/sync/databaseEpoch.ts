import { listAccountFiles } from '../storage/queries';
import type { Repository } from '../storage/repository';
import type { FieldValues, OutboxItem } from '../storage/rows';
import { getPendingFields } from './outbox';

/**
 * The server's epoch changes when its database is restored. A remote text may
 * then have been written over an older one than the phone's, so each file, and
 * the projects, are unverified until they have been fetched again.
 */

/** Returns whether `epoch` replaced a different one. */
export function storeDatabaseEpoch(
  repository: Repository,
  epoch: string,
): boolean {
  const hasChanged =
    (repository.getSetting('databaseEpoch') ?? epoch) !== epoch;
  repository.transact(() => {
    repository.setSetting('databaseEpoch', epoch);
    if (hasChanged) {
      const fileIds = listAccountFiles(repository)
        .filter(file => file.revision !== null)
        .map(file => file.id);
      repository.setSetting('unverifiedFileIds', fileIds);
      repository.setSetting('areProjectsUnverified', true);
    }
  });
  return hasChanged;
}

export function isFileUnverified(
  repository: Repository,
  fileId: string,
): boolean {
  return repository.getSetting('unverifiedFileIds').includes(fileId);
}

export function markFileVerified(repository: Repository, fileId: string): void {
  repository.setSetting(
    'unverifiedFileIds',
    repository.getSetting('unverifiedFileIds').filter(id => id !== fileId),
  );
}

/** The confirmed values in `stored` that `remote` replaces. A field with a pending change is reconciled instead. */
export function pickReplacedFields(
  stored: FieldValues,
  remote: FieldValues,
  item: OutboxItem | undefined,
): FieldValues {
  const pendingFields = getPendingFields(item);
  return Object.fromEntries(
    Object.entries(stored).filter(
      ([name, value]) => value !== remote[name] && !(name in pendingFields),
    ),
  );
}
