import type { Section } from '../sectioned/types';

type Letter = Pick<Section, 'id' | 'name' | 'question' | 'prompts'>;

export const LETTERS: readonly Letter[] = [
  {
    id: 'S',
    name: 'Substitute',
    question: 'What could you swap for something else?',
    prompts: [
      'What else could it be made of?',
      'Who else could do this job?',
      'Move it to another place or time of day.',
      'The costliest part is gone. What stands in?',
      'Swap one rule for a kinder one.',
    ],
  },
  {
    id: 'C',
    name: 'Combine',
    question: 'What could you join it with?',
    prompts: [
      'What do people use just before or after it?',
      'Which two steps could be one?',
      'Who would make a surprising partner?',
      'Pair the dull part with something fun.',
      'What would come with it in a gift box?',
    ],
  },
  {
    id: 'A',
    name: 'Adapt',
    question: 'What works somewhere else?',
    prompts: [
      'Which other trade has solved this already?',
      'How is it done in another country?',
      'Which old idea is due a comeback?',
      'What plant or animal does this well?',
      'Copy the workaround that people already use.',
    ],
  },
  {
    id: 'M',
    name: 'Modify',
    question: 'What could be bigger, smaller or different?',
    prompts: [
      'Exaggerate its best feature.',
      'Make it half the size.',
      'Change how it sounds, smells or feels.',
      'What if it happened ten times as often?',
      'Give it a completely different shape.',
    ],
  },
  {
    id: 'P',
    name: 'Put to other use',
    question: 'Who else could use it, and for what?',
    prompts: [
      'What could it do while it sits idle?',
      'Who would want the leftovers?',
      'A stranger finds it. What do they use it for?',
      'What could it become when it wears out?',
      'How do people misuse it? Help them.',
    ],
  },
  {
    id: 'E',
    name: 'Eliminate',
    question: 'What could you do without?',
    prompts: [
      'Which part would nobody miss?',
      'Remove the part that seems essential.',
      'What is only there out of habit?',
      'Take away a choice that people have to make.',
      'Where do people wait? Cut that out.',
    ],
  },
  {
    id: 'R',
    name: 'Reverse',
    question: 'What if you turned it around?',
    prompts: [
      'Do the last step first.',
      'Let the giver and the receiver swap roles.',
      'Turn it upside down, or inside out.',
      'Fix what moves, and move what is fixed.',
      'Aim for the opposite result. What do you learn?',
    ],
  },
];
