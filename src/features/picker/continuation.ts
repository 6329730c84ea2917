import { canOpenFile, isOwner } from '../../domain/access';
import { LIMITS } from '../../domain/limits';
import { TECHNIQUE_RULES } from '../../domain/techniqueRules';
import {
  countCodePoints,
  normalizeSingleLine,
  truncateText,
} from '../../domain/text';
import type { IdeaFile, NewEntry } from '../../domain/types';
import type { Continuation } from '../../navigation/routes';
import { selectEntries, selectFile } from '../../store/selectors';
import type { AppState } from '../../store/state';
import { getTechnique } from '../../techniques/registry';
import type { Excerpt, Technique } from '../../techniques/types';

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

export interface ContinuationSource {
  file: IdeaFile;
  /** In the order of the continuation's `entryIds`. */
  excerpts: Excerpt[];
  /** True if the technique hides one of the entries, or it was deleted. */
  hasHiddenEntry: boolean;
}

interface CarriedText extends Pick<FilePrefill, 'entries'> {
  title: string;
  problem: string;
  /** The number of excerpts that are carried over whole. */
  completeCount: number;
}

/** Reads only `listExcerpts`, so an entry that its technique hides is absent. */
export function findContinuationSource(
  state: AppState,
  { fileId, entryIds }: Continuation,
): ContinuationSource | undefined {
  const file = selectFile(state, fileId);
  if (!file || !canOpenFile(file)) {
    return undefined;
  }
  const excerpts = getTechnique(file.technique).listExcerpts({
    file,
    entries: selectEntries(state, fileId),
  });
  return {
    file,
    excerpts: entryIds.flatMap(entryId =>
      excerpts.filter(excerpt => excerpt.entryId === entryId),
    ),
    hasHiddenEntry: entryIds.some(entryId =>
      excerpts.every(excerpt => excerpt.entryId !== entryId),
    ),
  };
}

function deriveTitle(file: IdeaFile, technique: Technique): string {
  const suffix = ` (${technique.name})`;
  return truncateText(file.title, LIMITS.titleLength - suffix.length) + suffix;
}

function formatExcerpt({ text, context }: Excerpt): string {
  return context ? `${context}: ${text}` : text;
}

function fitsProblem(text: string): boolean {
  return countCodePoints(text) <= LIMITS.problemLength;
}

function carryAsEntries(
  { file, excerpts }: ContinuationSource,
  technique: Technique,
  initialEntries: readonly NewEntry[],
): CarriedText {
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

function carrySingleExcerpt(file: IdeaFile, { text }: Excerpt): CarriedText {
  const title = truncateText(normalizeSingleLine(text), LIMITS.titleLength);
  return {
    title,
    problem:
      title === text
        ? file.problem || file.title
        : truncateText(text, LIMITS.problemLength),
    completeCount: fitsProblem(text) ? 1 : 0,
  };
}

function carryAsList(
  { file, excerpts }: ContinuationSource,
  technique: Technique,
): CarriedText {
  const lines: string[] = [];
  for (const excerpt of excerpts) {
    const line = `• ${formatExcerpt(excerpt)}`;
    if (fitsProblem([...lines, line].join('\n'))) {
      lines.push(line);
    }
  }
  return {
    title: deriveTitle(file, technique),
    problem: lines.join('\n') || file.problem,
    completeCount: lines.length,
  };
}

function carryText(
  source: ContinuationSource,
  technique: Technique,
): CarriedText {
  const { file, excerpts } = source;
  const initialEntries = technique.createInitialEntries?.(
    excerpts.map(({ text }) => text),
  );
  if (initialEntries?.length) {
    return carryAsEntries(source, technique, initialEntries);
  }
  return excerpts[0] && excerpts.length === 1
    ? carrySingleExcerpt(file, excerpts[0])
    : carryAsList(source, technique);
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

/** The start of a `technique` file that carries on from `source`, within every limit. */
export function buildContinuationPrefill(
  source: ContinuationSource,
  technique: Technique,
): FilePrefill {
  const { file } = source;
  const { completeCount, ...carriedText } = carryText(source, technique);
  const hasGuests = file.members.some(member => member.role !== 'owner');
  return {
    ...carriedText,
    projectId: file.projectId ?? undefined,
    warning: describeOmission(source, completeCount),
    guestSource: isOwner(file) && hasGuests ? file : undefined,
  };
}
