import type { HelpTopic } from '../types';

export const help: HelpTopic = {
  description:
    'A blank page with no rules. Writing without stopping gets past what you already think, to the thing you didn’t know you thought.',
  duration: '5–20 minutes',
  participants: 'On your own',
  steps: [
    'Start with the problem, or with whatever is on your mind.',
    'Keep typing. Leave the spelling, and don’t go back.',
    'If you get stuck, write about being stuck until something else turns up.',
    'Read it through, and look for the sentence that surprises you.',
    'Use Combine to carry the best paragraphs into a Brainstorming file.',
  ],
  tips: [
    'Decide how long you will write before you begin. Ten minutes is plenty.',
    'Give each thought its own paragraph, so that you can pick it out later.',
    'Try it as a letter to someone who knows nothing about the subject.',
    'Your text is saved as you type, up to 20,000 characters.',
  ],
  example: {
    problem: 'Why does nobody read our newsletter?',
    lines: [
      {
        label: 'How it began',
        text: 'It is probably too long, and it goes out on a bad day…',
      },
      {
        label: 'The surprise',
        text: 'I don’t read it either. I only ever look at the photo of the allotment.',
      },
      { label: 'Where it led', text: 'One photo and one sentence, every week' },
    ],
  },
};
