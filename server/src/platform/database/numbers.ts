import type {Write} from '../scopes';

/**
 * Takes the next numbers of a gap-free series and gives the first. The series
 * stays locked until commit, so take them late, and only for rows to be inserted.
 */
export async function takeNumbers(tx: Write, series: string, count = 1) {
  const {lastNumber} = await tx.db
    .insertInto('counters')
    .values({workspaceId: tx.workspace.id, name: series, lastNumber: count})
    .onConflict(conflict =>
      conflict.columns(['workspaceId', 'name']).doUpdateSet(eb => ({
        lastNumber: eb('counters.lastNumber', '+', count),
      })),
    )
    .returning('lastNumber')
    .executeTakeFirstOrThrow();
  return lastNumber - count + 1;
}
