import type {AppContext} from '../appContext';
import {parseBackup, type BackupParseResult} from './backupFile';

export const MAX_BACKUP_MB = 20;
const BYTES_PER_MB = 1_000_000;

export type BackupPickResult = BackupParseResult | {status: 'tooLarge' | 'unreadable'};

/** Resolves with null if the user cancels. Never rejects, and writes nothing. */
export async function pickBackup({services}: AppContext): Promise<BackupPickResult | null> {
  try {
    const file = await services.documentStore.pickTextFile(MAX_BACKUP_MB * BYTES_PER_MB);
    return file?.status === 'read' ? parseBackup(file.text) : file;
  } catch (error) {
    services.errorLog.recordError(error);
    return {status: 'unreadable'};
  }
}
