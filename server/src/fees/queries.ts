import {sql} from 'kysely';
import type {Expression} from 'kysely';
import type {QueryOf, routes} from '@hallkeep/contract';
import {personMatches} from '../people/queries';
import {always, equals} from '../platform/database/filters';
import type {Condition} from '../platform/database/filters';
import {readPage} from '../platform/database/paging';
import {recordsIn} from '../platform/database/records';
import {matches} from '../platform/database/search';
import {customPlanHint} from '../platform/database/statementHints';
import type {WorkspaceScope} from '../platform/scopes';

type IdOrColumn = string | Expression<unknown>;

export const isFeeAssigned = (
  {workspace}: WorkspaceScope,
  feeScheduleId: IdOrColumn,
  personId: IdOrColumn,
): Condition => sql`exists (select from fee_assignments a
  where a.workspace_id = ${workspace.id}
    and a.fee_schedule_id = ${feeScheduleId} and a.person_id = ${personId})`;

const assignedCount = sql<number>`(select count(*) from fee_assignments a
  where a.workspace_id = fee_schedules.workspace_id
    and a.fee_schedule_id = fee_schedules.id)`;

export const feeSchedules = recordsIn('feeSchedules', 'fee', scope =>
  scope.db
    .selectFrom('feeSchedules')
    .selectAll()
    .select(assignedCount.as('assignedCount'))
    .where('workspaceId', '=', scope.workspace.id),
);

export function listFeeSchedules(
  scope: WorkspaceScope,
  query: QueryOf<typeof routes.listFeeSchedules>,
) {
  const appliesToPerson: Condition = query.personId
    ? sql`(applies_to_all or ${isFeeAssigned(scope, sql.ref('feeSchedules.id'), query.personId)})`
    : always;
  return readPage(
    feeSchedules
      .select(scope)
      .where(equals('archived', query.archived ?? false))
      .where(equals('appliesToAll', query.appliesToAll))
      .where(appliesToPerson)
      .where(matches(query.q, 'name')),
    query,
    {name: 'name', id: 'id'},
  );
}

export async function listFeeMembers(
  scope: WorkspaceScope,
  feeScheduleId: string,
  query: QueryOf<typeof routes.listFeeMembers>,
) {
  await feeSchedules.get(scope, feeScheduleId);
  const isAssigned = isFeeAssigned(scope, feeScheduleId, sql.ref('people.id'));
  return readPage(
    scope.db
      .selectFrom('people')
      .select([
        'id',
        'name',
        'email',
        sql.val(feeScheduleId).as('feeScheduleId'),
        isAssigned.as('assigned'),
      ])
      .where('workspaceId', '=', scope.workspace.id)
      .where(equals('archived', false))
      .where(equals(isAssigned, query.assigned))
      .where(personMatches(query.q))
      // A fee can be assigned to a few people or to most of them.
      .modifyEnd(customPlanHint),
    query,
    {name: 'name', id: 'id'},
  );
}
