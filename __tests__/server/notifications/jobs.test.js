import assert from 'node:assert/strict';
import {randomBytes} from 'node:crypto';
import {after, test} from 'node:test';
import {dropDatabase, ensureDatabase} from '../../../dev/databases.js';
import {openDatabase} from '../../../server/database/database.js';
import {migrate} from '../../../server/database/migrate.js';
import {sql} from '../../../server/database/sql.js';
import {createJobQueue, enqueue, TryLater} from '../../../server/jobs/queue.js';
import {eventually} from '../../support/eventually.js';

const databaseName = `ongi_test_${randomBytes(6).toString('hex')}`;
const databaseUrl = await ensureDatabase(databaseName);
await migrate(databaseUrl);
const db = openDatabase(databaseUrl);
after(() => db.close().then(() => dropDatabase(databaseName)));

async function startQueue(t, perform) {
  const queue = createJobQueue({databaseUrl, log: {warn() {}, error() {}}});
  queue.define(t.name, perform);
  await queue.start();
  t.after(() => queue.stop());
  return queue;
}

const jobsOf = t =>
  db.many(sql`
    select locked_by, last_error from graphile_worker.jobs where task_identifier = ${t.name}`);

/** Leaves a job as a worker would that took it two minutes ago. */
const addHeldJob = (t, workerId) =>
  db.transaction(async tx => {
    await enqueue(tx, t.name, {workerId});
    await tx.many(sql`
      update graphile_worker._private_jobs
      set locked_by = ${workerId}, locked_at = now() - interval '2 minutes'
      where payload ->> 'workerId' = ${workerId}`);
  });

test("a dead server's job is taken up again, and a living one's is not", async t => {
  const done = [];
  await db.many(sql`
    insert into job_workers values ('dead', now() - interval '21 seconds'), ('busy', now() + interval '1 hour')`);
  for (const workerId of ['dead', 'never seen', 'busy']) {
    await addHeldJob(t, workerId);
  }
  const queue = await startQueue(t, ({workerId}) => done.push(workerId));
  await queue.checkWorkers();

  await eventually(async () =>
    assert.deepEqual(await jobsOf(t), [{lockedBy: 'busy', lastError: null}]),
  );
  assert.deepEqual(done.sort(), ['dead', 'never seen']);
});

test('the queue works on after its connections are cut in the middle of a job', async t => {
  const workers = [];
  const queue = await startQueue(t, (payload, {job}) =>
    workers.push(job.locked_by),
  );
  await db.many({
    text: `create function cut() returns trigger language plpgsql as
      'begin perform pg_terminate_backend(pg_backend_pid()); return old; end'`,
  });
  await db.many({
    text: `create trigger cut before delete on graphile_worker._private_jobs
      for each row when (old.payload ->> 'cuts' = 'true') execute function cut()`,
  });
  await enqueue(db, t.name, {cuts: true});
  await eventually(() => assert.equal(workers.length, 1));

  await eventually(async () => {
    await queue.checkWorkers();
    await enqueue(db, t.name, {});
    assert.notEqual(workers.at(-1), workers[0]);
  });
});

test('a worker that holds a job unawares is replaced', async t => {
  const workers = [];
  const queue = await startQueue(t, (payload, {job}) =>
    workers.push(job.locked_by),
  );
  await enqueue(db, t.name, {});
  await eventually(() => assert.equal(workers.length, 1));
  await addHeldJob(t, workers[0]);
  await queue.checkWorkers();
  await db.many(
    sql`update job_workers set seen_at = now() - interval '21 seconds' where id = ${workers[0]}`,
  );
  await queue.checkWorkers();

  await eventually(async () => assert.deepEqual(await jobsOf(t), []));
  assert.equal(new Set(workers).size, 2);
});

test('a task that keeps asking for a pause runs out of tries', async t => {
  await enqueue(db, t.name, {}, {tries: 1});
  await startQueue(t, () => Promise.reject(new TryLater('Busy', 0)));
  await eventually(async () =>
    assert.deepEqual(await jobsOf(t), [{lockedBy: null, lastError: 'Busy'}]),
  );
});
