import type {QueryOf, routes} from '@hallkeep/contract';
import {equals} from '../platform/database/filters';
import {readPage} from '../platform/database/paging';
import {recordsIn} from '../platform/database/records';
import {matches} from '../platform/database/search';
import type {WorkspaceScope} from '../platform/scopes';

const selectBillingRuns = ({db, workspace}: WorkspaceScope) =>
  db
    .selectFrom('billingRuns')
    .select([
      'id',
      'version',
      'createdAt',
      'kind',
      'period',
      'feeType',
      'dueDate',
      'amountMinor',
      'ratePerSqm',
      'percent',
      'feeScheduleId',
      'automatic',
      'created',
      'skipped',
      'totalMinor',
      'voidReason',
    ])
    .where('workspaceId', '=', workspace.id);

// `unbillable` can name thousands of units, so the list omits it.
export const billingRuns = recordsIn('billingRuns', 'billing run', scope =>
  selectBillingRuns(scope).select('unbillable'),
);

export const listBillingRuns = (
  scope: WorkspaceScope,
  query: QueryOf<typeof routes.listBillingRuns>,
) =>
  readPage(
    selectBillingRuns(scope)
      .where(equals('feeScheduleId', query.feeScheduleId))
      .where(matches(query.q, 'feeType', 'period')),
    query,
    {id: 'id'},
    'desc',
  );
