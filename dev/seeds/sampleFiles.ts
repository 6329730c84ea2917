import type { TechniqueId } from '../../src/domain/types';
import type { SeedEntry, SeedFile } from './seedTypes';

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

function createNotes(textsBySection: Record<string, string[]>): SeedEntry[] {
  return Object.entries(textsBySection).flatMap(([section, texts]) =>
    texts.map(text => ({ section, text })),
  );
}

function createPart(text: string, improvements: string[]): SeedEntry {
  const children = createNotes({ improvement: improvements });
  return { section: 'part', text, children };
}

function createQuestion(text: string, answers: string[] = []): SeedEntry {
  const children = createNotes({ answer: answers });
  return { section: 'question', text, children };
}

function createLink(relatedText: string, text: string): SeedEntry {
  return { section: 'link', relatedText, text };
}

export const SAMPLE_FILES: Record<TechniqueId, SeedFile> = {
  brainstorm: {
    technique: 'brainstorm',
    title: 'Café names',
    problem: 'A short, warm name for the railway bridge café.',
    ageMinutes: 2,
    entries: [
      { text: 'Signal Box', score: 5, selected: true },
      { text: 'The Slow Train', score: 4, selected: true },
      { text: 'Under the Arches', score: 3 },
      { text: 'Platform Brew', score: 2 },
      'Steam & Crumb',
      'Something about the sound of the last train home',
    ],
  },
  sixHats: {
    technique: 'sixHats',
    title: 'Open on Sundays?',
    problem: 'Decide whether a seventh day is worth it.',
    ageMinutes: 45,
    entries: createNotes({
      white: [
        'About 900 people walk past on a Sunday',
        'A Sunday shift costs £260 in wages',
      ],
      red: ['Exciting, but I would miss the one quiet day'],
      yellow: ['No other towpath café opens before noon'],
      black: ['The bakery does not deliver on Sundays'],
      green: ['Serve from a hatch only, with three things on the menu'],
      blue: ['Try four Sundays in April, then compare the takings'],
    }),
  },
  corpse: {
    technique: 'corpse',
    title: 'The night ferry',
    problem: 'A story for the back of the menu.',
    ageMinutes: 3 * MINUTES_PER_HOUR,
    entries: [
      'The night ferry left without its captain,',
      'steered by a heron who had read the manual twice',
      'and a kettle that whistled at every lighthouse.',
      'By morning the passengers had all agreed to',
    ],
  },
  text: {
    technique: 'text',
    title: 'Morning pages',
    ageMinutes: 7 * MINUTES_PER_HOUR,
    body: [
      'People do not come in for the coffee. They come in because it is the only place between the station and the office where nobody needs anything from them.',
      'So the job is to protect those ten minutes. Fewer choices on the board. Somewhere to put a wet coat. A clock that is easy to see, so that no one has to look at a phone.',
      'What would we remove if we could only keep five things?',
    ].join('\n\n'),
  },
  randomWords: {
    technique: 'randomWords',
    title: 'Autumn menu themes',
    problem: 'Find a theme that is not pumpkin.',
    ageMinutes: MINUTES_PER_DAY + MINUTES_PER_HOUR,
    entries: ['lantern', 'orchard', 'blanket', 'compass'],
  },
  forced: {
    technique: 'forced',
    title: 'Fill the quiet afternoons',
    problem: 'The room is empty between two and five.',
    ageMinutes: 2 * MINUTES_PER_DAY,
    entries: [
      {
        section: 'word',
        text: 'library',
        children: [
          createLink('bicycle', 'Lend tools and pumps as if they were books'),
          createLink('seed', 'A drawer of seeds to borrow and bring back'),
        ],
      },
      ...createNotes({
        word: ['bicycle', 'seed'],
        solution: ['A lending shelf that opens at two, free with any drink'],
      }),
    ],
  },
  attributes: {
    technique: 'attributes',
    title: 'A better takeaway cup',
    problem: 'Half of our reusable cups never come back.',
    ageMinutes: 3 * MINUTES_PER_DAY,
    entries: [
      createPart('Lid', ['Hinge it to the cup', 'Seal well enough for a bag']),
      createPart('Sleeve', ['Print the nearest return points on it']),
      createPart('Deposit', []),
    ],
  },
  qa: {
    technique: 'qa',
    title: 'Why is the queue so slow?',
    problem: 'At half past eight, people give up and walk on.',
    ageMinutes: 5 * MINUTES_PER_DAY,
    entries: [
      {
        ...createQuestion('Where do people wait longest?', [
          'At the till, while the milk for the last order is steamed.',
        ]),
        resolved: true,
      },
      createQuestion('How many orders are the same every day?', [
        'Roughly two in three, going by the loyalty cards.',
      ]),
      createQuestion('Could regulars order before they arrive?'),
    ],
  },
  transformation: {
    technique: 'transformation',
    title: 'From yard to garden',
    problem: 'Make the back yard somewhere to sit by June.',
    ageMinutes: 9 * MINUTES_PER_DAY,
    entries: createNotes({
      start: ['A concrete yard full of bins and crates'],
      end: ['Twelve seats in the shade, with herbs for the kitchen'],
      stage: [
        'Move the bins behind a screen',
        'Build planters from the crates',
        'Hang a sail and a string of lights',
      ],
    }),
  },
  scamper: {
    technique: 'scamper',
    title: 'Rethink the loyalty card',
    problem: 'Most cards are lost before the fourth stamp.',
    ageMinutes: 20 * MINUTES_PER_DAY,
    entries: createNotes({
      S: ['Swap stamps for a jar of buttons'],
      C: ['Share one card with the bookshop next door'],
      A: ['Keep the cards on our wall, like a clocking-in rack'],
      M: ['Five stamps instead of ten'],
      P: ['Make it a bookmark'],
      E: ['No card at all: roll a die at the till'],
      R: ['Give the free drink first'],
    }),
  },
};

/** One file of each technique, which is also the basic edition's limit. */
export const TEN_SAMPLE_FILES = Object.values(SAMPLE_FILES);

/** A Brainstorming file with the ideas "Idea 1" to "Idea <ideaCount>". */
export function createNumberedBrainstorm(
  ideaCount: number,
  title = 'Numbered ideas',
): SeedFile {
  const entries = Array.from(
    { length: ideaCount },
    (_, index) => `Idea ${index + 1}`,
  );
  return { technique: 'brainstorm', title, entries };
}

/** Both limits reached: 10 files of 100 ideas. */
export const FULL_ACCOUNT_FILES = Array.from({ length: 10 }, (_, index) =>
  createNumberedBrainstorm(100, `Full file ${index + 1}`),
);
