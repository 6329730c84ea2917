import {
  listSearchItems,
  searchFiles,
} from '../../../src/features/search/searchModel';
import { parseQuery } from '../../../src/features/search/textMatching';
import type { AppState } from '../../../src/store/state';
import { brainstorm } from '../../../src/techniques/brainstorm';
import { buildState } from '../home/buildState';

function listMatchingTexts(state: AppState, query: string) {
  return searchFiles(state, parseQuery(query)).flatMap(match =>
    match.excerpts.map(excerpt => excerpt.text),
  );
}

afterEach(() => jest.restoreAllMocks());

test('searches the problem and the entries', () => {
  const state = buildState([
    { problem: 'A warm name', texts: ['Warm Window', 'Cold Brew'] },
  ]);

  expect(listMatchingTexts(state, 'warm')).toEqual([
    'A warm name',
    'Warm Window',
  ]);
});

test('ranks a title match above a more recent entry match', () => {
  const state = buildState([{ texts: ['Café'] }, { title: 'Café names' }, {}]);

  const matches = searchFiles(state, ['cafe']);

  expect(matches.map(match => match.file.id)).toEqual(['file-1', 'file-0']);
});

test('skips a file that the user cannot open', () => {
  const state = buildState([
    {
      role: 'editor',
      collaborative: false,
      title: 'Secret',
      texts: ['Secret'],
    },
  ]);

  expect(searchFiles(state, ['secret'])).toEqual([]);
});

test('finds only the last segment of an Exquisite Corpse', () => {
  const state = buildState([
    { technique: 'corpse', texts: ['first heron', 'last heron'] },
  ]);

  expect(listMatchingTexts(state, 'heron')).toEqual(['last heron']);
});

test('finds nothing for a query that is only an accent', () => {
  expect(listMatchingTexts(buildState([{ texts: ['é'] }]), '\u0301')).toEqual(
    [],
  );
});

test('indexes each file once across keystrokes', () => {
  const state = buildState([{ texts: ['Lantern'] }, { texts: ['Orchard'] }]);
  const listExcerpts = jest.spyOn(brainstorm, 'listExcerpts');

  ['l', 'la', 'lan'].forEach(query => searchFiles(state, [query]));

  expect(listExcerpts).toHaveBeenCalledTimes(2);
});

test('indexes a file again after its entries change', () => {
  const state = buildState([{ texts: ['Lantern'] }]);
  searchFiles(state, ['lantern']);
  const { entriesByFileId } = buildState([{ texts: ['Orchard'] }]);

  const texts = listMatchingTexts({ ...state, entriesByFileId }, 'orchard');

  expect(texts).toEqual(['Orchard']);
});

describe('a file with 10 matches', () => {
  const texts = Array.from({ length: 10 }, (_, index) => `Idea ${index}`);
  const matches = searchFiles(buildState([{ texts }]), ['idea']);

  test('hides six while collapsed', () => {
    expect(listSearchItems(matches, []).at(-1)).toMatchObject({
      hiddenCount: 6,
    });
  });

  test('lists all under its header when expanded', () => {
    expect(listSearchItems(matches, ['file-0'])).toHaveLength(11);
  });
});
