import type { FileSource } from '../../domain/copies';
import { buildProject, type ProjectSource } from '../../domain/projects';
import { createSuccess, type Result } from '../../domain/result';
import type { Project } from '../../domain/types';
import { validateSourceTexts } from '../../domain/validation';
import { getUserId } from '../../storage/queries';
import { insertFileCopy, insertProject } from '../../sync/localWrites';
import type { ActionContext } from './context';
import { reserveFileSlots } from './fileSlots';

export interface ImportSource {
  /** A file's `projectId` refers to the `id` of one of `projects`. */
  files: readonly FileSource[];
  projects: readonly (ProjectSource & { id: string })[];
}

/**
 * Adds copies of all the files and projects, or of none, and returns the new
 * file ids. Only the file limit refuses an import. Entries and projects over
 * their limits are stored, and are parked if the server refuses them.
 */
export function importCopies(
  context: ActionContext,
  input: ImportSource,
): Result<string[]> {
  const ownerId = getUserId(context.repository);
  const time = context.clock.getTime();
  const projectsBySourceId = new Map<string, Project>();
  for (const source of input.projects) {
    const project = buildProject(source, ownerId, time);
    if (!project.ok) {
      return project;
    }
    projectsBySourceId.set(source.id, project.value);
  }
  const sources: FileSource[] = [];
  for (const file of input.files) {
    const source = validateSourceTexts(file);
    if (!source.ok) {
      return source;
    }
    const projectId = projectsBySourceId.get(file.projectId ?? '')?.id ?? null;
    sources.push({ ...source.value, projectId });
  }
  const slots = reserveFileSlots(context, sources.length);
  if (!slots.ok) {
    return slots;
  }
  projectsBySourceId.forEach(project => insertProject(context, project));
  // Files are listed newest first, so descending times keep the order of `input.files`.
  return createSuccess(
    sources.map(
      (source, index) =>
        insertFileCopy(context, source, ownerId, time - index).id,
    ),
  );
}
