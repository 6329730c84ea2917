import * as z from 'zod/mini';
import { TECHNIQUE_IDS } from '../../domain/techniqueRules';

export const BACKUP_FORMAT = 'sparkfold-backup';
export const BACKUP_VERSION = 2;
export const MAX_BACKUP_MEGABYTES = 20;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1024 * 1024;
/** Guards against a damaged document. Offline edits and local copies can take a phone over `LIMITS`. */
export const MAX_BACKUP_FILE_COUNT = 1_000;
export const MAX_BACKUP_PROJECT_COUNT = 1_000;
export const MAX_BACKUP_ENTRY_COUNT = 1_000;

/** The server can't store a year of more than four digits in any time zone. */
const MAX_TIME = Date.UTC(9999, 0, 1);

/** An ISO 8601 string in the document, and milliseconds since the epoch in the app. */
const timeSchema = z.codec(
  z.iso.datetime({ offset: true }),
  z.number().check(z.gte(0), z.lt(MAX_TIME)),
  {
    decode: text => Date.parse(text),
    encode: time => new Date(time).toISOString(),
  },
);

const idSchema = z.string().check(z.minLength(1));

const entrySchema = z.object({
  id: idSchema,
  text: z.string(),
  section: z.nullable(z.string()),
  parentId: z.nullable(idSchema),
  relatedId: z.nullable(idSchema),
  score: z.int().check(z.gte(0), z.lte(5)),
  selected: z.boolean(),
  resolved: z.boolean(),
  sourceFileTitle: z.nullable(z.string()),
  createdAt: timeSchema,
});

const fileSchema = z.object({
  technique: z.enum(TECHNIQUE_IDS),
  title: z.string(),
  problem: z.string(),
  body: z.string(),
  projectId: z.nullable(idSchema),
  createdAt: timeSchema,
  entries: z.array(entrySchema),
});

const projectSchema = z.object({
  id: idSchema,
  title: z.string(),
  problem: z.string(),
  createdAt: timeSchema,
});

/** The fields that every version has. */
export const headerSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.int().check(z.gte(1)),
});

/** Both directions drop unlisted fields, which keeps authors, guests and join codes out of a backup. */
export const backupSchema = z.extend(headerSchema, {
  createdAt: timeSchema,
  projects: z.array(projectSchema),
  files: z.array(fileSchema),
});

export type Backup = z.output<typeof backupSchema>;
export type BackupFile = z.output<typeof fileSchema>;
export type BackupEntry = z.output<typeof entrySchema>;
