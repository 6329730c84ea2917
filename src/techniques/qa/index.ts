import { formatCount } from '../../components/formatting';
import { ChatsCircleIcon } from '../../components/ui/icons';
import {
  filterByParent,
  listChildExcerpts,
  listNestedExcerpts,
} from '../common/entryQueries';
import { createExcerpts } from '../common/excerpts';
import { formatEntryText, formatHeading } from '../common/markdown';
import type { Technique } from '../types';
import { help } from './help';
import { QaBody } from './QaBody';
import { listQuestions } from './questions';

export const qa: Technique = {
  id: 'qa',
  name: 'Questions and Answers',
  summary: 'Ask your way to a solution',
  goal: 'analyze',
  icon: ChatsCircleIcon,
  accent: { light: '#5B3FD1', dark: '#B0A2FF' },
  help,
  Body: QaBody,
  describeSize: ({ entries }) =>
    formatCount(listQuestions(entries).length, 'question'),
  listExcerpts: ({ entries }) => listNestedExcerpts(entries, 'question'),
  listResults: ({ entries }) => {
    const questions = listQuestions(entries);
    const answers = [
      ...questions.filter(({ resolved }) => resolved),
      ...questions.filter(({ resolved }) => !resolved),
    ].flatMap(question => listChildExcerpts(entries, question));
    return answers.length > 0 ? answers : createExcerpts(questions);
  },
  formatMarkdown: ({ entries }) =>
    listQuestions(entries).flatMap(question => [
      formatHeading(
        2,
        formatEntryText(question) + (question.resolved ? ' ✓' : ''),
      ),
      ...filterByParent(entries, question.id).map(formatEntryText),
    ]),
};
