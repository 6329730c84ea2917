import type { Entry } from '../../domain/types';
import { filterBySection } from '../common/entryQueries';

export function listStages(entries: readonly Entry[]): Entry[] {
  return filterBySection(entries, 'stage');
}

export function hasStartAndEnd(entries: readonly Entry[]): boolean {
  return ['start', 'end'].every(section =>
    entries.some(entry => entry.section === section),
  );
}
