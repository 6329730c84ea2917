import { formatCount } from '../../components/formatting';
import { IntersectIcon } from '../../components/ui/icons';
import type { Entry } from '../../domain/types';
import { filterBySection } from '../common/entryQueries';
import { createExcerpts } from '../common/excerpts';
import { formatEntryText, formatHeading, formatList } from '../common/markdown';
import { filterNewWords } from '../randomWords/wordEntries';
import type { Excerpt, FileContent, Technique } from '../types';
import { ForcedBody } from './ForcedBody';
import { createWordEntry, listPairs, MAX_WORD_COUNT } from './forcedModel';
import { help } from './help';

function listWordExcerpts(entries: readonly Entry[]): Excerpt[] {
  return createExcerpts(filterBySection(entries, 'word'));
}

function listLinkExcerpts(entries: readonly Entry[]): Excerpt[] {
  return listPairs(entries).flatMap(({ first, second, links }) =>
    createExcerpts(links, () => `${first.text} + ${second.text}`),
  );
}

function listSolutionExcerpts(entries: readonly Entry[]): Excerpt[] {
  return createExcerpts(filterBySection(entries, 'solution'), () => 'Solution');
}

function describeSize({ entries }: FileContent): string {
  const words = formatCount(filterBySection(entries, 'word').length, 'word');
  const linkCount = filterBySection(entries, 'link').length;
  return linkCount > 0 ? `${words}, ${formatCount(linkCount, 'link')}` : words;
}

function formatMarkdown({ entries }: FileContent): string[] {
  const links = listPairs(entries).flatMap(pair =>
    pair.links.map(
      link =>
        `**${formatEntryText(pair.first)} + ${formatEntryText(pair.second)}**: ${formatEntryText(link)}`,
    ),
  );
  const blocksByHeading = {
    Words: formatList(filterBySection(entries, 'word').map(formatEntryText)),
    Links: formatList(links),
    Solution: filterBySection(entries, 'solution')
      .map(formatEntryText)
      .join('\n\n'),
  };
  return Object.entries(blocksByHeading).flatMap(([heading, block]) =>
    block === '' ? [] : [formatHeading(2, heading), block],
  );
}

export const forced: Technique = {
  id: 'forced',
  name: 'Forced relationship',
  summary: 'Find links between unrelated words',
  goal: 'generate',
  icon: IntersectIcon,
  accent: { light: '#0D6B64', dark: '#4FD8C4' },
  help,
  Body: ForcedBody,
  describeSize,
  listExcerpts: ({ entries }) => [
    ...listWordExcerpts(entries),
    ...listLinkExcerpts(entries),
    ...listSolutionExcerpts(entries),
  ],
  listResults: ({ entries }) =>
    [listSolutionExcerpts(entries), listLinkExcerpts(entries)].find(
      excerpts => excerpts.length > 0,
    ) ?? listWordExcerpts(entries),
  formatMarkdown,
  createInitialEntries: texts =>
    filterNewWords(texts.map(createWordEntry)).slice(0, MAX_WORD_COUNT),
};
