import {sql} from 'kysely';
import type {QueryOf, routes} from '@hallkeep/contract';
import {personMatches} from '../people/queries';
import {buildIdFilter} from '../platform/database/buildIdFilter';
import {always, equals, equalsEnum} from '../platform/database/filters';
import {readPage} from '../platform/database/paging';
import {matches, matchesSearchText} from '../platform/database/search';
import type {WorkspaceScope} from '../platform/scopes';
import {isTeamMembership, memberships} from './queries';

/** Matches the account or the linked person. An account's name counts once its holder has accepted. */
async function buildMembershipSearch(scope: WorkspaceScope, search?: string) {
  if (!search) {
    return always;
  }
  const workspaceId = scope.workspace.id;
  return buildIdFilter(scope, {
    'users.id': sql`
      select user_id from memberships join users on users.id = user_id
      where workspace_id = ${workspaceId} and ${matchesSearchText(search, 'users.searchText')}
        and (accepted or ${matches(search, 'users.email')})
      union all
      select user_id from memberships join people using (workspace_id)
      where workspace_id = ${workspaceId} and people.id = person_id and ${personMatches(search)}`,
  });
}

export const listMemberships = async (
  scope: WorkspaceScope,
  query: QueryOf<typeof routes.listMemberships>,
) =>
  readPage(
    memberships
      .select(scope)
      .where(equalsEnum('role', query.role))
      .where(equalsEnum('memberships.status', query.status))
      .where(equals('needsApproval', query.needsApproval))
      .where(equals(isTeamMembership, query.team))
      .where(await buildMembershipSearch(scope, query.q)),
    query,
    {email: 'users.email'},
  );
