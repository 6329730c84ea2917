import { computeUpdatedAt, reconcile } from '../../src/sync/reconcile';

function buildChange(previous: string, text: string) {
  return { fields: { text }, previous: { text: previous }, editedAt: 1 };
}

function reconcileText(
  remoteText: string,
  input: Partial<Parameters<typeof reconcile>[0]>,
) {
  return reconcile({
    remote: { text: remoteText, score: 4 },
    sent: null,
    queued: null,
    isPendingLater: false,
    ...input,
  });
}

const NOTHING_PENDING = { change: null, losingValues: {} };

test('a field with no pending change takes the remote value', () => {
  expect(reconcileText('B', {})).toEqual(NOTHING_PENDING);
});

test('a remote value equal to the pending one acknowledges it', () => {
  const sent = buildChange('A', 'B');

  expect(reconcileText('B', { sent })).toEqual(NOTHING_PENDING);
});

test('a remote value equal to the previous one keeps the change, even an earlier one', () => {
  const queued = buildChange('A', 'B');

  expect(reconcileText('A', { queued })).toEqual({
    change: queued,
    losingValues: {},
  });
});

test('a later pending change wins, and the remote text loses', () => {
  const queued = buildChange('A', 'B');

  expect(reconcileText('C', { queued, isPendingLater: true })).toEqual({
    change: buildChange('C', 'B'),
    losingValues: { text: 'C' },
  });
});

test('an earlier pending change loses', () => {
  expect(reconcileText('C', { queued: buildChange('A', 'B') })).toEqual({
    change: null,
    losingValues: { text: 'B' },
  });
});

test.each(['A', 'AA'])(
  'a queued edit after a sent one is no conflict with remote %s',
  remoteText => {
    const input = {
      sent: buildChange('A', 'AA'),
      queued: buildChange('AA', 'AAA'),
    };

    expect(reconcileText(remoteText, input)).toEqual({
      change: buildChange(remoteText, 'AAA'),
      losingValues: {},
    });
  },
);

test('reverting an applied edit is sent', () => {
  const input = { sent: buildChange('A', 'B'), queued: buildChange('B', 'A') };

  expect(reconcileText('B', input).change).toEqual(buildChange('B', 'A'));
});

test('a sent creation is acknowledged by an equal row', () => {
  const sent = { fields: { text: 'A' }, previous: {}, editedAt: 1 };

  expect(reconcileText('A', { sent })).toEqual(NOTHING_PENDING);
});

test('a sent creation loses to a row with other text', () => {
  const sent = { fields: { text: 'A' }, previous: {}, editedAt: 1 };

  expect(reconcileText('B', { sent })).toEqual({
    change: null,
    losingValues: { text: 'A' },
  });
});

test('an edit time gets the clock offset', () => {
  expect(computeUpdatedAt(1000, 500, 100)).toBe(1500);
});

test('an edit time stays above the stored updatedAt', () => {
  expect(computeUpdatedAt(1000, -950, 100)).toBe(101);
});
