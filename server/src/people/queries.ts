import {sql} from 'kysely';
import type {QueryOf, routes} from '@hallkeep/contract';
import {isInTier, selectLoyaltyColumns} from '../loyalty/personColumns';
import {buildIdFilter} from '../platform/database/buildIdFilter';
import {
  always,
  equals,
  equalsEnum,
  onDays,
  ownedByCaller,
  selectIds,
} from '../platform/database/filters';
import {readPage} from '../platform/database/paging';
import {recordsIn} from '../platform/database/records';
import {
  matchesSearchText,
  preferSearchIndex,
} from '../platform/database/search';
import type {WorkspaceScope} from '../platform/scopes';

const ofTheirUnits = (aggregate: string) => sql<string | null>`(
  select ${sql.raw(aggregate)}
  from residencies r
  join units u on u.workspace_id = r.workspace_id and u.id = r.unit_id
  where r.workspace_id = people.workspace_id and r.person_id = people.id)`;

export const isActivePerson = sql<boolean>`(not people.archived and people.status = 'active')`;

export const people = recordsIn('people', 'person', scope =>
  scope.db
    .selectFrom('people')
    .leftJoin('memberships', join =>
      join
        .onRef('memberships.workspaceId', '=', 'people.workspaceId')
        .onRef('memberships.personId', '=', 'people.id'),
    )
    .selectAll('people')
    .select([
      'memberships.id as membershipId',
      'memberships.status as membershipStatus',
      'memberships.version as membershipVersion',
      'memberships.needsApproval as membershipNeedsApproval',
      'memberships.role',
      ofTheirUnits('(array_agg(u.id order by r.id))[1]').as('unitId'),
      ofTheirUnits("string_agg(u.label, ', ' order by u.label)").as(
        'unitLabels',
      ),
    ])
    .select(selectLoyaltyColumns(scope))
    .where('people.workspaceId', '=', scope.workspace.id)
    .where(ownedByCaller(scope, 'people.id')),
);

/** The name of the person whose id is in a column. */
export const personName = ({workspace}: WorkspaceScope, personColumn: string) =>
  sql<string>`(select p.name from people p
    where p.workspace_id = ${workspace.id} and p.id = ${sql.ref(personColumn)})`;

/** Finds by name, address, or phone number however it is spaced. */
export const personMatches = (search?: string) =>
  preferSearchIndex(matchesSearchText(search, 'people.searchText'));

export const isPendingApproval = ({workspace}: WorkspaceScope) =>
  sql<boolean>`people.id = any(array(
    select id from people
    where workspace_id = ${workspace.id} and status = 'waiting' and not archived
    union all
    select person_id from memberships
    where workspace_id = ${workspace.id} and needs_approval))`;

/** `personMatches` for a table that holds a person's id in `personColumn`. */
export const buildPersonSearch = async (
  scope: WorkspaceScope,
  personColumn: string,
  search?: string,
) =>
  search
    ? buildIdFilter(scope, {
        [personColumn]: selectIds(scope, 'people', personMatches(search)),
      })
    : always;

export const listPeople = (
  scope: WorkspaceScope,
  query: QueryOf<typeof routes.listPeople>,
) =>
  readPage(
    people
      .select(scope)
      .where(
        equals(
          'archived',
          query.archived ?? (query.leftFrom ? undefined : false),
        ),
      )
      .where(equalsEnum('people.status', query.status))
      .where(equalsEnum('memberships.role', query.role))
      .where(equals(sql`people.email is not null`, query.hasEmail))
      .where(equals(isPendingApproval(scope), query.needsApproval))
      .where(onDays('joinedAt', {from: query.joinedFrom, to: query.joinedTo}))
      .where(onDays('leftAt', {from: query.leftFrom, to: query.leftTo}))
      .where(personMatches(query.q))
      .where(isInTier(scope, query.tierId))
      .$if(query.unitId !== undefined, all =>
        all.where('people.id', 'in', eb =>
          eb
            .selectFrom('residencies')
            .select('residencies.personId')
            .where('residencies.workspaceId', '=', scope.workspace.id)
            .where(equals('residencies.unitId', query.unitId)),
        ),
      ),
    query,
    {name: 'people.name', id: 'people.id'},
  );
