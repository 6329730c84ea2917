import fc from 'fast-check';
import * as reconciliation from '../../../src/sync/reconcile';
import { installFakeTimers } from '../support/time';
import { runCommand } from './commandHandlers';
import { commandsArbitrary, type Command } from './commands';
import * as invariants from './invariants';
import { Simulation } from './simulation';

const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 40);
const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const TIMEOUT_MS = 60_000 + SEED_COUNT * 2000;
const originalRandom = Math.random;

afterEach(() => {
  Math.random = originalRandom;
  jest.restoreAllMocks();
  jest.useRealTimers();
});

/** Row ids and backoff jitter come from Math.random, so a run repeats only if that is seeded. */
function seedMathRandom(seed: number) {
  let state = seed;
  Math.random = () => {
    state = (state * 48_271) % (2 ** 31 - 1);
    return state / (2 ** 31 - 1);
  };
}

async function runSimulation(seed: number, commands: Command[]) {
  installFakeTimers();
  seedMathRandom(seed);
  const simulation = new Simulation();
  try {
    await simulation.start();
    for (const command of commands) {
      await runCommand(simulation, command);
    }
    await simulation.drainOutboxes();

    invariants.expectOutboxesDrained(simulation);
    await invariants.expectConvergence(simulation);
    await invariants.expectStatePersisted(simulation);
    invariants.expectNothingResurrected(simulation);
    invariants.expectNoTextLost(simulation);
  } finally {
    simulation.dispose();
  }
}

async function checkSeeds(
  firstSeed: number,
  seedCount: number,
  options: { endOnFailure?: boolean } = {},
) {
  for (let seed = firstSeed; seed < firstSeed + seedCount; seed += 1) {
    await fc.assert(
      fc.asyncProperty(commandsArbitrary, commands =>
        runSimulation(seed, commands),
      ),
      {
        seed,
        numRuns: 1,
        unbiased: true,
        includeErrorInReport: true,
        ...options,
      },
    );
  }
}

test(
  'three phones converge, drain their outboxes, resurrect nothing and lose no text',
  () => checkSeeds(FIRST_SEED, SEED_COUNT),
  TIMEOUT_MS,
);

describe('the simulation detects a reconciliation that', () => {
  const { reconcile } = reconciliation;

  test.each([
    ['discards losing text', { losingValues: {} }],
    ['drops pending changes', { change: null }],
  ])('%s', async (_, defect) => {
    jest
      .spyOn(reconciliation, 'reconcile')
      .mockImplementation(input => ({ ...reconcile(input), ...defect }));

    await expect(checkSeeds(1, 40, { endOnFailure: true })).rejects.toThrow(
      'expectNoTextLost',
    );
  });
});
