import { screen, waitFor } from '@testing-library/react-native';
import {
  blurInput,
  chooseFromEntryMenu,
  getButton,
  openFile,
  performAccessibilityAction,
  pressButton,
  renderEditor,
  typeText,
} from '../../support/editorSteps';
import {
  createBrainstorm,
  listIdeas,
} from '../../techniques/brainstorm/ideaQueries';

async function typeInPlace(currentText: string, label: string, text: string) {
  await pressButton(currentText);
  await typeText(label, text);
}

describe('an entry', () => {
  test('is saved on blur', async () => {
    await renderEditor(createBrainstorm(['Signal']));
    await typeInPlace('Signal', 'Idea', 'Signal Box');

    await blurInput('Idea');

    expect(listIdeas()).toEqual(['Signal Box']);
  });

  test('is saved after the debounce delay', async () => {
    await renderEditor(createBrainstorm(['Signal']));

    await typeInPlace('Signal', 'Idea', 'Signal Box');

    await waitFor(() => expect(listIdeas()).toEqual(['Signal Box']));
  });

  test('keeps the space before the caret when it is saved', async () => {
    await renderEditor(createBrainstorm(['Signal']));

    await typeInPlace('Signal', 'Idea', 'Signal Box ');

    await waitFor(() => expect(listIdeas()).toEqual(['Signal Box']));
    expect(screen.getByLabelText('Idea')).toHaveDisplayValue('Signal Box ', {
      normalizer: text => text,
    });
  });

  test('keeps unsaved text when the user goes back at once', async () => {
    await renderEditor(createBrainstorm(['Signal']));
    await typeInPlace('Signal', 'Idea', 'Signal Box');

    await pressButton('Back');
    await openFile('Café names');

    expect(listIdeas()).toEqual(['Signal Box']);
  });

  test('keeps unsaved text when the app is backgrounded and killed at once', async () => {
    const app = await renderEditor(createBrainstorm(['Signal']));
    await typeInPlace('Signal', 'Idea', 'Signal Box');

    await app.restart();
    await openFile('Café names');

    expect(listIdeas()).toEqual(['Signal Box']);
  });

  test('keeps text that is too long to save, also after leaving the screen', async () => {
    await renderEditor(createBrainstorm(['Signal']));
    const longText = 'a'.repeat(2001);
    await typeInPlace('Signal', 'Idea', longText);

    await pressButton('Back');
    await openFile('Café names');

    expect(screen.getByLabelText('Idea')).toHaveDisplayValue(longText);
    expect(screen.getByText(/too long to save/)).toBeOnTheScreen();
  });

  test('is deleted from its menu', async () => {
    await renderEditor(createBrainstorm(['A', 'B']));

    await chooseFromEntryMenu('A', 'Delete');

    expect(listIdeas()).toEqual(['B']);
  });

  test('returns to its position on Undo', async () => {
    await renderEditor(createBrainstorm(['A', 'B']));
    await chooseFromEntryMenu('A', 'Delete');

    await pressButton('Undo');

    expect(listIdeas()).toEqual(['A', 'B']);
  });

  test('that was erased letter by letter returns whole on Undo', async () => {
    await renderEditor(createBrainstorm(['Signal Box']));
    await typeInPlace('Signal Box', 'Idea', 'Sig');
    await waitFor(() => expect(listIdeas()).toEqual(['Sig']));
    await typeText('Idea', '');
    await blurInput('Idea');

    await pressButton('Undo');

    expect(listIdeas()).toEqual(['Signal Box']);
  });

  test('is copied from its menu', async () => {
    const app = await renderEditor(createBrainstorm(['Signal Box']));

    await chooseFromEntryMenu('Signal Box', 'Copy');

    expect(app.device.getState().clipboardText).toBe('Signal Box');
  });

  test('offers its menu to a screen reader', async () => {
    await renderEditor(createBrainstorm(['Signal Box']));

    await performAccessibilityAction('Signal Box', 'longpress');

    expect(getButton('Delete')).toBeOnTheScreen();
  });
});

describe('the heading', () => {
  test('saves a trimmed title', async () => {
    await renderEditor(createBrainstorm());
    await typeInPlace('Café names', 'Title', '  Bakery names ');

    await blurInput('Title');

    expect(getButton('Bakery names')).toBeOnTheScreen();
  });

  test('restores a title that was left blank', async () => {
    await renderEditor(createBrainstorm());
    await typeInPlace('Café names', 'Title', ' ');

    await blurInput('Title');

    expect(getButton('Café names')).toBeOnTheScreen();
  });

  test('adds a problem', async () => {
    await renderEditor(createBrainstorm());
    await typeInPlace('Add a problem', 'Problem', 'Short and warm');

    await blurInput('Problem');

    expect(getButton('Short and warm')).toBeOnTheScreen();
  });
});
