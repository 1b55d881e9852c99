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
  await sql`select count(*) from graphile_worker.add_jobs(array(
    select (
      ${job.name}::text, payload, null, now() + make_interval(secs => ${delaySeconds}),
      null, null, ${job.priority ?? 0}::integer, null
    )::graphile_worker.job_spec
    from json_array_elements(${JSON.stringify(payloads)}) payload))`.execute(
    db,
  );
}
