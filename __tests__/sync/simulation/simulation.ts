import { createMemoryServer } from '../../../dev/memoryServer';
import { TEST_LOGINS } from '../../../dev/testLogins';
import type { Entry } from '../../../src/domain/types';
import { Phone, unwrap } from '../support/phone';
import { advanceTime, flushPromises } from '../support/time';
import { TextLedger } from './textLedger';

/** Longer than the longest backoff, request timeout and round. */
const DRAIN_STEP_MS = 31_000;

class SimulatedPhone extends Phone {
  /** The entry as its field loaded it, while the user types. */
  typedEntry: Entry | undefined;
  releaseResponses: (() => void) | undefined;
  dropsEvents = false;
}

export type { SimulatedPhone };

/** Two phones of the owner and one of a guest, around a shared Questions and Answers file. */
export class Simulation {
  readonly server = createMemoryServer({ seed: 1 });
  readonly ledger = new TextLedger();
  readonly ownerPhones = [
    new SimulatedPhone(this.server),
    new SimulatedPhone(this.server),
  ] as const;
  readonly guestPhone = new SimulatedPhone(this.server);
  readonly phones = [...this.ownerPhones, this.guestPhone];
  /** Rows that showed again on the owner's phone that had deleted them. */
  readonly resurrectedIds = new Set<string>();
  sharedFileId = '';

  async start() {
    const [owner, secondOwner] = this.ownerPhones;
    for (const phone of this.phones) {
      await phone.launch();
    }
    await owner.signIn(TEST_LOGINS.owner);
    this.sharedFileId = unwrap(
      owner.actions.createFile({
        technique: 'qa',
        title: 'Shared',
        entries: ['A', 'B'].map(text => ({ text, section: 'question' })),
      }),
    );
    await owner.actions.setCollaborative(this.sharedFileId, true);
    const { email } = TEST_LOGINS.editor;
    await owner.actions.inviteGuest(this.sharedFileId, email, 'editor');
    await secondOwner.signIn(TEST_LOGINS.owner);
    await this.guestPhone.signIn(TEST_LOGINS.editor);
    this.phones.forEach(phone => this.observePhone(phone));
    await flushPromises();
  }

  /** Call after each launch. */
  observePhone(phone: SimulatedPhone) {
    phone.actions.watchFile(this.sharedFileId);
    // The server can refuse a guest's deletion, which rightly brings the entry back.
    if (phone === this.guestPhone) {
      return;
    }
    phone.appStore.store.subscribe(({ files, entriesByFileId }) => {
      const entries = Object.values(entriesByFileId).flat();
      this.ledger
        .listDeletedIds(phone)
        .filter(id => files[id] || entries.some(entry => entry.id === id))
        .forEach(id => this.resurrectedIds.add(id));
    });
  }

  /** Ends every fault, and lets the outboxes drain with no help from a user. */
  async drainOutboxes() {
    for (const phone of this.phones) {
      phone.releaseResponses?.();
      phone.network.clearFaults();
      phone.network.setDelay(0);
      phone.network.setDropsEvents(false);
      phone.device.setState({ isConnected: true, isForeground: true });
    }
    await advanceTime(3 * DRAIN_STEP_MS, DRAIN_STEP_MS / 4);
  }

  dispose() {
    this.phones.forEach(phone => phone.terminate());
    this.phones.forEach(phone => phone.device.closeDatabase());
    jest.clearAllTimers();
  }
}
