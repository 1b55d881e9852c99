import {sql} from 'kysely';
import type {Poll, QueryOf, routes} from '@hallkeep/contract';
import {isActivePerson, people, personMatches} from '../people/queries';
import {readPage} from '../platform/database/paging';
import type {WorkspaceScope} from '../platform/scopes';

const isInvited = sql<boolean>`memberships.status is not distinct from 'invited'`;

/** The role that the person would hold after signing in. */
const prospectiveRole = sql`case when ${isInvited} then memberships.role else 'member' end`;

const selectMembersWithoutAccount = (scope: WorkspaceScope, poll: Poll) =>
  people
    .select(scope)
    .clearSelect()
    .where(isActivePerson)
    // From a plain condition on `status`, the planner expects no rows and sorts everyone.
    .where(
      sql<boolean>`case when memberships.status = 'active' then false
        else ${prospectiveRole} = any(${poll.eligibleRoles}) end`,
    );

export async function countMembersWithoutAccount(
  scope: WorkspaceScope,
  poll: Poll,
) {
  const {count} = await selectMembersWithoutAccount(scope, poll)
    .select(({fn}) => fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  return count;
}

export const listMembersWithoutAccount = (
  scope: WorkspaceScope,
  poll: Poll,
  query: QueryOf<typeof routes.listMembersWithoutAccount>,
) =>
  readPage(
    selectMembersWithoutAccount(scope, poll)
      .select(['people.id', 'people.name', isInvited.as('isInvited')])
      .where(personMatches(query.q)),
    query,
    {name: 'people.name', id: 'people.id'},
  );
