import type {QueryOf, routes} from '@hallkeep/contract';
import {people, personMatches} from '../people/queries';
import {equals, ownedByCaller} from '../platform/database/filters';
import {readPage} from '../platform/database/paging';
import {recordsIn} from '../platform/database/records';
import {matches} from '../platform/database/search';
import type {WorkspaceScope} from '../platform/scopes';
import {isOnWall, posts} from '../posts/queries';

export const registrations = recordsIn('registrations', 'registration', scope =>
  scope.db
    .selectFrom('registrations')
    .innerJoin('posts', join =>
      join
        .onRef('posts.workspaceId', '=', 'registrations.workspaceId')
        .onRef('posts.id', '=', 'registrations.postId'),
    )
    .innerJoin('people', join =>
      join
        .onRef('people.workspaceId', '=', 'registrations.workspaceId')
        .onRef('people.id', '=', 'registrations.personId'),
    )
    .selectAll('registrations')
    .select([
      'posts.title as postTitle',
      'posts.eventAt',
      'people.name as personName',
    ])
    .where('registrations.workspaceId', '=', scope.workspace.id)
    .where(ownedByCaller(scope, 'registrations.personId')),
);

export async function listRegistrations(
  scope: WorkspaceScope,
  postId: string,
  query: QueryOf<typeof routes.listRegistrations>,
) {
  await posts.get(scope, postId);
  return readPage(
    registrations
      .select(scope)
      .where('postId', '=', postId)
      .where(equals('registrations.status', query.status))
      .where(equals('attended', query.attended))
      .where(personMatches(query.q)),
    query,
    {personName: 'people.name', personId: 'people.id'},
  );
}

export async function listPersonRegistrations(
  scope: WorkspaceScope,
  personId: string,
  query: QueryOf<typeof routes.listPersonRegistrations>,
) {
  await people.get(scope, personId);
  return readPage(
    registrations
      .select(scope)
      .where('personId', '=', personId)
      .where(eb => eb.or([isOnWall, eb('attended', '=', true)]))
      .where(matches(query.q, 'posts.title')),
    query,
    {registeredAt: 'registeredAt', id: 'registrations.id'},
    'desc',
  );
}
