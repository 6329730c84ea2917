import { formatConjunction, formatCount } from '../../components/formatting';
import type { Actions } from '../../store/createAppStore';

export type UnsyncedSummary = ReturnType<Actions['getUnsyncedSummary']>;

/** "2 unsynced changes and 1 unsent draft", or '' if there is nothing. */
export function describeUnsyncedWork(summary: UnsyncedSummary): string {
  const counts = [
    [summary.changeCount, 'unsynced change'],
    [summary.draftCount, 'unsent draft'],
    [summary.recoveredTextCount, 'recovered text'],
  ] as const;
  return formatConjunction(
    counts
      .filter(([count]) => count > 0)
      .map(([count, noun]) => formatCount(count, noun)),
  );
}
