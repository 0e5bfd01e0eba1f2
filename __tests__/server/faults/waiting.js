import assert from 'node:assert/strict';
import {sql} from '../../../server/database/sql.js';
import {eventually} from '../../support/eventually.js';

/** Ends the pauses of failed jobs, and ages stuck ones and their workers by two minutes. */
const skipPauses = db =>
  db.many(sql`
    with paused as (
      update graphile_worker._private_jobs set run_at = now() where id in (
        select id from graphile_worker._private_jobs
        where run_at > now() and locked_at is null for update skip locked)
    ), stuck as (
      update graphile_worker._private_jobs set locked_at = now() - interval '2 minutes' where id in (
        select id from graphile_worker._private_jobs
        where locked_at < now() - interval '3 seconds' for update skip locked)
      returning locked_by
    )
    update job_workers set seen_at = now() - interval '2 minutes' where id in (
      select id from job_workers
      where id in (select locked_by from stuck) for update skip locked)`);

/** Waits until the servers have done every job, for as long as they make headway. */
export async function drainJobs({db}) {
  let left = Infinity;
  while (left > 0) {
    left = await eventually(async () => {
      await skipPauses(db);
      const jobs = await db.many(sql`
        select task_identifier, locked_by, last_error from graphile_worker.jobs`);
      assert.ok(jobs.length < left, JSON.stringify(jobs.slice(0, 5)));
      return jobs.length;
    });
  }
}

/** Waits until `count` other connections wait for a lock that `tx` holds. */
export const untilBlocking = (tx, count) =>
  eventually(async () => {
    const blocked = await tx.many(sql`
      select distinct pid from pg_locks
      where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`);
    assert.equal(blocked.length, count);
  });
