import fc from 'fast-check';

/** Each kind of command, with its relative frequency. */
const COMMAND_WEIGHTS = {
  addEntry: 10,
  addAnswer: 4,
  editText: 12,
  startTyping: 3,
  saveTyping: 4,
  scoreEntry: 4,
  moveEntry: 2,
  deleteEntry: 4,
  undoDeletion: 1,
  editProblem: 4,
  createFile: 1,
  deleteFile: 1,
  syncNow: 3,
  toggleConnection: 6,
  toggleForeground: 1,
  loseRequest: 3,
  loseResponse: 4,
  toggleResponseHold: 3,
  setDelay: 2,
  dropSockets: 2,
  toggleEventLoss: 2,
  restart: 2,
  skewClock: 2,
  wait: 6,
  setGuestRole: 1,
  toggleCollaborative: 1,
  toggleGuest: 1,
  startSilentRound: 1,
};

export type CommandKind = keyof typeof COMMAND_WEIGHTS;

export interface Command {
  kind: CommandKind;
  phoneIndex: number;
  /** Selects the file, the entry or the amount. */
  choice: number;
  /** Microtasks that run before the next command. Null lets all work finish. */
  microtaskCount: number | null;
}

export const PHONE_COUNT = 3;

const kindArbitrary = fc.constantFrom(
  ...Object.entries(COMMAND_WEIGHTS).flatMap(([kind, weight]) =>
    Array<CommandKind>(weight).fill(kind as CommandKind),
  ),
);

export const commandsArbitrary: fc.Arbitrary<Command[]> = fc.array(
  fc.record({
    kind: kindArbitrary,
    phoneIndex: fc.nat(PHONE_COUNT - 1),
    choice: fc.nat(999),
    microtaskCount: fc.option(fc.nat(120), { freq: 2 }),
  }),
  { maxLength: 80, size: 'max' },
);

export function pickItem<Item>(items: readonly Item[], choice: number) {
  return items[choice % items.length];
}
