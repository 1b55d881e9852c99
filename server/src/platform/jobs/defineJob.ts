import {sql} from 'kysely';
import type {Scope, Services} from '../scopes';

/** Work done after commit. It may run twice, and its payload holds only ids. */
export interface Job<Payload> {
  name: string;
  /** A cron pattern in UTC, for a job that also runs by itself. */
  schedule?: string;
  /** For a job that every server repeats, outside the queue, more often than cron can. */
  intervalMs?: number;
  /** Lower goes first; the default is 0. */
  priority?: number;
  /** Identifies a queued run, for `runQueuedJobsNow`. */
  getKey?(payload: Payload): string;
  run(services: Services, payload: Payload): Promise<void>;
}

export type AnyJob = Job<unknown>;

export const defineJob = <Payload = unknown>(job: Job<Payload>) => job;

/** Queues one run for each payload, in the scope's transaction. */
export async function enqueue<Payload>(
  {db}: Pick<Scope, 'db'>,
  job: Job<Payload>,
  payloads: Payload[],
  delaySeconds = 0,
) {
  if (payloads.length === 0) {
    return;
  }
  const runs = payloads.map(payload => ({payload, key: job.getKey?.(payload)}));
  await sql`select count(*) from graphile_worker.add_jobs(array(
    select (
      ${job.name}::text, payload, null, now() + make_interval(secs => ${delaySeconds}),
      null, key, ${job.priority ?? 0}::integer, null
    )::graphile_worker.job_spec
    from json_to_recordset(${JSON.stringify(runs)}) runs(payload json, key text)))`.execute(
    db,
  );
}

/** Ends the delay of queued runs and resets their attempts. It skips a run in progress. */
export async function runQueuedJobsNow(
  {db}: Pick<Scope, 'db'>,
  keys: string[],
) {
  await sql`select count(*) from graphile_worker.reschedule_jobs(
    array(select id from graphile_worker.jobs where key = any(${keys})),
    run_at => now(), attempts => 0)`.execute(db);
}
