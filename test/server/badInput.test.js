import {expect, test} from 'vitest';
import {routes} from '@hallkeep/contract';
import {getInvalidMutations} from '../support/badInput/mutations';
import {
  expectClientError,
  routeEntries,
  selectMutations,
  startMutationTest,
} from '../support/badInput/startMutationTest';

const {prepareSample, takeChangedTables} = await startMutationTest();

test.each(routeEntries)(
  '%s refuses invalid input and changes nothing',
  async (name, route) => {
    const send = await prepareSample(name);
    for (const mutation of selectMutations(name, getInvalidMutations(route))) {
      expectClientError(await send(mutation), mutation);
    }
    expect(await takeChangedTables()).toEqual([]);

    // Shows that the mutations caused the refusals. An event stream never ends.
    if (route !== routes.streamEvents) {
      expect((await send()).statusCode).toBeLessThan(300);
    }
  },
);
