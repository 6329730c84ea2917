import { formatCount } from '../../components/formatting';
import { ScrollIcon } from '../../components/ui/icons';
import { createExcerpts } from '../common/excerpts';
import { formatEntryText } from '../common/markdown';
import type { Excerpt, FileContent, Technique } from '../types';
import { describeFoldedSegments } from './composition';
import { CorpseBody } from './CorpseBody';
import { help } from './help';

function listLastSegment({ entries }: FileContent): Excerpt[] {
  return createExcerpts(entries.slice(-1), () => 'Last segment');
}

function formatFoldedComposition({ entries }: FileContent): string[] {
  const foldedCount = entries.length - 1;
  return [
    ...(foldedCount > 0 ? [`_${describeFoldedSegments(foldedCount)}_`] : []),
    ...entries.slice(-1).map(formatEntryText),
  ];
}

/** Only the editor's Reveal shows more than the last segment. */
export const corpse: Technique = {
  id: 'corpse',
  name: 'Exquisite Corpse',
  summary: 'Continue a story you can’t see',
  goal: 'generate',
  icon: ScrollIcon,
  accent: { light: '#9B1BA8', dark: '#E9A0F5' },
  help,
  Body: CorpseBody,
  deletionMessage: 'Segment deleted',
  describeSize: ({ entries }) => formatCount(entries.length, 'segment'),
  listExcerpts: listLastSegment,
  listResults: listLastSegment,
  formatMarkdown: formatFoldedComposition,
};
