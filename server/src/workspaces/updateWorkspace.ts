import {sql} from 'kysely';
import type {BodyOf, routes} from '@hallkeep/contract';
import {refused, stale} from '../platform/AppError';
import type {CallerWrite, Write} from '../platform/scopes';
import {lockWorkspace} from './lockWorkspace';
import {getWorkspace} from './queries';

// Every column of money ends in `_minor`, so no table can be overlooked.
async function holdsAmounts({db, workspace}: Write) {
  const columns = await sql<{table: string; column: string}>`
    select table_name as table, column_name as column
    from information_schema.columns
    where table_schema = current_schema() and column_name ~ '_minor$'`.execute(
    db,
  );
  for (const {table, column} of columns.rows) {
    const {rows} = await sql`select from ${sql.table(table)}
      where workspace_id = ${workspace.id} and ${sql.ref(column)} is not null
      limit 1`.execute(db);
    if (rows.length > 0) {
      return true;
    }
  }
  return false;
}

export async function updateWorkspace(
  tx: CallerWrite,
  {version, ...changes}: BodyOf<typeof routes.updateWorkspace>,
) {
  const {id} = tx.workspace;
  await lockWorkspace(tx);
  const current = await getWorkspace(tx, tx.caller.userId, id);
  if (current.version !== version) {
    throw stale(current);
  }
  const {currency = current.currency} = changes;
  if (currency !== current.currency && (await holdsAmounts(tx))) {
    throw refused(
      'The currency cannot change once an amount has been saved.',
      'currency',
    );
  }
  await tx.db
    .updateTable('workspaces')
    .set({...changes, currency})
    .where('id', '=', id)
    .execute();
  return getWorkspace(tx, tx.caller.userId, id);
}
