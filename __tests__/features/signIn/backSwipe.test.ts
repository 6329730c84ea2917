import { fireEventAsync, screen } from '@testing-library/react-native';
import { SAMPLE_FILES } from '../../../dev/seeds/sampleFiles';
import { TEST_LOGINS } from '../../../dev/testLogins';
import { renderApp } from '../../support/renderApp';
import { findButton, openSignIn, requestCode, signIn } from './steps';

const { email } = TEST_LOGINS.owner;

/** Sends the event that react-native-screens sends on iOS when a back swipe ends. */
async function swipeBack() {
  const topScreen = screen.root
    .findAll(node => String(node.type) === 'RNSScreen')
    .at(-1)!;
  await fireEventAsync(
    topScreen,
    topScreen.props.preventNativeDismiss
      ? 'nativeDismissCancelled'
      : 'dismissed',
    { nativeEvent: { dismissCount: 1 } },
  );
}

test('on the address step it leaves sign-in', async () => {
  await renderApp();
  await openSignIn();

  await swipeBack();

  expect(await findButton('Back up and restore')).toBeOnTheScreen();
});

test('on the code step it returns to the address', async () => {
  await renderApp();
  await openSignIn();
  await requestCode(email);
  await screen.findByLabelText('6-digit code');

  await swipeBack();

  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue(email);
});

test('on the name step it continues to the upload prompt', async () => {
  const app = await renderApp({ files: [SAMPLE_FILES.brainstorm] });
  await openSignIn();
  await signIn(app, email);
  await screen.findByLabelText('Your name');

  await swipeBack();

  expect(await findButton('Upload 1 file')).toBeOnTheScreen();
});
