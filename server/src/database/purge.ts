import {setImmediate} from 'node:timers/promises';
import type {Database} from 'better-sqlite3';
import {MESSAGE_LIFETIME_MS, UNUSED_PROFILE_LIFETIME_MS} from '../domain/limits.js';
import {formatUtcDate} from '../domain/time.js';

const INBOXES_PER_BATCH = 50;

/** Works in small batches and yields to the event loop between them, so requests are served. */
export async function purgeExpiredRows(database: Database, nowMs: number): Promise<void> {
  await deleteMessagesUntil(database, nowMs - MESSAGE_LIFETIME_MS);
  await deleteProfilesUnusedSince(database, formatUtcDate(nowMs - UNUSED_PROFILE_LIFETIME_MS));
}

async function deleteMessagesUntil(database: Database, cutoffMs: number): Promise<void> {
  const deleteBatch = database.prepare(
    'DELETE FROM messages WHERE recipient_id >= ? AND recipient_id < ? AND created_at <= ?',
  );
  const selectLastId = database.prepare<[], number | null>(
    'SELECT max(recipient_id) FROM messages',
  );
  const lastId = selectLastId.pluck().get() ?? 0;
  for (let startId = 1; startId <= lastId; startId += INBOXES_PER_BATCH) {
    deleteBatch.run(startId, startId + INBOXES_PER_BATCH, cutoffMs);
    await setImmediate();
  }
}

async function deleteProfilesUnusedSince(database: Database, cutoffDate: string): Promise<void> {
  const deleteProfile = database.prepare('DELETE FROM profiles WHERE last_used_date <= ? LIMIT 1');
  while (deleteProfile.run(cutoffDate).changes > 0) {
    await setImmediate();
  }
}
