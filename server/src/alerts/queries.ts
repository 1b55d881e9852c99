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
import {equals, matches} from '../platform/database/filters';
import {readPage} from '../platform/database/paging';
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

/** Filters by the user's current role, so a demotion or suspension hides older alerts. */
const selectVisibleAlerts = ({db, session}: SignedInScope) =>
  db
    .selectFrom('alerts')
    .innerJoin('workspaces', 'workspaces.id', 'alerts.workspaceId')
    .innerJoin('memberships', join =>
      join
        .onRef('memberships.workspaceId', '=', 'alerts.workspaceId')
        .onRef('memberships.userId', '=', 'alerts.userId'),
    )
    .selectAll('alerts')
    .select('workspaces.name as workspaceName')
    .where('alerts.userId', '=', session.userId)
    .where('memberships.status', '=', 'active')
    .where(
      sql<boolean>`concat_ws(' ', module, role, kind) = any(${allowedCombinations})`,
    );

export const getAlert = (scope: SignedInScope, id: string) =>
  selectVisibleAlerts(scope)
    .where('alerts.id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('alert'));

export const listAlerts = (
  scope: SignedInScope,
  query: QueryOf<typeof routes.listAlerts>,
) =>
  readPage(
    selectVisibleAlerts(scope)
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
      selectVisibleAlerts(scope)
        .where(equals('read', false))
        .limit(sql.lit(MAX_UNREAD_COUNT))
        .as('unread'),
    )
    .select(eb => eb.fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
