import { TECHNIQUE_RULES } from '../../src/domain/techniqueRules';
import { getTechnique, TECHNIQUES } from '../../src/techniques/registry';
import { themes } from '../../src/theme';
import { createFileContent } from './fileContent';

function computeLuminance(hexColor: string) {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map(start => {
    const channel = parseInt(hexColor.slice(start, start + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The WCAG contrast ratio. */
function computeContrast(...hexColors: [string, string]) {
  const luminances = hexColors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('the registry has each technique of the domain once', () => {
  const ids = TECHNIQUES.map(({ id }) => id);

  expect(ids.sort()).toEqual(Object.keys(TECHNIQUE_RULES).sort());
});

test.each(['name', 'summary', 'icon'] as const)(
  'no two techniques share their %s',
  key => {
    const values = new Set(TECHNIQUES.map(technique => technique[key]));

    expect(values.size).toBe(TECHNIQUES.length);
  },
);

test('the techniques of a goal are adjacent, as the picker groups them', () => {
  const goals = TECHNIQUES.map(({ goal }) => goal);

  const goalRuns = goals.filter((goal, index) => goal !== goals[index - 1]);

  expect(goalRuns).toEqual(['generate', 'analyze', 'improve']);
});

describe.each(TECHNIQUES)('$name', technique => {
  test('is found by its id', () => {
    expect(getTechnique(technique.id)).toBe(technique);
  });

  test('has a description, steps, tips and an example', () => {
    const { description, steps, tips, example } = technique.help;

    expect(description).not.toBe('');
    expect(steps.length).toBeGreaterThanOrEqual(3);
    expect(tips.length).toBeGreaterThanOrEqual(1);
    expect(example.lines.length).toBeGreaterThanOrEqual(1);
  });

  test.each(Object.values(themes))(
    'has an accent that keeps 4.5:1 on its fill and the background, $scheme',
    ({ resolveAccent, colors }) => {
      const { color, fill } = resolveAccent(technique.accent);

      expect(computeContrast(color, fill)).toBeGreaterThanOrEqual(4.5);
      expect(
        computeContrast(color, colors.editorBackground),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );

  test('has no excerpts or results in an empty file', () => {
    const content = createFileContent(technique.id, []);

    expect(technique.listExcerpts(content)).toEqual([]);
    expect(technique.listResults(content)).toEqual([]);
  });
});
