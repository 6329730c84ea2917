import type { ReactElement } from 'react';
import { RoundSummary } from './RoundSummary';
import { RunningRoundCard } from './RunningRoundCard';
import { useRound } from './useRound';

export function RoundPanel(): ReactElement | null {
  const round = useRound();
  if (!round) {
    return null;
  }
  if (!round.hasEnded) {
    return <RunningRoundCard round={round} />;
  }
  // A vote's outcome is its list of results.
  return round.kind === 'vote' ? null : <RoundSummary round={round} />;
}
