import { MAX_BACKUP_BYTES } from '../../../src/features/backup/backupSchema';
import {
  parseBackup,
  readBackup,
} from '../../../src/features/backup/readBackup';
import { TECHNIQUES } from '../../../src/techniques/registry';
import { unwrap } from '../../sync/support/phone';
import version1 from './fixtures/version1.json';
import { editFixture, FIXTURE_TEXT } from './fixtureText';

function matchRefusal(cause: string) {
  return expect.objectContaining({
    ok: false,
    message: expect.stringContaining(cause),
  });
}

test('the version 1 fixture holds a file of every technique', () => {
  const { files } = unwrap(parseBackup(FIXTURE_TEXT));

  expect(files.map(file => file.technique).sort()).toEqual(
    TECHNIQUES.map(({ id }) => id).sort(),
  );
});

test.each([
  ['a byte order mark', `\uFEFF${FIXTURE_TEXT}`],
  ['CRLF line endings', FIXTURE_TEXT.replace(/\n/g, '\r\n')],
  ['tab indentation', JSON.stringify(version1, null, '\t')],
  ['no indentation', JSON.stringify(version1)],
  ['an unknown field', editFixture('files.0.colour', 'red')],
  ['a time zone offset', editFixture('createdAt', '2027-01-10T09:00:00+01:00')],
])('a backup with %s parses like the original', (_, text) => {
  expect(unwrap(parseBackup(text))).toEqual(unwrap(parseBackup(FIXTURE_TEXT)));
});

test.each([
  ['an empty file', '', 'is empty'],
  ['a truncated backup', FIXTURE_TEXT.slice(0, -2), 'cut short'],
  [
    'a backup truncated after its format',
    FIXTURE_TEXT.slice(0, 35),
    'cut short',
  ],
  ['plain text', 'Milk, eggs', 'isn’t a Sparkfold backup'],
  ['JSON null', 'null', 'isn’t a Sparkfold backup'],
  [
    'another app’s JSON',
    '{"version": 7, "files": []}',
    'isn’t a Sparkfold backup',
  ],
  [
    'a newer version',
    '{"format": "sparkfold-backup", "version": 3}',
    'newer version',
  ],
  [
    'a backup without content',
    JSON.stringify({ ...version1, files: [], projects: [] }),
    'no files or projects',
  ],
])('%s is refused with its cause', (_, text, cause) => {
  expect(parseBackup(text)).toEqual(matchRefusal(cause));
});

const [idea] = version1.files[0]!.entries;

test.each<[string, unknown, string]>([
  ['version', '1', '“version”'],
  ['files.0.technique', 'mindMap', '“files.0.technique”'],
  ['files.0.createdAt', '04/01/2027', '“files.0.createdAt”'],
  ['files.0.createdAt', '0000-01-01T00:00:00Z', '“files.0.createdAt”'],
  ['files.0.entries.0.score', 6, '“files.0.entries.0.score”'],
  ['files.0.title', ' ', 'title or one of its entries is empty'],
  ['files.0.body', 'Hidden', 'free text'],
  ['files.0.projectId', 'p2', 'project is missing'],
  ['files.0.entries.1.id', 'e1', 'same id'],
  ['files.0.entries.1.sourceFileTitle', '', 'source file'],
  ['files.0.entries.1.parentId', 'e1', 'Entry 2 is linked'],
  [
    'files.1.entries.0.section',
    'purple',
    '“Open on Sundays?”: Entry 1 isn’t in a section',
  ],
  ['files.2.entries.0.text', 'a'.repeat(201), '1 too many'],
  ['files.3.entries', [idea], 'isn’t in a section of Write text'],
  ['files.5.entries.0.relatedId', 'e1', 'Entry 1 is linked'],
  ['files.6.entries.1.parentId', null, 'Entry 2 is linked'],
  ['files.7.entries.1.parentId', 'e2', 'Entry 2 is linked'],
  ['projects.0.title', '', 'title is empty'],
  ['files.0.entries', Array(1001).fill(idea), '1,001 entries'],
  ['files', Array(1001).fill(version1.files[0]), 'more files'],
])(
  'an invalid %s is refused with its cause (case %#)',
  (path, value, cause) => {
    expect(parseBackup(editFixture(path, value))).toEqual(matchRefusal(cause));
  },
);

test('a document over 20 MB is refused without being read', async () => {
  const readText = jest.fn();

  const result = await readBackup({
    name: 'large.json',
    byteCount: MAX_BACKUP_BYTES + 1,
    readText,
  });

  expect(result).toEqual(matchRefusal('over 20 MB'));
  expect(readText).not.toHaveBeenCalled();
});

test('a document over 20 MB is refused when its provider reports no size', async () => {
  const readText = async () => FIXTURE_TEXT.padEnd(MAX_BACKUP_BYTES + 1);

  const result = await readBackup({
    name: 'large.json',
    byteCount: 0,
    readText,
  });

  expect(result).toEqual(matchRefusal('over 20 MB'));
});

test('a document that can’t be decoded is refused', async () => {
  const readText = () => Promise.reject(new Error('Invalid UTF-8'));

  const result = await readBackup({
    name: 'photo.jpg',
    byteCount: 10,
    readText,
  });

  expect(result).toEqual(matchRefusal('couldn’t be read'));
});
