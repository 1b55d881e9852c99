import {sql} from 'kysely';
import type {PromotionStatus, QueryOf, routes} from '@hallkeep/contract';
import {userName} from '../accounts/queries';
import {selectOrderNumber} from '../orders/queries';
import {
  always,
  amongIds,
  equals,
  equalsEnum,
  isMember,
} from '../platform/database/filters';
import type {Condition} from '../platform/database/filters';
import {readPage} from '../platform/database/paging';
import {recordsIn} from '../platform/database/records';
import {matches, preferSearchIndex} from '../platform/database/search';
import type {WorkspaceScope} from '../platform/scopes';

export const catalogItems = recordsIn('catalogItems', 'item', scope =>
  scope.db
    .selectFrom('catalogItems')
    .selectAll()
    .where('workspaceId', '=', scope.workspace.id)
    .where(isMember(scope) ? equalsEnum('status', 'active') : always),
);

export const listCatalogItems = (
  scope: WorkspaceScope,
  query: QueryOf<typeof routes.listCatalogItems>,
) =>
  readPage(
    catalogItems
      .select(scope)
      .where(
        query.status
          ? equalsEnum('status', query.status)
          : sql<boolean>`status <> 'archived'`,
      )
      .where(equalsEnum('type', query.type))
      .where(equals('lowStock', query.lowStock))
      .where(amongIds('id', query.ids?.split(',')))
      .where(preferSearchIndex(matches(query.q, 'name'))),
    query,
    {name: 'name', id: 'id'},
  );

export async function listStockMovements(
  scope: WorkspaceScope,
  itemId: string,
  query: QueryOf<typeof routes.listStockMovements>,
) {
  await catalogItems.get(scope, itemId);
  const orderNumber = selectOrderNumber(scope, 'stockMovements.orderId');
  const createdByName = userName('stockMovements.createdBy');
  return readPage(
    scope.db
      .selectFrom('stockMovements')
      .selectAll()
      .select([
        orderNumber.as('orderNumber'),
        createdByName.as('createdByName'),
      ])
      .where(eb => eb.and({workspaceId: scope.workspace.id, itemId}))
      .where(matches(query.q, sql`'#' || ${orderNumber}`, createdByName)),
    query,
    {id: 'id'},
    'desc',
  );
}

function hasPromotionStatus({now}: WorkspaceScope, status?: PromotionStatus) {
  const conditions: Record<PromotionStatus, Condition> = {
    // The redundant bound on `ends_at` lets the index skip ended promotions.
    scheduled: sql`(starts_at > ${now} and ends_at > ${now})`,
    running: sql`(starts_at <= ${now} and ends_at >= ${now})`,
    ended: sql`(ends_at < ${now})`,
  };
  return status ? conditions[status] : always;
}

/** True for a promotion that applies to an order placed now. */
export const isPromotionApplicable = (scope: WorkspaceScope): Condition =>
  sql`(not archived and ${hasPromotionStatus(scope, 'running')})`;

export const promotions = recordsIn('promotions', 'promotion', scope =>
  scope.db
    .selectFrom('promotions')
    .selectAll()
    .select(
      sql<PromotionStatus>`case
        when ${hasPromotionStatus(scope, 'scheduled')} then 'scheduled'
        when ${hasPromotionStatus(scope, 'ended')} then 'ended'
        else 'running' end`.as('status'),
    )
    .where('workspaceId', '=', scope.workspace.id)
    .where(isMember(scope) ? isPromotionApplicable(scope) : always),
);

export const listPromotions = (
  scope: WorkspaceScope,
  query: QueryOf<typeof routes.listPromotions>,
) =>
  readPage(
    promotions
      .select(scope)
      .where(equals('archived', query.archived ?? false))
      .where(hasPromotionStatus(scope, query.status))
      .where(matches(query.q, 'name')),
    query,
    {endsAt: 'endsAt', id: 'id'},
    'desc',
  );

/** Sorted as `listPromotions` is, so that a client's quote breaks ties the same way. */
export const listApplicablePromotions = (scope: WorkspaceScope) =>
  promotions
    .select(scope)
    .where(isPromotionApplicable(scope))
    .orderBy('endsAt', 'desc')
    .orderBy('id', 'desc')
    .execute();
