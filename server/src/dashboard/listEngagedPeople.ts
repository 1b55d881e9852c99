import type {QueryOf, routes} from '@hallkeep/contract';
import {people, personMatches} from '../people/queries';
import {buildIdFilter} from '../platform/database/buildIdFilter';
import {readPage} from '../platform/database/paging';
import type {CallerScope} from '../platform/scopes';
import type {Gauges} from './Gauges';
import {selectEngagedIds} from './readGauges';

export async function listEngagedPeople(
  scope: CallerScope,
  gauges: Gauges[],
  query: QueryOf<typeof routes.listEngagedPeople>,
) {
  const {from = scope.today, to = scope.today} = query;
  const engagedIds = selectEngagedIds(scope, gauges, {from, to});
  return readPage(
    people
      .select(scope)
      .where(await buildIdFilter(scope, {'people.id': engagedIds}))
      .where(personMatches(query.q)),
    query,
    {name: 'people.name', id: 'people.id'},
  );
}
