import type { HelpTopic } from '../types';

export const help: HelpTopic = {
  description:
    'The Surrealists’ paper-folding game. Each writer sees only the last few words and carries on from there, so the story goes somewhere that nobody would have planned.',
  duration: '10–15 minutes',
  participants: 'Best with two to four',
  steps: [
    'Write an opening of up to 200 characters, and stop in mid-sentence.',
    'Pass the phone on, or share the file so that everyone writes on their own.',
    'Read the last segment, and continue it with the first thing you think of.',
    'After a few turns each, tap Reveal and read it aloud.',
    'Pick out the images or turns of phrase that are worth keeping.',
  ],
  tips: [
    'End on a word like “because”, “until” or “with”. It gives the next writer a push.',
    'In a collaborative file you take turns: nobody can write twice in a row.',
    'Reveal unfolds the story on your phone only, so it spoils nothing for the others.',
    'On your own? Add one segment a day, and let yourself forget the rest.',
  ],
  example: {
    problem: 'An opening for the summer fair poster',
    lines: [
      { label: 'First writer', text: 'This Saturday the whole village will' },
      { label: 'Second writer', text: 'be judged by a goat, who insists on' },
      { label: 'Third writer', text: 'second helpings for everyone.' },
    ],
  },
};
