import { screen } from '@testing-library/react-native';
import { createNumberedBrainstorm } from '../../../dev/seeds/sampleFiles';
import {
  chooseFromFileMenu,
  getButton,
  pressButton,
  pressRadio,
  renderEditor,
  toggleCheckbox,
} from '../../support/editorSteps';
import { createBrainstorm } from '../../techniques/brainstorm/ideaQueries';

const IDEAS = ['Steam Room', { text: 'Signal Box', score: 5, selected: true }];

async function renderPreview(file = createBrainstorm(IDEAS)) {
  const app = await renderEditor(file);
  await chooseFromFileMenu('Export PDF');
  return app;
}

async function sharePdf(app: Awaited<ReturnType<typeof renderEditor>>) {
  await pressButton('Share or save');
  return app.device.getState().sharedItems[0]!;
}

test('Export PDF is disabled with no ideas, and says why', async () => {
  await renderEditor(createBrainstorm());

  await pressButton('File menu');

  expect(getButton(/Add an idea first/)).toBeDisabled();
});

test('a file of 100 ideas renders only the first rows', async () => {
  await renderPreview(createNumberedBrainstorm(100));

  expect(
    screen.getAllByRole('img', { name: /score|stars/ }).length,
  ).toBeLessThan(10);
});

test('an unscored idea shows a dash', async () => {
  await renderPreview();

  expect(screen.getByRole('img', { name: 'No score' })).toHaveTextContent('–');
});

test('"Selected only" leaves the other ideas out of the PDF', async () => {
  const app = await renderPreview();
  await toggleCheckbox('Selected only');

  const { content } = await sharePdf(app);

  expect(content).toContain('Signal Box');
  expect(content).not.toContain('Steam Room');
});

test('"Selected only" with no selection disables sharing', async () => {
  await renderPreview(createBrainstorm(['Steam Room']));

  await toggleCheckbox('Selected only');

  expect(getButton('Share or save')).toBeDisabled();
  expect(screen.getByText(/No idea is selected yet/)).toBeOnTheScreen();
});

test('without "Show scores" the PDF has no stars', async () => {
  const app = await renderPreview();
  await toggleCheckbox('Show scores');

  const { content } = await sharePdf(app);

  expect(content).not.toContain('of 5 stars');
});

test('the PDF follows the sort of the editor', async () => {
  const app = await renderEditor(createBrainstorm(IDEAS));
  await pressRadio('Score');
  await chooseFromFileMenu('Export PDF');

  const { content } = await sharePdf(app);

  expect(content).toMatch(/Signal Box[^]*Steam Room/);
});

test('a title with path characters is shared under a safe name', async () => {
  const app = await renderPreview({
    ...createBrainstorm(IDEAS),
    title: 'a/b: "c"',
  });

  const { name } = await sharePdf(app);

  expect(name).toBe('a b c.pdf');
});

test.each([
  ['pdfRenderer', /The PDF couldn’t be made/],
  ['shareSheet', /The PDF couldn’t be shared/],
] as const)(
  'a failing %s gets a message, and sharing stays available',
  async (service, message) => {
    const app = await renderPreview();
    app.device.setFailing(service, true);

    await pressButton('Share or save');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(getButton('Share or save')).toBeEnabled();
  },
);

test('Cancel returns to the editor and shares nothing', async () => {
  const app = await renderPreview();

  await pressButton('Cancel');

  expect(screen.getByLabelText('Add an idea')).toBeOnTheScreen();
  expect(app.device.getState().sharedItems).toEqual([]);
});

test('a dismissed share sheet leaves the preview open with no error', async () => {
  const app = await renderPreview();
  await app.setDeviceState({ shareOutcome: 'dismissed' });

  await pressButton('Share or save');

  expect(getButton('Share or save')).toBeEnabled();
  expect(screen.queryByText(/couldn’t/)).toBeNull();
});
