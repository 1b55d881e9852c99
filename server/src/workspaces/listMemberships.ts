import {sql} from 'kysely';
import type {QueryOf, routes} from '@hallkeep/contract';
import {personMatches} from '../people/queries';
import {buildIdFilter} from '../platform/database/buildIdFilter';
import {always, equals, equalsEnum} from '../platform/database/filters';
import {readPage} from '../platform/database/paging';
import {
  matches,
  matchesSearchText,
  splitSearchWords,
} from '../platform/database/search';
import type {WorkspaceScope} from '../platform/scopes';
import {holderName, isTeamMembership, memberships} from './queries';

async function buildMembershipSearch(scope: WorkspaceScope, search?: string) {
  if (!search) {
    return always;
  }
  const workspaceId = scope.workspace.id;
  // The text spans two tables, so their indexes can only narrow it down by one word.
  const [longestWord] = splitSearchWords(search).sort(
    (a, b) => b.length - a.length,
  );
  const isCandidate = await buildIdFilter(scope, {
    'users.id': sql`
      select user_id from memberships join users on users.id = user_id
      where workspace_id = ${workspaceId} and ${matchesSearchText(longestWord, 'users.searchText')}
      union
      select user_id from memberships join people using (workspace_id)
      where workspace_id = ${workspaceId} and people.id = person_id and ${personMatches(longestWord)}`,
  });
  const isMatch = matches(search, 'users.email', holderName, 'people.name');
  // As a subquery, it does not lower the planner's estimate of the candidates.
  return sql<boolean>`(${isCandidate} and (select ${isMatch}))`;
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
