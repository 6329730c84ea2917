import type { ApiClient } from '../api/client';
import type { ApiErrorCode, ApiFile } from '../api/types';
import { createRefusal, type Result } from '../domain/result';
import { isKnownTechnique } from '../domain/techniqueRules';
import type { IdeaFile } from '../domain/types';
import {
  getRound,
  isInUnconfirmedProject,
  listAccountFiles,
} from '../storage/queries';
import type { ApiCall, Reply, RuntimeContext, SyncContext } from './context';
import { storeDatabaseEpoch } from './databaseEpoch';
import { DownloadTracker } from './downloadTracker';
import { replaceWithLocalFile } from './fileRemoval';
import { FileSync } from './fileSync';
import { SyncInterruption } from './interruption';
import { unparkItems } from './outbox';
import { pullProjects, pushProjects } from './projectSync';
import { catchInterruption, toResult } from './refusals';
import { getServerTime } from './serverTime';
import { SyncQueue } from './syncQueue';

const ACCOUNT_QUEUE_ID = 'account';

/** Syncs the account's data with one token. After `stop`, responses change nothing. */
export class AccountSync {
  readonly api: ApiClient;
  private readonly context: SyncContext;
  private readonly queue: SyncQueue;
  private readonly fileSyncs = new Map<string, FileSync>();
  private readonly downloads: DownloadTracker;
  private readonly unsubscribe: () => void;
  private isListingDue = false;
  private isStopped = false;

  constructor(
    context: RuntimeContext,
    createClient: (onDatabaseEpoch: (epoch: string) => void) => ApiClient,
    private readonly onUnauthorized: (code: ApiErrorCode) => void,
  ) {
    const { repository, runtime } = context;
    this.api = createClient(epoch => this.handleDatabaseEpoch(epoch));
    this.context = { ...context, sendRequest: call => this.sendRequest(call) };
    this.queue = new SyncQueue(ACCOUNT_QUEUE_ID, runtime, () => this.runSync());
    this.downloads = new DownloadTracker(runtime);
    this.unsubscribe = repository.changes.subscribe(changes =>
      changes.listRows(repository.outbox).forEach(({ fileId }) => {
        const queue =
          fileId === null ? this.queue : this.getFileSync(fileId).queue;
        queue.schedule();
      }),
    );
  }

  getFileSync(fileId: string): FileSync {
    const fileSync =
      this.fileSyncs.get(fileId) ??
      new FileSync(this.context, fileId, file => this.pushPrerequisites(file));
    this.fileSyncs.set(fileId, fileSync);
    return fileSync;
  }

  /** Pushes everything, parked rows included, and pulls what changed. Never rejects. */
  async syncAll(): Promise<void> {
    const { repository, runtime } = this.context;
    if (!runtime.getState().isConnected) {
      return;
    }
    const fileIds = listAccountFiles(repository).map(file => file.id);
    repository.transact(() =>
      [null, ...fileIds].forEach(id => unparkItems(this.context, id)),
    );
    const listing = this.refetchLists();
    fileIds.forEach(id => this.getFileSync(id).queue.scheduleNow());
    await listing;
    const fileSyncs = Array.from(this.fileSyncs.values());
    await Promise.all(fileSyncs.map(({ queue }) => queue.schedule()));
  }

  /** Pulls the projects and the file list, and starts the snapshots that are due. Never rejects. */
  refetchLists(): Promise<void> {
    this.isListingDue = true;
    return this.queue.scheduleNow();
  }

  handleDatabaseEpoch(epoch: string): void {
    if (!this.isStopped && storeDatabaseEpoch(this.context.repository, epoch)) {
      this.syncAll();
    }
  }

  /** Sends one request that belongs to no file's queue. */
  runRequest<Value>(call: ApiCall<Value>): Promise<Result<Value>> {
    return catchInterruption(this.sendRequest(call).then(toResult));
  }

  /** Flushes the file's outbox, sends `call`, and fetches the file's new state. */
  async runFileRequest<Value>(
    fileId: string,
    call: ApiCall<Value>,
    onSuccess?: (value: Value) => void,
  ): Promise<Result<Value>> {
    const { repository } = this.context;
    const { queue, cursor } = this.getFileSync(fileId);
    const result = await catchInterruption(
      queue.enqueue(async (): Promise<Result<Value>> => {
        await queue.run();
        const file = repository.files.get(fileId);
        if (!file || file.revision === null) {
          return createRefusal(file ? 'notUploaded' : 'notFound');
        }
        // Also after a failure, since the server may have committed the request.
        cursor.requestSnapshot();
        const reply = await this.sendRequest(call);
        if (reply.ok) {
          repository.transact(() => onSuccess?.(reply.value));
        }
        return toResult(reply);
      }),
    );
    const refetch = queue.schedule();
    if (result.ok) {
      await refetch;
    }
    return result;
  }

  /** Fetches a file that the user has just joined, with no `fileShared` notice. */
  async pullJoinedFile(file: ApiFile): Promise<void> {
    const { cursor } = this.getFileSync(file.id);
    cursor.isJoining = true;
    await this.pullListedFile(file);
    cursor.isJoining = false;
  }

  /** Fetches the snapshot of `listed` if the phone's revision is behind it. */
  private pullListedFile(listed: ApiFile): Promise<void> {
    const { repository } = this.context;
    const stored = repository.files.get(listed.id);
    // A phone that was restored from another's backup shares the ids of its local files.
    if (stored?.ownerId === null) {
      repository.transact(() => replaceWithLocalFile(this.context, stored));
    }
    const { cursor, queue } = this.getFileSync(listed.id);
    cursor.listedFile = listed;
    cursor.requestSnapshot(listed.revision);
    return queue.scheduleNow();
  }

  stop(): void {
    this.isStopped = true;
    this.unsubscribe();
    this.queue.stop();
    this.fileSyncs.forEach(fileSync => fileSync.queue.stop());
    this.downloads.stop();
  }

  private async sendRequest<Value>(
    call: ApiCall<Value>,
  ): Promise<Reply<Value>> {
    const result = this.isStopped ? undefined : await call(this.api);
    if (!result || this.isStopped) {
      throw new SyncInterruption({ kind: 'sessionEnded' });
    }
    if (result.ok) {
      return result;
    }
    const { failure } = result;
    if (failure.kind === 'api' && failure.status === 401) {
      this.onUnauthorized(failure.code);
    } else if (
      failure.kind === 'api' &&
      failure.status !== 429 &&
      failure.status < 500
    ) {
      return { ok: false, error: failure };
    }
    throw new SyncInterruption(failure);
  }

  private async runSync(): Promise<void> {
    const { context, isListingDue } = this;
    this.isListingDue = false;
    try {
      if (isListingDue) {
        await pullProjects(context);
      }
      await pushProjects(context);
      if (isListingDue) {
        await this.pullFileList();
      }
    } catch (error) {
      this.isListingDue ||= isListingDue;
      throw error;
    }
  }

  private async pullFileList(): Promise<void> {
    const { repository } = this.context;
    // Read before the request, since a push can advance a revision while it is in flight.
    const storedFiles = listAccountFiles(repository);
    const reply = await this.sendRequest(api => api.listFiles());
    if (!reply.ok) {
      throw new SyncInterruption(reply.error);
    }
    const listedFiles = reply.value;
    for (const { id, revision } of storedFiles) {
      const listedRevision = listedFiles.find(file => file.id === id)?.revision;
      const isMissingOrBehind = (listedRevision ?? 0) < (revision ?? 0);
      if (isMissingOrBehind || this.hasOverdueRound(id)) {
        this.getFileSync(id).refetch();
      }
    }
    for (const listed of listedFiles.filter(file =>
      isKnownTechnique(file.technique),
    )) {
      const pull = this.pullListedFile(listed);
      if (!repository.files.get(listed.id)) {
        this.downloads.trackDownload(listed.id, pull);
      }
    }
  }

  /** A round that runs out changes what is visible, but not the revision. */
  private hasOverdueRound(fileId: string): boolean {
    const round = getRound(this.context.repository, fileId);
    const serverTime = getServerTime(this.context);
    return !!round?.isShared && !round.hasEnded && round.endsAt <= serverTime;
  }

  /** The server needs a file's project first, and a new file needs the room that deletions make. */
  private async pushPrerequisites(file: IdeaFile): Promise<void> {
    const { repository } = this.context;
    const { outbox } = repository;
    if (isInUnconfirmedProject(repository, file)) {
      await this.queue.enqueue(() => this.queue.run());
    }
    if (file.revision === null && !outbox.get(file.id)?.isDeletion) {
      const deletions = outbox
        .listAll()
        .filter(item => item.rowType === 'file' && item.isDeletion);
      await Promise.all(
        deletions.map(({ id }) => this.getFileSync(id).queue.schedule()),
      );
    }
  }
}
