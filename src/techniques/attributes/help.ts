import type { HelpTopic } from '../types';

export const help: HelpTopic = {
  description:
    '“Make it better” is too big a question. Split a product into its parts, or a process into its steps, and each piece becomes small enough to improve.',
  duration: '15–25 minutes',
  participants: 'On your own',
  steps: [
    'List the parts, qualities or steps. Don’t improve anything yet.',
    'Drag them into the order in which people meet them.',
    'Take one part, and add every way it could be better.',
    'Do the same for the rest, even those that seem fine.',
    'Look for improvements that would work well together.',
  ],
  tips: [
    'Five to eight parts is plenty. Split one further if nothing comes.',
    'Count what you can’t touch too: the price, the wait, the name.',
    'Ask of each part: could it be simpler, quicker, cheaper or nicer?',
    'The part that nobody has ever questioned is often the easiest win.',
  ],
  example: {
    problem: 'Design a better umbrella.',
    lines: [
      { label: 'Handle', text: 'A flat end, so that it stands up by itself' },
      { label: 'Canopy', text: 'Longer at the back, to cover a rucksack' },
      { label: 'Putting it away', text: 'Folds with the wet side inwards' },
    ],
  },
};
