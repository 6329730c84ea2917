import type { Entry } from '../../domain/types';
import { selectRound, selectUserId } from '../../store/selectors';
import type { AppState } from '../../store/state';

export function selectIsSilentRoundRunning(
  state: AppState,
  fileId: string,
): boolean {
  const round = selectRound(state, fileId);
  return round?.kind === 'silent' && !round.hasEnded;
}

/** Whether the user wrote `entry` in the running silent round, so that nobody else sees it yet. */
export function selectIsPrivateEntry(state: AppState, entry: Entry): boolean {
  const round = selectRound(state, entry.fileId);
  if (
    !round ||
    !selectIsSilentRoundRunning(state, entry.fileId) ||
    entry.authorId !== selectUserId(state)
  ) {
    return false;
  }
  // `createdAt` is phone time, which the server caps at its own.
  const startTime = round.startedAt - Math.max(0, state.clockOffsetMs);
  return entry.serverUpdatedAt === null || entry.createdAt >= startTime;
}
