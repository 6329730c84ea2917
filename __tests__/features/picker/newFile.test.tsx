import { act, fireEvent, screen } from '@testing-library/react-native';
import { SAMPLE_FILES, TEN_SAMPLE_FILES } from '../../../dev/seeds/sampleFiles';
import { TECHNIQUES } from '../../../src/techniques/registry';
import {
  chooseFromEntryMenu,
  getButton,
  pressButton,
  typeText,
} from '../../support/editorSteps';
import { renderApp } from '../../support/renderApp';

async function renderNewFileSheet() {
  await renderApp();
  await pressButton('New file');
  await pressButton('Brainstorming');
}

async function renderContinuationPicker() {
  await renderApp({ files: [SAMPLE_FILES.brainstorm] });
  await pressButton('Café names');
  await chooseFromEntryMenu('Signal Box', 'Continue with another technique');
}

describe('the picker', () => {
  test('lists every technique with its summary and help', async () => {
    await renderApp();

    await pressButton('New file');

    for (const { name, summary } of TECHNIQUES) {
      expect(screen.getByText(summary)).toBeVisible();
      expect(screen.getByLabelText(`Help for ${name}`)).toBeVisible();
    }
  });
});

describe('the new-file sheet', () => {
  test('opens an editor whose Back leads to Home', async () => {
    await renderNewFileSheet();
    await typeText('Title', '  Café names ');

    await pressButton('Create file');
    await pressButton('Back');

    expect(getButton('Café names')).toBeVisible();
  });

  test('refuses a blank title', async () => {
    await renderNewFileSheet();
    await typeText('Title', '   ');

    await pressButton('Create file');

    expect(screen.getByText('Give it a title.')).toBeVisible();
  });

  test.each([
    ['Title', 81],
    ['Problem (optional)', 1_001],
  ])('keeps and reports a %s of %i characters', async (label, length) => {
    await renderNewFileSheet();

    await typeText(label, 'a'.repeat(length));

    expect(screen.getByText(/This has 1 too many/)).toBeVisible();
    expect(screen.getByLabelText(label)).toHaveDisplayValue('a'.repeat(length));
  });

  test('creates one file on a double tap', async () => {
    await renderNewFileSheet();
    await typeText('Title', 'Café names');
    const button = getButton('Create file');

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await pressButton('Back');

    expect(screen.getByText('1 of 10 files')).toBeVisible();
  });
});

describe('a continuation', () => {
  test('fills in the title and the problem', async () => {
    await renderContinuationPicker();

    await pressButton('Six Thinking Hats');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Signal Box');
    expect(screen.getByLabelText('Problem (optional)')).toHaveDisplayValue(
      /railway bridge/,
    );
  });

  test('survives a visit to Help', async () => {
    await renderContinuationPicker();

    await pressButton('Help for SCAMPER');
    await pressButton('Start with this technique');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Signal Box');
  });

  test('opens an editor whose Back leads to the source file', async () => {
    await renderContinuationPicker();
    await pressButton('Six Thinking Hats');

    await pressButton('Create file');
    await pressButton('Back');

    expect(screen.getByLabelText('Add an idea')).toBeVisible();
  });

  test('states the file limit before a technique is chosen', async () => {
    await renderApp({ files: TEN_SAMPLE_FILES });
    await pressButton('Café names');

    await chooseFromEntryMenu('Signal Box', 'Continue with another technique');

    expect(screen.getByText(/basic edition holds 10 files/)).toBeOnTheScreen();
  });
});
