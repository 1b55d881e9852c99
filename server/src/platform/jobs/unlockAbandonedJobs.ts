import {sql} from 'kysely';
import type {Db} from '../database/tables';

/*
 * graphile-worker keeps the jobs of a dead worker pool locked for four hours.
 * A pool that is running a job therefore records heartbeats, and any server
 * unlocks the jobs of a pool that has none. Like the queue, this uses the
 * database's clock.
 */

export const HEARTBEAT_INTERVAL_MS = 10_000;

const expiryCutoff = sql`now() - interval '35 seconds'`;

export async function recordHeartbeats(db: Db, poolIds: string[]) {
  await sql`
    insert into job_heartbeats (pool_id) select distinct unnest(${poolIds}::text[])
    on conflict (pool_id) do update set recorded_at = now()`.execute(db);
}

export async function unlockAbandonedJobs(db: Db) {
  await sql`delete from job_heartbeats where recorded_at < ${expiryCutoff}`.execute(
    db,
  );
  await sql`
    select graphile_worker.force_unlock_workers(array[locked_by])
    from graphile_worker.jobs
    where locked_by not in (select pool_id from job_heartbeats)
    group by locked_by
    having max(locked_at) < ${expiryCutoff}`.execute(db);
}
