import {sql} from 'kysely';
import type {Write} from '../scopes';

const SERIES_LOCK_CLASS = 2;

/** The statement behind `takeNumbers`, for use in a CTE. It returns `lastNumber`. */
export const buildCounterIncrement = (
  tx: Write,
  series: string,
  count: number,
) =>
  tx.db
    .insertInto('counters')
    .columns(['workspaceId', 'name', 'lastNumber'])
    // Releasing an advisory lock wakes one waiter, whereas a row lock wakes them all.
    .expression(
      sql`select ${tx.workspace.id}, ${series}, ${count} from pg_advisory_xact_lock(
        ${sql.lit(SERIES_LOCK_CLASS)}, hashtext(${tx.workspace.id + series}))`,
    )
    .onConflict(conflict =>
      conflict.columns(['workspaceId', 'name']).doUpdateSet(eb => ({
        lastNumber: eb('counters.lastNumber', '+', count),
      })),
    )
    .returning('lastNumber');

/**
 * Takes the next numbers of a gap-free series and gives the first. The series
 * stays locked until commit, so take them late, and only for rows to be inserted.
 */
export async function takeNumbers(tx: Write, series: string, count = 1) {
  const increment = buildCounterIncrement(tx, series, count);
  const {lastNumber} = await increment.executeTakeFirstOrThrow();
  return lastNumber - count + 1;
}
