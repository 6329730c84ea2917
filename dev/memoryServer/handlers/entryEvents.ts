import { isEntryVisible } from '../access';
import type { ServerContext } from '../context';
import { recordChange } from '../live';
import type { EntryRow, FileRow } from '../state';
import { countRoundEntries } from '../views';

/** A member who may see none of `rows` gets `round.progress`, so each revision yields one event. */
export function recordEntryChange(
  context: ServerContext,
  file: FileRow,
  type: 'entry.upsert' | 'entry.delete',
  rows: EntryRow[],
): void {
  const round = file.rounds.at(-1);
  const entryCounts =
    round && rows.some(row => row.roundId === round.id)
      ? countRoundEntries(file, round)
      : undefined;

  recordChange(context, file, (revision, userId) => {
    const entries = rows
      .filter(row => isEntryVisible(context, file, row, userId))
      .map(row => row.entry);
    if (entries.length === 0) {
      return {
        type: 'round.progress',
        revision,
        entryCounts: entryCounts ?? [],
        voterIds: [],
      };
    }
    return type === 'entry.upsert'
      ? { type, revision, entryCounts, entries }
      : { type, revision, entryCounts, entryIds: entries.map(({ id }) => id) };
  });
}
