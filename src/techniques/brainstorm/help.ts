import type { HelpTopic } from '../types';

export const help: HelpTopic = {
  description:
    'Write down as many ideas as you can before you judge any of them. The obvious ones come first, and the good ones are usually hiding behind them.',
  duration: '10–20 minutes',
  participants: 'On your own or together',
  steps: [
    'Put the problem as a question, such as “How might we…?”',
    'Add every idea that comes, one a line. Don’t stop to polish.',
    'When you run dry, push for five more.',
    'Go back through the list and give the promising ones stars.',
    'Select the few that you want to take further.',
  ],
  tips: [
    'Set a number to reach. Twenty ideas are easier to find than one perfect one.',
    'Keep the silly ones. They often lead to something that works.',
    'Have a list already? Paste it in, and each line becomes an idea.',
    'In a group, start with a silent round, so that the first voice doesn’t steer the rest.',
  ],
  example: {
    problem: 'How might we get more people to cycle to the office?',
    lines: [
      { label: 'The obvious idea', text: 'More bike racks' },
      { label: 'The silly idea', text: 'A brass band greets every cyclist' },
      {
        label: 'Where it led',
        text: 'Free breakfast on Fridays for anyone who arrives by bike',
      },
    ],
  },
};
