import fc from 'fast-check';
import type { EntrySource, FileSource } from '../../../src/domain/copies';
import {
  getLinkedSections,
  TECHNIQUE_RULES,
} from '../../../src/domain/techniqueRules';
import { isBlank, normalizeSingleLine } from '../../../src/domain/text';
import type { TechniqueId } from '../../../src/domain/types';
import { parseBackup } from '../../../src/features/backup/readBackup';
import { restoreFiles } from '../../../src/features/backup/restoreModel';
import { serializeBackup } from '../../../src/features/backup/writeBackup';
import { selectOwnFiles, selectProjects } from '../../../src/store/selectors';
import { TECHNIQUES } from '../../../src/techniques/registry';
import { unwrap, type Phone } from '../../sync/support/phone';
import {
  createFile,
  launchPhone,
  setUpSharedFile,
} from '../../sync/support/scenarios';
import { advanceTime } from '../../sync/support/time';
import { buildState } from '../home/buildState';
import { FIXTURE_TEXT } from './fixtureText';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 12 };

const textArbitrary = fc
  .string({ unit: 'binary', minLength: 1, maxLength: 30 })
  .filter(text => !isBlank(normalizeSingleLine(text)));

function createFileArbitrary(technique: TechniqueId): fc.Arbitrary<FileSource> {
  const { sections } = TECHNIQUE_RULES[technique];
  const hasEntries = sections.length > 0;
  const entryArbitrary = fc.record({
    text: textArbitrary,
    sectionIndex: fc.nat(),
    score: fc.nat(5),
    selected: fc.boolean(),
    resolved: fc.boolean(),
    sourceFileTitle: fc.option(textArbitrary.map(normalizeSingleLine)),
  });
  return fc.record({
    technique: fc.constant(technique),
    title: textArbitrary,
    problem: textArbitrary,
    body: hasEntries ? fc.constant('') : textArbitrary,
    projectId: fc.constantFrom(null, 'first', 'second'),
    entries: fc
      .array(entryArbitrary, { maxLength: hasEntries ? 8 : 0 })
      .map(drafts =>
        linkEntries(
          technique,
          drafts.map(({ sectionIndex, ...fields }, index) => ({
            ...fields,
            id: `entry-${index}`,
            section: sections[sectionIndex % sections.length],
          })),
        ),
      ),
  });
}

/** Gives each entry the links that its section requires, and drops it if their targets are missing. */
function linkEntries(
  technique: TechniqueId,
  entries: EntrySource[],
): EntrySource[] {
  return entries.flatMap(entry => {
    const links = getLinkedSections(technique, entry.section ?? null);
    if (!links.parentId) {
      return entry;
    }
    const [parent, related] = entries.filter(
      ({ section }) => section === links.parentId,
    );
    return parent && (related || !links.relatedId)
      ? {
          ...entry,
          parentId: parent.id,
          relatedId: links.relatedId && related?.id,
        }
      : [];
  });
}

/** A phone's files by technique, with each id replaced by what it refers to. */
function describeFiles(phone: Phone) {
  return Object.fromEntries(
    selectOwnFiles(phone.state).map(
      ({ id, technique, title, problem, body, projectId, createdAt }) => {
        const entryIds = phone.getEntries(id).map(entry => entry.id);
        const entries = phone.getEntries(id).map(entry => ({
          text: entry.text,
          section: entry.section,
          score: entry.score,
          selected: entry.selected,
          resolved: entry.resolved,
          sourceFileTitle: entry.sourceFileTitle,
          parentIndex: entryIds.indexOf(entry.parentId ?? ''),
          relatedIndex: entryIds.indexOf(entry.relatedId ?? ''),
        }));
        const projectTitle = phone.state.projects[projectId ?? '']?.title;
        return [
          technique,
          { title, problem, body, createdAt, projectTitle, entries },
        ];
      },
    ),
  );
}

function restoreText(phone: Phone, text: string, fileCount?: number) {
  const backup = unwrap(parseBackup(text));
  return restoreFiles(phone.appStore, backup, backup.files.slice(0, fileCount));
}

test('backup then restore reproduces files of all ten techniques', async () => {
  const filesArbitrary = fc.tuple(
    ...TECHNIQUES.map(({ id }) => createFileArbitrary(id)),
  );
  const projects = ['first', 'second', 'empty'].map(id => ({ id, title: id }));

  await fc.assert(
    fc.asyncProperty(filesArbitrary, async files => {
      const [oldPhone, newPhone] = [await launchPhone(), await launchPhone()];
      unwrap(oldPhone.actions.importCopies({ files, projects }));

      unwrap(restoreText(newPhone, unwrap(serializeBackup(oldPhone.state, 0))));

      expect(describeFiles(newPhone)).toEqual(describeFiles(oldPhone));
      expect(selectProjects(newPhone.state)).toHaveLength(projects.length);
    }),
    PROPERTY_OPTIONS,
  );
});

test('a version 1 backup restored while signed in reaches another phone', async () => {
  const phone = await launchPhone('owner');

  unwrap(restoreText(phone, FIXTURE_TEXT));
  await advanceTime(5000);

  const otherPhone = await launchPhone('owner');
  await advanceTime(5000);
  expect(phone.state.syncStatus.state).toBe('saved');
  expect(describeFiles(otherPhone)).toEqual(describeFiles(phone));
});

test('a restore that doesn’t fit changes nothing', async () => {
  const phone = await launchPhone();
  createFile(phone);
  const { files, projects } = phone.state;

  const result = restoreText(phone, FIXTURE_TEXT);

  expect(result).toMatchObject({ ok: false, reason: 'fileLimit' });
  expect([phone.state.files, phone.state.projects]).toEqual([files, projects]);
});

test('a second restore adds copies to the project that the first one created', async () => {
  const phone = await launchPhone();
  unwrap(restoreText(phone, FIXTURE_TEXT, 1));

  unwrap(restoreText(phone, FIXTURE_TEXT, 2));

  const projectIds = selectProjects(phone.state).map(({ id }) => id);
  expect(projectIds).toHaveLength(1);
  expect(selectOwnFiles(phone.state).map(file => file.projectId)).toEqual(
    Array(3).fill(projectIds[0]),
  );
});

test('a backup holds no user id or e-mail address', async () => {
  const { owner, editor } = await setUpSharedFile();

  const text = unwrap(serializeBackup(owner.state, 0));

  expect(text).not.toMatch(
    new RegExp(`@|${owner.getUserId()}|${editor.getUserId()}`),
  );
});

test('a backup leaves out files shared with the user', async () => {
  const { editor } = await setUpSharedFile();

  const text = unwrap(serializeBackup(editor.state, 0));

  expect(JSON.parse(text).files).toEqual([]);
});

test('an erased entry is backed up only if it has dependents', () => {
  const state = buildState([
    {
      technique: 'qa',
      entries: [
        { id: 'answered', section: 'question', text: 'Erased' },
        { section: 'question', text: 'Erased' },
        { section: 'answer', parentId: 'answered', text: 'Kept' },
      ],
    },
  ]);
  const entries = state.entriesByFileId['file-0']!.map(entry => ({
    ...entry,
    text: entry.text.replace('Erased', ''),
  }));

  const text = unwrap(
    serializeBackup({ ...state, entriesByFileId: { 'file-0': entries } }, 0),
  );

  expect(
    unwrap(parseBackup(text)).files[0]?.entries.map(entry => entry.text),
  ).toEqual(['', 'Kept']);
});

test('a file that could not be restored is not written to a backup', () => {
  const state = buildState([{ entries: [{ text: 'Idea', section: 'red' }] }]);

  expect(serializeBackup(state, 0)).toMatchObject({
    ok: false,
    message: expect.stringContaining('“File 0”: Entry 1 isn’t in a section'),
  });
});
