import type {QueryOf, routes} from '@hallkeep/contract';
import type {ImageReference} from '../images/ImageReference';
import {selectImageUrl} from '../images/queries';
import {buildPersonSearch, personName} from '../people/queries';
import {equals, ownedByCaller} from '../platform/database/filters';
import type {Condition} from '../platform/database/filters';
import {readPage} from '../platform/database/paging';
import {recordsIn} from '../platform/database/records';
import {matches} from '../platform/database/search';
import type {WorkspaceScope} from '../platform/scopes';
import {getCustomer} from './getCustomer';

type AwardQuery = QueryOf<typeof routes.listBadgeAwards>;

export const badges = recordsIn('badges', 'badge', scope =>
  scope.db
    .selectFrom('badges')
    .selectAll()
    .select(selectImageUrl(scope, 'iconId').as('iconUrl'))
    .where('workspaceId', '=', scope.workspace.id),
);

export const badgeIconReference: ImageReference = {
  permission: 'catalogue:readOwn',
  table: 'badges',
  column: 'iconId',
  selectReadableRows: badges.select,
};

export const listBadges = (
  scope: WorkspaceScope,
  query: QueryOf<typeof routes.listBadges>,
) =>
  readPage(
    badges
      .select(scope)
      .where(equals('archived', query.archived ?? false))
      .where(matches(query.q, 'name')),
    query,
    {name: 'name', id: 'id'},
  );

export const badgeAwards = recordsIn('badgeAwards', 'award', scope =>
  scope.db
    .selectFrom('badgeAwards')
    .innerJoin(
      badges.select(scope).as('badge'),
      'badge.id',
      'badgeAwards.badgeId',
    )
    .selectAll('badgeAwards')
    .select([
      'badge.name as badgeName',
      'badge.iconUrl',
      'badgeAwards.createdAt as awardedAt',
      personName(scope, 'badgeAwards.personId').as('personName'),
    ])
    .where('badgeAwards.workspaceId', '=', scope.workspace.id)
    .where(ownedByCaller(scope, 'personId')),
);

const readAwardPage = (
  scope: WorkspaceScope,
  query: AwardQuery,
  conditions: Condition[],
) =>
  readPage(
    badgeAwards.select(scope).where(eb => eb.and(conditions)),
    query,
    {id: 'badgeAwards.id'},
    'desc',
  );

export async function listBadgeAwards(
  scope: WorkspaceScope,
  badgeId: string,
  query: AwardQuery,
) {
  await badges.get(scope, badgeId);
  return readAwardPage(scope, query, [
    equals('badgeId', badgeId),
    await buildPersonSearch(scope, 'badgeAwards.personId', query.q),
  ]);
}

export async function listCustomerBadges(
  scope: WorkspaceScope,
  personId: string,
  query: AwardQuery,
) {
  await getCustomer(scope, personId);
  return readAwardPage(scope, query, [
    equals('personId', personId),
    equals('badge.archived', false),
    matches(query.q, 'badge.name'),
  ]);
}
