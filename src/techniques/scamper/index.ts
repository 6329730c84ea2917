import { formatCount } from '../../components/formatting';
import { MagicWandIcon } from '../../components/ui/icons';
import { formatNotes, listNoteExcerpts } from '../sectioned/notes';
import type { Technique } from '../types';
import { help } from './help';
import { SCAMPER_ACCENT } from './LetterSymbol';
import { LETTER_SECTIONS, ScamperBody } from './ScamperBody';

export const scamper: Technique = {
  id: 'scamper',
  name: 'SCAMPER',
  summary: 'Seven prompts to rework what exists',
  goal: 'improve',
  icon: MagicWandIcon,
  accent: SCAMPER_ACCENT,
  help,
  Body: ScamperBody,
  describeSize: ({ entries }) => formatCount(entries.length, 'note'),
  listExcerpts: ({ entries }) => listNoteExcerpts(LETTER_SECTIONS, entries),
  listResults: ({ entries }) => listNoteExcerpts(LETTER_SECTIONS, entries),
  formatMarkdown: ({ entries }) => formatNotes(LETTER_SECTIONS, entries),
};
