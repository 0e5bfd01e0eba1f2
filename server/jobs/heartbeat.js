// Locks are stamped by the database's clock, so that clock judges them too.
import {sql} from '../database/sql.js';

export const HEARTBEAT_MS = 5000;

const silentSince = sql`now() - interval '20 seconds'`;
// Longer than any job may run.
const forgottenSince = sql`now() - interval '1 minute'`;

/**
 * Says that these workers live, and frees the jobs of any that fell silent.
 * Gives those of ours that hold a job unawares, as the reply to their fetch was lost.
 */
export async function beat(pgPool, workerIds) {
  await pgPool.query(sql`
    with silent as (
      delete from job_workers where seen_at < ${silentSince} and id <> all(${workerIds})
    )
    insert into job_workers select unnest(${workerIds}::text[]), now()
    on conflict (id) do update set seen_at = excluded.seen_at`);
  const {rows} = await pgPool.query(sql`
    with holders as (
      select locked_by as id, min(locked_at) as since from graphile_worker.jobs
      where locked_at < ${silentSince} group by locked_by
    )
    select array(select id from holders where id = any(${workerIds}) and since < ${forgottenSince}) as ids,
      (select count(graphile_worker.force_unlock_workers(array[id]))
        from holders where id not in (select id from job_workers))`);
  return rows[0].ids;
}
