import {sql} from 'kysely';
import {MAX_ROSTER_SIZE, shiftDay, utcOffsetIn} from '@hallkeep/contract';
import type {QueryOf, routes} from '@hallkeep/contract';
import {userName} from '../accounts/queries';
import {equals, hideFromMembers, onDays} from '../platform/database/filters';
import {readPage} from '../platform/database/paging';
import {recordsIn} from '../platform/database/records';
import type {WorkspaceScope} from '../platform/scopes';
import {inCallersUnit, unitLabel} from '../units/queries';
import {buildVisitorSearch, matchesUnitLabel} from './search';

/** A resident sees a visitor only if they had moved in by this day. */
export function getVisibilityDate({workspace, now}: WorkspaceScope) {
  // An offset, because PostgreSQL does not know every zone name that `Intl` accepts.
  const utcOffset = utcOffsetIn(now, workspace.timeZone);
  return sql<string>`least(visitors.expected_date,
    (visitors.created_at at time zone ${utcOffset}::interval)::date)`;
}

// Residents are not shown staff names, nor guards the name of a resident who cancelled.
const selectStaffName = (scope: WorkspaceScope, userColumn: string) =>
  hideFromMembers<string>(
    scope,
    sql`case when status <> 'cancelled' then ${userName(userColumn)} end`,
  );

const selectVisitors = (scope: WorkspaceScope) =>
  scope.db
    .selectFrom('visitors')
    .selectAll()
    .select(unitLabel(scope, 'visitors.unitId').as('unitLabel'))
    .where('workspaceId', '=', scope.workspace.id)
    .where(inCallersUnit(scope, 'visitors.unitId', getVisibilityDate(scope)));

export const visitors = recordsIn('visitors', 'visitor', scope =>
  selectVisitors(scope).select([
    selectStaffName(scope, 'visitors.decidedBy').as('decidedByName'),
    selectStaffName(scope, 'visitors.checkedOutBy').as('checkedOutByName'),
  ]),
);

export const listVisitors = async (
  scope: WorkspaceScope,
  query: QueryOf<typeof routes.listVisitors>,
) =>
  readPage(
    visitors
      .select(scope)
      .where(equals('status', query.status))
      .where(equals('unitId', query.unitId))
      .where(equals('expectedDate', query.expectedDate))
      .where(onDays('expectedDate', query))
      .where(await buildVisitorSearch(scope, query.q)),
    query,
    {expectedDate: 'expectedDate', id: 'id'},
    'desc',
  );

export function listRosterVisitors(scope: WorkspaceScope) {
  const days = {from: scope.today, to: shiftDay(scope.today, 1)};
  return (
    selectVisitors(scope)
      .where(eb =>
        eb.or([
          onDays('expectedDate', days),
          eb('status', '=', sql.lit('approved')),
        ]),
      )
      // The limit drops the visitors furthest from today first.
      .orderBy(sql`abs(expected_date - ${scope.today}::date)`)
      .orderBy('name')
      .orderBy('id')
      .limit(sql.lit(MAX_ROSTER_SIZE))
      .execute()
  );
}

export const listUnitLabels = (
  {db, workspace}: WorkspaceScope,
  query: QueryOf<typeof routes.listUnitLabels>,
) =>
  readPage(
    db
      .selectFrom('units')
      .select(['id', 'label'])
      .where('workspaceId', '=', workspace.id)
      .where(equals('archived', false))
      .where(matchesUnitLabel(query.q)),
    query,
    {label: 'label', id: 'id'},
  );
