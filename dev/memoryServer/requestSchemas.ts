import { z } from 'zod';
import type {
  EntryWrite,
  FileWrite,
  ProjectWrite,
  RoundWrite,
} from '../../src/api/types';
import { LIMITS } from '../../src/domain/limits';
import { TECHNIQUE_IDS } from '../../src/domain/techniqueRules';
import { countCodePoints, isBlank, sanitizeText } from '../../src/domain/text';
import { normalizeCode, validateEmail } from '../../src/domain/validation';
import { formatTime } from './context';
import { RequestError } from './errors';

const MAX_SCORE = 5;
const MAX_BATCH_SIZE = 100;

function createTextSchema(maxLength: number, base = z.string()): z.ZodString {
  return base
    .refine(
      text => sanitizeText(text) === text,
      'Must not contain NUL or an unpaired surrogate.',
    )
    .refine(
      text => countCodePoints(text) <= maxLength,
      `Must have at most ${maxLength} characters.`,
    );
}

const trimmedText = z.string().trim().min(1);
const title = createTextSchema(LIMITS.titleLength, trimmedText);
const problem = createTextSchema(LIMITS.problemLength);
const id = z.guid();
const timestamp = z.iso
  .datetime({ offset: true })
  .transform(text => formatTime(Date.parse(text)));
const email = z
  .string()
  .trim()
  .toLowerCase()
  .refine(text => validateEmail(text).ok, 'Must be an e-mail address.');
const code = trimmedText.transform(normalizeCode);
const role = z.enum(['editor', 'viewer']);

export const pathSchema = z.record(z.string(), id);
export const signInCodeSchema = z.object({ email });
export const signInSchema = z.object({ email, code });
export const accountSchema = z.object({
  displayName: createTextSchema(LIMITS.displayNameLength, trimmedText),
});
export const invitationSchema = z.object({ email, role });
export const guestRoleSchema = z.object({ role });
export const joinSchema = z.object({ code });
export const ballotSchema = z.object({
  entryIds: z.array(id).max(LIMITS.voteCount),
});

export const fileSchema: z.ZodType<FileWrite> = z
  .object({
    title,
    technique: z.enum(TECHNIQUE_IDS),
    problem,
    body: createTextSchema(LIMITS.bodyLength),
    baseContentRevision: z.int().min(0),
    baseDatabaseEpoch: z.string().min(1).max(64),
    collaborative: z.boolean(),
    projectId: id.nullable(),
    createdAt: timestamp,
  })
  .partial();

export const entrySchema: z.ZodType<EntryWrite> = z
  .object({
    baseUpdatedAt: timestamp.nullable(),
    text: createTextSchema(LIMITS.entryLength).refine(
      text => !isBlank(text),
      'Must contain more than white space.',
    ),
    section: z.string().nullable(),
    parentId: id.nullable(),
    relatedId: id.nullable(),
    score: z.int().min(0).max(MAX_SCORE),
    selected: z.boolean(),
    resolved: z.boolean(),
    order: z.number().min(Number.MIN_SAFE_INTEGER).max(Number.MAX_SAFE_INTEGER),
    sourceFileTitle: createTextSchema(
      LIMITS.titleLength,
      z.string().min(1),
    ).nullable(),
    createdAt: timestamp,
  })
  .partial()
  .extend({ updatedAt: timestamp });

/** Checks only each item's id: any other invalid field fails its own item, not the batch. */
export const batchSchema = z.object({
  entries: z.array(z.looseObject({ id })).max(MAX_BATCH_SIZE),
});

export const projectSchema: z.ZodType<ProjectWrite> = z
  .object({
    title,
    problem,
    baseTitle: createTextSchema(LIMITS.titleLength).nullable(),
    baseProblem: problem.nullable(),
    createdAt: timestamp,
  })
  .partial();

export const roundSchema: z.ZodType<RoundWrite> = z.object({
  kind: z.enum(['timer', 'silent', 'vote']),
  durationSeconds: z.int().min(1).max(LIMITS.roundSeconds),
  ideaGoal: z.int().min(1).max(LIMITS.entryCount).nullish(),
});

export function parseInput<Value>(
  schema: z.ZodType<Value>,
  input: unknown,
): Value {
  const result = schema.safeParse(input);
  if (result.success) {
    return result.data;
  }
  const fields = result.error.issues.map(({ path, message }) => [
    path.join('.') || 'request',
    [message],
  ]);
  throw new RequestError('validation_error', Object.fromEntries(fields));
}
