import { formatCount } from '../../components/formatting';
import { PuzzlePieceIcon } from '../../components/ui/icons';
import {
  filterByParent,
  listChildExcerpts,
  listNestedExcerpts,
} from '../common/entryQueries';
import { createExcerpts } from '../common/excerpts';
import { formatEntryText, formatHeading, formatList } from '../common/markdown';
import type { Technique } from '../types';
import { AttributesBody } from './AttributesBody';
import { help } from './help';
import { listParts } from './parts';

export const attributes: Technique = {
  id: 'attributes',
  name: 'Attributes and improvements',
  summary: 'Split it up, improve each part',
  goal: 'improve',
  icon: PuzzlePieceIcon,
  accent: { light: '#B23A0A', dark: '#FDA468' },
  help,
  Body: AttributesBody,
  describeSize: ({ entries }) => formatCount(listParts(entries).length, 'part'),
  listExcerpts: ({ entries }) => listNestedExcerpts(entries, 'part'),
  listResults: ({ entries }) => {
    const parts = listParts(entries);
    const improvements = parts.flatMap(part =>
      listChildExcerpts(entries, part),
    );
    return improvements.length > 0 ? improvements : createExcerpts(parts);
  },
  formatMarkdown: ({ entries }) =>
    listParts(entries).flatMap((part, index) => [
      formatHeading(2, `${index + 1}. ${formatEntryText(part)}`),
      formatList(filterByParent(entries, part.id).map(formatEntryText)),
    ]),
};
