import { describeUnsyncedWork } from '../../../src/features/account/unsyncedWork';

test.each([
  [0, 0, 0, ''],
  [1, 0, 0, '1 unsynced change'],
  [0, 2, 1, '2 unsent drafts and 1 recovered text'],
  [3, 1, 2, '3 unsynced changes, 1 unsent draft and 2 recovered texts'],
])(
  'describes %i changes, %i drafts and %i recovered texts as %p',
  (changeCount, draftCount, recoveredTextCount, expectedText) => {
    expect(
      describeUnsyncedWork({ changeCount, draftCount, recoveredTextCount }),
    ).toBe(expectedText);
  },
);
