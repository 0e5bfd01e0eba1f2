import {Logger, run} from 'graphile-worker';
import {createPool} from '../database/database.js';
import {sql} from '../database/sql.js';

const CONCURRENCY = 6;

/**
 * Adds a job through `db`, so inside a transaction it commits with the change.
 * A payload holds ids, never a person's details.
 */
export const enqueue = (db, task, payload, {delaySeconds = 0} = {}) =>
  db.many(sql`
    select 1 from graphile_worker.add_job(
      ${task}, ${JSON.stringify(payload)}::json,
      run_at => now() + make_interval(secs => ${delaySeconds}))`);

/** A task that throws is tried again, with growing pauses. */
export function createJobQueue({databaseUrl, log}) {
  const taskList = {};
  const pgPool = createPool(databaseUrl, {max: CONCURRENCY});
  const logger = new Logger(() => (level, message) => {
    if (level === 'error' || level === 'warning') {
      log.warn(message);
    }
  });
  let runner;

  return {
    define(task, perform) {
      taskList[task] = perform;
    },
    async start() {
      runner = await run({
        pgPool,
        taskList,
        logger,
        concurrency: CONCURRENCY,
        noHandleSignals: true,
      });
    },
    async stop() {
      await runner?.stop();
      await pgPool.end();
    },
  };
}
