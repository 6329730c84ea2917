import { TECHNIQUE_RULES } from './techniqueRules';
import type { Entry, IdeaFile } from './types';

type FileAccess = Pick<IdeaFile, 'role' | 'collaborative'>;

export function isOwner(file: FileAccess): boolean {
  return file.role === 'owner';
}

export function canOpenFile(file: FileAccess): boolean {
  return file.role !== 'editor' || file.collaborative;
}

export function canEditEntries(file: FileAccess): boolean {
  return file.role !== 'viewer' && canOpenFile(file);
}

export function canDeleteEntry(
  file: FileAccess,
  entry: Pick<Entry, 'authorId'>,
  userId: string | null,
): boolean {
  return isOwner(file) || (canEditEntries(file) && entry.authorId === userId);
}

/** The Exquisite Corpse turn rule. `entries` is in list order. */
export function isWaitingForAnotherWriter(
  file: Pick<IdeaFile, 'technique' | 'collaborative'>,
  entries: readonly Pick<Entry, 'authorId'>[],
  userId: string | null,
): boolean {
  return (
    TECHNIQUE_RULES[file.technique].hasTurns &&
    file.collaborative &&
    entries[entries.length - 1]?.authorId === userId
  );
}
