import { SAMPLE_FILES } from '../../dev/seeds/sampleFiles';
import * as entryText from '../../src/techniques/common/EntryText';
import {
  pressButton,
  renderEditor,
  typeAndBlur,
  typeText,
} from '../support/editorSteps';

// Each render of an entry renders its EntryText exactly once.
const entryTextSpy = jest.spyOn(entryText, 'EntryText');

const CASES = [
  { technique: 'sixHats', section: 'white', label: 'Note' },
  { technique: 'attributes', section: 'part', label: 'Part' },
  { technique: 'qa', section: 'question', label: 'Question' },
  { technique: 'transformation', section: 'stage', label: 'Stage' },
] as const;

function renderFullFile({ technique, section }: (typeof CASES)[number]) {
  const entries = Array.from({ length: 100 }, (_, index) => ({
    section,
    text: `Entry ${index + 1}`,
  }));
  return renderEditor({ ...SAMPLE_FILES[technique], entries });
}

async function listRenderedTexts(action: () => Promise<void>) {
  entryTextSpy.mockClear();
  await action();
  return entryTextSpy.mock.calls.map(([{ entry }]) => entry.text);
}

test.each(CASES)(
  '$technique with 100 entries: editing one renders one',
  async testCase => {
    await renderFullFile(testCase);
    await pressButton('Entry 2');

    const texts = await listRenderedTexts(() =>
      typeAndBlur(testCase.label, 'Edited'),
    );

    expect(texts).toEqual(['Edited']);
  },
);

test('typing a question renders no entry', async () => {
  await renderFullFile(CASES[2]);

  const texts = await listRenderedTexts(() =>
    typeText('Ask a question', 'Why'),
  );

  expect(texts).toEqual([]);
});

test('opening the composer of a section renders no note', async () => {
  await renderEditor(SAMPLE_FILES.sixHats);

  const texts = await listRenderedTexts(() =>
    pressButton('Add a note to White'),
  );

  expect(texts).toEqual([]);
});
