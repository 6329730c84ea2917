import { createId } from './ids';
import { createSuccess, type Result } from './result';
import type { Project } from './types';
import { validateFileText } from './validation';

export interface ProjectSource {
  title: string;
  problem?: string;
  createdAt?: number;
}

/** Validates `source`, and builds a project with a new id. */
export function buildProject(
  source: ProjectSource,
  ownerId: string | null,
  time: number,
): Result<Project> {
  const text = validateFileText(source);
  if (!text.ok) {
    return text;
  }
  return createSuccess({
    id: createId(),
    ownerId,
    title: text.value.title ?? source.title,
    problem: text.value.problem ?? '',
    createdAt: source.createdAt ?? time,
    isOnServer: false,
  });
}
