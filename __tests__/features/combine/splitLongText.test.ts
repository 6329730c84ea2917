import fc from 'fast-check';
import { countCodePoints, sanitizeText } from '../../../src/domain/text';
import { splitLongText } from '../../../src/features/combine/splitLongText';

test('keeps every non-blank code point, in parts within maxLength', () => {
  const textArbitrary = fc.string({
    unit: fc.constantFrom('a', '咖', '😀', ' ', '.'),
    size: 'medium',
  });

  fc.assert(
    fc.property(
      textArbitrary,
      fc.integer({ min: 1, max: 20 }),
      (text, maxLength) => {
        const parts = splitLongText(text, maxLength);

        expect(parts.map(sanitizeText).join('').replace(/ /g, '')).toBe(
          text.replace(/ /g, ''),
        );
        expect(parts.filter(part => countCodePoints(part) > maxLength)).toEqual(
          [],
        );
      },
    ),
    { seed: 1, numRuns: 200 },
  );
});
