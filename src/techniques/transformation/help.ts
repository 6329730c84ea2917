import type { HelpTopic } from '../types';

export const help: HelpTopic = {
  description:
    'You know where you are and where you want to be, but the gap looks too wide. Fix both ends, then fill in the stages between them until each is a short step from the last.',
  duration: '10–20 minutes',
  participants: 'On your own',
  steps: [
    'Describe the start: how things honestly are today.',
    'Describe the end, clearly enough that you’d know it when you got there.',
    'Add the stages as they occur to you, in any order.',
    'Drag them into sequence.',
    'Find the biggest jump, and add a stage in the middle of it.',
  ],
  tips: [
    'Stuck at the start? Work backwards: what is true just before the end?',
    'Make the first stage something that you could do this week.',
    'If a stage is a problem of its own, press and hold it to continue with another technique.',
  ],
  example: {
    problem: 'Turn my baking into a small business.',
    lines: [
      { label: 'Start', text: 'I bake for friends at weekends' },
      { label: 'Stage 1', text: 'Three neighbours pay for a weekly loaf' },
      { label: 'Stage 2', text: 'The kitchen passes its inspection' },
      { label: 'Stage 3', text: 'I share a table at the monthly fair' },
      { label: 'End', text: 'My own stall, sold out by noon' },
    ],
  },
};
