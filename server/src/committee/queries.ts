import {sql} from 'kysely';
import type {QueryOf, TermStatus, routes} from '@hallkeep/contract';
import {personName} from '../people/queries';
import {equals} from '../platform/database/filters';
import type {Condition} from '../platform/database/filters';
import {readPage} from '../platform/database/paging';
import {recordsIn} from '../platform/database/records';
import {matches} from '../platform/database/search';
import type {WorkspaceScope} from '../platform/scopes';

export function hasTermStatus({today}: WorkspaceScope, status: TermStatus) {
  const conditions: Record<TermStatus, Condition> = {
    current: sql`(starts_on <= ${today} and (ends_on is null or ends_on >= ${today}))`,
    upcoming: sql`starts_on > ${today}`,
    ended: sql`ends_on < ${today}`,
  };
  return conditions[status];
}

const selectHolderName = (scope: WorkspaceScope) =>
  personName(scope, 'officeTerms.personId');

export const officeTerms = recordsIn('officeTerms', 'term of office', scope =>
  scope.db
    .selectFrom('officeTerms')
    .selectAll()
    .select(selectHolderName(scope).as('personName'))
    .where('workspaceId', '=', scope.workspace.id),
);

export function listOfficeTerms(
  scope: WorkspaceScope,
  query: QueryOf<typeof routes.listOfficeTerms>,
) {
  const terms = officeTerms
    .select(scope)
    .where(hasTermStatus(scope, query.status ?? 'current'))
    .where(equals('signsMinutes', query.signsMinutes))
    .where(matches(query.q, 'title', selectHolderName(scope)));
  return query.status === 'ended'
    ? readPage(terms, query, {endsOn: 'endsOn', id: 'id'}, 'desc')
    : readPage(terms, query, {id: 'id'});
}

// The account's address comes first, because signing in the app matches on it.
const holderEmail = sql<string | null>`(
  select coalesce(u.email, p.email)
  from people p
  left join memberships m
    on m.workspace_id = p.workspace_id and m.person_id = p.id and m.status <> 'left'
  left join users u on u.id = m.user_id
  where p.workspace_id = office_terms.workspace_id and p.id = office_terms.person_id)`;

/** The current terms whose holders sign minutes, in the order they were added. */
export const listSigningTerms = (scope: WorkspaceScope) =>
  officeTerms
    .select(scope)
    .select(holderEmail.as('email'))
    .where(hasTermStatus(scope, 'current'))
    .where(equals('signsMinutes', true))
    .orderBy('id')
    .execute();
