import { screen } from '@testing-library/react-native';
import { createMemoryServer } from '../../dev/memoryServer';
import { SAMPLE_FILES } from '../../dev/seeds/sampleFiles';
import type { SeedFile } from '../../dev/seeds/seedTypes';
import { TEST_LOGINS } from '../../dev/testLogins';
import { createRemotePhone } from '../support/createRemotePhone';
import { openFile } from '../support/editorSteps';
import { renderApp } from '../support/renderApp';

async function renderAsViewer(file: SeedFile) {
  const server = createMemoryServer();
  const owner = await createRemotePhone(server, {
    user: TEST_LOGINS.owner,
    files: [{ ...file, guestRole: 'viewer' }],
  });
  await renderApp({
    server,
    user: TEST_LOGINS.viewer,
    joinCodes: [owner.files[0]!.joinCode],
  });
  await openFile(file.title);
}

test.each([
  ['sixHats', 'A Sunday shift costs £260 in wages'],
  ['scamper', 'Swap stamps for a jar of buttons'],
  ['attributes', 'Hinge it to the cup'],
  ['qa', 'No answer yet'],
  ['transformation', 'Build planters from the crates'],
] as const)(
  'a viewer of %s can read, but not add or reorder',
  async (technique, expectedText) => {
    await renderAsViewer(SAMPLE_FILES[technique]);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryAllByLabelText(/^(Add|Ask|Reorder) /)).toEqual([]);
    expect(screen.queryAllByPlaceholderText(/./)).toEqual([]);
  },
);

test('a viewer can’t resolve a question', async () => {
  await renderAsViewer(SAMPLE_FILES.qa);

  expect(screen.getByRole('checkbox', { name: /regulars/ })).toBeDisabled();
});

test('an entry shows the name of its author to others', async () => {
  const entries = [{ section: 'red', text: 'Uneasy' }];

  await renderAsViewer({ ...SAMPLE_FILES.sixHats, entries });

  expect(screen.getByText(TEST_LOGINS.owner.displayName)).toBeOnTheScreen();
});
