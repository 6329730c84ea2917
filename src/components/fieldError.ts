import type { Result } from '../domain/result';

/** Excess length is reported while typing. An empty field is reported only after a submit. */
export function getFieldError(
  result: Result<string>,
  isSubmitted: boolean,
): string | null {
  return !result.ok && (isSubmitted || result.reason !== 'emptyText')
    ? result.message
    : null;
}
