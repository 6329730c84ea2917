import { getPhoneEndTime } from '../domain/rounds';
import type { Round } from '../domain/types';
import type { Unsubscribe } from '../services/device';
import type { RuntimeContext } from '../sync/context';
import type { SyncEngine } from '../sync/syncEngine';

/** How soon to ask again when the server's clock hasn't reached the end yet. */
const RECHECK_DELAY_MS = 1_000;

/** Ends each round when its time is up, and announces the end once. */
export class RoundTimers {
  private timers: ReturnType<typeof setTimeout>[] = [];
  private readonly runningRoundIds = new Set<string>();
  private readonly refetchingRoundIds = new Set<string>();
  private readonly subscriptions: Unsubscribe[];
  private isDisposed = false;

  constructor(
    private readonly context: RuntimeContext & { engine: SyncEngine },
  ) {
    const { repository, runtime } = context;
    this.subscriptions = [
      repository.changes.subscribe(changes => {
        if (
          changes.listRows(repository.rounds).length > 0 ||
          changes
            .listRows(repository.settings)
            .some(({ id }) => id === 'clockOffsetMs')
        ) {
          this.resetTimers();
        }
      }),
      // Timers stand still while the app is suspended.
      runtime.subscribe((state, previous) => {
        if (state.isForeground !== previous.isForeground) {
          this.resetTimers();
        }
      }),
    ];
    this.resetTimers();
  }

  dispose(): void {
    this.isDisposed = true;
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    this.timers.forEach(timer => clearTimeout(timer));
  }

  private resetTimers(minDelayMs = 0): void {
    const { repository, clock } = this.context;
    const clockOffsetMs = repository.getSetting('clockOffsetMs');
    this.timers.forEach(timer => clearTimeout(timer));
    this.timers = [];
    for (const round of repository.rounds.listAll()) {
      if (round.hasEnded) {
        this.announceEnd(round);
      } else if (!this.refetchingRoundIds.has(round.id)) {
        const delayMs = getPhoneEndTime(round, clockOffsetMs) - clock.getTime();
        if (delayMs > 0) {
          this.runningRoundIds.add(round.id);
        }
        const timeoutMs = delayMs > 0 ? delayMs : minDelayMs;
        this.timers.push(setTimeout(() => this.endRound(round), timeoutMs));
      }
    }
  }

  private announceEnd({ id, fileId }: Round): void {
    if (this.runningRoundIds.delete(id)) {
      this.context.emitNotice({ type: 'roundEnded', fileId, roundId: id });
    }
  }

  private async endRound(round: Round): Promise<void> {
    const { repository, engine } = this.context;
    this.announceEnd(round);
    if (!round.isShared) {
      repository.rounds.update(round.id, { hasEnded: true });
      return;
    }
    // When offline, the sync after reconnecting fetches the round.
    const accountSync = engine.getOnlineSync();
    if (accountSync.ok) {
      this.refetchingRoundIds.add(round.id);
      await accountSync.value.getFileSync(round.fileId).refetch();
      this.refetchingRoundIds.delete(round.id);
      if (!this.isDisposed) {
        this.resetTimers(RECHECK_DELAY_MS);
      }
    }
  }
}
