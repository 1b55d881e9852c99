import {sql} from 'kysely';
import type {QueryOf, routes} from '@hallkeep/contract';
import {userName} from '../accounts/queries';
import {selectOrderNumber} from '../orders/queries';
import {hideFromMembers} from '../platform/database/filters';
import {readPage} from '../platform/database/paging';
import {recordsIn} from '../platform/database/records';
import {matches} from '../platform/database/search';
import type {WorkspaceScope} from '../platform/scopes';
import {getCustomer} from './getCustomer';

const voucherCode = sql<string | null>`(
  select vouchers.code from voucher_issues issues
  join vouchers on vouchers.workspace_id = issues.workspace_id and vouchers.id = issues.voucher_id
  where issues.workspace_id = points_entries.workspace_id
    and issues.id = points_entries.voucher_issue_id)`;

export const pointsEntries = recordsIn('pointsEntries', 'entry', scope =>
  scope.db
    .selectFrom('pointsEntries')
    .select([
      'id',
      'version',
      'createdAt',
      'personId',
      'kind',
      'pointsDelta',
      'balanceDelta',
      'orderId',
      selectOrderNumber(scope, 'pointsEntries.orderId').as('orderNumber'),
      voucherCode.as('voucherCode'),
      hideFromMembers<string>(scope, 'reason').as('reason'),
      hideFromMembers<string>(scope, userName('pointsEntries.createdBy')).as(
        'createdByName',
      ),
    ])
    .where('workspaceId', '=', scope.workspace.id),
);

export async function listPointsEntries(
  scope: WorkspaceScope,
  personId: string,
  query: QueryOf<typeof routes.listPointsEntries>,
) {
  await getCustomer(scope, personId);
  // The search runs on the selected fields, so it cannot match what a member is not shown.
  return readPage(
    scope.db
      .selectFrom(pointsEntries.select(scope).as('entries'))
      .selectAll()
      .where('personId', '=', personId)
      .where(
        matches(
          query.q,
          'kind',
          'reason',
          'voucherCode',
          sql`'#' || order_number`,
        ),
      ),
    query,
    {id: 'id'},
    'desc',
  );
}
