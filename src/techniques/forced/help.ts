import type { HelpTopic } from '../types';

export const help: HelpTopic = {
  description:
    'Put unrelated words side by side and insist on a connection. The effort of linking them turns up ideas that the problem alone would never suggest.',
  duration: '10–20 minutes',
  participants: 'On your own',
  steps: [
    'Write down the problem, so that your links have somewhere to land.',
    'Add two to six words. Type them, pick them at random, or take them from a Random words file.',
    'For each pair, note what they share or what they could make together.',
    'Read your links with the problem in mind.',
    'Turn the most promising one into a solution.',
  ],
  tips: [
    'Three or four words are a good start. Six make fifteen pairs.',
    'Things that you can picture work better than abstract words.',
    'Stuck on a pair? List what each one does, and swap a feature over.',
    'You don’t have to link every pair. One good link is enough.',
  ],
  example: {
    problem: 'New colleagues take months to get to know everyone',
    lines: [
      { label: 'Words', text: 'passport, sandwich' },
      { label: 'Link', text: 'A stamp for every lunch somewhere new' },
      {
        label: 'Solution',
        text: 'A lunch passport: each team hosts the newcomer once in the first month',
      },
    ],
  },
};
