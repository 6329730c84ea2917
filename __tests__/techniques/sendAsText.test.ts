import { SAMPLE_FILES } from '../../dev/seeds/sampleFiles';
import { chooseFromFileMenu, renderEditor } from '../support/editorSteps';

test.each([
  ['sixHats', 'The bakery does not deliver on Sundays'],
  ['scamper', 'Give the free drink first'],
  ['attributes', 'Hinge it to the cup'],
  ['qa', 'Roughly two in three'],
  ['transformation', 'Build planters from the crates'],
  ['forced', 'A drawer of seeds to borrow and bring back'],
  ['randomWords', 'orchard'],
] as const)(
  'Send as text shares the title and entries of a %s file',
  async (technique, expectedText) => {
    const file = SAMPLE_FILES[technique];
    const app = await renderEditor(file);

    await chooseFromFileMenu('Send as text');

    const { content } = app.device.getState().sharedItems[0]!;
    expect(content).toContain(`# ${file.title}`);
    expect(content).toContain(expectedText);
  },
);
