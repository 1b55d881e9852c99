import {sql} from 'kysely';
import type {QueryOf, routes} from '@hallkeep/contract';
import {equals} from '../platform/database/filters';
import {readPage} from '../platform/database/paging';
import {recordsIn} from '../platform/database/records';
import {matches} from '../platform/database/search';
import type {WorkspaceScope} from '../platform/scopes';
import {selectRequestCount} from './bookingQueries';

export const facilities = recordsIn('facilities', 'facility', scope =>
  scope.db
    .selectFrom('facilities')
    .selectAll()
    .select(
      selectRequestCount(scope)
        .where('facilityId', '=', sql.ref<string>('facilities.id'))
        .$asScalar()
        .$notNull()
        .as('requestCount'),
    )
    .where('workspaceId', '=', scope.workspace.id),
);

export const listFacilities = (
  scope: WorkspaceScope,
  query: QueryOf<typeof routes.listFacilities>,
) =>
  readPage(
    facilities
      .select(scope)
      .where(equals('archived', query.archived ?? false))
      .where(matches(query.q, 'name')),
    query,
    {name: 'name', id: 'id'},
  );

export const closures = recordsIn(
  'facilityClosures',
  'closure',
  ({db, workspace}) =>
    db
      .selectFrom('facilityClosures')
      .selectAll()
      .where('workspaceId', '=', workspace.id),
);

export async function listClosures(
  scope: WorkspaceScope,
  facilityId: string,
  query: QueryOf<typeof routes.listClosures>,
) {
  const facility = await facilities.get(scope, facilityId);
  return readPage(
    closures
      .select(scope)
      .where('facilityId', '=', facility.id)
      .where('end', '>', scope.now.toISOString())
      .where(matches(query.q, 'reason')),
    query,
    {start: 'start', id: 'id'},
  );
}
