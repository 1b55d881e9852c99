import {sql} from 'kysely';
import {rateLimited} from './AppError';
import type {Scope} from './scopes';

export interface Limit {
  key: string;
  uses: number;
  seconds: number;
}

type LimitScope = Pick<Scope, 'db' | 'now'>;

/** Counts one use. Gives the seconds to wait if that passed the limit, else 0. */
export async function countUse({db, now}: LimitScope, limit: Limit) {
  const lapsed = sql`rate_limits.resets_at <= ${now}`;
  const {used, resetsAt} = await db
    .insertInto('rateLimits')
    .values({
      key: limit.key,
      used: 1,
      resetsAt: new Date(now.getTime() + limit.seconds * 1000),
    })
    .onConflict(conflict =>
      conflict.column('key').doUpdateSet({
        used: sql`case when ${lapsed} then 1 else rate_limits.used + 1 end`,
        resetsAt: sql`case when ${lapsed} then excluded.resets_at else rate_limits.resets_at end`,
      }),
    )
    .returning(['used', 'resetsAt'])
    .executeTakeFirstOrThrow();
  return used > limit.uses
    ? Math.ceil((Date.parse(resetsAt) - now.getTime()) / 1000)
    : 0;
}

/** Counts one use, and refuses it with 429 if that passed the limit. */
export async function enforceLimit(
  scope: LimitScope,
  limit: Limit,
  cause: string,
) {
  const wait = await countUse(scope, limit);
  if (wait > 0) {
    throw rateLimited(cause, wait);
  }
}

export async function refundUse({db}: LimitScope, {key}: Limit) {
  await db
    .updateTable('rateLimits')
    .set(eb => ({used: eb('used', '-', 1)}))
    .where('key', '=', key)
    .execute();
}
