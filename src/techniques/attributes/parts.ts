import type { Entry } from '../../domain/types';
import { filterBySection } from '../common/entryQueries';

export function listParts(entries: readonly Entry[]): Entry[] {
  return filterBySection(entries, 'part');
}

export function getImprovementDraftKey(partId: string): string {
  return `improvement:${partId}`;
}
