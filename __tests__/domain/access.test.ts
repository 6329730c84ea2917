import {
  canDeleteEntry,
  canEditEntries,
  canOpenFile,
  isWaitingForAnotherWriter,
} from '../../src/domain/access';

test.each([
  { role: 'owner', collaborative: false, canOpen: true, canEdit: true },
  { role: 'editor', collaborative: true, canOpen: true, canEdit: true },
  { role: 'editor', collaborative: false, canOpen: false, canEdit: false },
  { role: 'viewer', collaborative: true, canOpen: true, canEdit: false },
  { role: 'viewer', collaborative: false, canOpen: true, canEdit: false },
] as const)(
  '$role, collaborative $collaborative: open $canOpen, edit $canEdit',
  file => {
    expect([canOpenFile(file), canEditEntries(file)]).toEqual([
      file.canOpen,
      file.canEdit,
    ]);
  },
);

test.each([
  ['owner', 'other', true],
  ['editor', 'self', true],
  ['editor', 'other', false],
  ['viewer', 'self', false],
] as const)('%s deleting an entry by %s: %s', (role, authorId, expected) => {
  const file = { role, collaborative: true };

  expect(canDeleteEntry(file, { authorId }, 'self')).toBe(expected);
});

test.each([
  ['corpse', true, ['other', 'self'], true],
  ['corpse', true, ['self', 'other'], false],
  ['corpse', true, [], false],
  ['corpse', false, ['self'], false],
  ['brainstorm', true, ['self'], false],
] as const)(
  '%s, collaborative %s, authors %j: waiting is %s',
  (technique, collaborative, authorIds, expected) => {
    const entries = authorIds.map(authorId => ({ authorId }));

    expect(
      isWaitingForAnotherWriter({ technique, collaborative }, entries, 'self'),
    ).toBe(expected);
  },
);
