import { describeNotice } from '../../../src/features/sync/noticeMessages';

const file = { fileId: 'file', fileTitle: 'Café names' };

test.each([
  { type: 'accessEnded', cause: 'readOnly' },
  { type: 'accessEnded', cause: 'collaborationOff' },
  { type: 'fileGone', cause: 'deleted' },
  { type: 'fileGone', cause: 'removed' },
] as const)(
  '$type ($cause) links to Recovered text only if text was recovered',
  notice => {
    const withText = describeNotice({
      ...notice,
      ...file,
      hasRecoveredText: true,
    });
    const withoutText = describeNotice({
      ...notice,
      ...file,
      hasRecoveredText: false,
    });

    expect(withText?.action).toEqual({ type: 'viewRecoveredText' });
    expect(withoutText).toEqual({
      message: expect.stringContaining('“Café names”'),
    });
  },
);

test('text from a file that has left the phone is reported without an empty title', () => {
  const description = describeNotice({
    type: 'textRecovered',
    cause: 'fileGone',
    fileTitle: '',
  });

  expect(description?.message).toMatch(/^What you were typing is in/);
});

test('an ended round has no toast', () => {
  expect(
    describeNotice({ type: 'roundEnded', fileId: 'file', roundId: 'round' }),
  ).toBeNull();
});
