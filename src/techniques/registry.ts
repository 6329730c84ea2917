import type { TechniqueId } from '../domain/types';
import { attributes } from './attributes';
import { brainstorm } from './brainstorm';
import { corpse } from './corpse';
import { forced } from './forced';
import { qa } from './qa';
import { randomWords } from './randomWords';
import { scamper } from './scamper';
import { sixHats } from './sixHats';
import { text } from './text';
import { transformation } from './transformation';
import type { Technique } from './types';

/** In the order of the picker. */
export const TECHNIQUES: readonly Technique[] = [
  brainstorm,
  randomWords,
  forced,
  corpse,
  text,
  sixHats,
  qa,
  transformation,
  scamper,
  attributes,
];

export function getTechnique(techniqueId: TechniqueId): Technique {
  const technique = TECHNIQUES.find(({ id }) => id === techniqueId);
  if (!technique) {
    throw new Error(`techniqueId "${techniqueId}" is not in the registry`);
  }
  return technique;
}
