import { canOpenFile } from '../../domain/access';
import { foldText } from '../../domain/foldText';
import type { Entry, IdeaFile } from '../../domain/types';
import { selectEntries, selectFiles } from '../../store/selectors';
import type { AppState } from '../../store/state';
import { getTechnique } from '../../techniques/registry';
import type { Excerpt } from '../../techniques/types';
import { matchesTerms } from './textMatching';

const COLLAPSED_EXCERPT_COUNT = 4;

interface FileIndex {
  /** The list from which `excerpts` was built. */
  entries: readonly Entry[];
  foldedTitle: string;
  excerpts: { excerpt: Excerpt; foldedText: string }[];
}

export interface FileMatch {
  file: IdeaFile;
  isTitleMatch: boolean;
  /** The problem, if it matches, and then the entries. */
  excerpts: Excerpt[];
}

export type SearchItem = { key: string; file: IdeaFile } & (
  | { type: 'file' }
  | { type: 'excerpt'; excerpt: Excerpt }
  | { type: 'moreExcerpts'; hiddenCount: number }
);

// A file object keeps its identity until it changes, so a keystroke folds only the query.
const indexCache = new WeakMap<IdeaFile, FileIndex>();

function getFileIndex(file: IdeaFile, entries: readonly Entry[]): FileIndex {
  const cachedIndex = indexCache.get(file);
  if (cachedIndex?.entries === entries) {
    return cachedIndex;
  }
  const excerpts = [
    { entryId: null, text: file.problem, context: 'Problem' },
    ...getTechnique(file.technique).listExcerpts({ file, entries }),
  ];
  const index = {
    entries,
    foldedTitle: foldText(file.title),
    excerpts: excerpts.map(excerpt => ({
      excerpt,
      foldedText: foldText(excerpt.text),
    })),
  };
  indexCache.set(file, index);
  return index;
}

/** The files with a text that has all of `terms`: title matches first, then the most recent. */
export function searchFiles(
  state: AppState,
  terms: readonly string[],
): FileMatch[] {
  if (terms.length === 0) {
    return [];
  }
  const matches = selectFiles(state)
    .filter(canOpenFile)
    .map(file => {
      const index = getFileIndex(file, selectEntries(state, file.id));
      return {
        file,
        isTitleMatch: matchesTerms(index.foldedTitle, terms),
        excerpts: index.excerpts
          .filter(({ foldedText }) => matchesTerms(foldedText, terms))
          .map(({ excerpt }) => excerpt),
      };
    });
  return [
    ...matches.filter(match => match.isTitleMatch),
    ...matches.filter(
      match => !match.isTitleMatch && match.excerpts.length > 0,
    ),
  ];
}

export function countMatches(matches: readonly FileMatch[]): number {
  return matches.reduce(
    (count, match) =>
      count + match.excerpts.length + Number(match.isTitleMatch),
    0,
  );
}

/** The rows of the result list. A file shows its first few excerpts until it is expanded. */
export function listSearchItems(
  matches: readonly FileMatch[],
  expandedFileIds: readonly string[],
): SearchItem[] {
  return matches.flatMap(({ file, excerpts }) => {
    const isCollapsed =
      !expandedFileIds.includes(file.id) &&
      excerpts.length > COLLAPSED_EXCERPT_COUNT + 1;
    const items: SearchItem[] = [{ type: 'file', key: file.id, file }];
    excerpts
      .slice(0, isCollapsed ? COLLAPSED_EXCERPT_COUNT : undefined)
      .forEach((excerpt, index) =>
        items.push({
          type: 'excerpt',
          key: `${file.id}:${index}`,
          file,
          excerpt,
        }),
      );
    if (isCollapsed) {
      const hiddenCount = excerpts.length - COLLAPSED_EXCERPT_COUNT;
      items.push({
        type: 'moreExcerpts',
        key: `${file.id}:more`,
        file,
        hiddenCount,
      });
    }
    return items;
  });
}
