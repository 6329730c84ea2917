import { isOwner } from '../../domain/access';
import { LIMITS } from '../../domain/limits';
import { TECHNIQUE_RULES } from '../../domain/techniqueRules';
import {
  countCodePoints,
  normalizeSingleLine,
  truncateText,
} from '../../domain/text';
import type { IdeaFile, NewEntry } from '../../domain/types';
import type { Excerpt, Technique } from '../../techniques/types';
import { listGuests } from '../sharing/guests';
import type { ContinuationSource } from './continuationSource';

/** The values with which the new-file sheet opens. */
export interface FilePrefill {
  title?: string;
  problem?: string;
  projectId?: string;
  entries?: readonly NewEntry[];
  /** Tells the user what a limit left out. */
  warning?: string;
  /** The file whose guests the sheet offers to bring. */
  guestSource?: IdeaFile;
}

interface InitialContent extends Pick<FilePrefill, 'entries'> {
  title: string;
  problem: string;
  /** The number of excerpts that are copied without truncation. */
  completeCount: number;
}

function deriveTitle(file: IdeaFile, technique: Technique): string {
  const suffix = ` (${technique.name})`;
  return truncateText(file.title, LIMITS.titleLength - suffix.length) + suffix;
}

function formatExcerpt({ text, context }: Excerpt): string {
  return context ? `${context}: ${text}` : text;
}

function isWithinProblemLimit(text: string): boolean {
  return countCodePoints(text) <= LIMITS.problemLength;
}

function convertToEntries(
  { file, excerpts }: ContinuationSource,
  technique: Technique,
  initialEntries: readonly NewEntry[],
): InitialContent {
  const { maxEntryLength } = TECHNIQUE_RULES[technique.id];
  const entries = initialEntries.map(entry => ({
    ...entry,
    text: truncateText(entry.text, maxEntryLength),
  }));
  return {
    title: deriveTitle(file, technique),
    problem: file.problem,
    entries,
    completeCount: excerpts.filter(({ text }) =>
      entries.some(entry => entry.text === text),
    ).length,
  };
}

function convertToTitle(file: IdeaFile, { text }: Excerpt): InitialContent {
  const title = truncateText(normalizeSingleLine(text), LIMITS.titleLength);
  return {
    title,
    problem:
      title === text
        ? file.problem || file.title
        : truncateText(text, LIMITS.problemLength),
    completeCount: isWithinProblemLimit(text) ? 1 : 0,
  };
}

function convertToProblemList(
  { file, excerpts }: ContinuationSource,
  technique: Technique,
): InitialContent {
  const lines: string[] = [];
  for (const excerpt of excerpts) {
    const line = `• ${formatExcerpt(excerpt)}`;
    if (isWithinProblemLimit([...lines, line].join('\n'))) {
      lines.push(line);
    }
  }
  return {
    title: deriveTitle(file, technique),
    problem: lines.join('\n') || file.problem,
    completeCount: lines.length,
  };
}

function buildInitialContent(
  source: ContinuationSource,
  technique: Technique,
): InitialContent {
  const { file, excerpts } = source;
  const initialEntries = technique.createInitialEntries?.(
    excerpts.map(({ text }) => text),
  );
  if (initialEntries?.length) {
    return convertToEntries(source, technique, initialEntries);
  }
  return excerpts[0] && excerpts.length === 1
    ? convertToTitle(file, excerpts[0])
    : convertToProblemList(source, technique);
}

function describeOmission(
  { file, excerpts, hasHiddenEntry }: ContinuationSource,
  completeCount: number,
): string | undefined {
  if (hasHiddenEntry) {
    return `Text that “${file.title}” keeps hidden isn’t brought along.`;
  }
  if (completeCount === excerpts.length) {
    return undefined;
  }
  return excerpts.length === 1
    ? `This is too long to bring in full. All of it stays in “${file.title}”.`
    : `There is room for ${completeCount} of your ${excerpts.length} in full. They all stay in “${file.title}”.`;
}

/** The initial values of a `technique` file that continues `source`, within every limit. */
export function buildContinuationPrefill(
  source: ContinuationSource,
  technique: Technique,
): FilePrefill {
  const { file } = source;
  const { completeCount, ...initialContent } = buildInitialContent(
    source,
    technique,
  );
  const hasGuests = listGuests(file.members).length > 0;
  return {
    ...initialContent,
    projectId: file.projectId ?? undefined,
    warning: describeOmission(source, completeCount),
    guestSource: isOwner(file) && hasGuests ? file : undefined,
  };
}
