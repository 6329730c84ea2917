import { SERVER_TECHNIQUE_RULES } from './techniqueRules.generated';
import type { RoundKind, TechniqueId } from './types';

interface TechniqueRules {
  canCollaborate: boolean;
  maxEntryLength: number;
  /** In a collaborative file, nobody may add two entries in a row. */
  hasTurns: boolean;
  /** The kinds of round in a collaborative file. Any other file has only a timer. */
  sharedRoundKinds: readonly RoundKind[];
  /** The valid values of an entry's `section`. Empty if the file holds a body instead. */
  sections: readonly (string | null)[];
  /** By an entry's section, the section to which its `parentId` must refer. */
  parentSections: Readonly<Record<string, string>>;
  /** The same for `relatedId`. */
  relatedSections: Readonly<Record<string, string>>;
}

export const TECHNIQUE_RULES: Record<TechniqueId, TechniqueRules> =
  SERVER_TECHNIQUE_RULES;

export const TECHNIQUE_IDS = Object.keys(TECHNIQUE_RULES) as TechniqueId[];

/** False for a technique that the server gained after this version of the app. */
export function isKnownTechnique(technique: string): boolean {
  return technique in TECHNIQUE_RULES;
}

export const LINK_FIELDS = ['parentId', 'relatedId'] as const;

/** The section to which each link of an entry in `section` must refer. Undefined where the link must be null. */
export function getLinkedSections(
  technique: TechniqueId,
  section: string | null,
): Record<(typeof LINK_FIELDS)[number], string | undefined> {
  const { parentSections, relatedSections } = TECHNIQUE_RULES[technique];
  return {
    parentId: parentSections[section ?? ''],
    relatedId: relatedSections[section ?? ''],
  };
}
