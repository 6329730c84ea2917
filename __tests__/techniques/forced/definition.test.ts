import { buildEntry } from '../../../src/domain/entries';
import type { Entry, IdeaFile, NewEntry } from '../../../src/domain/types';
import { forced } from '../../../src/techniques/forced';

function createEntry(input: NewEntry) {
  return buildEntry(input, {
    fileId: 'file',
    authorId: null,
    order: 0,
    createdAt: 0,
  });
}

function createContent(entries: Entry[]) {
  return { file: { id: 'file' } as IdeaFile, entries };
}

const kite = createEntry({ section: 'word', text: 'kite' });
const soup = createEntry({ section: 'word', text: 'soup' });
const link = createEntry({
  section: 'link',
  text: 'Both *rise*',
  parentId: soup.id,
  relatedId: kite.id,
});
const solution = createEntry({ section: 'solution', text: 'A rooftop lunch' });

test('the excerpts give each link its pair, whichever way round it is stored', () => {
  const excerpts = forced.listExcerpts(
    createContent([solution, kite, soup, link]),
  );

  expect(excerpts.map(({ text, context }) => [text, context])).toEqual([
    ['kite', undefined],
    ['soup', undefined],
    ['Both *rise*', 'kite + soup'],
    ['A rooftop lunch', 'Solution'],
  ]);
});

test.each([
  ['the solution', [kite, soup, link, solution], [solution]],
  ['the links, without a solution', [kite, soup, link], [link]],
  ['the words, without links', [kite, soup], [kite, soup]],
])('the result is %s', (_, entries, expectedEntries) => {
  const results = forced.listResults(createContent(entries));

  expect(results.map(({ entryId }) => entryId)).toEqual(
    expectedEntries.map(({ id }) => id),
  );
});

test('the Markdown has a heading for each section that has entries', () => {
  expect(forced.formatMarkdown(createContent([kite, soup, link]))).toEqual([
    '## Words',
    '- kite\n- soup',
    '## Links',
    '- **kite + soup**: Both \\*rise\\*',
  ]);
});

test('the initial entries are the first six distinct texts', () => {
  const entries = forced.createInitialEntries!([...'aAbcdefg']);

  expect(entries).toEqual(
    [...'abcdef'].map(text => ({ section: 'word', text })),
  );
});
