import {Worker} from 'node:worker_threads';
import type {Database} from 'better-sqlite3';

/**
 * Moves checkpoints of the write-ahead log to a worker thread, because their disk flushes would
 * block every request. Returns a function that stops the worker.
 */
export function startCheckpoints(database: Database): () => Promise<void> {
  if (database.memory) {
    return () => Promise.resolve();
  }
  database.pragma('wal_autocheckpoint = 0');
  const worker = new Worker(new URL('./checkpointWorker.js', import.meta.url), {
    workerData: database.name,
  });
  const exited = new Promise(resolve => worker.once('exit', resolve));
  return async () => {
    worker.postMessage('stop');
    await exited;
  };
}
