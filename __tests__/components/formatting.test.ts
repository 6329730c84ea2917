import {
  formatCount,
  formatRelativeTime,
} from '../../src/components/formatting';

const CURRENT_TIME = new Date(2027, 0, 10, 15, 0).getTime();

test.each([
  [new Date(2027, 0, 10, 15, 5), 'just now'],
  [new Date(2027, 0, 10, 14, 58), '2 min ago'],
  [new Date(2027, 0, 10, 14, 0), '1 hour ago'],
  [new Date(2027, 0, 9, 23, 0), 'yesterday'],
  [new Date(2027, 0, 6, 9, 0), '4 days ago'],
  [new Date(2026, 11, 24, 9, 0), '24 Dec 2026'],
])('%s is formatted as "%s"', (date, expectedText) => {
  expect(formatRelativeTime(date.getTime(), CURRENT_TIME)).toBe(expectedText);
});

test.each([
  [0, '0 words'],
  [1, '1 word'],
  [1200, '1,200 words'],
])('a count of %i is formatted as "%s"', (count, expectedText) => {
  expect(formatCount(count, 'word')).toBe(expectedText);
});
