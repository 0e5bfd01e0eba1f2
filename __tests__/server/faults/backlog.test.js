import assert from 'node:assert/strict';
import {EventEmitter, once} from 'node:events';
import {test} from 'node:test';
import {sql} from '../../../server/database/sql.js';
import {createJobQueue, enqueue} from '../../../server/jobs/queue.js';
import {eventually} from '../../support/eventually.js';
import {inParallel, numbersBelow} from '../../support/inParallel.js';
import {serverForThisFile} from '../../support/testServer.js';
import {withRelay} from './relay.js';

const BACKLOG = 20;
const {db, environment} = await serverForThisFile();

/** A queue with more jobs than workers, none of which ends before `release`. */
async function startBusyQueue(t, databaseUrl) {
  await inParallel(numbersBelow(BACKLOG), 1, number =>
    enqueue(db, t.name, {number}),
  );
  const gate = new EventEmitter();
  const released = once(gate, 'release');
  const started = [];
  const complaints = [];
  const complain = message => complaints.push(message);
  const queue = createJobQueue({
    databaseUrl,
    log: {warn: complain, error: complain},
  });
  queue.define(t.name, ({number}) => started.push(number) && released);
  await queue.start();
  t.after(() => queue.stop());
  await eventually(() => assert.ok(started.length > 0, 'No job has started'));
  return {queue, started, complaints, release: () => gate.emit('release')};
}

test('losing the database with a backlog does not end the process', t =>
  withRelay(environment.DATABASE_URL, async relay => {
    const {queue, started, complaints, release} = await startBusyQueue(
      t,
      relay.url,
    );
    relay.refuses = true;
    relay.cut();
    release();
    await eventually(() =>
      assert.match(complaints.join(), /Failed to complete/),
    );

    relay.refuses = false;
    await eventually(async () => {
      await queue.checkWorkers();
      assert.ok(started.includes(BACKLOG - 1), 'The backlog still waits');
    });
    await queue.stop();
  }));

test('stopping with a backlog finishes the running jobs and leaves the rest untried', async t => {
  const {queue, started, complaints, release} = await startBusyQueue(
    t,
    environment.DATABASE_URL,
  );
  const stopping = queue.stop();
  setImmediate(release);
  await stopping;

  const left = await db.many(sql`
    select attempts, locked_by from graphile_worker.jobs where task_identifier = ${t.name}`);
  assert.deepEqual(complaints, []);
  assert.deepEqual(
    left,
    Array(BACKLOG - started.length).fill({attempts: 0, lockedBy: null}),
  );
});
