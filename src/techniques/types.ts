import type { ComponentType } from 'react';
import type { Icon } from '../components/ui/icons';
import type { Entry, IdeaFile, NewEntry, TechniqueId } from '../domain/types';
import type { Accent } from '../theme';

export type TechniqueGoal = 'generate' | 'analyze' | 'improve';

export interface FileContent {
  file: IdeaFile;
  /** In list order. */
  entries: readonly Entry[];
}

/** A piece of a file's text that may be shown outside its editor. */
export interface Excerpt {
  /** Null for text that is not an entry, such as a paragraph. */
  entryId: string | null;
  text: string;
  /** The hat, prompt, part or question, where the text means little alone. */
  context?: string;
}

export interface HelpTopic {
  description: string;
  duration: string;
  participants: string;
  steps: readonly string[];
  tips: readonly string[];
  example: {
    problem: string;
    lines: readonly { label: string; text: string }[];
  };
}

export interface Technique {
  id: TechniqueId;
  name: string;
  /** One line, for the picker. */
  summary: string;
  goal: TechniqueGoal;
  icon: Icon;
  accent: Accent;
  help: HelpTopic;
  /** The editor below the top bar. It reads the file through `useEditor`. */
  Body: ComponentType;
  canExportPdf?: boolean;
  /** Replaces the Undo toast's quotation, where an entry's text must stay hidden. */
  deletionMessage?: string;
  /** How much the file holds: "5 ideas". */
  describeSize(content: FileContent): string;
  /** What search and Combine may read, in reading order. */
  listExcerpts(content: FileContent): Excerpt[];
  /** The result so far, best first: for Home's card, projects and "Merge results". */
  listResults(content: FileContent): Excerpt[];
  /** The Markdown blocks that follow the title and problem. */
  formatMarkdown(content: FileContent): string[];
  /**
   * The first entries of a file that continues from `texts`. Without it, they
   * become the new file's problem.
   */
  createInitialEntries?(texts: readonly string[]): NewEntry[];
}
