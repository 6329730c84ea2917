import { LIMITS } from '../../domain/limits';
import { truncateText } from '../../domain/text';
import type { IdeaFile, NewEntry } from '../../domain/types';
import type { AppState } from '../../store/state';
import { getTechnique } from '../../techniques/registry';
import type { Excerpt, FileContent } from '../../techniques/types';
import { describeFile } from '../home/homeModel';
import { splitLongText } from './splitLongText';

const RESULTS_SUFFIX = ' (results)';

/** Text that becomes one entry of the merged file. */
export interface MergeCandidate {
  key: string;
  text: string;
  context?: string;
  /** Whether the technique counts it among the file's results. */
  isResult: boolean;
}

export interface MergeSource {
  file: IdeaFile;
  description: string;
  candidates: MergeCandidate[];
}

export type MergeItem = { key: string } & (
  | {
      type: 'file';
      source: MergeSource;
      selectedCount: number;
      isExpanded: boolean;
    }
  | {
      type: 'candidate';
      candidate: MergeCandidate;
      isSelected: boolean;
      isLast: boolean;
    }
);

interface MergePrefill {
  title?: string;
  problem?: string;
  projectId?: string;
  entries: NewEntry[];
}

function getExcerptIdentity({ entryId, text }: Excerpt): string {
  return entryId ?? text;
}

/** Reads only `listExcerpts`, so text that a technique hides is absent. */
function listCandidates(content: FileContent): MergeCandidate[] {
  const technique = getTechnique(content.file.technique);
  const results = new Set(
    technique.listResults(content).map(getExcerptIdentity),
  );
  return technique.listExcerpts(content).flatMap((excerpt, excerptIndex) =>
    splitLongText(excerpt.text, LIMITS.entryLength).map(
      (text, partIndex, parts) => ({
        key: `${content.file.id}/${excerpt.entryId ?? excerptIndex}/${partIndex}`,
        text,
        context:
          parts.length > 1
            ? `Long paragraph, part ${partIndex + 1} of ${parts.length}`
            : excerpt.context,
        isResult: results.has(getExcerptIdentity(excerpt)),
      }),
    ),
  );
}

export function listMergeSources(
  files: readonly IdeaFile[],
  entriesByFileId: AppState['entriesByFileId'],
): MergeSource[] {
  return files.map(file => {
    const content = { file, entries: entriesByFileId[file.id] ?? [] };
    return {
      file,
      description: describeFile(content),
      candidates: listCandidates(content),
    };
  });
}

export function listResultKeys(sources: readonly MergeSource[]): string[] {
  return sources.flatMap(({ candidates }) =>
    candidates.filter(({ isResult }) => isResult).map(({ key }) => key),
  );
}

export function listMergeItems(
  sources: readonly MergeSource[],
  selectedKeys: ReadonlySet<string>,
  expandedFileIds: ReadonlySet<string>,
): MergeItem[] {
  return sources.flatMap(source => {
    const isExpanded = expandedFileIds.has(source.file.id);
    const selectedCount = source.candidates.filter(({ key }) =>
      selectedKeys.has(key),
    ).length;
    return [
      { type: 'file', key: source.file.id, source, selectedCount, isExpanded },
      ...(isExpanded ? source.candidates : []).map(
        (candidate, index): MergeItem => ({
          type: 'candidate',
          key: candidate.key,
          candidate,
          isSelected: selectedKeys.has(candidate.key),
          isLast: index === source.candidates.length - 1,
        }),
      ),
    ];
  });
}

/** The merged file. It joins a project only if that project holds every source. */
export function buildMergePrefill(
  sources: readonly MergeSource[],
  selectedKeys: ReadonlySet<string>,
  projects: AppState['projects'],
): MergePrefill {
  const selections = sources.flatMap(({ file, candidates }) =>
    candidates
      .filter(({ key }) => selectedKeys.has(key))
      .map(({ text }) => ({ file, text })),
  );
  const entries = selections.map(({ file, text }) => ({
    text,
    sourceFileTitle: file.title,
  }));
  const projectIds = [...new Set(selections.map(({ file }) => file.projectId))];
  const project =
    projectIds.length === 1 ? projects[projectIds[0] ?? ''] : undefined;
  if (!project) {
    return { entries };
  }
  const maxLength = LIMITS.titleLength - RESULTS_SUFFIX.length;
  return {
    entries,
    title: truncateText(project.title, maxLength) + RESULTS_SUFFIX,
    problem: project.problem,
    projectId: project.id,
  };
}
