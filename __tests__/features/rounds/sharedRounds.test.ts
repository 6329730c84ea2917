import { screen, waitFor } from '@testing-library/react-native';
import type { DeviceState } from '../../../dev/standIns/deviceState';
import { TEST_LOGINS } from '../../../dev/testLogins';
import type { RoundKind } from '../../../src/domain/types';
import {
  chooseFromFileMenu,
  getButton,
  openFile,
  pressButton,
  submitText,
  typeText,
} from '../../support/editorSteps';
import { renderApp } from '../../support/renderApp';
import { renderGuestEditor } from '../../support/sharedEditor';
import {
  createBrainstorm,
  listIdeas,
} from '../../techniques/brainstorm/ideaQueries';

async function renderRound(
  kind: RoundKind,
  deviceState?: Partial<DeviceState>,
) {
  const app = await renderGuestEditor(
    createBrainstorm(['A', 'B', 'C']),
    'editor',
    deviceState,
  );
  await app.runAsOwner(actions =>
    actions.startRound(app.fileId, { kind, durationSeconds: 300 }),
  );
  await screen.findByRole('timer');
  return {
    ...app,
    endRound: () => app.runAsOwner(actions => actions.endRound(app.fileId)),
  };
}

test('a phone whose clock is 71 s fast shows the server’s remaining time', async () => {
  await renderRound('timer', { clockOffset: 71_000 });

  expect(screen.getByRole('timer')).toHaveTextContent(/^(5:0[01]|4:[3-5]\d)$/);
});

test('a guest can’t extend or end a round', async () => {
  await renderRound('timer');

  expect(screen.queryByRole('button', { name: '+1 minute' })).toBeNull();
  expect(screen.queryByRole('button', { name: 'End round' })).toBeNull();
});

test('a guest isn’t offered more time when the timer ends', async () => {
  const app = await renderRound('timer');

  await app.endRound();

  expect(
    await screen.findByText('The owner decides what comes next.'),
  ).toBeOnTheScreen();
});

test.each([
  ['timer', 'The others are writing'],
  ['silent', 'New ideas appear when time is up'],
] as const)('a viewer of a %s round reads %p', async (kind, expectedText) => {
  const app = await renderGuestEditor(createBrainstorm(), 'viewer');
  await app.runAsOwner(actions => actions.setCollaborative(app.fileId, true));

  await app.runAsOwner(actions =>
    actions.startRound(app.fileId, { kind, durationSeconds: 300 }),
  );

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('offline, Start is disabled in a collaborative file, with the reason', async () => {
  const app = await renderApp({
    user: TEST_LOGINS.owner,
    files: [{ ...createBrainstorm(), guestRole: 'editor' }],
  });
  await openFile('Café names');
  await app.setDeviceState({ isConnected: false });

  await chooseFromFileMenu('Start a round');

  expect(getButton('Start')).toBeDisabled();
  expect(screen.getByText(/need a connection/)).toBeOnTheScreen();
});

describe('a silent round', () => {
  async function renderWithOwnersIdea() {
    const app = await renderRound('silent');
    await app.runAsOwner(actions =>
      actions.addEntry(app.fileId, { text: 'Secret' }),
    );
    await screen.findByText('Owner · 1 idea');
    return app;
  }

  test('shows the user’s ideas, and only the count of the others’', async () => {
    await renderWithOwnersIdea();

    await submitText('Add an idea', 'Mine');

    expect(screen.getByText('Mine')).toBeOnTheScreen();
    expect(screen.queryByText('Secret')).toBeNull();
  });

  test('keeps the others’ ideas out of the text export', async () => {
    const app = await renderWithOwnersIdea();

    await chooseFromFileMenu('Send as text');

    expect(app.device.getState().sharedItems[0]?.content).toBe(
      '# Café names\n\n- A\n- B\n- C\n',
    );
  });

  test('keeps the others’ ideas out of the PDF', async () => {
    const app = await renderWithOwnersIdea();
    await chooseFromFileMenu('Export PDF');

    await pressButton('Share or save');

    expect(app.device.getState().sharedItems[0]?.content).toContain('3 ideas');
    expect(app.device.getState().sharedItems[0]?.content).not.toContain(
      'Secret',
    );
  });

  test('shows all ideas once it ends', async () => {
    const app = await renderWithOwnersIdea();

    await app.endRound();

    await waitFor(() => expect(listIdeas()).toEqual(['A', 'B', 'C', 'Secret']));
  });

  test('keeps a guest’s draft when it ends', async () => {
    const app = await renderRound('silent');
    await typeText('Add an idea', 'Half a thou');

    await app.endRound();

    await screen.findByText('Everyone’s ideas are showing.');
    expect(screen.getByLabelText('Add an idea')).toHaveDisplayValue(
      'Half a thou',
    );
  });
});

describe('a vote', () => {
  async function castVotes(ideaTexts: string[]) {
    for (const text of ideaTexts) {
      await pressButton(`Vote for ${text}`);
    }
  }

  test('refuses a fourth vote', async () => {
    await renderRound('vote');

    await castVotes(['A', 'A', 'B', 'C']);

    expect(
      await screen.findByText('You have used all 3 of your votes.'),
    ).toBeOnTheScreen();
  });

  test('lets a vote be taken back', async () => {
    await renderRound('vote');
    await castVotes(['A', 'A', 'B']);

    await pressButton('Take back a vote for A');

    expect(await screen.findByText('1 vote left')).toBeOnTheScreen();
  });

  test('counts the people who have voted', async () => {
    await renderRound('vote');

    await castVotes(['A', 'B']);

    expect(await screen.findByText('1 of 2 voted')).toBeOnTheScreen();
  });

  test('disables its buttons offline', async () => {
    const app = await renderRound('vote');

    await app.setDeviceState({ isConnected: false });

    expect(getButton('Vote for A')).toBeDisabled();
  });

  test('says that voting needs a connection', async () => {
    const app = await renderRound('vote');

    await app.setDeviceState({ isConnected: false });

    expect(screen.getByText('Voting needs a connection')).toBeOnTheScreen();
  });

  test('is rejoined with its ballot after a restart', async () => {
    const app = await renderRound('vote');
    await castVotes(['A']);
    await app.runAsOwner(actions => actions.syncNow());

    await app.restart();
    await openFile('Café names');

    expect(await screen.findByText('2 votes left')).toBeOnTheScreen();
  });

  test('ends in ranked results', async () => {
    const app = await renderRound('vote');
    await castVotes(['A', 'C', 'C']);

    await app.endRound();

    await screen.findByText('1 person · 3 votes');
    const labels = screen
      .getAllByRole('checkbox')
      .map(row => row.props.accessibilityLabel);
    expect(labels).toEqual(['C, 2 votes', 'A, 1 vote']);
  });

  test('leaves the list in its own order', async () => {
    const app = await renderRound('vote');
    await castVotes(['C']);
    await app.endRound();
    await screen.findByText('Vote results');

    await pressButton('Back to the list');

    expect(listIdeas()).toEqual(['A', 'B', 'C']);
  });
});
