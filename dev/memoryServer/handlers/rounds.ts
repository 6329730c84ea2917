import type { ApiRound, RoundWrite } from '../../../src/api/types';
import { isDeepEqual } from '../../../src/domain/equality';
import { TECHNIQUE_RULES } from '../../../src/domain/techniqueRules';
import { findRunningRound, getAuthorizedFile } from '../access';
import type { CallerContext, ServerContext } from '../context';
import { createFieldError, RequestError } from '../errors';
import { recordChange } from '../live';
import { ballotSchema, parseInput, roundSchema } from '../requestSchemas';
import type { FileRow, RoundRow } from '../state';
import { toRound } from '../views';

interface RoundIds {
  fileId: string;
  roundId: string;
}

export function putRound(
  caller: CallerContext,
  { fileId, roundId }: RoundIds,
  body: unknown,
): ApiRound {
  const write = parseInput(roundSchema, body);
  const file = getAuthorizedFile(caller, fileId, 'owner');
  const round =
    findRunningRound(caller, file) ?? startRound(caller, file, roundId, write);
  if (round.id !== roundId || round.kind !== write.kind) {
    throw new RequestError('round_conflict');
  }
  if (write.durationSeconds > round.durationSeconds) {
    round.durationSeconds = write.durationSeconds;
    round.endsAt = round.startedAt + write.durationSeconds * 1000;
    recordChange(caller, file);
  }
  return toRound(caller, file, round);
}

export function endRound(
  caller: CallerContext,
  { fileId, roundId }: RoundIds,
): ApiRound {
  const file = getAuthorizedFile(caller, fileId, 'owner');
  const round = getRound(file, roundId);
  if (round === findRunningRound(caller, file)) {
    stopRunningRound(caller, file);
    recordChange(caller, file);
  }
  return toRound(caller, file, round);
}

export function putBallot(
  caller: CallerContext,
  { fileId, roundId }: RoundIds,
  body: unknown,
): ApiRound {
  const { entryIds } = parseInput(ballotSchema, body);
  const voterId = caller.user.id;
  const file = getAuthorizedFile(caller, fileId, 'write');
  const round = getRound(file, roundId);
  if (round.kind !== 'vote' || round !== findRunningRound(caller, file)) {
    throw new RequestError('round_conflict');
  }
  // An entry can be deleted while a ballot that names it is in flight.
  const ballot = entryIds.filter(id => !(id in file.tombstoneById));
  if (!ballot.every(id => id in file.entryRowById)) {
    throw createFieldError(
      'entryIds',
      'Each id must refer to an entry of this file.',
    );
  }
  if (!isDeepEqual(ballot, round.ballotByUserId[voterId] ?? [])) {
    round.ballotByUserId[voterId] = ballot;
    const { entryCounts, voterIds } = toRound(caller, file, round);
    // The voter's other devices refetch the ballot; other members learn only who has voted.
    recordChange(caller, file, (revision, userId) =>
      userId === voterId
        ? { type: 'file.changed', revision }
        : { type: 'round.progress', revision, entryCounts, voterIds },
    );
  }
  return toRound(caller, file, round);
}

export function stopRunningRound(context: ServerContext, file: FileRow): void {
  const round = findRunningRound(context, file);
  if (round) {
    round.endsAt = context.clock.getTime();
  }
}

export function withdrawBallot(
  context: ServerContext,
  file: FileRow,
  userId: string,
): void {
  delete findRunningRound(context, file)?.ballotByUserId[userId];
}

function startRound(
  context: ServerContext,
  file: FileRow,
  roundId: string,
  { kind, durationSeconds, ideaGoal = null }: RoundWrite,
): RoundRow {
  if (!file.collaborative) {
    throw createFieldError('kind', 'A round requires a collaborative file.');
  }
  if (!TECHNIQUE_RULES[file.technique].sharedRoundKinds.includes(kind)) {
    throw createFieldError(
      'kind',
      `Technique ${file.technique} has no ${kind} round.`,
    );
  }
  if (file.rounds.some(({ id }) => id === roundId)) {
    throw new RequestError('round_conflict');
  }
  const startedAt = context.clock.getTime();
  const round: RoundRow = {
    id: roundId,
    kind,
    durationSeconds,
    ideaGoal,
    startedAt,
    endsAt: startedAt + durationSeconds * 1000,
    ballotByUserId: {},
  };
  file.rounds.push(round);
  recordChange(context, file);
  return round;
}

function getRound(file: FileRow, roundId: string): RoundRow {
  const round = file.rounds.find(({ id }) => id === roundId);
  if (!round) {
    throw new RequestError('not_found');
  }
  return round;
}
