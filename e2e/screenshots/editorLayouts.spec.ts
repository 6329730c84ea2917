import { SAMPLE_FILES } from '../../dev/seeds/sampleFiles';
import type { SeedFile } from '../../dev/seeds/seedTypes';
import { seedAndOpenFile } from '../editorSteps';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

const HEADING = {
  title:
    'Ways to fill the café under the old railway bridge on quiet afternoons in winter',
  problem: 'هل نفتح المقهى يوم الأحد، أم نترك يوماً هادئاً للجميع؟',
};
const SENTENCE = 'سلام. حال شما خوبه؟';
const WORDS = ['مكتبة', 'دراجة', 'אופניים'];

const RIGHT_TO_LEFT_FILES: Record<string, SeedFile> = {
  text: { ...SAMPLE_FILES.text, body: `${HEADING.problem}\n\n${SENTENCE}` },
  'random-words': { ...SAMPLE_FILES.randomWords, entries: WORDS },
  forced: {
    ...SAMPLE_FILES.forced,
    entries: [
      {
        section: 'word',
        text: WORDS[0]!,
        children: [{ section: 'link', relatedText: WORDS[1], text: SENTENCE }],
      },
      { section: 'word', text: WORDS[1]! },
    ],
  },
  scamper: {
    ...SAMPLE_FILES.scamper,
    entries: [{ section: 'S', text: SENTENCE }],
  },
};

for (const [name, file] of Object.entries(RIGHT_TO_LEFT_FILES)) {
  test(`${name} with a long title and right-to-left text, at 320 dp and on a tablet`, async ({
    phone,
  }) => {
    await seedAndOpenFile(phone, { ...file, ...HEADING });

    await captureScreen(phone, `${name}-right-to-left`, { size: 'small' });
    await captureScreen(phone, `${name}-tablet`, { size: 'tablet' });
  });
}
