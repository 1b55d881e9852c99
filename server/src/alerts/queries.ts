import {sql} from 'kysely';
import {
  MAX_UNREAD_COUNT,
  alertKinds,
  alertPermissions,
  modules,
  rolesIn,
  rolesThatCan,
} from '@hallkeep/contract';
import type {Module, Permission, QueryOf, routes} from '@hallkeep/contract';
import {notFound} from '../platform/AppError';
import {equals} from '../platform/database/filters';
import {readPage} from '../platform/database/paging';
import {matches} from '../platform/database/search';
import type {Db} from '../platform/database/tables';
import type {SignedInScope} from '../platform/http/handle';

const getReaderRoles = (module: Module, permission: Permission | 'anyRole') =>
  permission === 'anyRole' ? rolesIn[module] : rolesThatCan(module, permission);

/** Every "module role kind" combination that the role matrix allows. */
const allowedCombinations = modules.flatMap(module =>
  alertKinds.flatMap(kind =>
    getReaderRoles(module, alertPermissions[kind]).map(
      role => `${module} ${role} ${kind}`,
    ),
  ),
);

/** False once a member's visitor or incident is no longer theirs to read. */
const isRecordStillReadable = sql<boolean>`case
  when memberships.role <> 'member' then true
  when alerts.kind = 'visitor_arrived' then exists (
    select from visitors v
    join residencies r on r.workspace_id = v.workspace_id and r.unit_id = v.unit_id
    where v.workspace_id = alerts.workspace_id and v.id = alerts.entity_id
      and r.person_id = memberships.person_id)
  when alerts.kind = 'incident_updated' then exists (
    select from incidents i
    where i.workspace_id = alerts.workspace_id and i.id = alerts.entity_id
      and i.person_id = memberships.person_id)
  else true end`;

// A subquery, because a join is planned as a sort of all the user's alerts.
const canRecipientRead = sql<boolean>`(
  select concat_ws(' ', module, role, alerts.kind) = any(${allowedCombinations})
    and ${isRecordStillReadable}
  from memberships join workspaces on workspaces.id = memberships.workspace_id
  where memberships.workspace_id = alerts.workspace_id
    and memberships.user_id = alerts.user_id and memberships.status = 'active')`;

const workspaceName = sql<string>`(select name from workspaces
  where workspaces.id = alerts.workspace_id)`;

/** Filters by each recipient's current access, so a demotion or suspension hides older alerts. */
export const selectVisibleAlerts = (db: Db) =>
  db
    .selectFrom('alerts')
    .selectAll('alerts')
    .select(workspaceName.as('workspaceName'))
    .where(canRecipientRead);

const selectOwnAlerts = ({db, session}: SignedInScope) =>
  selectVisibleAlerts(db).where('alerts.userId', '=', session.userId);

export const getAlert = (scope: SignedInScope, id: string) =>
  selectOwnAlerts(scope)
    .where('alerts.id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('alert'));

export const listAlerts = (
  scope: SignedInScope,
  query: QueryOf<typeof routes.listAlerts>,
) =>
  readPage(
    selectOwnAlerts(scope)
      .where(equals('read', query.read))
      .where(equals('alerts.workspaceId', query.workspaceId))
      .where(matches(query.q, 'title', 'body')),
    query,
    {at: 'at', id: 'alerts.id'},
    'desc',
  );

export const countUnreadAlerts = (scope: SignedInScope) =>
  scope.db
    .selectFrom(
      selectOwnAlerts(scope)
        .where(equals('read', false))
        .limit(sql.lit(MAX_UNREAD_COUNT))
        .as('unread'),
    )
    .select(eb => eb.fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
