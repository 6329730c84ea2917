import { createId } from '../domain/ids';
import { isBlank } from '../domain/text';
import type {
  Entry,
  Project,
  RecoveredText,
  RecoveryCause,
} from '../domain/types';
import { FILE_TEXT_FIELDS } from '../domain/validation';
import { getUserId } from '../storage/queries';
import type { Draft, FieldValues } from '../storage/rows';
import type { LocalContext } from './context';
import { getPendingFields } from './outbox';

export interface LostText {
  text: string;
  source: RecoveredText['source'];
  entry?: Pick<Entry, 'section' | 'parentId' | 'relatedId'>;
}

/** The file or project that text came from. `id` is null for a project. */
export interface TextOrigin {
  id: string | null;
  title: string;
  ownerId: string | null;
}

/** Adds texts to Recovered text, and returns whether any was worth keeping. */
export function storeRecoveredTexts(
  { repository, clock }: LocalContext,
  origin: TextOrigin,
  cause: RecoveryCause,
  lostTexts: readonly LostText[],
): boolean {
  const nonBlankTexts = lostTexts.filter(({ text }) => !isBlank(text));
  for (const { text, source, entry } of nonBlankTexts) {
    const isDuplicate = repository.recoveredTexts
      .listByFile(origin.id)
      .some(existing => existing.text === text);
    if (!isDuplicate) {
      repository.recoveredTexts.put({
        id: createId(),
        ownerId: origin.ownerId === null ? null : getUserId(repository),
        text,
        cause,
        fileId: origin.id,
        fileTitle: origin.title,
        source,
        section: entry?.section ?? null,
        parentId: entry?.parentId ?? null,
        relatedId: entry?.relatedId ?? null,
        createdAt: clock.getTime(),
      });
    }
  }
  return nonBlankTexts.length > 0;
}

/** As `storeRecoveredTexts`, and tells the user. */
export function recoverTexts(
  context: LocalContext,
  origin: TextOrigin,
  cause: RecoveryCause,
  lostTexts: readonly LostText[],
): boolean {
  const isStored = storeRecoveredTexts(context, origin, cause, lostTexts);
  if (isStored) {
    context.emitNotice({
      type: 'textRecovered',
      cause,
      fileTitle: origin.title,
    });
  }
  return isStored;
}

/** As `recoverTexts`, for the title and problem among a project's `fields`. */
export function recoverProjectTexts(
  context: LocalContext,
  { title, ownerId }: Pick<Project, 'title' | 'ownerId'>,
  cause: RecoveryCause,
  fields: FieldValues,
): void {
  const origin = { id: null, title, ownerId };
  recoverTexts(context, origin, cause, listFieldTexts(fields));
}

/** Keeps text that was being typed when its file left the phone. `fileId` is null for a project. */
export function recoverOrphanedTexts(
  context: LocalContext,
  fileId: string | null,
  lostTexts: readonly LostText[],
): void {
  const ownerId = getUserId(context.repository);
  const origin = { id: fileId, title: '', ownerId };
  recoverTexts(context, origin, 'fileGone', lostTexts);
}

/** The title, problem and body among a file's or a project's `fields`. */
export function listFieldTexts(fields: FieldValues): LostText[] {
  return FILE_TEXT_FIELDS.flatMap(source => {
    const text = fields[source];
    return typeof text === 'string' ? [{ source, text }] : [];
  });
}

export function listDraftTexts(drafts: readonly Draft[]): LostText[] {
  return drafts.map(({ text }) => ({ source: 'draft', text }));
}

/** The texts of `entries` that the server hasn't confirmed and the user hasn't deleted. */
export function listPendingTexts(
  { repository }: LocalContext,
  entries: readonly Entry[],
): LostText[] {
  return entries
    .filter(
      ({ id, deletedAt }) =>
        deletedAt === null &&
        'text' in getPendingFields(repository.outbox.get(id)),
    )
    .map(entry => ({ source: 'entry', text: entry.text, entry }));
}
