import {subHours} from 'date-fns/subHours';
import {sql} from 'kysely';
import type {Db} from '../platform/database/tables';
import {theServer} from '../platform/scopes';
import type {Scope} from '../platform/scopes';
import {writeIn} from '../workspaces/enterWorkspace';

const RETENTION_HOURS = 48;

/** Reads the foreign keys to `files` from the catalog, so that a new one needs no registration. */
async function listFileReferences(db: Db) {
  const {rows} = await sql<{tableName: string; columnName: string}>`
    select conrelid::regclass::text as table_name, attname as column_name
    from pg_constraint
    join pg_attribute on attrelid = conrelid and attnum = any(conkey)
    where confrelid = 'files'::regclass and conrelid <> 'file_chunks'::regclass
      and attname <> 'workspace_id'`.execute(db);
  return rows;
}

/** Deletes uploads that were never saved in a record, or were removed from it. */
export async function deleteUnattachedFiles({db, now, services}: Scope) {
  const conditions = (await listFileReferences(db)).map(
    ({tableName, columnName}) => sql`not exists (
      select from ${sql.table(tableName)} referrer
      where referrer.workspace_id = files.workspace_id
        and referrer.${sql.ref(columnName)} = files.id)`,
  );
  const isUnattached = sql<boolean>`
    created_at < ${subHours(now, RETENTION_HOURS)} and ${sql.join(conditions, sql` and `)}`;

  const workspaces = await db
    .selectFrom('files')
    .select('workspaceId')
    .distinct()
    .where(isUnattached)
    .execute();
  for (const {workspaceId} of workspaces) {
    await writeIn(services, workspaceId, theServer, tx =>
      tx.db
        .deleteFrom('files')
        .where('workspaceId', '=', workspaceId)
        .where(isUnattached)
        .execute(),
    );
  }
}
