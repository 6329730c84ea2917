import { formatCount } from '../../components/formatting';
import { LightbulbIcon } from '../../components/ui/icons';
import { sortByScore } from '../../domain/ordering';
import type { Entry } from '../../domain/types';
import { createExcerpts } from '../common/excerpts';
import { formatEntryText, formatList } from '../common/markdown';
import type { Technique } from '../types';
import { BrainstormBody } from './BrainstormBody';
import { help } from './help';

function formatIdea(idea: Entry): string {
  const marks = ['★'.repeat(idea.score), idea.selected ? '✓' : ''];
  return [formatEntryText(idea), ...marks].filter(Boolean).join(' ');
}

export const brainstorm: Technique = {
  id: 'brainstorm',
  name: 'Brainstorming',
  summary: 'List many ideas, then pick the best',
  goal: 'generate',
  icon: LightbulbIcon,
  accent: { light: '#A14A06', dark: '#FBBF24', lightFillBase: '#D97706' },
  help,
  Body: BrainstormBody,
  canExportPdf: true,
  describeSize: ({ entries }) => formatCount(entries.length, 'idea'),
  listExcerpts: ({ entries }) => createExcerpts(entries),
  listResults: ({ entries }) => {
    const selectedIdeas = entries.filter(idea => idea.selected);
    return createExcerpts(
      sortByScore(selectedIdeas.length > 0 ? selectedIdeas : entries),
    );
  },
  formatMarkdown: ({ entries }) => [formatList(entries.map(formatIdea))],
};
