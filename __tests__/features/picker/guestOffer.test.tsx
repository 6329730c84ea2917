import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { SAMPLE_FILES } from '../../../dev/seeds/sampleFiles';
import { TEST_LOGINS } from '../../../dev/testLogins';
import { createRemotePhone } from '../../support/createRemotePhone';
import {
  chooseFromEntryMenu,
  openFile,
  pressButton,
} from '../../support/editorSteps';
import { renderApp } from '../../support/renderApp';

async function renderGuestOffer(techniqueName: string) {
  const app = await renderApp({
    user: TEST_LOGINS.owner,
    files: [{ ...SAMPLE_FILES.brainstorm, guestRole: 'editor' }],
  });
  await act(() =>
    createRemotePhone(app.server, {
      user: TEST_LOGINS.editor,
      joinCodes: [app.files[0]!.joinCode],
    }),
  );
  await openFile('Café names');
  await screen.findByRole('button', { name: /^Members/ });
  await chooseFromEntryMenu('Signal Box', 'Continue with another technique');
  await pressButton(techniqueName);
  return app;
}

test('says that guests can only read a solo technique', async () => {
  await renderGuestOffer('Transformation');

  expect(screen.getByRole('switch')).toHaveTextContent(
    /Editor will be able to read it/,
  );
});

test('is disabled offline, with the reason', async () => {
  const app = await renderGuestOffer('SCAMPER');

  await app.setDeviceState({ isConnected: false });

  expect(
    screen.getByRole('switch', { name: /needs a connection/ }),
  ).toBeDisabled();
});

test('opens the editor before the server answers', async () => {
  const { network } = await renderGuestOffer('SCAMPER');
  const releaseResponses = network.holdResponses();
  await fireEventAsync.press(screen.getByRole('switch'));

  await pressButton('Create file');

  expect(screen.getByText('Substitute')).toBeOnTheScreen();
  releaseResponses();
  expect(
    await screen.findByText(
      'Your guests will find this file on their Home screen.',
    ),
  ).toBeOnTheScreen();
});

test('offers Retry after an invitation fails', async () => {
  const { network } = await renderGuestOffer('SCAMPER');
  network.addFault({ kind: 'serverError' }, { path: /guests/ });
  await fireEventAsync.press(screen.getByRole('switch'));
  await pressButton('Create file');
  await screen.findByText(/Your guests weren’t added/);

  await pressButton('Retry');

  expect(
    await screen.findByText(
      'Your guests will find this file on their Home screen.',
    ),
  ).toBeOnTheScreen();
});
