import {setImmediate} from 'node:timers/promises';
import type {Database} from 'better-sqlite3';
import {MESSAGE_LIFETIME_MS, UNUSED_PROFILE_LIFETIME_MS} from '../domain/limits.js';
import {formatUtcDate} from '../domain/time.js';

const BATCH_ROW_COUNT = 20;

/** Deletes expired rows, then removes every deleted row's bytes from the files. */
export async function purgeDatabase(database: Database, nowMs: number): Promise<void> {
  await deleteInBatches(
    database,
    'DELETE FROM messages WHERE created_at <= ? LIMIT ?',
    nowMs - MESSAGE_LIFETIME_MS,
  );
  await deleteInBatches(
    database,
    'DELETE FROM profiles WHERE last_used_date <= ? LIMIT ?',
    formatUtcDate(nowMs - UNUSED_PROFILE_LIFETIME_MS),
  );
  // secure_delete zeroes only the newest copy of a page. Older copies stay until this checkpoint.
  database.pragma('wal_checkpoint(TRUNCATE)');
}

/** Yields to the event loop between batches, so that a backlog does not delay requests. */
async function deleteInBatches(
  database: Database,
  sql: string,
  cutoff: number | string,
): Promise<void> {
  const statement = database.prepare(sql);
  while (statement.run(cutoff, BATCH_ROW_COUNT).changes === BATCH_ROW_COUNT) {
    await setImmediate();
  }
}
