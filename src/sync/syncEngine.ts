import { createApiClient, type ApiClient } from '../api/client';
import type { ApiErrorCode, ApiSession, ApiUser } from '../api/types';
import {
  createRefusal,
  createSuccess,
  SUCCESS,
  type Result,
} from '../domain/result';
import type { Session, User } from '../domain/types';
import type { Unsubscribe } from '../services/device';
import type { Services } from '../services/services';
import { removeAccountData } from './accountData';
import { AccountSync } from './accountSync';
import type { RuntimeContext } from './context';
import { LiveUpdates } from './liveUpdates';
import { getServerTime } from './serverTime';

/** Owns the session's token, and starts and stops sync with it. */
export class SyncEngine {
  readonly liveUpdates: LiveUpdates;
  /** A different user's verified session, held until the previous user's data is dealt with. */
  pendingSession: ApiSession | undefined;
  private accountSync: AccountSync | undefined;
  private isDeletingAccount = false;
  private isDisposed = false;
  private readonly subscriptions: Unsubscribe[];

  constructor(
    private readonly context: RuntimeContext,
    private readonly services: Pick<Services, 'network' | 'tokenStorage'>,
  ) {
    const { repository, runtime } = context;
    this.liveUpdates = new LiveUpdates(context);
    this.subscriptions = [
      repository.changes.subscribe(changes => {
        if (changes.listRows(repository.files).length > 0) {
          this.liveUpdates.updateSubscriptions();
        }
      }),
      runtime.subscribe((state, previous) => {
        const hasReconnected = state.isConnected && !previous.isConnected;
        if (hasReconnected || (state.isForeground && !previous.isForeground)) {
          this.syncNow();
        }
        this.liveUpdates.updateSubscriptions();
      }),
    ];
  }

  createClient(
    token: string | null,
    onDatabaseEpoch?: (epoch: string) => void,
  ): ApiClient {
    const { repository, clock } = this.context;
    return createApiClient({
      network: this.services.network,
      clock,
      token,
      onDatabaseEpoch,
      onClockOffset: offsetMs => {
        if (!this.isDisposed) {
          repository.setSetting('clockOffsetMs', offsetMs);
        }
      },
    });
  }

  /** Refuses when a request couldn't succeed now. */
  getOnlineSync(): Result<AccountSync> {
    if (!this.accountSync) {
      return createRefusal('signInRequired');
    }
    return this.context.runtime.getState().isConnected
      ? createSuccess(this.accountSync)
      : createRefusal('offline');
  }

  async syncNow(): Promise<void> {
    await Promise.all([
      this.context.repository.flush(),
      this.accountSync?.syncAll(),
    ]);
  }

  async resumeSession({
    isNewDatabase,
  }: {
    isNewDatabase: boolean;
  }): Promise<void> {
    const { repository } = this.context;
    const session = repository.getSetting('session');
    if (isNewDatabase) {
      // The iOS keychain outlives an uninstall.
      await this.clearToken();
    } else if (session) {
      // The keychain isn't in backups, so a restored phone has a session without a token.
      const token = await this.services.tokenStorage
        .readToken()
        .catch(() => null);
      repository.setSetting('session', { ...session, isExpired: !token });
      if (token) {
        this.startSync(token);
      }
    }
  }

  /** The phone must hold no other account's data. */
  async startSession({ token, user }: ApiSession): Promise<Result<User>> {
    const { repository } = this.context;
    // A previous account must be out of SQLite, or a restart would send its outbox with this token.
    if (!(await repository.flush())) {
      return createRefusal('storageFailed');
    }
    try {
      await this.services.tokenStorage.writeToken(token);
    } catch {
      return createRefusal('storageFailed');
    }
    const session = this.storeSession(user);
    repository.setSetting('signedInAt', getServerTime(this.context));
    this.startSync(token);
    this.syncNow();
    return createSuccess(session.user);
  }

  /** Stores the user of a token that the server has just accepted. */
  storeSession({ id, email, displayName }: ApiUser): Session {
    const session = { user: { id, email, displayName }, isExpired: false };
    this.context.repository.setSetting('session', session);
    return session;
  }

  /** Signs out on this phone, and asks the server to revoke the token without waiting for it. */
  async signOut(keepLocalCopies: boolean): Promise<void> {
    this.accountSync?.api.signOut();
    await this.endSession(keepLocalCopies);
  }

  async deleteAccount(): Promise<Result> {
    const accountSync = this.getOnlineSync();
    if (!accountSync.ok) {
      return accountSync;
    }
    this.isDeletingAccount = true;
    const result = await accountSync.value.runRequest(api =>
      api.deleteAccount(),
    );
    this.isDeletingAccount = false;
    if (result.ok) {
      await this.endSession(false);
    }
    // An `account_deleted` reply to this or another request also ends the session.
    return this.context.repository.getSetting('session') ? result : SUCCESS;
  }

  private async endSession(keepLocalCopies: boolean): Promise<void> {
    this.stopSync();
    removeAccountData(this.context, keepLocalCopies);
    await this.context.repository.flush();
    await this.clearToken();
  }

  private handleUnauthorized(code: ApiErrorCode): void {
    const { repository, emitNotice } = this.context;
    const session = repository.getSetting('session');
    if (code === 'account_deleted') {
      this.endSession(false);
      if (!this.isDeletingAccount) {
        emitNotice({ type: 'accountDeleted' });
      }
    } else if (session) {
      this.stopSync();
      repository.setSetting('session', { ...session, isExpired: true });
      this.clearToken();
    }
  }

  dispose(): void {
    this.isDisposed = true;
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    this.stopSync();
  }

  private startSync(token: string): void {
    this.stopSync();
    if (!this.isDisposed) {
      this.accountSync = new AccountSync(
        this.context,
        onDatabaseEpoch => this.createClient(token, onDatabaseEpoch),
        code => this.handleUnauthorized(code),
      );
      this.liveUpdates.setAccountSync(this.accountSync);
    }
  }

  private stopSync(): void {
    this.liveUpdates.setAccountSync(undefined);
    this.accountSync?.stop();
    this.accountSync = undefined;
  }

  /** A failure is harmless: a token is read only for a stored session, and sign-in overwrites it. */
  private clearToken(): Promise<void> {
    return this.services.tokenStorage.clearToken().catch(() => {});
  }
}
