import { screen } from '@testing-library/react-native';
import { SAMPLE_FILES } from '../../../dev/seeds/sampleFiles';
import {
  chooseFromFileMenu,
  pressButton,
  renderEditor,
} from '../../support/editorSteps';

test('Cancel returns to the editor and shares nothing', async () => {
  const app = await renderEditor(SAMPLE_FILES.brainstorm);
  await chooseFromFileMenu('Export PDF');

  await pressButton('Cancel');

  expect(screen.getByLabelText('Add an idea')).toBeOnTheScreen();
  expect(app.device.getState().sharedItems).toEqual([]);
});

test('a dismissed share sheet leaves the preview open with no error', async () => {
  const app = await renderEditor(SAMPLE_FILES.brainstorm);
  await app.setDeviceState({ shareOutcome: 'dismissed' });
  await chooseFromFileMenu('Export PDF');

  await pressButton('Share or save');

  expect(screen.getByRole('button', { name: 'Share or save' })).toBeEnabled();
  expect(screen.queryByText(/couldn’t/)).toBeNull();
});
