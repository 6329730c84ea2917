import type { EntryWrite } from '../../../src/api/types';
import {
  getLinkedSections,
  LINK_FIELDS,
  TECHNIQUE_RULES,
} from '../../../src/domain/techniqueRules';
import { countCodePoints } from '../../../src/domain/text';
import { isEntryVisible } from '../access';
import type { CallerContext } from '../context';
import { createFieldError, RequestError } from '../errors';
import type { FileRow } from '../state';

export function validateTextLength(
  file: FileRow,
  { text = '' }: EntryWrite,
): void {
  const { maxEntryLength } = TECHNIQUE_RULES[file.technique];
  if (countCodePoints(text) > maxEntryLength) {
    throw createFieldError(
      'text',
      `Must have at most ${maxEntryLength} characters.`,
    );
  }
}

export function validateSectionAndLinks(
  caller: CallerContext,
  file: FileRow,
  write: EntryWrite,
): void {
  const section = write.section ?? null;
  if (!TECHNIQUE_RULES[file.technique].sections.includes(section)) {
    throw createFieldError(
      'section',
      `Technique ${file.technique} has no section ${section}.`,
    );
  }
  for (const field of LINK_FIELDS) {
    const linkedId = write[field];
    const expectedSection = getLinkedSections(file.technique, section)[field];
    if (expectedSection) {
      validateLink(caller, file, field, linkedId ?? '', expectedSection);
    } else if (linkedId) {
      throw createFieldError(field, 'Must be null in this section.');
    }
  }
  if (write.relatedId && write.relatedId === write.parentId) {
    throw createFieldError('relatedId', 'Must differ from parentId.');
  }
}

function validateLink(
  caller: CallerContext,
  file: FileRow,
  field: string,
  linkedId: string,
  expectedSection: string,
): void {
  if (linkedId in file.tombstoneById) {
    throw new RequestError('entry_deleted');
  }
  const row = file.entryRowById[linkedId];
  if (
    row?.entry.section !== expectedSection ||
    !isEntryVisible(caller, file, row, caller.user.id)
  ) {
    throw createFieldError(
      field,
      `Must be the id of an entry of this file in section ${expectedSection}.`,
    );
  }
}
