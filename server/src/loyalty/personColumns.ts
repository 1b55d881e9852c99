import {sql} from 'kysely';
import type {RawBuilder} from 'kysely';
import {always} from '../platform/database/filters';
import type {Condition} from '../platform/database/filters';
import type {WorkspaceScope} from '../platform/scopes';

// SQL fragments for a query on `people`. A person without an account has zero points.

const selectAccountColumn = (
  column: 'points' | 'balance',
) => sql<number>`coalesce((
  select account.${sql.ref(column)} from points_accounts account
  where account.workspace_id = people.workspace_id and account.person_id = people.id), 0)`;

export const personPoints = selectAccountColumn('points');

const selectTierColumn = (column: 'id' | 'name') => sql<string | null>`(
  select tiers.${sql.ref(column)} from tiers
  where tiers.workspace_id = people.workspace_id and tiers.min_points <= ${personPoints}
  order by tiers.min_points desc limit 1)`;

const badgeNames = sql<string[]>`array(
  select badges.name from badge_awards awards
  join badges on badges.workspace_id = awards.workspace_id and badges.id = awards.badge_id
  where awards.workspace_id = people.workspace_id and awards.person_id = people.id
    and not badges.archived
  order by badges.name)`;

/** The loyalty fields of a Person. Outside a business they are constants, at no query cost. */
export function selectLoyaltyColumns({workspace}: WorkspaceScope) {
  const selectInBusiness = <T>(value: RawBuilder<T>, constant: string) =>
    workspace.module === 'business' ? value : sql.raw<T>(constant);
  return [
    selectInBusiness(personPoints, '0').as('points'),
    selectInBusiness(selectAccountColumn('balance'), '0').as('pointsBalance'),
    selectInBusiness(selectTierColumn('id'), 'null').as('tierId'),
    selectInBusiness(selectTierColumn('name'), 'null').as('tierName'),
    selectInBusiness(badgeNames, 'array[]::text[]').as('badgeNames'),
  ] as const;
}

/** Compares points with the tier's range, which avoids deriving a tier for each person. */
export function isInTier(
  {workspace}: WorkspaceScope,
  tierId?: string,
): Condition {
  if (!tierId) {
    return always;
  }
  const lowerBound = sql`(select min_points from tiers
    where workspace_id = ${workspace.id} and id = ${tierId})`;
  const upperBound = sql`(select coalesce(min(min_points) - 1, ${Number.MAX_SAFE_INTEGER}) from tiers
    where workspace_id = ${workspace.id} and min_points > ${lowerBound})`;
  const accountHolders = sql`select person_id from points_accounts
    where workspace_id = ${workspace.id}`;
  return sql`case when ${lowerBound} = 0
    then ${personPoints} between 0 and ${upperBound}
    else people.id in (${accountHolders} and points between ${lowerBound} and ${upperBound}) end`;
}
