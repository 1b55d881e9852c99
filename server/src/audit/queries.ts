import {sql} from 'kysely';
import {userName} from '../accounts/queries';
import type {WorkspaceScope} from '../platform/scopes';

export const selectAuditEntries = ({db, workspace}: WorkspaceScope) =>
  db
    .selectFrom('auditEntries')
    .select([
      sql<string>`audit_entries.id::text`.as('id'),
      userName('auditEntries.actorId').as('actorName'),
      'workspaceId',
      'actorId',
      'action',
      'entity',
      'entityId',
      'before',
      'after',
      'at',
      'deviceId',
      'ip',
    ])
    .where('workspaceId', '=', workspace.id);

/** Hops from each entity to the next in the index, however long the log. */
export async function loggedEntities({db, workspace}: WorkspaceScope) {
  const {rows} = await sql<{entity: string}>`
    with recursive found (entity) as (
      select ''::text
      union all
      select (
        select min(entity) from audit_entries
        where workspace_id = ${workspace.id} and entity > found.entity)
      from found where entity is not null
    )
    select entity from found where entity > ''`.execute(db);
  return rows.map(({entity}) => entity);
}
