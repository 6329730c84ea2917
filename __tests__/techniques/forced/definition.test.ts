import type { NewEntry } from '../../../src/domain/types';
import { forced } from '../../../src/techniques/forced';
import { createFileContent } from '../fileContent';

const kite = { section: 'word', text: 'kite' };
const soup = { section: 'word', text: 'soup' };
const link = {
  section: 'link',
  text: 'Both *rise*',
  parentId: 'soup',
  relatedId: 'kite',
};
const solution = { section: 'solution', text: 'A rooftop lunch' };

function createContent(inputs: NewEntry[]) {
  return createFileContent('forced', inputs);
}

test('the excerpts give each link its pair, in either order of its ids', () => {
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
    expectedEntries.map(({ text }) => text),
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
