import {sql} from 'kysely';
import {startOfDayIn} from '@hallkeep/contract';
import type {Post, QueryOf, routes} from '@hallkeep/contract';
import {selectImageUrl} from '../images/queries';
import {
  always,
  equals,
  equalsEnum,
  isMember,
} from '../platform/database/filters';
import {readPage} from '../platform/database/paging';
import {recordsIn} from '../platform/database/records';
import {matches} from '../platform/database/search';
import type {WorkspaceScope} from '../platform/scopes';

// Both expressions must match the indexes on `posts`.
export const feedTime = sql<string>`coalesce(published_at, created_at)`;
const eventTime = sql<string>`coalesce(event_at, '9999-01-01T00:00:00Z')`;

export const isOnWall = sql<boolean>`(posts.status = 'published' and not posts.archived)`;

export function filterEventsByDate(
  {today, workspace}: WorkspaceScope,
  when: 'upcoming' | 'past',
) {
  const operator = sql.raw(when === 'upcoming' ? '>=' : '<');
  const startOfToday = startOfDayIn(today, workspace.timeZone);
  return sql<boolean>`(kind = 'event' and ${eventTime} ${operator} ${startOfToday})`;
}

export const activeRegistrations = sql`registrations r
  where r.workspace_id = posts.workspace_id and r.post_id = posts.id
    and r.status = 'registered'`;

export const posts = recordsIn('posts', 'post', scope =>
  scope.db
    .selectFrom('posts')
    .select([
      'id',
      'version',
      'createdAt',
      'workspaceId',
      'kind',
      'title',
      'body',
      'eventAt',
      'venue',
      'capacity',
      'regDeadline',
      'imageId',
      'status',
      'publishedAt',
      'archived',
      selectImageUrl(scope, 'imageId').as('imageUrl'),
      sql<number>`(select count(*) from ${activeRegistrations})`.as(
        'registeredCount',
      ),
      sql<Post['ownRegistration']>`(
        select json_build_object('id', r.id, 'version', r.version, 'attended', r.attended)
        from ${activeRegistrations} and r.person_id = ${scope.caller?.personId ?? null})`.as(
        'ownRegistration',
      ),
    ])
    .where('workspaceId', '=', scope.workspace.id)
    .where(isMember(scope) ? isOnWall : always),
);

const isCallerRegistered = ({workspace, caller}: WorkspaceScope) =>
  sql`posts.id in (select post_id from registrations r
    where r.workspace_id = ${workspace.id} and r.status = 'registered'
      and r.person_id = ${caller?.personId ?? null})`;

export function listPosts(
  scope: WorkspaceScope,
  query: QueryOf<typeof routes.listPosts>,
) {
  const {when} = query;
  const sortTime = when ? eventTime : feedTime;
  return readPage(
    posts
      .select(scope)
      .select(sortTime.as('sortTime'))
      .where(equals('archived', query.archived ?? false))
      .where(equals('kind', query.kind))
      .where(equalsEnum('status', query.status))
      .where(equals(isCallerRegistered(scope), query.registered))
      .where(when ? filterEventsByDate(scope, when) : always)
      .where(matches(query.q, 'title', 'venue')),
    query,
    {sortTime, id: 'id'},
    when === 'upcoming' ? 'asc' : 'desc',
  );
}
