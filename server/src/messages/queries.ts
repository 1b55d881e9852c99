import {sql} from 'kysely';
import type {MessageSender, QueryOf, routes} from '@hallkeep/contract';
import {userName} from '../accounts/queries';
import {people, personMatches} from '../people/queries';
import {notFound} from '../platform/AppError';
import {
  equals,
  hideFromMembers,
  isMember,
  ownedByCaller,
} from '../platform/database/filters';
import {readPage} from '../platform/database/paging';
import {recordsIn} from '../platform/database/records';
import {matches} from '../platform/database/search';
import type {WorkspaceScope} from '../platform/scopes';

export const getCallerSide = (scope: WorkspaceScope): MessageSender =>
  isMember(scope) ? 'person' : 'office';

export const unreadColumns = {
  office: 'officeUnreadCount',
  person: 'personUnreadCount',
} as const;

const selectUnreadCount = (scope: WorkspaceScope) =>
  sql.ref(unreadColumns[getCallerSide(scope)]);

/** Selects from `people`, so that a person without messages has an empty thread. */
const selectThreads = (scope: WorkspaceScope) =>
  people
    .select(scope)
    .leftJoin('threads', join =>
      join
        .onRef('threads.workspaceId', '=', 'people.workspaceId')
        .onRef('threads.personId', '=', 'people.id'),
    )
    .select([
      'people.name as personName',
      'lastMessageAt',
      'lastSender',
      'preview',
      sql<number>`coalesce(${selectUnreadCount(scope)}, 0)`.as('unreadCount'),
      sql<boolean>`(people.email is not null or memberships.status = 'active') is true`.as(
        'reachable',
      ),
    ]);

export const getThread = (scope: WorkspaceScope, personId: string) =>
  selectThreads(scope)
    .where('people.id', '=', personId)
    .executeTakeFirstOrThrow(() => notFound('conversation'));

export const listThreads = (
  scope: WorkspaceScope,
  query: QueryOf<typeof routes.listThreads>,
) =>
  readPage(
    selectThreads(scope)
      .where('lastMessageAt', 'is not', null)
      .where(equals(sql`${selectUnreadCount(scope)} > 0`, query.unread))
      .where(personMatches(query.q)),
    query,
    {lastMessageAt: 'lastMessageAt', id: 'threads.personId'},
    'desc',
  );

export const messages = recordsIn('messages', 'message', scope =>
  scope.db
    .selectFrom('messages')
    .selectAll()
    .select(
      hideFromMembers<string>(
        scope,
        sql`case when sender = 'office' then ${userName('messages.authorId')} end`,
      ).as('authorName'),
    )
    .where('workspaceId', '=', scope.workspace.id)
    .where(ownedByCaller(scope, 'personId')),
);

export async function listMessages(
  scope: WorkspaceScope,
  personId: string,
  query: QueryOf<typeof routes.listMessages>,
) {
  await getThread(scope, personId);
  return readPage(
    messages
      .select(scope)
      .where('personId', '=', personId)
      .where(matches(query.q, 'text')),
    query,
    {id: 'id'},
    'desc',
  );
}
