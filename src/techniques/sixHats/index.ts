import { formatCount } from '../../components/formatting';
import { CowboyHatIcon } from '../../components/ui/icons';
import { filterBySection } from '../common/entryQueries';
import { formatNotes, listNoteExcerpts } from '../sectioned/notes';
import type { Technique } from '../types';
import { help } from './help';
import { HAT_SECTIONS, SixHatsBody } from './SixHatsBody';

export const sixHats: Technique = {
  id: 'sixHats',
  name: 'Six Thinking Hats',
  summary: 'See a problem from six sides',
  goal: 'analyze',
  icon: CowboyHatIcon,
  accent: { light: '#1D4ED8', dark: '#7FB0FF' },
  help,
  Body: SixHatsBody,
  describeSize: ({ entries }) => formatCount(entries.length, 'note'),
  listExcerpts: ({ entries }) => listNoteExcerpts(HAT_SECTIONS, entries),
  listResults: ({ entries }) => {
    const conclusions = filterBySection(entries, 'blue');
    return listNoteExcerpts(
      HAT_SECTIONS,
      conclusions.length > 0 ? conclusions : entries,
    );
  },
  formatMarkdown: ({ entries }) => formatNotes(HAT_SECTIONS, entries),
};
