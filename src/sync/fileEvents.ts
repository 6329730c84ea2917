import type { LiveEvent } from '../api/types';
import type { IdeaFile } from '../domain/types';
import { getRound } from '../storage/queries';
import type { LocalContext } from './context';
import type { FileCursor } from './fileCursor';
import { applyRemoteDeletions, applyRemoteEntry } from './remoteEntries';
import { applyRoundProgress } from './remoteRounds';
import { toPhoneTime } from './serverTime';

export type RevisionEvent = Extract<LiveEvent, { revision: number }>;

/** Applies the event that follows the stored revision. Returns false if it takes a snapshot. */
function applyNextEvent(
  context: LocalContext,
  cursor: FileCursor,
  file: IdeaFile,
  event: RevisionEvent,
): boolean {
  const { repository } = context;
  switch (event.type) {
    case 'entry.upsert': {
      const entries = event.entries.filter(
        ({ id }) => !cursor.deletedEntryIds.has(id),
      );
      entries.forEach(entry => applyRemoteEntry(context, entry));
      const times = entries.map(entry => toPhoneTime(context, entry.updatedAt));
      repository.files.update(file.id, {
        updatedAt: Math.max(file.updatedAt, ...times),
      });
      return true;
    }
    case 'entry.delete':
      applyRemoteDeletions(context, file.id, event.entryIds);
      return true;
    case 'round.progress':
      // After the round's end, what this event withholds is already visible.
      return getRound(repository, file.id)?.hasEnded === false;
    default:
      return false;
  }
}

/** Applies an event, or marks the snapshot as due. */
export function applyEvent(
  context: LocalContext,
  cursor: FileCursor,
  event: RevisionEvent,
): void {
  const file = context.repository.files.get(cursor.fileId);
  if (!file || file.revision === null) {
    return;
  }
  const { revision } = event;
  if (event.type === 'ready' && revision < file.revision) {
    cursor.requestSnapshot();
    return;
  }
  // The response to this phone's own write has the entry but not the round's counts.
  if ('entryCounts' in event && revision > cursor.snapshotRevision) {
    applyRoundProgress(context, file.id, event);
  }
  const isNext =
    revision === file.revision + 1 && !cursor.isSnapshotDue(file.revision);
  if (isNext && applyNextEvent(context, cursor, file, event)) {
    context.repository.files.update(file.id, { revision });
  } else if (revision > file.revision) {
    cursor.requestSnapshot(revision);
  }
}
