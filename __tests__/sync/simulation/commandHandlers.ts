import { TEST_LOGINS } from '../../../dev/testLogins';
import type { Entry, IdeaFile } from '../../../src/domain/types';
import { selectFiles } from '../../../src/store/selectors';
import { advanceTime, flushPromises, HOUR_MS } from '../support/time';
import { pickItem, type Command, type CommandKind } from './commands';
import type { SimulatedPhone, Simulation } from './simulation';

/** The last is beyond the request timeout, so the server commits after the phone gave up. */
const DELAYS_MS = [0, 0, 300, 3000, 25_000];
const WAITS_MS = [10, 1000, 5000, 16_000];
const CLOCK_OFFSETS_MS = [0, HOUR_MS, -HOUR_MS, 71_000];

interface Step {
  simulation: Simulation;
  phone: SimulatedPhone;
  choice: number;
  file: IdeaFile | undefined;
  entry: Entry | undefined;
}

function addEntry({ simulation, phone, file }: Step, parentId?: string) {
  if (!file) {
    return;
  }
  const text = simulation.ledger.createText();
  const section = parentId ? 'answer' : 'question';
  const result = phone.actions.addEntry(file.id, { text, section, parentId });
  if (result.ok) {
    const containerIds = [result.value, parentId ?? '', file.id];
    simulation.ledger.recordSave({ text, writer: phone, containerIds });
  }
}

/** A refused edit counts as saved too, because its field closes and the text must be recovered. */
function saveText({ simulation, phone }: Step, entry: Entry | undefined) {
  if (!entry) {
    return;
  }
  const { id, fileId, parentId } = entry;
  const text = simulation.ledger.createText();
  const result = phone.actions.updateEntry(fileId, id, { text }, entry);
  simulation.ledger.recordSave(
    { text, writer: phone, containerIds: [id, parentId ?? '', fileId] },
    result.ok ? entry.text : undefined,
  );
}

const HANDLERS: Record<CommandKind, (step: Step) => void | Promise<void>> = {
  addEntry: step => addEntry(step),
  addAnswer: step => addEntry(step, step.entry?.parentId ?? step.entry?.id),
  editText: step => saveText(step, step.entry),
  startTyping({ phone, entry }) {
    phone.typedEntry = entry;
  },
  saveTyping(step) {
    saveText(step, step.phone.typedEntry);
    step.phone.typedEntry = undefined;
  },
  scoreEntry({ phone, entry, choice }) {
    if (entry) {
      phone.actions.updateEntry(entry.fileId, entry.id, { score: choice % 6 });
    }
  },
  moveEntry({ phone, entry, choice }) {
    if (entry) {
      phone.actions.moveEntry(entry.fileId, entry.id, choice % 3);
    }
  },
  deleteEntry({ simulation, phone, entry }) {
    if (entry && phone.actions.deleteEntry(entry.fileId, entry.id).ok) {
      simulation.ledger.recordDeletion(phone, entry.id);
    }
  },
  undoDeletion({ simulation: { ledger }, phone }) {
    const rowId = ledger.getLastDeletedId(phone);
    if (rowId) {
      // Recorded first, because the row shows again during the call.
      ledger.recordUndo(phone, rowId);
      if (!phone.actions.undoDeleteEntry(rowId).ok) {
        ledger.recordDeletion(phone, rowId);
      }
    }
  },
  editProblem({ simulation: { ledger }, phone, file }) {
    const text = ledger.createText();
    if (file && phone.actions.updateFile(file.id, { problem: text }, file).ok) {
      const saved = { text, writer: phone, containerIds: [file.id] };
      ledger.recordSave(saved, file.problem);
    }
  },
  createFile({ simulation: { ledger }, phone }) {
    const text = ledger.createText();
    const result = phone.actions.createFile({
      technique: 'qa',
      title: 'Own',
      problem: text,
    });
    if (result.ok) {
      ledger.recordSave({ text, writer: phone, containerIds: [result.value] });
    }
  },
  deleteFile({ simulation, phone, file, choice }) {
    // Most runs keep the shared file, since most commands need it.
    const isSpared = file?.id === simulation.sharedFileId && choice % 5 > 0;
    if (file && !isSpared && phone.actions.deleteFile(file.id).ok) {
      simulation.ledger.recordDeletion(phone, file.id);
    }
  },
  syncNow({ phone }) {
    phone.actions.syncNow();
  },
  toggleConnection: ({ phone }) =>
    phone.device.setState(state => ({ isConnected: !state.isConnected })),
  toggleForeground: ({ phone }) =>
    phone.device.setState(state => ({ isForeground: !state.isForeground })),
  loseRequest: ({ phone }) => phone.network.addFault({ kind: 'loseRequest' }),
  loseResponse: ({ phone }) => phone.network.addFault({ kind: 'loseResponse' }),
  toggleResponseHold({ phone }) {
    const release = phone.releaseResponses;
    release?.();
    phone.releaseResponses = release
      ? undefined
      : phone.network.holdResponses();
  },
  setDelay: ({ phone, choice }) =>
    phone.network.setDelay(pickItem(DELAYS_MS, choice)!),
  dropSockets: ({ phone }) => phone.network.dropSockets(),
  toggleEventLoss({ phone }) {
    phone.dropsEvents = !phone.dropsEvents;
    phone.network.setDropsEvents(phone.dropsEvents);
  },
  async restart({ simulation, phone }) {
    await phone.restart();
    phone.typedEntry = undefined;
    simulation.observePhone(phone);
  },
  skewClock: ({ phone, choice }) =>
    phone.device.setState({ clockOffset: pickItem(CLOCK_OFFSETS_MS, choice) }),
  wait({ choice }) {
    const durationMs = pickItem(WAITS_MS, choice)!;
    return advanceTime(durationMs, durationMs / 2);
  },
  setGuestRole({ simulation, phone, choice }) {
    phone.actions.setGuestRole(
      simulation.sharedFileId,
      simulation.guestPhone.getUserId(),
      choice % 2 === 0 ? 'viewer' : 'editor',
    );
  },
  toggleCollaborative({ simulation: { sharedFileId }, phone }) {
    const isCollaborative = phone.state.files[sharedFileId]?.collaborative;
    phone.actions.setCollaborative(sharedFileId, !isCollaborative);
  },
  toggleGuest({ simulation: { sharedFileId, guestPhone }, phone }) {
    if (phone.state.files[sharedFileId]?.members.length === 1) {
      const { email } = TEST_LOGINS.editor;
      phone.actions.inviteGuest(sharedFileId, email, 'editor');
    } else {
      phone.actions.removeGuest(sharedFileId, guestPhone.getUserId());
    }
  },
  startSilentRound({ simulation: { sharedFileId }, phone }) {
    const options = { kind: 'silent', durationSeconds: 20 } as const;
    phone.actions.startRound(sharedFileId, options);
  },
};

export async function runCommand(simulation: Simulation, command: Command) {
  const { kind, phoneIndex, choice, microtaskCount } = command;
  const phone = simulation.phones[phoneIndex]!;
  const sharedFile = phone.state.files[simulation.sharedFileId];
  const file =
    sharedFile && choice < 600
      ? sharedFile
      : pickItem(selectFiles(phone.state), choice);
  // Most commands choose among the first two entries, so that phones collide.
  const entries = file ? phone.getEntries(file.id) : [];
  const entry = pickItem(choice % 3 ? entries.slice(0, 2) : entries, choice);

  await HANDLERS[kind]({ simulation, phone, choice, file, entry });

  if (microtaskCount === null) {
    await flushPromises();
  }
  for (let count = 0; count < (microtaskCount ?? 0); count += 1) {
    await Promise.resolve();
  }
}
