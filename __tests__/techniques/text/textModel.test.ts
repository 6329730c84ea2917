import {
  countWords,
  splitParagraphs,
} from '../../../src/techniques/text/textModel';

test.each([
  ['', 0],
  ['  two\n\nwords ', 2],
  ['don’t over-think it', 3],
  ['wait — what? 😀', 2],
  ['سلام. حال شما خوبه؟', 4],
  ['咖啡 time', 3],
])('countWords(%j) is %i', (text, expectedCount) => {
  expect(countWords(text)).toBe(expectedCount);
});

test('splitParagraphs splits at each line break and drops blank lines', () => {
  expect(splitParagraphs(' One\r\n\r\nTwo\n \nThree\n')).toEqual([
    'One',
    'Two',
    'Three',
  ]);
});
