import type { Round } from './types';

export function getPhoneEndTime(round: Round, clockOffsetMs: number): number {
  return round.isShared ? round.endsAt - clockOffsetMs : round.endsAt;
}
