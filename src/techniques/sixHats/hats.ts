import type { Section } from '../sectioned/types';

export interface Hat extends Pick<
  Section,
  'id' | 'name' | 'question' | 'accent' | 'prompts'
> {
  viewpoint: string;
  /** The same in both themes. */
  color: string;
  iconColor: string;
}

const WHITE = '#FFFFFF';
const BLACK = '#1A1A1A';

export const HATS: readonly Hat[] = [
  {
    id: 'white',
    name: 'White',
    viewpoint: 'Facts',
    question: 'What do we know, and what is missing?',
    color: WHITE,
    iconColor: BLACK,
    accent: { light: '#808080', dark: WHITE },
    prompts: [
      'Which number would settle this?',
      'What are you treating as fact without checking?',
      'Who has tried this, and what happened?',
      'What could you find out by tomorrow?',
      'What would a camera record, with no opinions?',
    ],
  },
  {
    id: 'red',
    name: 'Red',
    viewpoint: 'Feelings',
    question: 'What does your gut say?',
    color: '#DC2626',
    iconColor: WHITE,
    accent: { light: '#DC2626', dark: '#FF6B6B' },
    prompts: [
      'Say how you feel about it in one word.',
      'A coin toss says no. Relieved or sorry?',
      'What bothers you that you can’t explain?',
      'Which part are you secretly excited about?',
      'How will others feel when they first hear?',
    ],
  },
  {
    id: 'yellow',
    name: 'Yellow',
    viewpoint: 'Benefits',
    question: 'What could go right?',
    color: '#FACC15',
    iconColor: BLACK,
    accent: { light: '#FABD00', dark: '#FACC15' },
    prompts: [
      'A year on, it has gone brilliantly. Why?',
      'Who gains that you haven’t thought of?',
      'What would this make possible next?',
      'Even if it fails, what do you keep?',
      'Why is now a good time?',
    ],
  },
  {
    id: 'black',
    name: 'Black',
    viewpoint: 'Risks',
    question: 'What could go wrong?',
    color: BLACK,
    iconColor: WHITE,
    accent: { light: BLACK, dark: '#8A8A8A' },
    prompts: [
      'A year on, it has failed. What went wrong?',
      'What would be hard to undo?',
      'Who loses out, and what will they do?',
      'What if it takes twice the time and money?',
      'Which single thing does it all depend on?',
    ],
  },
  {
    id: 'green',
    name: 'Green',
    viewpoint: 'Ideas',
    question: 'What else could we try?',
    color: '#16A34A',
    iconColor: WHITE,
    accent: { light: '#16A34A', dark: '#4ADE80' },
    prompts: [
      'Pick the worst risk. How could you dodge it?',
      'It isn’t yes or no. What is the third option?',
      'How could you try it for a week, cheaply?',
      'Get the same benefit in a different way.',
      'What would you do if you couldn’t fail?',
    ],
  },
  {
    id: 'blue',
    name: 'Blue',
    viewpoint: 'Next steps',
    question: 'Where does that leave us?',
    color: '#2563EB',
    iconColor: WHITE,
    accent: { light: '#2563EB', dark: '#60A5FA' },
    prompts: [
      'Sum it all up in one sentence.',
      'Who does what next, and by when?',
      'Which hat did you rush? Go back to it.',
      'What would make you change your mind?',
      'Are you still answering the right question?',
    ],
  },
];
