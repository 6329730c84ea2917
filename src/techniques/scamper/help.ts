import type { HelpTopic } from '../types';

export const help: HelpTopic = {
  description:
    'Most new things are old things, changed. SCAMPER gives you seven ways to change a product, service or process: Substitute, Combine, Adapt, Modify, Put to other use, Eliminate and Reverse.',
  duration: '15–30 minutes',
  participants: 'On your own or together',
  steps: [
    'Choose one thing that already exists, and name it in the title.',
    'Take a letter, and ask its question about that thing.',
    'Note every answer, practical or not.',
    'Move on when you slow down, until each letter has a note.',
    'Read them back, and take the best two or three further.',
  ],
  tips: [
    'Be specific. “The lid” gives better answers than “our packaging”.',
    'The order doesn’t matter. Start with the letter that tempts you.',
    'Stay a minute longer with the letter that seems not to apply.',
    'Stuck on a letter? Tap the cards beside the text box for another way in.',
  ],
  example: {
    problem: 'Make the dentist’s waiting room less of a bore.',
    lines: [
      { label: 'Substitute', text: 'Jigsaws instead of magazines' },
      { label: 'Combine', text: 'Pay and rebook while you wait' },
      { label: 'Adapt', text: 'A departures board, as at a station' },
      { label: 'Eliminate', text: 'No room: we text you at the café' },
    ],
  },
};
