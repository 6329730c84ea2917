import type { ApiRound } from '../../api/types';
import { createId } from '../../domain/ids';
import { LIMITS } from '../../domain/limits';
import { omitKey } from '../../domain/records';
import {
  createRefusal,
  discardValue,
  SUCCESS,
  type Result,
} from '../../domain/result';
import type { Round, RoundKind } from '../../domain/types';
import { getRound, getVisibleFile } from '../../storage/queries';
import type { ApiCall } from '../../sync/context';
import { applyRemoteRound } from '../../sync/remoteRounds';
import type { ActionContext } from './context';
import { runFileRequest } from './fileRequest';

export interface RoundOptions {
  kind: RoundKind;
  durationSeconds: number;
  ideaGoal?: number | null;
}

function isValidDuration(seconds: number): boolean {
  return (
    Number.isInteger(seconds) && seconds >= 1 && seconds <= LIMITS.roundSeconds
  );
}

function getRunningRound(
  { repository }: ActionContext,
  fileId: string,
): Round | undefined {
  const round = getRound(repository, fileId);
  return round?.hasEnded ? undefined : round;
}

function sendRoundRequest(
  context: ActionContext,
  fileId: string,
  call: ApiCall<ApiRound>,
): Promise<Result> {
  return runFileRequest(context, fileId, call, round =>
    applyRemoteRound(context, fileId, round),
  ).then(discardValue);
}

/** In a collaborative file, the owner starts a shared round. Elsewhere, a timer runs on this phone. */
export async function startRound(
  context: ActionContext,
  fileId: string,
  { kind, durationSeconds, ideaGoal = null }: RoundOptions,
): Promise<Result> {
  const { repository, clock } = context;
  const file = getVisibleFile(repository, fileId);
  if (!file) {
    return createRefusal('notFound');
  }
  if (!isValidDuration(durationSeconds)) {
    return createRefusal('invalidInput');
  }
  const id = createId();
  if (file.collaborative) {
    return sendRoundRequest(context, fileId, api =>
      api.putRound(fileId, id, { kind, durationSeconds, ideaGoal }),
    );
  }
  if (kind !== 'timer') {
    return createRefusal('collaborationOff');
  }
  if (getRunningRound(context, fileId)) {
    return createRefusal('roundConflict');
  }
  const startedAt = clock.getTime();
  repository.rounds.deleteByFile(fileId);
  repository.rounds.put({
    id,
    fileId,
    kind,
    isShared: false,
    startedAt,
    endsAt: startedAt + durationSeconds * 1000,
    durationSeconds,
    ideaGoal,
    hasEnded: false,
    isDismissed: false,
    entryCounts: {},
    voterIds: [],
    ballot: [],
    results: [],
  });
  return SUCCESS;
}

export async function extendRound(
  context: ActionContext,
  fileId: string,
  addedSeconds: number,
): Promise<Result> {
  const round = getRunningRound(context, fileId);
  if (!round) {
    return createRefusal('roundConflict');
  }
  const { id, kind, ideaGoal, startedAt } = round;
  const durationSeconds = round.durationSeconds + addedSeconds;
  if (!isValidDuration(durationSeconds)) {
    return createRefusal('invalidInput');
  }
  if (round.isShared) {
    return sendRoundRequest(context, fileId, api =>
      api.putRound(fileId, id, { kind, durationSeconds, ideaGoal }),
    );
  }
  const endsAt = startedAt + durationSeconds * 1000;
  context.repository.rounds.update(id, { durationSeconds, endsAt });
  return SUCCESS;
}

export async function endRound(
  context: ActionContext,
  fileId: string,
): Promise<Result> {
  const round = getRunningRound(context, fileId);
  if (round?.isShared) {
    return sendRoundRequest(context, fileId, api =>
      api.endRound(fileId, round.id),
    );
  }
  if (round) {
    const endsAt = context.clock.getTime();
    context.repository.rounds.update(round.id, { endsAt, hasEnded: true });
  }
  return SUCCESS;
}

/** Replaces the user's ballot. It shows at once, and reverts if the server refuses it. */
export async function castVotes(
  context: ActionContext,
  fileId: string,
  entryIds: readonly string[],
): Promise<Result> {
  const { runtime, engine } = context;
  const round = getRunningRound(context, fileId);
  const accountSync = engine.getOnlineSync();
  if (round?.kind !== 'vote') {
    return createRefusal('roundConflict');
  }
  if (entryIds.length > LIMITS.voteCount) {
    return createRefusal('voteLimit');
  }
  if (!accountSync.ok) {
    return accountSync;
  }
  const ballot = [...entryIds];
  runtime.setState(({ pendingBallotsByFileId: ballots }) => ({
    pendingBallotsByFileId: { ...ballots, [fileId]: ballot },
  }));
  const result = await sendRoundRequest(context, fileId, api =>
    api.putVotes(fileId, round.id, ballot),
  );
  const ballots = runtime.getState().pendingBallotsByFileId;
  if (ballots[fileId] === ballot) {
    runtime.setState({ pendingBallotsByFileId: omitKey(ballots, fileId) });
  }
  return result;
}

/** Closes an ended round's summary. Its results stay in `roundsByFileId`. */
export function dismissRound(
  { repository }: ActionContext,
  fileId: string,
): void {
  const round = getRound(repository, fileId);
  if (round) {
    repository.rounds.update(round.id, { isDismissed: true });
  }
}
