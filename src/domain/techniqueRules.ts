import { LIMITS } from './limits';
import type { RoundKind, TechniqueId } from './types';

interface TechniqueRules {
  canCollaborate: boolean;
  maxEntryLength: number;
  /** In a collaborative file, nobody may add two entries in a row. */
  hasTurns: boolean;
  /** The kinds of round in a collaborative file. Any other file has only a timer. */
  sharedRoundKinds: readonly RoundKind[];
}

const SOLO: TechniqueRules = {
  canCollaborate: false,
  maxEntryLength: LIMITS.entryLength,
  hasTurns: false,
  sharedRoundKinds: [],
};

const COLLABORATIVE: TechniqueRules = {
  ...SOLO,
  canCollaborate: true,
  sharedRoundKinds: ['timer', 'silent'],
};

export const TECHNIQUE_RULES: Record<TechniqueId, TechniqueRules> = {
  brainstorm: {
    ...COLLABORATIVE,
    sharedRoundKinds: ['timer', 'silent', 'vote'],
  },
  sixHats: COLLABORATIVE,
  corpse: {
    ...COLLABORATIVE,
    maxEntryLength: LIMITS.segmentLength,
    hasTurns: true,
    sharedRoundKinds: ['timer'],
  },
  text: SOLO,
  randomWords: SOLO,
  forced: SOLO,
  attributes: SOLO,
  qa: COLLABORATIVE,
  transformation: SOLO,
  scamper: COLLABORATIVE,
};
