import type { HelpTopic } from '../types';

export const help: HelpTopic = {
  description:
    'A problem that won’t budge is often one that you don’t yet understand. Write down every question it raises, answer them one by one, and the solution starts to show.',
  duration: '15–30 minutes',
  participants: 'On your own or together',
  steps: [
    'Ask all the questions you can, without answering any.',
    'Use the starters to find the kinds that you’ve missed.',
    'Answer what you can. A guess is fine if you say it’s a guess.',
    'When an answer raises a new question, add that too.',
    'Mark a question resolved once you trust its answer.',
  ],
  tips: [
    'Ask “Why?” of an answer, and then again. The cause is rarely the first one.',
    'Prefer questions that a yes or no can’t answer.',
    'Ask the question that seems too basic. Others are wondering too.',
    'Choose Open to see what you still need to find out.',
  ],
  example: {
    problem: 'New members leave the choir within a month.',
    lines: [
      { label: 'When do they stop?', text: 'After the second rehearsal' },
      { label: 'Why then?', text: 'Everyone else already knows the songs' },
      {
        label: 'What if nobody did?',
        text: 'Start a new song whenever someone joins',
      },
    ],
  },
};
