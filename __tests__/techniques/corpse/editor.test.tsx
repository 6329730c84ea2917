import { screen } from '@testing-library/react-native';
import type { SeedFile } from '../../../dev/seeds/seedTypes';
import { TEST_LOGINS } from '../../../dev/testLogins';
import {
  chooseFromEntryMenu,
  chooseFromFileMenu,
  getButton,
  openFile,
  pressButton,
  pressRadio,
  renderEditor,
  submitText,
  typeText,
} from '../../support/editorSteps';
import { renderApp } from '../../support/renderApp';
import { renderGuestEditor } from '../../support/sharedEditor';

const COMPOSER_LABEL = 'Continue the story';
const file: SeedFile = {
  technique: 'corpse',
  title: 'Night ferry',
  entries: ['A heron', 'read the manual', 'upside down'],
};

/** Includes covered screens and accessibility labels. */
function expectTextAbsent(pattern: RegExp) {
  const options = { includeHiddenElements: true };
  expect(screen.queryAllByText(pattern, options)).toHaveLength(0);
  expect(screen.queryAllByLabelText(pattern, options)).toHaveLength(0);
}

describe('while folded', () => {
  test('Home and the editor show only the last segment', async () => {
    await renderEditor(file);

    expect(getButton('upside down')).toBeOnTheScreen();
    expectTextAbsent(/heron|manual/);
  });

  test('search finds no earlier segment', async () => {
    await renderApp({ files: [file] });

    await typeText('Search files and ideas', 'heron');

    expect(screen.getByText('Nothing found')).toBeOnTheScreen();
    expectTextAbsent(/A heron|Night ferry/);
  });

  test('Send as text holds only the last segment', async () => {
    const app = await renderEditor(file);

    await chooseFromFileMenu('Send as text');

    expect(app.device.getState().sharedItems[0]?.content).toBe(
      '# Night ferry\n\n_2 segments folded away_\n\nupside down\n',
    );
  });

  test('the Undo toast does not quote a segment deleted while revealed', async () => {
    await renderEditor(file);
    await pressButton('Reveal');
    await pressRadio('Segments');
    await chooseFromEntryMenu('A heron', 'Delete');

    await pressButton('Fold again');

    expect(getButton('Undo')).toBeOnTheScreen();
    expectTextAbsent(/heron.*deleted/);
  });
});

test('the character count ignores trailing white space', async () => {
  await renderEditor(file);

  await typeText(COMPOSER_LABEL, 'and  ');

  expect(screen.getByText('3/200')).toBeOnTheScreen();
});

describe('adding a segment', () => {
  test('hides the previous one', async () => {
    await renderEditor(file);

    await submitText(COMPOSER_LABEL, 'and steered');

    expect(getButton('and steered')).toBeOnTheScreen();
    expect(screen.queryByText('upside down')).not.toBeOnTheScreen();
  });

  test('is allowed twice in a row in a solo file', async () => {
    await renderEditor(file);

    await submitText(COMPOSER_LABEL, 'and steered');
    await submitText(COMPOSER_LABEL, 'for the moon');

    expect(screen.getByText('4 segments folded away')).toBeOnTheScreen();
    expect(screen.queryByText('and steered')).not.toBeOnTheScreen();
  });

  test('accepts 199 letters and an emoji', async () => {
    const text = `${'a'.repeat(199)}😀`;
    await renderEditor(file);

    await submitText(COMPOSER_LABEL, text);

    expect(getButton(text)).toBeOnTheScreen();
  });

  test('refuses a family emoji at the limit and keeps the text', async () => {
    const text = `${'a'.repeat(199)}👨‍👩‍👧`;
    await renderEditor(file);

    await submitText(COMPOSER_LABEL, text);

    expect(screen.getByText(/This has 4 too many/)).toBeOnTheScreen();
    expect(screen.getByLabelText(COMPOSER_LABEL)).toHaveDisplayValue(text);
  });

  test('keeps the text at the entry limit', async () => {
    const entries = Array.from({ length: 100 }, (_, index) => `part ${index}`);
    await renderEditor({ ...file, entries });

    await submitText(COMPOSER_LABEL, 'one more');

    expect(screen.getByText(/A file holds 100 entries/)).toBeOnTheScreen();
    expect(screen.getByLabelText(COMPOSER_LABEL)).toHaveDisplayValue(
      'one more',
    );
  });
});

describe('Reveal', () => {
  test('shows the whole composition', async () => {
    await renderEditor(file);

    await pressButton('Reveal');

    expect(
      screen.getByText('A heron read the manual upside down'),
    ).toBeOnTheScreen();
  });

  test('sends the whole composition as text', async () => {
    const app = await renderEditor(file);
    await pressButton('Reveal');

    await pressButton('Send as text');

    expect(app.device.getState().sharedItems[0]?.content).toBe(
      '# Night ferry\n\nA heron read the manual upside down\n',
    );
  });

  test('ends when the file is closed', async () => {
    await renderEditor(file);
    await pressButton('Reveal');

    await pressButton('Back');
    await openFile(file.title);

    expectTextAbsent(/heron|manual/);
  });
});

describe('in a shared file', () => {
  const oneSegmentFile = { ...file, entries: ['A heron'] };

  test('Enter out of turn adds nothing and keeps the draft', async () => {
    await renderGuestEditor(oneSegmentFile);
    await submitText(COMPOSER_LABEL, 'read the manual');

    await submitText(COMPOSER_LABEL, 'upside down');

    expect(screen.getByText('1 segment folded away')).toBeOnTheScreen();
    expect(screen.getByLabelText(COMPOSER_LABEL)).toHaveDisplayValue(
      'upside down',
    );
  });

  test('a viewer has no composer', async () => {
    await renderGuestEditor(oneSegmentFile, 'viewer');

    expect(getButton('Reveal')).toBeOnTheScreen();
    expect(screen.queryByLabelText(COMPOSER_LABEL)).not.toBeOnTheScreen();
  });

  test('a waiting owner with no editor is offered an invitation', async () => {
    await renderApp({
      user: TEST_LOGINS.owner,
      files: [{ ...oneSegmentFile, guestRole: 'editor' }],
    });

    await openFile(file.title);

    expect(getButton('Invite')).toBeOnTheScreen();
  });
});
