// Type-checked JavaScript, because tsx does not load TypeScript in worker threads on Node 20.
import {clearInterval, setInterval} from 'node:timers';
import {parentPort, workerData as databasePath} from 'node:worker_threads';
import Sqlite from 'better-sqlite3';

const CHECKPOINT_INTERVAL_MS = 100;
const MAX_TRUNCATION_DELAY_MS = 5000;
// Truncation blocks the server's writes while it waits for readers, such as a running backup.
const BUSY_TIMEOUT_MS = 50;

const database = new Sqlite(databasePath, {fileMustExist: true, timeout: BUSY_TIMEOUT_MS});
let previousFrameCount = 0;
let lastEmptyMs = Date.now();

/** @param {'PASSIVE' | 'TRUNCATE'} mode */
function runCheckpoint(mode) {
  const row = database.prepare(`PRAGMA wal_checkpoint(${mode})`).get();
  return /** @type {{busy: number, log: number, checkpointed: number}} */ (row);
}

// The log holds old copies of deleted rows until it is truncated. Truncation blocks writes, so it
// waits for an interval without any, for at most MAX_TRUNCATION_DELAY_MS.
function flushLog() {
  const {log: frameCount, checkpointed: copiedFrameCount} = runCheckpoint('PASSIVE');
  const isIdle = frameCount === previousFrameCount;
  const isOverdue = Date.now() - lastEmptyMs >= MAX_TRUNCATION_DELAY_MS;
  let isEmpty = frameCount === 0;
  if (!isEmpty && copiedFrameCount === frameCount && (isIdle || isOverdue)) {
    isEmpty = !runCheckpoint('TRUNCATE').busy;
  }
  if (isEmpty) {
    lastEmptyMs = Date.now();
  }
  previousFrameCount = frameCount;
}

const timer = setInterval(flushLog, CHECKPOINT_INTERVAL_MS);

parentPort?.once('message', () => {
  clearInterval(timer);
  database.close();
});
