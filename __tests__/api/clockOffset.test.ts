import { estimateClockOffset } from '../../src/api/clockOffset';

test('the first estimate assumes that the server answered at the midpoint', () => {
  const sample = { sentAt: 1_000, receivedAt: 1_200, serverTime: 6_100 };

  expect(estimateClockOffset(null, sample)).toBe(5_000);
});

test('a slow response does not displace an estimate that it is consistent with', () => {
  const sample = { sentAt: 1_000, receivedAt: 16_000, serverTime: 20_900 };

  expect(estimateClockOffset(5_000, sample)).toBe(5_000);
});

test.each([3_600_000, -3_600_000])(
  'an estimate of %i ms is replaced once a sample contradicts it',
  previousOffsetMs => {
    const sample = { sentAt: 1_000, receivedAt: 1_200, serverTime: 1_100 };

    expect(estimateClockOffset(previousOffsetMs, sample)).toBe(0);
  },
);
