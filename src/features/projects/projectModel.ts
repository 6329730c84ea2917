import { truncateText } from '../../domain/text';
import type { IdeaFile } from '../../domain/types';
import { selectEntries } from '../../store/selectors';
import type { AppState } from '../../store/state';
import { getTechnique } from '../../techniques/registry';
import type { FileContent } from '../../techniques/types';
import { describeFile } from '../home/homeModel';

/** More than a card's lines hold on a tablet. It bounds text layout and what a screen reader speaks. */
const MAX_SUMMARY_LENGTH = 300;

/** The file's results as one line, best first. Empty if it has none. */
export function summarizeResults(content: FileContent): string {
  const results = getTechnique(content.file.technique).listResults(content);
  return truncateText(
    results.map(({ text }) => text.replace(/\s+/g, ' ')).join(' · '),
    MAX_SUMMARY_LENGTH,
  );
}

/** A file's size, and the project that it would leave to join `targetProjectId`. */
export function describeProjectCandidate(
  state: AppState,
  file: IdeaFile,
  targetProjectId: string | null,
): string {
  const size = describeFile({ file, entries: selectEntries(state, file.id) });
  const project = state.projects[file.projectId ?? ''];
  return project && project.id !== targetProjectId
    ? `${size} · Now in “${project.title}”`
    : size;
}
