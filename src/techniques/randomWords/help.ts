import type { HelpTopic } from '../types';

export const help: HelpTopic = {
  description:
    'A word that has nothing to do with your problem pulls your thinking off its usual track. Draw five at a time, and keep the ones that set something off.',
  duration: '5–10 minutes',
  participants: 'On your own',
  steps: [
    'Type a word from your problem, or choose Random characters to leave it all to chance.',
    'Tap Generate for five words.',
    'Give each one a few seconds. What does it do, and what does it remind you of?',
    'Keep the words that spark something, and discard the rest.',
    'With two or more kept, tap Link words to look for connections between them.',
  ],
  tips: [
    'From word finds words that start like yours or share three letters with it. They match in spelling, not in meaning.',
    'Don’t wait for a word that fits. The awkward ones take you furthest.',
    'Think of what the thing is like: a lantern is portable, warm and seen from far away.',
  ],
  example: {
    problem: 'A theme for the spring window display',
    lines: [
      { label: 'Starting word', text: 'window' },
      { label: 'Kept', text: 'windmill, wing, meadow' },
      {
        label: 'Where it led',
        text: 'A meadow of paper windmills that turn when the door opens',
      },
    ],
  },
};
