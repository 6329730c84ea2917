import type { IdeaFile } from '../domain/types';
import type { SyncContext } from './context';
import { isFileUnverified } from './databaseEpoch';
import { FileCursor } from './fileCursor';
import { applyEvent, type RevisionEvent } from './fileEvents';
import { listUnparkedItems } from './outbox';
import { pullFile } from './pullFile';
import { prepareBatch, pushBatch, pushEntryDeletion } from './pushEntries';
import { pushFileChange, pushFileDeletion } from './pushFile';
import { SyncQueue } from './syncQueue';

/** One file's pushes, pulls and events, which never interleave. */
export class FileSync {
  readonly cursor: FileCursor;
  readonly queue: SyncQueue;

  constructor(
    private readonly context: SyncContext,
    fileId: string,
    /** Sends what the server must have before a change to `file` itself. */
    private readonly pushPrerequisites: (file: IdeaFile) => Promise<void>,
  ) {
    this.cursor = new FileCursor(fileId);
    this.queue = new SyncQueue(fileId, context.runtime, () => this.runSync());
  }

  /** Never rejects: after a failure, the snapshot stays due and is retried. */
  refetch(): Promise<void> {
    this.cursor.requestSnapshot();
    return this.queue.schedule();
  }

  handleEvent(event: RevisionEvent): void {
    const { context, cursor, queue } = this;
    queue
      .enqueue(() =>
        context.repository.transact(() => applyEvent(context, cursor, event)),
      )
      .then(
        // An accepted socket shows that the server is back, so the backoff is skipped.
        () => (event.type === 'ready' ? queue.scheduleNow() : queue.schedule()),
        () => this.refetch(),
      );
  }

  private async runSync(): Promise<void> {
    for (let step = this.startStep(); step; step = this.startStep()) {
      await step;
    }
  }

  /** Starts the next request, or returns undefined when there is nothing to do. */
  private startStep(): Promise<void> | undefined {
    const { context, cursor } = this;
    const { repository } = context;
    const file = repository.files.get(cursor.fileId);
    const items = listUnparkedItems(context, cursor.fileId);
    const fileItem = items.find(item => item.rowType === 'file');
    // An unanswered creation is settled first, or it could arrive after the deletion.
    if (file && fileItem?.isDeletion && !(fileItem.sent && !file.revision)) {
      return pushFileDeletion(context, file);
    }
    if (
      cursor.isSnapshotDue(file?.revision) ||
      isFileUnverified(repository, cursor.fileId)
    ) {
      return pullFile(context, cursor);
    }
    if (file && fileItem) {
      return this.pushFile(file);
    }
    if (!file || file.revision === null) {
      return undefined;
    }
    // Deletions go first, because they make room.
    const deletion = items.find(item => item.isDeletion && !item.sent);
    if (deletion) {
      return pushEntryDeletion(context, cursor, file, deletion.id);
    }
    const writes = repository.transact(() => prepareBatch(context, items));
    return writes.length > 0 ? pushBatch(context, cursor, writes) : undefined;
  }

  private async pushFile(file: IdeaFile): Promise<void> {
    const { repository } = this.context;
    await this.pushPrerequisites(file);
    const current = repository.files.get(file.id);
    const item = repository.outbox.get(file.id);
    // If the file changed project meanwhile, the next step sends that project first.
    if (current && item && current.projectId === file.projectId) {
      await pushFileChange(this.context, this.cursor, current, item);
    }
  }
}
