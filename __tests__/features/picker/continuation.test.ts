import fc from 'fast-check';
import type { TechniqueId } from '../../../src/domain/types';
import { validateFileSource } from '../../../src/domain/validation';
import { findContinuationSource } from '../../../src/features/picker/continuationSource';
import { buildContinuationPrefill } from '../../../src/features/picker/filePrefill';
import { selectEntries } from '../../../src/store/selectors';
import { getTechnique, TECHNIQUES } from '../../../src/techniques/registry';
import { buildState, type FileFixture } from '../home/buildState';

const OWNER = {
  userId: 'owner',
  displayName: 'Owner',
  role: 'owner',
  email: null,
} as const;
const EDITOR = {
  userId: 'editor',
  displayName: 'Editor',
  role: 'editor',
  email: null,
} as const;

function findSource(fixture: FileFixture) {
  const state = buildState([
    { title: 'Café names', problem: 'A warm name', ...fixture },
  ]);
  const entryIds = selectEntries(state, 'file-0').map(entry => entry.id);
  return findContinuationSource(state, { fileId: 'file-0', entryIds });
}

function buildPrefill(
  fixture: FileFixture,
  techniqueId: TechniqueId = 'sixHats',
) {
  return buildContinuationPrefill(
    findSource(fixture)!,
    getTechnique(techniqueId),
  );
}

test('makes a short entry the title, under the same problem', () => {
  expect(buildPrefill({ texts: ['Signal Box'] })).toMatchObject({
    title: 'Signal Box',
    problem: 'A warm name',
    warning: undefined,
  });
});

test('keeps an entry that exceeds the title limit whole in the problem', () => {
  const text = '😀'.repeat(81);

  expect(buildPrefill({ texts: [text] })).toMatchObject({
    title: `${'😀'.repeat(79)}…`,
    problem: text,
    warning: undefined,
  });
});

test('warns when an entry exceeds the problem limit', () => {
  const { warning } = buildPrefill({ texts: ['a'.repeat(1_001)] });

  expect(warning).toBe(
    'This is too long to bring in full. All of it stays in “Café names”.',
  );
});

test('lists several entries in the problem', () => {
  expect(buildPrefill({ texts: ['Signal Box', 'Slow Train'] })).toMatchObject({
    title: 'Café names (Six Thinking Hats)',
    problem: '• Signal Box\n• Slow Train',
  });
});

test('counts the entries that fit the problem', () => {
  const texts = ['a', 'b', 'c'].map(letter => letter.repeat(400));

  expect(buildPrefill({ texts }).warning).toMatch(/room for 2 of your 3/);
});

test('turns kept words into the words of a Forced relationship', () => {
  const texts = ['lantern', 'orchard'];

  const { entries } = buildPrefill(
    { technique: 'randomWords', texts },
    'forced',
  );

  expect(entries).toEqual(texts.map(text => ({ section: 'word', text })));
});

test('warns about words past the sixth', () => {
  const texts = ['car', 'carpet', 'egg', 'fig', 'hat', 'ink', 'pet'];

  expect(buildPrefill({ texts }, 'forced').warning).toMatch(/6 of your 7/);
});

test('keeps the project', () => {
  expect(buildPrefill({ projectId: 'project-0' }).projectId).toBe('project-0');
});

test('carries only the last segment of an Exquisite Corpse', () => {
  const source = findSource({ technique: 'corpse', texts: ['folded', 'last'] });

  expect(source?.excerpts.map(excerpt => excerpt.text)).toEqual(['last']);
});

test('warns that a hidden segment is left out', () => {
  const { warning } = buildPrefill({
    technique: 'corpse',
    texts: ['folded', 'last'],
  });

  expect(warning).toMatch(/keeps hidden/);
});

test('has no source in a file that the user cannot open', () => {
  expect(findSource({ role: 'editor', collaborative: false })).toBeUndefined();
});

test.each([
  ['the owner of a file with guests', 'owner', [OWNER, EDITOR], true],
  ['the owner of a file without guests', 'owner', [OWNER], false],
  ['a guest', 'viewer', [OWNER, EDITOR], false],
] as const)('decides the guest offer for %s', (_, role, members, isOffered) => {
  const { guestSource } = buildPrefill({ role, members });

  expect(guestSource !== undefined).toBe(isOffered);
});

test('always produces a file that is within the limits', () => {
  const textArbitrary = fc
    .tuple(
      fc.constantFrom('a', 'é\n', '😀', 'two words '),
      fc.integer({ min: 1, max: 200 }),
    )
    .map(([unit, count]) => unit.repeat(count).trim());
  const property = fc.property(
    fc.array(textArbitrary, { maxLength: 12 }),
    fc.constantFrom(...TECHNIQUES.map(({ id }) => id)),
    (texts, technique) => {
      const prefill = buildPrefill({ title: 'T'.repeat(80), texts }, technique);

      expect(
        validateFileSource({ technique, title: '', ...prefill }),
      ).toMatchObject({ ok: true });
    },
  );

  fc.assert(property, { seed: 1 });
});
