import type { GuestRole, NewEntry, TechniqueId } from '../../src/domain/types';

export interface SeedEntry extends Omit<NewEntry, 'parentId' | 'relatedId'> {
  /** An answer under a question, an improvement under a part, a word's links. */
  children?: SeedEntry[];
  /** For a link note, the text of its second word. */
  relatedText?: string;
}

export interface SeedFile {
  technique: TechniqueId;
  title: string;
  problem?: string;
  body?: string;
  /** A string is an entry with that text and no section. */
  entries?: (string | SeedEntry)[];
  /** How long ago the file was last edited. */
  ageMinutes?: number;
  /** Creates a join code that grants this role. Needs a signed-in user. */
  guestRole?: GuestRole;
}

export interface SeedUser {
  email: string;
  displayName: string;
}

export interface Seed {
  /** Signs in first, so that `files` belong to the account and are uploaded. */
  user?: SeedUser;
  files?: SeedFile[];
  /** The files to join as a guest. */
  joinCodes?: string[];
}

export interface SeededFile {
  id: string;
  /** Empty unless the file has a `guestRole`. */
  joinCode: string;
}
