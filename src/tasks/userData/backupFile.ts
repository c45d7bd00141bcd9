import {z} from 'zod';
import {alertSettingsSchema} from '../../domain/alerts/alertSettings';
import {dateSchema, recordsSchema} from '../../domain/backup/records';
import {savedLocationSchema} from '../../domain/savedLocation';
import {settingsSchema} from '../../store/settingsStore';

export const BACKUP_FORMAT = 'awwab-backup';
export const BACKUP_VERSION = 1;

const formatSchema = z.object({format: z.literal(BACKUP_FORMAT)});
const newerVersionSchema = z.object({version: z.number().gt(BACKUP_VERSION)});

const backupSchema = recordsSchema.safeExtend({
  ...formatSchema.shape,
  version: z.literal(BACKUP_VERSION),
  /** The civil date at the saved location. */
  exportDate: dateSchema,
  settings: settingsSchema.omit({onboarded: true}).extend({location: savedLocationSchema}),
  alertSettings: alertSettingsSchema,
});
export type Backup = z.infer<typeof backupSchema>;

export type BackupParseResult =
  | {status: 'valid'; backup: Backup}
  | {status: 'foreign' | 'newer' | 'malformed'}
  | {status: 'invalidValue'; path: string};

function validateBackup(json: unknown): BackupParseResult {
  if (!formatSchema.safeParse(json).success) {
    return {status: 'foreign'};
  }
  if (newerVersionSchema.safeParse(json).success) {
    return {status: 'newer'};
  }
  const result = backupSchema.safeParse(json);
  return result.success
    ? {status: 'valid', backup: result.data}
    : {status: 'invalidValue', path: z.core.toDotPath(result.error.issues[0]?.path ?? [])};
}

export function parseBackup(text: string): BackupParseResult {
  let json: unknown;
  try {
    // `trim` also removes a byte order mark, which `JSON.parse` rejects.
    json = JSON.parse(text.trim());
  } catch {
    return {status: text.includes(BACKUP_FORMAT) ? 'malformed' : 'foreign'};
  }
  return validateBackup(json);
}
