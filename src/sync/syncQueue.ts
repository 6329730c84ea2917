import { computeBackoffMs } from './backoff';
import { SyncInterruption } from './interruption';
import type { RuntimeStore } from './runtimeState';

const FAILURE_COUNT_FOR_ERROR = 3;

function getRetryAfterMs(error: unknown): number {
  return error instanceof SyncInterruption && error.failure.kind === 'api'
    ? (error.failure.retryAfterMs ?? 0)
    : 0;
}

/** Runs tasks one at a time, and repeats `runSync` with backoff until it succeeds. */
export class SyncQueue {
  private tail: Promise<unknown> = Promise.resolve();
  private waitingRun: Promise<void> | undefined;
  private failureCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private isRateLimited = false;
  private isStopped = false;

  constructor(
    private readonly id: string,
    private readonly runtime: RuntimeStore,
    private readonly runSync: () => Promise<void>,
  ) {}

  enqueue<Value>(task: () => Value | Promise<Value>): Promise<Value> {
    const result = this.tail.then(() => {
      if (this.isStopped) {
        throw new SyncInterruption({ kind: 'sessionEnded' });
      }
      return task();
    });
    this.tail = result.catch(() => {});
    return result;
  }

  /** Queues one run of `runSync`, unless a retry is already due. Never rejects. */
  schedule(): Promise<void> {
    this.waitingRun ??= this.enqueue(() => {
      this.waitingRun = undefined;
      return this.runIfDue();
    }).catch(() => {});
    return this.waitingRun;
  }

  /** As `schedule`, and skips the backoff unless the server sent `Retry-After`. */
  scheduleNow(): Promise<void> {
    if (!this.isRateLimited) {
      this.cancelRetry();
    }
    return this.schedule();
  }

  /** Runs `runSync` from inside a task, and rejects if it fails. */
  async run(): Promise<void> {
    try {
      await this.runSync();
    } catch (error) {
      this.scheduleRetry(error);
      throw error;
    }
    this.cancelRetry();
    this.setFailureCount(0);
  }

  stop(): void {
    this.isStopped = true;
    this.cancelRetry();
    this.setFailureCount(0);
  }

  private async runIfDue(): Promise<void> {
    if (this.retryTimer === undefined && this.runtime.getState().isConnected) {
      await this.run();
    }
  }

  private scheduleRetry(error: unknown): void {
    if (this.isStopped || !this.runtime.getState().isConnected) {
      return;
    }
    this.cancelRetry();
    this.setFailureCount(this.failureCount + 1);
    const retryAfterMs = getRetryAfterMs(error);
    this.isRateLimited = retryAfterMs > 0;
    this.retryTimer = setTimeout(
      () => {
        this.cancelRetry();
        this.schedule();
      },
      retryAfterMs + computeBackoffMs(this.failureCount),
    );
  }

  private cancelRetry(): void {
    clearTimeout(this.retryTimer);
    this.retryTimer = undefined;
    this.isRateLimited = false;
  }

  private setFailureCount(failureCount: number): void {
    this.failureCount = failureCount;
    const isFailing = failureCount >= FAILURE_COUNT_FOR_ERROR;
    const { failingQueueIds } = this.runtime.getState();
    if (isFailing !== failingQueueIds.includes(this.id)) {
      this.runtime.setState({
        failingQueueIds: isFailing
          ? [...failingQueueIds, this.id]
          : failingQueueIds.filter(id => id !== this.id),
      });
    }
  }
}
