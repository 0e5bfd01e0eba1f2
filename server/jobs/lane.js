import {EventEmitter} from 'node:events';
import {runTaskList} from 'graphile-worker';

const CONCURRENCY = 5;

// Jobs are settled in batches but fetched one by one: when graphile-worker 0.17
// loses the database with jobs in its `localQueue`, it ends the whole process.
const worker = {
  concurrentJobs: CONCURRENCY,
  completeJobBatchDelay: 10,
  failJobBatchDelay: 0,
};

function startPool({tasks, pgPool, logger}) {
  let hasFetched = false;
  let isStopping = false;
  const events = new EventEmitter()
    .once('worker:getJob:empty', () => (hasFetched = true))
    .once('job:start', () => (hasFetched = true))
    .once('pool:gracefulShutdown', () => (isStopping = true));
  const pool = runTaskList(
    {logger, events, noHandleSignals: true, preset: {worker}},
    tasks,
    pgPool,
  );
  // The pool has logged its failure by then.
  const ended = pool.promise.catch(() => {});

  return {
    id: pool.id,
    // A pool stops itself when it cannot settle a job, and one that started
    // without a database never recovers.
    isWorking: () => hasFetched && !isStopping,
    async stop() {
      if (!isStopping) {
        pool.gracefulShutdown();
        await ended;
      }
    },
  };
}

/** Workers that take these tasks and no others. */
export function startLane(options) {
  let pool = startPool(options);
  return {
    workerId: () => pool.id,
    isWorking: () => pool.isWorking(),
    stop: () => pool.stop(),
    restart() {
      pool.stop();
      pool = startPool(options);
    },
  };
}
