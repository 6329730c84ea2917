import { createApiClient } from '../../../src/api/client';
import { canOpenFile } from '../../../src/domain/access';
import { compareByOrder } from '../../../src/domain/ordering';
import type { Entry, IdeaFile } from '../../../src/domain/types';
import { unwrapResult } from '../../api/results';
import type { Phone } from '../support/phone';
import type { Simulation } from './simulation';

function describeFile(
  file: Pick<IdeaFile, 'problem' | 'role' | 'collaborative'>,
  entries: readonly Pick<Entry, 'id' | 'text' | 'score' | 'order'>[],
) {
  const { problem, role, collaborative } = file;
  return {
    problem,
    role,
    collaborative,
    entries: [...entries]
      .sort(compareByOrder)
      .map(({ id, text, score, order }) => ({ id, text, score, order })),
  };
}

function describePhoneFiles(phone: Phone) {
  return Object.fromEntries(
    Object.values(phone.state.files).map(file => [
      file.id,
      describeFile(file, phone.getEntries(file.id)),
    ]),
  );
}

/** Reads the phone's account from the server, bypassing the sync engine. */
async function fetchServerFiles({ server }: Simulation, phone: Phone) {
  const api = createApiClient({
    network: server.createNetwork(),
    clock: phone.device.services.clock,
    token: phone.device.getState().token,
  });
  const files: ReturnType<typeof describePhoneFiles> = {};
  for (const file of await unwrapResult(api.listFiles())) {
    const entries = canOpenFile(file)
      ? (await unwrapResult(api.getFile(file.id))).entries
      : [];
    files[file.id] = describeFile(file, entries);
  }
  return files;
}

export function expectOutboxesDrained({ phones }: Simulation) {
  for (const phone of phones) {
    expect(phone.state.syncStatus).toMatchObject({ pendingCount: 0 });
  }
}

export async function expectConvergence(simulation: Simulation) {
  for (const phone of simulation.phones) {
    await phone.actions.syncNow();
    expect(describePhoneFiles(phone)).toEqual(
      await fetchServerFiles(simulation, phone),
    );
  }
}

export async function expectStatePersisted({ phones }: Simulation) {
  for (const phone of phones) {
    await phone.setConnected(false);
    const expectedState = phone.state;
    await phone.restart();
    expect(phone.state).toEqual({
      ...expectedState,
      // Texts that were recovered in the same millisecond have no defined order.
      recoveredTexts: expect.arrayContaining([...expectedState.recoveredTexts]),
    });
  }
}

export function expectNothingResurrected(simulation: Simulation) {
  const { ownerPhones, phones, ledger, resurrectedIds } = simulation;
  const content = JSON.stringify(phones.map(describePhoneFiles));
  const deletedIds = ownerPhones.flatMap(phone => ledger.listDeletedIds(phone));

  expect([...resurrectedIds]).toEqual([]);
  expect(deletedIds.filter(id => content.includes(id))).toEqual([]);
}

export function expectNoTextLost({ phones, ledger }: Simulation) {
  const serverResponses = JSON.stringify(
    phones.map(({ network }) =>
      network.getRequestLog().map(request => request.responseBody),
    ),
  );
  const content = JSON.stringify(
    phones.map(phone => [describePhoneFiles(phone), phone.getRecoveredTexts()]),
  );

  const lostTexts = ledger
    .listRequiredTexts(serverResponses)
    .filter(text => !content.includes(text));

  expect(lostTexts).toEqual([]);
}
