import { canOpenFile } from '../domain/access';
import type { Unsubscribe } from '../services/device';
import type { AccountSync } from './accountSync';
import type { RuntimeContext } from './context';
import { LiveSubscription } from './liveSubscription';

/** Holds a socket for each watched file, while the app is online and in the foreground. */
export class LiveUpdates {
  private readonly watchers = new Set<{ fileId: string }>();
  private readonly subscriptions = new Map<string, LiveSubscription>();
  private accountSync: AccountSync | undefined;

  constructor(private readonly context: RuntimeContext) {}

  watchFile(fileId: string): Unsubscribe {
    const watcher = { fileId };
    this.watchers.add(watcher);
    this.updateSubscriptions();
    return () => {
      this.watchers.delete(watcher);
      this.updateSubscriptions();
    };
  }

  setAccountSync(accountSync: AccountSync | undefined): void {
    this.accountSync = accountSync;
    this.updateSubscriptions();
  }

  updateSubscriptions(): void {
    const { accountSync, subscriptions } = this;
    const fileIds = Array.from(this.watchers, ({ fileId }) => fileId).filter(
      fileId => this.canSubscribe(fileId),
    );
    subscriptions.forEach((subscription, fileId) => {
      if (!accountSync || !fileIds.includes(fileId)) {
        subscriptions.delete(fileId);
        subscription.close();
      }
    });
    for (const fileId of fileIds) {
      if (accountSync && !subscriptions.has(fileId)) {
        subscriptions.set(
          fileId,
          new LiveSubscription(fileId, accountSync, this.context.runtime),
        );
      }
    }
  }

  private canSubscribe(fileId: string): boolean {
    const { isConnected, isForeground } = this.context.runtime.getState();
    const file = this.context.repository.files.get(fileId);
    return (
      isConnected &&
      isForeground &&
      file !== undefined &&
      file.revision !== null &&
      canOpenFile(file)
    );
  }
}
