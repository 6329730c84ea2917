import { SAMPLE_FILES } from '../../dev/seeds/sampleFiles';
import { chooseFromFileMenu, seedAndOpenFile } from '../editorSteps';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from './sceneFixtures';

test('PDF Preview after an error, and with no selected idea', async ({
  phone,
  page,
}) => {
  const file = {
    ...SAMPLE_FILES.brainstorm,
    entries: ['Signal Box', 'سلام. حال شما خوبه؟'],
  };
  await seedAndOpenFile(phone, file);
  await phone.setFailing('pdfRenderer', true);
  await chooseFromFileMenu(page, 'Export PDF');
  await page.getByRole('button', { name: 'Share or save' }).click();
  await expect(page.getByRole('alert')).toContainText('couldn’t be made');
  await captureScreen(phone, 'pdf-preview-error');

  await page.getByRole('checkbox', { name: 'Selected only' }).click();
  await expect(page.getByRole('alert')).toHaveCount(0);
  await captureScreen(phone, 'pdf-preview-empty');
});
