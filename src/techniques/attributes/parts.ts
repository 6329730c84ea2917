import type { Entry } from '../../domain/types';
import { filterBySection } from '../shared/entryQueries';

export function listParts(entries: readonly Entry[]): Entry[] {
  return filterBySection(entries, 'part');
}

export function getImprovementDraftKey(partId: string): string {
  return `improvement:${partId}`;
}
