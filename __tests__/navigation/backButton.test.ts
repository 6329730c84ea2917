import { screen } from '@testing-library/react-native';
import { SAMPLE_FILES } from '../../dev/seeds/sampleFiles';
import { TEST_LOGINS } from '../../dev/testLogins';
import { FIXTURE_TEXT } from '../features/backup/fixtureText';
import { findButton, openSignIn, requestCode } from '../features/signIn/steps';
import { setUpBackButton } from '../support/backButton';
import { pressButton, typeText } from '../support/editorSteps';
import { renderApp } from '../support/renderApp';

const pressBackButton = setUpBackButton();

test('Back on the code step returns to the address', async () => {
  await renderApp();
  await openSignIn();
  await requestCode(TEST_LOGINS.owner.email);
  await screen.findByLabelText('6-digit code');

  await pressBackButton();

  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue(
    TEST_LOGINS.owner.email,
  );
});

test('Back on the address step leaves sign-in', async () => {
  await renderApp();
  await openSignIn();

  await pressBackButton();

  expect(await findButton('Back up and restore')).toBeOnTheScreen();
});

test('Back on the restore preview returns to the backup screen', async () => {
  await renderApp({
    deviceState: {
      pickedDocument: { name: 'backup.json', text: FIXTURE_TEXT },
    },
  });
  await pressButton('Account');
  await pressButton('Back up and restore');
  await pressButton('Choose a backup');
  await screen.findByText('Restore this backup?');

  await pressBackButton();

  expect(await findButton('Choose a backup')).toBeOnTheScreen();
});

test('Back on search results returns to the file list', async () => {
  await renderApp({ files: [SAMPLE_FILES.brainstorm] });
  await typeText('Search files and ideas', 'zeppelin');

  await pressBackButton();

  expect(screen.getByText('1 of 10 files')).toBeVisible();
});
