import type {Database} from 'better-sqlite3';
import type {FastifyInstance} from 'fastify';
import {purgeExpiredRows} from '../database/purge.js';
import {DAY_MS, HOUR_MS} from '../domain/time.js';

/** Runs each maintenance task at startup and then at its interval. Tasks never overlap. */
export function scheduleMaintenance(app: FastifyInstance, database: Database): void {
  let queue: Promise<unknown> = Promise.resolve();

  function scheduleTask(
    taskName: string,
    intervalMs: number,
    runTask: () => unknown,
  ): NodeJS.Timeout {
    function enqueueTask(): void {
      queue = queue
        .then(runTask)
        .catch((error: unknown) => app.log.error({err: error}, `${taskName} failed`));
    }
    enqueueTask();
    return setInterval(enqueueTask, intervalMs).unref();
  }

  const timers = [
    // secure_delete misses the stale copies that B-tree rebalancing leaves in a page's free space.
    scheduleTask('Vacuum', DAY_MS, () => database.exec('VACUUM')),
    scheduleTask('Purge', HOUR_MS, () => purgeExpiredRows(database, Date.now())),
  ];

  app.addHook('preClose', async () => {
    timers.forEach(timer => clearInterval(timer));
    await queue;
  });
}
