import {sql} from 'kysely';
import type {QueryOf, routes} from '@hallkeep/contract';
import {people, personMatches} from '../people/queries';
import {readPage} from '../platform/database/paging';
import type {CallerScope} from '../platform/scopes';
import type {Gauges} from './Gauges';
import {selectEngagedIds} from './readGauges';

export function listEngagedPeople(
  scope: CallerScope,
  gauges: Gauges[],
  query: QueryOf<typeof routes.listEngagedPeople>,
) {
  const {from = scope.today, to = scope.today} = query;
  const engagedIds = selectEngagedIds(scope, gauges, {from, to});
  return readPage(
    people
      .select(scope)
      // `is true` prevents a join, and `distinct` keeps the subquery small enough to hash.
      .where(
        sql<boolean>`(people.id in (select distinct * from (${engagedIds}) ids)) is true`,
      )
      .where(personMatches(query.q)),
    query,
    {name: 'people.name', id: 'people.id'},
  );
}
