import type { Entry } from '../../domain/types';
import { filterBySection } from '../common/entryQueries';

export const QUESTION_DRAFT_KEY = 'question';

export const STARTERS = [
  'Why',
  'Who',
  'When',
  'Where',
  'What if',
  'How',
  'What',
] as const;

// "What if" precedes "What" in STARTERS, so the longer one matches first.
const LEADING_STARTER = new RegExp(`^(?:${STARTERS.join('|')})(?:\\s+|$)`, 'i');

/** Begins `draft` with `starter`, which replaces any starter that it has. */
export function applyStarter(draft: string, starter: string): string {
  return `${starter} ${draft.trimStart().replace(LEADING_STARTER, '')}`;
}

export function listQuestions(entries: readonly Entry[]): Entry[] {
  return filterBySection(entries, 'question');
}
