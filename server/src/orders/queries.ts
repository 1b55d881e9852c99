import {sql} from 'kysely';
import {openOrderStatuses} from '@hallkeep/contract';
import type {QueryOf, routes} from '@hallkeep/contract';
import {buildPersonSearch, personName} from '../people/queries';
import {
  equals,
  equalsEnum,
  hideFromMembers,
  onDays,
  ownedByCaller,
} from '../platform/database/filters';
import type {Condition} from '../platform/database/filters';
import {readPage} from '../platform/database/paging';
import {recordsIn} from '../platform/database/records';
import type {WorkspaceScope} from '../platform/scopes';

// Longer digit strings, and those with a leading zero, are searched as phone numbers.
const ORDER_NUMBER = /^#?([1-9]\d{0,6})$/;

// Literals, so that a cached plan can use the partial index of open orders.
export const isOpen: Condition = sql`status in (${sql.join(
  openOrderStatuses.map(status => sql.lit(status)),
)})`;

export const selectOrderNumber = (
  {workspace}: WorkspaceScope,
  orderIdColumn: string,
) =>
  sql<number | null>`(select orders.number from orders
    where orders.workspace_id = ${workspace.id} and orders.id = ${sql.ref(orderIdColumn)})`;

export const orders = recordsIn('orders', 'order', scope =>
  scope.db
    .selectFrom('orders')
    .select([
      'id',
      'workspaceId',
      'version',
      'createdAt',
      'number',
      'personId',
      'status',
      'lines',
      'note',
      'subtotalMinor',
      'promotionName',
      'promotionDiscountMinor',
      'voucherIssueId',
      'voucherCode',
      'voucherDiscountMinor',
      'totalMinor',
      'paymentMethod',
      'pointsEarned',
      'completedAt',
      'completedOn',
      'cancelledAt',
      'refundedOn',
      personName(scope, 'orders.personId')
        .$castTo<string | null>()
        .as('personName'),
      hideFromMembers<string>(scope, 'refundReason').as('refundReason'),
    ])
    .where('workspaceId', '=', scope.workspace.id)
    .where(ownedByCaller(scope, 'personId')),
);

async function buildOrderSearch(scope: WorkspaceScope, search?: string) {
  const number = search?.match(ORDER_NUMBER)?.[1];
  return number
    ? equals('number', number)
    : buildPersonSearch(scope, 'orders.personId', search);
}

export async function listOrders(
  scope: WorkspaceScope,
  query: QueryOf<typeof routes.listOrders>,
) {
  const {completedFrom: from, completedTo: to} = query;
  return readPage(
    orders
      .select(scope)
      .where(equalsEnum('status', query.status))
      .where(equals(isOpen, query.open))
      .where(equals('personId', query.personId))
      .where(onDays('completedOn', {from, to}))
      .where(await buildOrderSearch(scope, query.q)),
    query,
    // A period is sorted by its own index, so that the scan stops at its first day.
    from || to
      ? {completedOn: 'completedOn', number: 'number'}
      : {number: 'number'},
    'desc',
  );
}
