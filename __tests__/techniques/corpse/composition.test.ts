import { joinSegments } from '../../../src/techniques/corpse/composition';

test.each([
  [['The ferry', 'left'], 'The ferry left'],
  [['The ferry left', ', at last'], 'The ferry left, at last'],
  [['a half-', 'baked plan'], 'a half-baked plan'],
  [['and then -', 'nothing'], 'and then - nothing'],
])('joinSegments(%j) is %j', (texts, expectedText) => {
  expect(joinSegments(texts.map(text => ({ text })))).toBe(expectedText);
});
