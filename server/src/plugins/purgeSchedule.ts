import type {Database} from 'better-sqlite3';
import type {FastifyInstance} from 'fastify';
import {purgeDatabase} from '../database/purge.js';

export const PURGE_INTERVAL_MS = 10_000;

/** Purges at startup, then at each interval. Purges never overlap. */
export function schedulePurge(app: FastifyInstance, database: Database): void {
  let timer: NodeJS.Timeout | undefined;
  let lastPurge = Promise.resolve();

  function enqueuePurge(): void {
    lastPurge = lastPurge
      .then(() => purgeDatabase(database, Date.now()))
      .catch((error: unknown) => app.log.error({err: error}, 'Purge failed'));
  }

  app.addHook('onReady', done => {
    enqueuePurge();
    timer = setInterval(enqueuePurge, PURGE_INTERVAL_MS).unref();
    done();
  });

  app.addHook('preClose', async () => {
    clearInterval(timer);
    await lastPurge;
  });
}
