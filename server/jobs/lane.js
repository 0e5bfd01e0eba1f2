import {EventEmitter} from 'node:events';
import {runTaskList} from 'graphile-worker';

const CONCURRENCY = 5;
const BATCH_SIZE = 25;

// Jobs are fetched and settled in batches, which saves two queries on each.
const worker = {
  concurrentJobs: CONCURRENCY,
  localQueue: {
    size: BATCH_SIZE,
    ttl: 10_000,
    refetchDelay: {durationMs: 25, threshold: BATCH_SIZE},
  },
  completeJobBatchDelay: 10,
  failJobBatchDelay: 0,
};

/** News of a job during the pause between two fetches would wait for the next poll. */
function fetchAfterPauses(pool, events) {
  let hasNews = false;
  events
    .on('pool:listen:notification', () => (hasNews = true))
    .on('localQueue:refetchDelay:expired', () => {
      if (hasNews) {
        hasNews = false;
        setImmediate(() => pool.nudge(1));
      }
    });
}

function startPool({tasks, pgPool, logger}) {
  let hasFetched = false;
  let isStopping = false;
  const events = new EventEmitter()
    .once('localQueue:getJobs:complete', () => (hasFetched = true))
    .once('pool:gracefulShutdown', () => (isStopping = true));
  const pool = runTaskList(
    {logger, events, noHandleSignals: true, preset: {worker}},
    tasks,
    pgPool,
  );
  fetchAfterPauses(pool, events);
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
