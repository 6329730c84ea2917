import { selectCombinableFiles } from '../../../src/features/combine/combinableFiles';
import {
  buildMergePrefill,
  listMergeSources,
  listResultKeys,
} from '../../../src/features/combine/mergeModel';
import { buildState, type FileFixture } from '../home/buildState';

const PROJECT = {
  id: 'project',
  title: 'Launch',
  problem: 'Be ready',
  ownerId: null,
  createdAt: 0,
  isOnServer: false,
};

function listSources(fixtures: FileFixture[]) {
  const state = buildState(fixtures);
  return listMergeSources(
    selectCombinableFiles(state, []),
    state.entriesByFileId,
  );
}

function mergeResults(fixtures: FileFixture[]) {
  const sources = listSources(fixtures);
  return buildMergePrefill(sources, new Set(listResultKeys(sources)), {
    project: PROJECT,
  });
}

function listCandidates(fixture: FileFixture) {
  return listSources([fixture]).flatMap(source => source.candidates);
}

test('a merged entry has its text and its source file’s title', () => {
  const { entries } = mergeResults([
    {
      entries: [
        { text: 'Chosen', selected: true, score: 4 },
        { text: 'Other' },
      ],
    },
    { technique: 'sixHats', entries: [{ text: 'Note', section: 'red' }] },
  ]);

  expect(entries).toEqual([
    { text: 'Chosen', sourceFileTitle: 'File 0' },
    { text: 'Note', sourceFileTitle: 'File 1' },
  ]);
});

test('an Exquisite Corpse offers only its last segment', () => {
  const candidates = listCandidates({
    technique: 'corpse',
    texts: ['Folded', 'Last'],
  });

  expect(candidates).toMatchObject([{ text: 'Last' }]);
});

test('a file whose collaboration is off offers nothing to its editor', () => {
  expect(
    listCandidates({ role: 'editor', collaborative: false, texts: ['Locked'] }),
  ).toEqual([]);
});

test('equal paragraphs can be chosen separately', () => {
  const candidates = listCandidates({
    technique: 'text',
    body: 'Again\n\nAgain',
  });

  expect(new Set(candidates.map(({ key }) => key)).size).toBe(2);
});

test('a paragraph longer than an entry is offered in parts that end with a sentence', () => {
  const body = 'A sentence of some words. '.repeat(100).trim();

  const candidates = listCandidates({ technique: 'text', body });

  expect(candidates.map(({ text }) => text).join(' ')).toBe(body);
  expect(candidates).toMatchObject([
    {
      context: 'Long paragraph, part 1 of 2',
      text: expect.stringMatching(/words\.$/),
    },
    { context: 'Long paragraph, part 2 of 2' },
  ]);
});

test('the merged file joins the project that holds all of its sources', () => {
  const prefill = mergeResults([
    { projectId: 'project', texts: ['A'] },
    { projectId: 'project', texts: ['B'] },
  ]);

  expect(prefill).toMatchObject({
    projectId: 'project',
    title: 'Launch (results)',
    problem: 'Be ready',
  });
});

test('the merged file joins no project when a source is outside it', () => {
  const prefill = mergeResults([
    { projectId: 'project', texts: ['A'] },
    { texts: ['B'] },
  ]);

  expect(prefill.projectId).toBeUndefined();
});

test('files keep the given order, followed by those that arrived later', () => {
  const files = selectCombinableFiles(buildState([{}, {}, {}]), [
    'file-2',
    'deleted',
    'file-1',
  ]);

  expect(files.map(file => file.id)).toEqual(['file-2', 'file-1', 'file-0']);
});
