import {
  escapeMarkdown,
  formatHeading,
  formatList,
} from '../../../src/techniques/common/markdown';

test.each([
  ['Steam & Crumb, 3.5 inch', 'Steam & Crumb, 3.5 inch'],
  ['*bold* [link](x)', '\\*bold\\* \\[link\\](x)'],
  ['<img src=x> &amp;', '\\<img src=x\\> \\&amp;'],
  ['# One\n- two\n3. three', '\\# One\n\\- two\n3\\. three'],
])('escapeMarkdown(%j) is %j', (text, expectedMarkdown) => {
  expect(escapeMarkdown(text)).toBe(expectedMarkdown);
});

test('a list item keeps its further lines under its marker', () => {
  expect(formatList(['one\nmore', 'two'], 'numbered')).toBe(
    '1. one\n   more\n2. two',
  );
});

test('a heading is one line', () => {
  expect(formatHeading(2, 'one\n two')).toBe('## one two');
});
