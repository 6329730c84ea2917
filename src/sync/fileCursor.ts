import type { ApiFile } from '../api/types';

/** What this process knows about a file on the server, beyond its stored revision. */
export class FileCursor {
  /** A snapshot is due while the stored revision is below this. */
  targetRevision = 0;
  snapshotRevision = 0;
  /** The last `contentRevision` refused as stale. A second refusal parks the change. */
  conflictBase: number | undefined;
  listedFile: ApiFile | undefined;
  /** True while the user waits for the file after entering its join code. */
  isJoining = false;
  /** Entries whose deletion is confirmed, which an older event must not bring back. */
  readonly deletedEntryIds = new Set<string>();

  constructor(readonly fileId: string) {}

  /** Without `revision`, the snapshot is due whatever is stored. */
  requestSnapshot(revision = Infinity): void {
    this.targetRevision = Math.max(this.targetRevision, revision);
  }

  isSnapshotDue(storedRevision: number | null | undefined): boolean {
    return this.targetRevision > (storedRevision ?? 0);
  }
}
