import type {Write} from '../scopes';

/** The statement behind `takeNumbers`, for use in a CTE. It returns `lastNumber`. */
export const buildCounterIncrement = (
  tx: Write,
  series: string,
  count: number,
) =>
  tx.db
    .insertInto('counters')
    .values({workspaceId: tx.workspace.id, name: series, lastNumber: count})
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
