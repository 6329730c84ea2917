import { screen } from '@testing-library/react-native';
import {
  chooseFromFileMenu,
  pressButton,
  pressRadio,
  typeText,
} from '../support/editorSteps';
import { renderGuestEditor } from '../support/sharedEditor';
import { createBrainstorm } from '../techniques/brainstorm/ideaQueries';

async function renderSilentRound() {
  const { fileId, runAsOwner } = await renderGuestEditor(
    createBrainstorm(['Earlier idea']),
  );
  await runAsOwner(actions =>
    actions.startRound(fileId, { kind: 'silent', durationSeconds: 300 }),
  );
  await runAsOwner(actions =>
    actions.addEntry(fileId, { text: 'Secret idea' }),
  );
  await screen.findByText('Owner · 1 idea');
}

test('search doesn’t find an idea that a silent round withholds', async () => {
  await renderSilentRound();
  await pressButton('Back');

  await typeText('Search files and ideas', 'idea');

  expect(await screen.findByText('1 match in 1 file')).toBeOnTheScreen();
  expect(screen.queryByText(/Secret/)).toBeNull();
});

test('Combine doesn’t offer an idea that a silent round withholds', async () => {
  await renderSilentRound();

  await chooseFromFileMenu('Combine');
  await pressRadio('Merge entries');

  expect(await screen.findByText('Earlier idea')).toBeOnTheScreen();
  expect(screen.queryByText(/Secret/)).toBeNull();
});
