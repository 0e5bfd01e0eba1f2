import {sql} from '../../server/database/sql.js';

/** Runs the jobs that failed, without waiting out their pause. */
export async function retryNow(server) {
  await server.db.many(sql`
    select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now()),
      pg_notify('jobs:insert', '')`);
  await server.finishJobs();
}
