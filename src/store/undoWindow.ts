import { UNDO_WINDOW_MS } from '../domain/limits';
import { createRefusal, SUCCESS, type Result } from '../domain/result';
import type { LocalContext } from '../sync/context';
import { commitEntryDeletion, commitFileDeletion } from '../sync/localWrites';

/** Hides a deleted file or entry, and commits the deletion once Undo has expired. */
export class UndoWindow {
  private readonly timers = new Map<string, ReturnType<typeof setTimeout>>();

  constructor(private readonly context: LocalContext) {}

  /** `rowId` is the id of a file or an entry. */
  open(rowId: string): void {
    this.setDeletedAt(rowId, this.context.clock.getTime());
    this.timers.set(
      rowId,
      setTimeout(() => this.commit(rowId), UNDO_WINDOW_MS),
    );
  }

  undo(rowId: string): Result {
    const { files, entries } = this.context.repository;
    if (!this.cancelTimer(rowId) || !(files.get(rowId) ?? entries.get(rowId))) {
      return createRefusal('undoExpired');
    }
    this.setDeletedAt(rowId, null);
    return SUCCESS;
  }

  commit(rowId: string): void {
    const { repository } = this.context;
    this.cancelTimer(rowId);
    repository.transact(() => {
      const file = repository.files.get(rowId);
      const entry = repository.entries.get(rowId);
      if (file && file.deletedAt !== null) {
        commitFileDeletion(this.context, file);
      } else if (entry && entry.deletedAt !== null) {
        commitEntryDeletion(this.context, entry);
      }
    });
  }

  /** Commits the hidden rows among `rows` now, so that they stop counting on the server. */
  commitHidden(
    rows: readonly { id: string; deletedAt: number | null }[],
  ): void {
    rows
      .filter(row => row.deletedAt !== null)
      .forEach(row => this.commit(row.id));
  }

  commitAll(): void {
    const { repository } = this.context;
    repository.transact(() => {
      this.commitHidden(repository.entries.listAll());
      this.commitHidden(repository.files.listAll());
    });
  }

  dispose(): void {
    this.timers.forEach(timer => clearTimeout(timer));
    this.timers.clear();
  }

  private cancelTimer(rowId: string): boolean {
    clearTimeout(this.timers.get(rowId));
    return this.timers.delete(rowId);
  }

  private setDeletedAt(rowId: string, deletedAt: number | null): void {
    this.context.repository.files.update(rowId, { deletedAt });
    this.context.repository.entries.update(rowId, { deletedAt });
  }
}
