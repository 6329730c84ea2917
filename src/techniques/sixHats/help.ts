import type { HelpTopic } from '../types';

export const help: HelpTopic = {
  description:
    'Facts, hopes and worries usually arrive in a tangle. Edward de Bono’s six hats take them one at a time, so that each gets a fair hearing and nobody has to defend a side.',
  duration: '20–30 minutes',
  participants: 'On your own or together',
  steps: [
    'White is objective. Note the facts, and what you still need to find out.',
    'Red is emotional. Say how you feel. No reasons are needed.',
    'Yellow is positive. Look for the benefits, even if you have doubts.',
    'Black is negative. Name the risks and the weak points.',
    'Green is creative. Find other options, and ways round the risks.',
    'Blue is in control. Read it all back, and decide what happens next.',
  ],
  tips: [
    'In a group, everyone wears the same hat at the same time.',
    'Keep Red short. A first reaction is the honest one.',
    'The hat with the fewest notes often hides what you’ve missed.',
    'A note under the wrong hat? Press and hold it, then choose Move to.',
  ],
  example: {
    problem: 'Should we move to a four-day week?',
    lines: [
      { label: 'White', text: 'Only one order in ten comes on a Friday' },
      { label: 'Red', text: 'Thrilled, and a little guilty' },
      { label: 'Yellow', text: 'It would be easier to hire' },
      { label: 'Black', text: 'Urgent jobs could wait three days' },
      { label: 'Green', text: 'Half of us take Monday instead' },
      { label: 'Blue', text: 'Try it in June, and count the late orders' },
    ],
  },
};
