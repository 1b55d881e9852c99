import {hash} from 'node:crypto';
import {expect} from 'vitest';
import {W, errorStatuses, modules, pathOf, routes} from '@hallkeep/contract';
import * as workspaceSamples from '../../samples';
import * as otherSamples from '../../samples/outsideWorkspace';
import {admits, hireCaller} from '../staffedOffice';
import {startTestServer} from '../testServer';
import {trackRowChanges} from './trackRowChanges';

const samples = {...workspaceSamples, ...otherSamples};

export const routeEntries = Object.entries({
  ...routes,
  // An export reads only the filters of its list, which is `people` in the sample.
  exportList: {
    ...routes.exportList,
    query: routes.listPeople.query.omit(['limit', 'cursor']),
  },
});

const SEED = process.env.BAD_INPUT_SEED ?? '20250518';

/** The seed selects one mutation from each group. The seed `all` selects every mutation. */
export function selectMutations(routeName, groups) {
  if (SEED === 'all') {
    return groups.flat();
  }
  return groups.flatMap((group, index) => {
    const digest = hash('sha256', `${SEED} ${routeName} ${index}`, 'buffer');
    return group.length > 0 ? group[digest.readUInt32BE() % group.length] : [];
  });
}

export function expectClientError(response, {label}) {
  const {statusCode} = response;
  const description = `${label} returned ${statusCode}`;
  const isClientError = statusCode >= 400 && statusCode < 500;
  expect.soft(isClientError, description).toBe(true);
  // A signing link is refused with a page.
  if (isClientError && !response.headers['content-type'].includes('html')) {
    expect(errorStatuses[response.json().code], description).toBe(statusCode);
  }
}

export async function startMutationTest() {
  const server = await startTestServer();
  const takeChangedTables = await trackRowChanges(server);
  const fixtures = {};
  for (const module of modules) {
    const office = await server.openOffice(module);
    fixtures[module] = {office, owner: await hireCaller(office, 'owner')};
  }

  /** Resolves to a function that sends the route's sample, with or without a mutation. */
  async function prepareSample(routeName) {
    const route = routes[routeName];
    const buildSample = samples[routeName];
    const isWorkspaceRoute = route.path.startsWith(W);
    const module = (buildSample.modules ?? modules).find(
      candidate => !isWorkspaceRoute || admits(route, candidate, 'owner'),
    );
    const {office, owner} = fixtures[module];
    const canEndAccess =
      route === routes.leaveWorkspace ||
      (route.access === 'signedIn' && route.method !== 'GET');
    const caller = canEndAccess ? await hireCaller(office, 'owner') : owner;
    const sample = {
      workspaceId: office.id,
      ...(await buildSample(office, caller)),
    };
    await takeChangedTables();

    return mutation => {
      const request = mutation?.apply(sample) ?? sample;
      return caller.client.inject(
        route.method,
        pathOf(route, request),
        request,
      );
    };
  }

  return {prepareSample, takeChangedTables};
}
