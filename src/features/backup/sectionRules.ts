import type { TechniqueId } from '../../domain/types';

/** The sections that the server accepts. A technique without any holds a body instead of entries. */
export const SECTIONS_BY_TECHNIQUE: Record<
  TechniqueId,
  readonly (string | null)[]
> = {
  brainstorm: [null],
  corpse: [null],
  randomWords: [null],
  sixHats: ['white', 'red', 'yellow', 'black', 'green', 'blue'],
  scamper: ['S', 'C', 'A', 'M', 'P', 'E', 'R'],
  forced: ['word', 'link', 'solution'],
  attributes: ['part', 'improvement'],
  qa: ['question', 'answer'],
  transformation: ['start', 'end', 'stage'],
  text: [],
};

/** For an entry's section, the section to which each of its links must refer. */
export const LINKED_SECTIONS: Record<
  string,
  { parentId: string; relatedId?: string }
> = {
  link: { parentId: 'word', relatedId: 'word' },
  improvement: { parentId: 'part' },
  answer: { parentId: 'question' },
};
