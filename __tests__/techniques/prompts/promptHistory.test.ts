import fc from 'fast-check';
import { GENERAL_PROMPTS } from '../../../src/techniques/prompts/generalPrompts';
import { appendRandomPrompt } from '../../../src/techniques/prompts/promptHistory';
import { LETTERS } from '../../../src/techniques/scamper/letters';
import { HATS } from '../../../src/techniques/sixHats/hats';

const DECK = ['a', 'b', 'c', 'd', 'e'];
const PROPERTY_OPTIONS = { seed: 1 };
const threePassesOfRandomValues = fc.array(
  fc.double({ min: 0, max: 1, maxExcluded: true, noNaN: true }),
  { minLength: DECK.length * 3, maxLength: DECK.length * 3 },
);

function drawPrompts(randomValues: number[]) {
  let history: string[] = [];
  return randomValues.map(value => {
    history = appendRandomPrompt(history, DECK, () => value);
    return history[history.length - 1];
  });
}

test('each pass through a deck draws every prompt once', () => {
  fc.assert(
    fc.property(threePassesOfRandomValues, randomValues => {
      const prompts = drawPrompts(randomValues);

      for (let start = 0; start < prompts.length; start += DECK.length) {
        expect(prompts.slice(start, start + DECK.length).sort()).toEqual(DECK);
      }
    }),
    PROPERTY_OPTIONS,
  );
});

test('no prompt is drawn twice in a row, even between passes', () => {
  fc.assert(
    fc.property(threePassesOfRandomValues, randomValues =>
      drawPrompts(randomValues).every(
        (prompt, index, prompts) => prompt !== prompts[index - 1],
      ),
    ),
    PROPERTY_OPTIONS,
  );
});

test('restarting one deck keeps the history of another', () => {
  const history = appendRandomPrompt(['other', ...DECK], DECK, () => 0);

  expect(history).toEqual(['other', 'a']);
});

test.each([...HATS, ...LETTERS])('$name has five prompts', ({ prompts }) => {
  expect(prompts).toHaveLength(5);
});

test('no prompt is in two decks, or twice in one', () => {
  const prompts = [
    ...GENERAL_PROMPTS,
    ...[...HATS, ...LETTERS].flatMap(section => section.prompts),
  ];

  expect(new Set(prompts).size).toBe(prompts.length);
});
