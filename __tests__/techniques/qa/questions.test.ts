import { applyStarter } from '../../../src/techniques/qa/questions';

test.each([
  ['', 'Why', 'Why '],
  ['is it slow?', 'Why', 'Why is it slow?'],
  ['Why is it slow?', 'When', 'When is it slow?'],
  ['what if ', 'Who', 'Who '],
  ['Whole milk?', 'Why', 'Why Whole milk?'],
])('applyStarter(%j, %j) is %j', (draft, starter, expectedDraft) => {
  expect(applyStarter(draft, starter)).toBe(expectedDraft);
});
