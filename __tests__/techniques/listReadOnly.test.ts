import { screen } from '@testing-library/react-native';
import { SAMPLE_FILES } from '../../dev/seeds/sampleFiles';
import { TEST_LOGINS } from '../../dev/testLogins';
import { renderGuestEditor } from '../support/sharedEditor';

test.each([
  ['sixHats', 'A Sunday shift costs £260 in wages'],
  ['scamper', 'Swap stamps for a jar of buttons'],
  ['attributes', 'Hinge it to the cup'],
  ['qa', 'No answer yet'],
  ['transformation', 'Build planters from the crates'],
] as const)(
  'a viewer of %s can read, but not add or reorder',
  async (technique, expectedText) => {
    await renderGuestEditor(SAMPLE_FILES[technique], 'viewer');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryAllByLabelText(/^(Add|Ask|Reorder) /)).toEqual([]);
    expect(screen.queryAllByPlaceholderText(/./)).toEqual([]);
  },
);

test('a viewer can’t resolve a question', async () => {
  await renderGuestEditor(SAMPLE_FILES.qa, 'viewer');

  expect(screen.getByRole('checkbox', { name: /regulars/ })).toBeDisabled();
});

test('an entry shows the name of its author to others', async () => {
  const entries = [{ section: 'red', text: 'Uneasy' }];

  await renderGuestEditor({ ...SAMPLE_FILES.sixHats, entries }, 'viewer');

  expect(screen.getByText(TEST_LOGINS.owner.displayName)).toBeOnTheScreen();
});
