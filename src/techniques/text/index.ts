import { formatCount } from '../../components/formatting';
import { TextAaIcon } from '../../components/ui/icons';
import { escapeMarkdown } from '../common/markdown';
import type { Excerpt, FileContent, Technique } from '../types';
import { help } from './help';
import { TextBody } from './TextBody';
import { countWords, splitParagraphs } from './textModel';

function listParagraphs({ file }: FileContent): Excerpt[] {
  return splitParagraphs(file.body).map(paragraph => ({
    entryId: null,
    text: paragraph,
  }));
}

export const text: Technique = {
  id: 'text',
  name: 'Write text',
  summary: 'Write freely and see what turns up',
  goal: 'generate',
  icon: TextAaIcon,
  accent: { light: '#475569', dark: '#A9B6C8' },
  help,
  Body: TextBody,
  describeSize: ({ file }) => formatCount(countWords(file.body), 'word'),
  listExcerpts: listParagraphs,
  listResults: listParagraphs,
  formatMarkdown: ({ file }) => splitParagraphs(file.body).map(escapeMarkdown),
};
