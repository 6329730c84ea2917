import { formatCount } from '../../components/formatting';
import { DiceFiveIcon } from '../../components/ui/icons';
import { createExcerpts } from '../common/excerpts';
import { formatEntryText, formatList } from '../common/markdown';
import type { Technique } from '../types';
import { help } from './help';
import { RandomWordsBody } from './RandomWordsBody';

export const randomWords: Technique = {
  id: 'randomWords',
  name: 'Random words',
  summary: 'Let chance suggest a new direction',
  goal: 'generate',
  icon: DiceFiveIcon,
  accent: { light: '#B8175A', dark: '#F98DBB' },
  help,
  Body: RandomWordsBody,
  describeSize: ({ entries }) => formatCount(entries.length, 'word'),
  listExcerpts: ({ entries }) => createExcerpts(entries),
  listResults: ({ entries }) => createExcerpts(entries),
  formatMarkdown: ({ entries }) => [formatList(entries.map(formatEntryText))],
};
