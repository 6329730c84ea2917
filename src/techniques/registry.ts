import type { TechniqueId } from '../domain/types';
import { brainstorm } from './brainstorm';
import type { Technique } from './types';

/** In the order of the picker. */
export const TECHNIQUES: readonly Technique[] = [brainstorm];

export function getTechnique(techniqueId: TechniqueId): Technique {
  const technique = TECHNIQUES.find(({ id }) => id === techniqueId);
  if (!technique) {
    throw new Error(`techniqueId "${techniqueId}" is not in the registry`);
  }
  return technique;
}
