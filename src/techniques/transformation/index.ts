import { formatCount } from '../../components/formatting';
import { PathIcon } from '../../components/ui/icons';
import type { Entry } from '../../domain/types';
import { filterBySection } from '../common/entryQueries';
import { createExcerpts } from '../common/excerpts';
import { formatEntryText, formatList } from '../common/markdown';
import type { Excerpt, FileContent, Technique } from '../types';
import { help } from './help';
import { listStages } from './stages';
import { TransformationBody } from './TransformationBody';

function listStageExcerpts(entries: readonly Entry[]): Excerpt[] {
  const stages = listStages(entries);
  return createExcerpts(stages, stage => `Stage ${stages.indexOf(stage) + 1}`);
}

function listExcerpts({ entries }: FileContent): Excerpt[] {
  return [
    ...createExcerpts(filterBySection(entries, 'start'), () => 'Start'),
    ...listStageExcerpts(entries),
    ...createExcerpts(filterBySection(entries, 'end'), () => 'End'),
  ];
}

function formatEndpoints(label: string, entries: readonly Entry[]): string[] {
  return entries.map(entry => `**${label}:** ${formatEntryText(entry)}`);
}

export const transformation: Technique = {
  id: 'transformation',
  name: 'Transformation',
  summary: 'Find the stages from start to end',
  goal: 'analyze',
  icon: PathIcon,
  accent: { light: '#15733A', dark: '#63D98C' },
  help,
  Body: TransformationBody,
  describeSize: ({ entries }) =>
    formatCount(listStages(entries).length, 'stage'),
  listExcerpts,
  listResults: content => {
    const stages = listStageExcerpts(content.entries);
    return stages.length > 0 ? stages : listExcerpts(content);
  },
  formatMarkdown: ({ entries }) => [
    ...formatEndpoints('Start', filterBySection(entries, 'start')),
    formatList(listStages(entries).map(formatEntryText), 'numbered'),
    ...formatEndpoints('End', filterBySection(entries, 'end')),
  ],
};
