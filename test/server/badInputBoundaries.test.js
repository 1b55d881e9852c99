import {expect, test} from 'vitest';
import {routes} from '@hallkeep/contract';
import {getBoundaryMutations} from '../support/badInput/mutations';
import {
  expectClientError,
  routeEntries,
  selectMutations,
  startMutationTest,
} from '../support/badInput/startMutationTest';

const {prepareSample, takeChangedTables} = await startMutationTest();

const cases = routeEntries
  .map(([name, route]) => [
    name,
    selectMutations(name, getBoundaryMutations(route)),
  ])
  .filter(([, mutations]) => mutations.length > 0);

test.each(cases)(
  '%s accepts a boundary value, or refuses it and changes nothing',
  async (name, mutations) => {
    let send;
    for (const mutation of mutations) {
      send ??= await prepareSample(name);
      const response = await send(mutation);
      if (response.statusCode >= 400) {
        expectClientError(response, mutation);
        expect(await takeChangedTables(), mutation.label).toEqual([]);
      } else if (routes[name].method !== 'GET') {
        // A successful write consumes its sample.
        send = undefined;
      }
    }
  },
);
