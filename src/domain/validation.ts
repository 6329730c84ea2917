import type { EntrySource, FileSource } from './copies';
import { isErased } from './entries';
import { LIMITS } from './limits';
import { createRefusal, createSuccess, type Result } from './result';
import { TECHNIQUE_RULES } from './techniqueRules';
import {
  countCodePoints,
  formatNumber,
  isBlank,
  normalizeSingleLine,
  normalizeText,
  sanitizeText,
} from './text';
import type { FileFields, TechniqueId } from './types';

/** Each function returns the text in the form in which it is stored. */

function validateLength(
  text: string,
  maxLength: number,
  subject: string,
): Result<string> {
  const excessCount = countCodePoints(text) - maxLength;
  if (excessCount <= 0) {
    return createSuccess(text);
  }
  return createRefusal(
    'textTooLong',
    `${subject} can have ${formatNumber(maxLength)} characters. This has ${formatNumber(excessCount)} too many.`,
  );
}

export function validateTitle(input: string): Result<string> {
  const title = normalizeSingleLine(input);
  return isBlank(title)
    ? createRefusal('emptyText', 'Give it a title.')
    : validateLength(title, LIMITS.titleLength, 'A title');
}

export function validateProblem(input: string): Result<string> {
  return validateLength(
    normalizeText(input),
    LIMITS.problemLength,
    'A problem',
  );
}

export function validateBody(input: string): Result<string> {
  return validateLength(sanitizeText(input), LIMITS.bodyLength, 'A text');
}

export function validateEntryText(
  input: string,
  technique: TechniqueId,
): Result<string> {
  const text = normalizeText(input);
  const { maxEntryLength } = TECHNIQUE_RULES[technique];
  return isBlank(text)
    ? createRefusal('emptyText')
    : validateLength(text, maxEntryLength, 'An entry');
}

export function validateDisplayName(input: string): Result<string> {
  const name = normalizeSingleLine(input);
  return isBlank(name)
    ? createRefusal('emptyText', 'Enter your name.')
    : validateLength(name, LIMITS.displayNameLength, 'A name');
}

export function validateEmail(input: string): Result<string> {
  const email = normalizeText(input).toLowerCase();
  return email.length <= 254 && /^[^\s@]+@[^\s@]+\.[^\s@.]+$/.test(email)
    ? createSuccess(email)
    : createRefusal('invalidInput', 'Enter a complete e-mail address.');
}

/** The form in which a sign-in code or a join code is sent. */
export function normalizeCode(input: string): string {
  return input
    .normalize('NFKC')
    .replace(/[\s\-‐‑–—]/g, '')
    .toUpperCase();
}

export type FileText = Pick<FileFields, 'title' | 'problem' | 'body'>;

export const FILE_TEXT_FIELDS = ['title', 'problem', 'body'] as const;

const FILE_TEXT_VALIDATORS = {
  title: validateTitle,
  problem: validateProblem,
  body: validateBody,
};

/** Validates whichever of title, problem and body `input` has. */
export function validateFileText(
  input: Partial<FileText>,
): Result<Partial<FileText>> {
  const fields: Partial<FileText> = {};
  for (const field of FILE_TEXT_FIELDS) {
    const text = input[field];
    if (text !== undefined) {
      const result = FILE_TEXT_VALIDATORS[field](text);
      if (!result.ok) {
        return result;
      }
      fields[field] = result.value;
    }
  }
  return createSuccess(fields);
}

/** Validates every text of a file and its entries, but not the number of entries. */
export function validateSourceTexts(source: FileSource): Result<FileSource> {
  const fileText = validateFileText(source);
  if (!fileText.ok) {
    return fileText;
  }
  const sourceEntries = source.entries ?? [];
  const entries: EntrySource[] = [];
  for (const entry of sourceEntries) {
    const text = validateEntryText(entry.text, source.technique);
    const isErasedParent =
      isErased(entry) &&
      sourceEntries.some(other => entry.id && other.parentId === entry.id);
    if (!text.ok && !isErasedParent) {
      return text;
    }
    entries.push(text.ok ? { ...entry, text: text.value } : entry);
  }
  return createSuccess({ ...source, ...fileText.value, entries });
}

export function validateFileSource(source: FileSource): Result<FileSource> {
  return (source.entries?.length ?? 0) > LIMITS.entryCount
    ? createRefusal('entryLimit')
    : validateSourceTexts(source);
}
