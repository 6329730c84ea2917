import { act, fireEvent, screen } from '@testing-library/react-native';
import { SAMPLE_FILES } from '../../dev/seeds/sampleFiles';
import * as entryText from '../../src/techniques/common/EntryText';
import { pressButton, renderEditor } from '../support/editorSteps';
import { fillSlot, typeText } from './listSteps';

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

/** The list mounts further rows on a timer, so only rows that were mounted count. */
async function listRerenderedTexts(action: () => void) {
  const mountedIds = entryTextSpy.mock.calls.map(([{ entry }]) => entry.id);
  entryTextSpy.mockClear();
  action();
  await act(async () => undefined);
  return entryTextSpy.mock.calls
    .filter(([{ entry }]) => mountedIds.includes(entry.id))
    .map(([{ entry }]) => entry.text);
}

test.each(CASES)(
  '$technique with 100 entries: editing one renders one',
  async testCase => {
    await renderFullFile(testCase);
    await pressButton('Entry 2');

    const texts = await listRerenderedTexts(() =>
      fillSlot(testCase.label, 'Edited'),
    );

    expect(texts).toEqual(['Edited']);
  },
);

test('typing a question renders no entry', async () => {
  await renderFullFile(CASES[2]);

  const texts = await listRerenderedTexts(() =>
    typeText('Ask a question', 'Why'),
  );

  expect(texts).toEqual([]);
});

test('opening the composer of a section renders no note', async () => {
  await renderEditor(SAMPLE_FILES.sixHats);

  const texts = await listRerenderedTexts(() =>
    fireEvent.press(screen.getByLabelText('Add a note to White')),
  );

  expect(texts).toEqual([]);
});
