import type { ApiEntry, ApiSnapshot } from '../api/types';
import type { IdeaFile } from '../domain/types';
import type { LocalContext } from './context';

/**
 * A server that was restored from a backup has older rows than it once
 * confirmed. `revision` alone can't show that, because later writes raise it again.
 */

export function isEntryRolledBack(
  { repository }: LocalContext,
  remote: ApiEntry,
): boolean {
  const serverUpdatedAt = repository.entries.get(remote.id)?.serverUpdatedAt;
  return Date.parse(remote.updatedAt) < (serverUpdatedAt ?? 0);
}

export function isSnapshotRolledBack(
  context: LocalContext,
  file: IdeaFile,
  snapshot: ApiSnapshot,
): boolean {
  const knownIds = new Set([
    ...snapshot.entries.map(entry => entry.id),
    ...snapshot.deletedEntryIds,
  ]);
  return (
    snapshot.file.revision < (file.revision ?? 0) ||
    snapshot.file.contentRevision < file.contentRevision ||
    snapshot.entries.some(entry => isEntryRolledBack(context, entry)) ||
    context.repository.entries
      .listByFile(file.id)
      .some(entry => entry.serverUpdatedAt !== null && !knownIds.has(entry.id))
  );
}
