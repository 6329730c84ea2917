import type { LiveConnection } from '../api/liveConnection';
import type { LiveEvent } from '../api/types';
import { omitKey } from '../domain/records';
import type { AccountSync } from './accountSync';
import { computeBackoffMs } from './backoff';
import type { RuntimeStore } from './runtimeState';

const PING_INTERVAL_MS = 15_000;
const REPLY_TIMEOUT_MS = 10_000;
/** Longer than two ping intervals, so that one lost presence event doesn't show. */
const PRESENCE_TIMEOUT_MS = 40_000;

type Timer = ReturnType<typeof setTimeout>;

/** Keeps one file's socket open until `close`. */
export class LiveSubscription {
  private connection: LiveConnection | undefined;
  private failureCount = 0;
  /** The next ping, the reply timeout, or the reconnection: only one is ever due. */
  private timer: Timer | undefined;
  private readonly presenceTimers = new Map<string, Timer>();

  constructor(
    private readonly fileId: string,
    private readonly accountSync: AccountSync,
    private readonly runtime: RuntimeStore,
  ) {
    this.connect();
  }

  close(): void {
    clearTimeout(this.timer);
    this.connection?.close();
    this.connection = undefined;
    this.presenceTimers.forEach(timer => clearTimeout(timer));
    this.presenceTimers.clear();
    this.publishPresence();
  }

  private connect(): void {
    this.awaitReply();
    this.connection = this.accountSync.api.openLiveConnection(this.fileId, {
      onEvent: event => this.handleEvent(event),
      onClose: () => this.reconnect(),
    });
  }

  private reconnect(): void {
    this.close();
    this.failureCount += 1;
    this.setTimer(() => this.connect(), computeBackoffMs(this.failureCount));
    // A closed socket gives no reason. If access has ended, the snapshot says why.
    this.accountSync.getFileSync(this.fileId).refetch();
  }

  private handleEvent(event: LiveEvent): void {
    if (event.type === 'file.shared') {
      this.accountSync.refetchLists();
      return;
    }
    if (event.type === 'presence') {
      this.setPresence(event.userId, event.isOnline);
      return;
    }
    // An older server sends no epoch.
    if (event.type === 'ready' && event.databaseEpoch) {
      this.accountSync.handleDatabaseEpoch(event.databaseEpoch);
    }
    if (event.type === 'ready' || event.type === 'pong') {
      this.schedulePing();
    }
    // Not on `ready`: a server that accepts and then drops sockets still gets backoff.
    if (event.type === 'pong') {
      this.failureCount = 0;
    }
    this.accountSync.getFileSync(this.fileId).handleEvent(event);
  }

  private schedulePing(): void {
    this.setTimer(() => {
      this.awaitReply();
      this.connection?.sendPing();
    }, PING_INTERVAL_MS);
  }

  private awaitReply(): void {
    this.setTimer(() => this.reconnect(), REPLY_TIMEOUT_MS);
  }

  private setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }

  private setPresence(userId: string, isOnline: boolean): void {
    clearTimeout(this.presenceTimers.get(userId));
    if (isOnline) {
      this.presenceTimers.set(
        userId,
        setTimeout(() => this.setPresence(userId, false), PRESENCE_TIMEOUT_MS),
      );
    } else {
      this.presenceTimers.delete(userId);
    }
    this.publishPresence();
  }

  private publishPresence(): void {
    const userIds = Array.from(this.presenceTimers.keys());
    this.runtime.setState(({ onlineUserIdsByFileId: current }) => ({
      onlineUserIdsByFileId:
        userIds.length > 0
          ? { ...current, [this.fileId]: userIds }
          : omitKey(current, this.fileId),
    }));
  }
}
