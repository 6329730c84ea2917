import type { MemoryNetwork, MemoryServer } from '../../../dev/memoryServer';
import { getValue } from '../../../dev/seeds/applySeed';
import {
  createStandInDevice,
  type StandInDevice,
} from '../../../dev/standIns/standInDevice';
import type { Notice } from '../../../src/domain/notices';
import {
  createAppStore,
  type AppStore,
} from '../../../src/store/createAppStore';
import {
  selectEntries,
  selectFileSyncStatus,
} from '../../../src/store/selectors';
import { flushPromises } from './time';

export { getValue as unwrap };

/** The real store and sync engine, on a stand-in device with its own SQLite. */
export class Phone {
  readonly network: MemoryNetwork;
  readonly device: StandInDevice;
  readonly notices: Notice[] = [];
  appStore!: AppStore;

  constructor(
    private readonly server: MemoryServer,
    databaseBytes?: Uint8Array,
  ) {
    this.network = server.createNetwork();
    this.device = createStandInDevice({ network: this.network, databaseBytes });
  }

  get actions() {
    return this.appStore.actions;
  }

  get state() {
    return this.appStore.store.getState();
  }

  async launch() {
    this.appStore = await createAppStore(this.device.services);
    this.appStore.subscribeToNotices(notice => this.notices.push(notice));
    await flushPromises();
  }

  /** Kills the process, so that nothing unwritten reaches SQLite. */
  terminate() {
    this.device.terminateApp();
    this.appStore.dispose();
  }

  async restart() {
    await flushPromises();
    this.terminate();
    await this.launch();
  }

  async signIn({ email }: { email: string }) {
    getValue(await this.actions.requestSignInCode(email));
    const code = this.server.getSignInCode(email);
    const outcome = getValue(await this.actions.verifySignInCode(email, code));
    await flushPromises();
    return outcome;
  }

  async setConnected(isConnected: boolean) {
    this.device.setState({ isConnected });
    await flushPromises();
  }

  getUserId() {
    return this.state.session!.user.id;
  }

  getEntries(fileId: string) {
    return selectEntries(this.state, fileId);
  }

  getTexts(fileId: string) {
    return this.getEntries(fileId).map(entry => entry.text);
  }

  getRecoveredTexts() {
    return this.state.recoveredTexts.map(recovered => recovered.text);
  }

  getStatus(fileId: string) {
    return selectFileSyncStatus(this.state, fileId);
  }

  /** Returns a function that lists the requests made since this call. */
  recordRequests() {
    const startIndex = this.network.getRequestLog().length;
    return () => this.network.getRequestLog().slice(startIndex);
  }
}
